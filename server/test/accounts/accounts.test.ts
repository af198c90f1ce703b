import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock';
import { startSession } from '../../src/features/auth/sessionService';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createClientWithoutAccount() {
  const { token } = await startSession(server.context, {
    channel: 'email',
    address: `${randomUUID()}@example.com`,
  });
  return server.createClient(token);
}

async function signUp(username: string) {
  const client = await createClientWithoutAccount();
  return client.post('/account').send({ username, language: 'en' });
}

describe('POST /account', () => {
  it('starts with every consent off', async () => {
    const response = await signUp('no-consents');
    expect(response.body.consents.map(consent => consent.granted)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('lower-cases and trims the username', async () => {
    expect((await signUp(' Ana-Kite ')).body.username).toBe('ana-kite');
  });

  it.each(['ab', 'a'.repeat(31), 'ana_kite', 'ана'])(
    'rejects the username %s',
    async username => {
      expect((await signUp(username)).body.fields[0].path).toBe('username');
    },
  );

  it('gives a contested username to one of two concurrent requests', async () => {
    const responses = await Promise.all([
      signUp('contested'),
      signUp('contested'),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it('is required before other operations', async () => {
    const client = await createClientWithoutAccount();
    expect((await client.get('/account')).body.code).toBe('account_required');
  });
});

describe('GET /usernames/{username}', () => {
  it.each([
    ['unused', true],
    ['existing', false],
    ['okolo', false],
  ])('reports the availability of %s as %s', async (username, isAvailable) => {
    const user = await server.createTestUser({ username: 'existing' });
    expect((await user.api.get(`/usernames/${username}`)).body).toEqual({
      isAvailable,
    });
  });
});

describe('PUT /account/consents/{kind}', () => {
  it('records the time of the change', async () => {
    const user = await server.createTestUser();
    server.clock.setTime('2027-02-01T08:00:00Z');
    const response = await user.api
      .put('/account/consents/location')
      .send({ granted: true });
    expect(response.body.consents[0]).toEqual({
      kind: 'location',
      granted: true,
      changedAt: '2027-02-01T08:00:00.000Z',
    });
  });
});

describe('sign-in points', () => {
  it('awards 5 points once a day under concurrent check-ins', async () => {
    const user = await server.createTestUser();
    server.clock.advance(DAY_MS);
    await Promise.all(
      Array.from({ length: 8 }, () => user.api.post('/points/check-in')),
    );
    expect((await user.api.get('/account')).body.points).toBe(10);
  });
});
