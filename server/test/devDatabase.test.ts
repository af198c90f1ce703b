import { expect, it } from 'vitest';
import { prepareDevDatabase } from '../dev/devDatabase';
import { assertDatabaseReachable } from '../src/database/connection';
import { startTestServer } from './support/testServer';

const server = await startTestServer();

it('refuses to reset a database that the dev seed did not create', async () => {
  const user = await server.createTestUser();
  await expect(
    prepareDevDatabase(server.context.config.DATABASE_URL, {
      shouldReset: true,
    }),
  ).rejects.toThrow('left unchanged');
  expect((await user.api.get('/account')).status).toBe(200);
});

it('names the remedy when the connection fails', async () => {
  await expect(
    assertDatabaseReachable(`${server.context.config.DATABASE_URL}_missing`),
  ).rejects.toThrow('set DATABASE_URL');
});
