import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock';
import { createLogger } from '../../src/logger';
import { startTestServer } from '../support/testServer';

const logLines: string[] = [];
const server = await startTestServer({
  overrides: {
    logger: createLogger('info', { write: line => logLines.push(line) }),
  },
});

describe('input validation', () => {
  it('returns 400 for malformed JSON', async () => {
    const response = await server.api
      .post('/auth/request')
      .type('json')
      .send('{');
    expect([response.status, response.body.code]).toEqual([
      400,
      'validation_failed',
    ]);
  });

  it('names the field that holds a NUL character', async () => {
    const user = await server.createTestUser();
    const response = await user.api.patch('/account').send({ bio: 'a\u0000b' });
    expect(response.body.fields[0].path).toBe('bio');
  });

  it('returns 413 for an oversized body', async () => {
    const response = await server.api
      .post('/auth/request')
      .send({ address: 'a'.repeat(300_000) });
    expect([response.status, response.body.code]).toEqual([
      413,
      'payload_too_large',
    ]);
  });
});

describe('Idempotency-Key', () => {
  it('returns the first response to every repeat', async () => {
    const user = await server.createTestUser();
    server.clock.advance(DAY_MS);
    const sendRequest = () =>
      user.api.post('/points/check-in').set('Idempotency-Key', 'repeated-key');
    const responses = await Promise.all([
      sendRequest(),
      sendRequest(),
      sendRequest(),
    ]);
    expect(responses.map(response => response.body.awardedPoints)).toEqual([
      5, 5, 5,
    ]);
  });
});

describe('request log', () => {
  it('holds the operation and neither the token nor the query', async () => {
    const user = await server.createTestUser();
    await user.api.get('/account?lat=41.6512');
    const log = logLines.join('');
    expect(log).toContain('"operationId":"getAccount"');
    expect(log).not.toContain(user.token);
    expect(log).not.toContain('41.6512');
  });
});

describe('with a limit of 2 requests a minute', async () => {
  const limitedServer = await startTestServer({
    environment: { RATE_LIMIT_PER_MINUTE: '2' },
  });

  it('returns 429 for the third request', async () => {
    await limitedServer.api.get('/auth/channels').expect(200);
    await limitedServer.api.get('/auth/channels').expect(200);
    expect((await limitedServer.api.get('/auth/channels')).status).toBe(429);
  });
});
