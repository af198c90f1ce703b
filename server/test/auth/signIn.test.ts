import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function requestCode(address = `${randomUUID()}@example.com`) {
  await server.api
    .post('/auth/request')
    .send({ channel: 'email', address })
    .expect(200);
  const code = server.inbox.findLatestMessage(address)!.code!;
  return {
    address,
    code,
    incorrectCode: code === '000000' ? '111111' : '000000',
  };
}

function verifyCode(address: string, code: string) {
  return server.api
    .post('/auth/verify')
    .send({ channel: 'email', address, code });
}

describe('POST /auth/request', () => {
  it('normalises the case and spaces of an e-mail address', async () => {
    const response = await server.api
      .post('/auth/request')
      .send({ channel: 'email', address: ' Ana@Example.COM ' });
    expect(response.body).toEqual({ address: 'ana@example.com' });
  });

  it('sends a text message to a phone number typed with punctuation', async () => {
    await server.api.post('/auth/request').send({
      channel: 'phone',
      address: '+995 (555) 12-34-56',
      language: 'ru',
    });
    expect(server.inbox.findLatestMessage('+995555123456')?.text).toMatch(
      /^\d{6} — ваш код/,
    );
  });

  it('rejects a phone number without a country code', async () => {
    const response = await server.api
      .post('/auth/request')
      .send({ channel: 'phone', address: '555 12 34 56' });
    expect([response.status, response.body.code]).toEqual([
      400,
      'invalid_phone',
    ]);
  });

  it('returns 429 with a retry time for the sixth code in an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode('limited@example.com');
    }
    const response = await server.api
      .post('/auth/request')
      .send({ channel: 'email', address: 'limited@example.com' });
    expect(response.status).toBe(429);
    expect(response.body.retryAfterS).toBeGreaterThan(3000);
    expect(response.headers['retry-after']).toBe(
      String(response.body.retryAfterS),
    );
  });
});

describe('POST /auth/verify', () => {
  it('returns a token and no account for a new address', async () => {
    const { address, code } = await requestCode();
    const response = await verifyCode(address, code);
    expect(response.body).toEqual({ token: expect.any(String), account: null });
  });

  it('returns the account of a known address', async () => {
    await server.createTestUser({ username: 'returning' });
    const { address, code } = await requestCode('returning@okolo.test');
    const response = await verifyCode(address, code);
    expect(response.body.account.username).toBe('returning');
  });

  it('returns 401 when the code is incorrect', async () => {
    const { address, incorrectCode } = await requestCode();
    const response = await verifyCode(address, incorrectCode);
    expect([response.status, response.body.code]).toEqual([
      401,
      'code_incorrect',
    ]);
  });

  it('returns 401 when the code has expired', async () => {
    const { address, code } = await requestCode();
    server.clock.advance(10 * MINUTE_MS);
    const response = await verifyCode(address, code);
    expect([response.status, response.body.code]).toEqual([
      401,
      'code_expired',
    ]);
  });

  it('compares only five of many concurrent attempts', async () => {
    const { address, incorrectCode } = await requestCode();
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => verifyCode(address, incorrectCode)),
    );
    expect(
      responses.filter(response => response.body.code === 'code_incorrect'),
    ).toHaveLength(5);
  });

  it('accepts a code once', async () => {
    const { address, code } = await requestCode();
    const responses = await Promise.all([
      verifyCode(address, code),
      verifyCode(address, code),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401,
    ]);
  });
});

describe('sessions', () => {
  it('stores no token in clear text', async () => {
    const { token } = await server.createTestUser();
    const sessions = await server.context.database
      .selectFrom('sessions')
      .select('tokenHash')
      .execute();
    expect(
      sessions.flatMap(({ tokenHash }) => [
        tokenHash.toString(),
        tokenHash.toString('base64url'),
      ]),
    ).not.toContain(token);
  });

  it('rejects the token after sign-out', async () => {
    const user = await server.createTestUser();
    await user.api.delete('/auth/session').expect(204);
    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('rejects a token that was unused for over 180 days', async () => {
    const user = await server.createTestUser();
    server.clock.advance(181 * DAY_MS);
    expect((await user.api.get('/account')).status).toBe(401);
  });
});

describe('without an SMS gateway', async () => {
  const emailOnlyServer = await startTestServer({
    overrides: { smsSender: null },
  });

  it('offers e-mail only', async () => {
    expect(
      (await emailOnlyServer.api.get('/auth/channels')).body.items,
    ).toEqual(['email']);
  });
});

it('keeps the session of a user who returns to an abandoned sign-up', async () => {
  const { address, code } = await requestCode();
  await verifyCode(address, code).expect(200);
  server.clock.advance(7 * DAY_MS + MINUTE_MS);
  const { body } = await verifyCode(address, (await requestCode(address)).code);

  await server.runRecurringJob('deleteExpiredCredentials');

  const response = await server.createClient(body.token).get('/usernames/ana');
  expect(response.status).toBe(200);
});

it('deletes the address of a sign-up that was abandoned for a week', async () => {
  const { address, code } = await requestCode();
  const { body } = await verifyCode(address, code);
  server.clock.advance(7 * DAY_MS + MINUTE_MS);

  await server.runRecurringJob('deleteExpiredCredentials');

  const response = await server.createClient(body.token).get('/usernames/ana');
  expect(response.status).toBe(401);
});
