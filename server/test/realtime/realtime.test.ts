import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { runInTransaction } from '../../src/database/transaction';
import { emitToUsers } from '../../src/realtime/broadcast';
import { registerSocketEvent } from '../../src/realtime/socketEvents';
import { ResourceRegistry } from '../../src/resources';
import { connectSocket, waitForEvent } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const ana = await server.createTestUser();

registerSocketEvent(server.context, {
  name: 'number:double',
  payload: z.object({ value: z.number() }),
  response: z.number(),
  handle: async ({ payload }) => payload.value * 2,
});

it.each(['wrong', undefined, { token: 1 }])(
  'refuses the token %j',
  async token => {
    await expect(connectSocket(server.url, token)).rejects.toThrow(
      'unauthenticated',
    );
  },
);

it('acknowledges an event with its result or its error', async () => {
  const socket = await connectSocket(server.url, ana.token);
  expect(await socket.emitWithAck('number:double', { value: 4 })).toEqual({
    result: 8,
  });
  expect(await socket.emitWithAck('number:double', 'four')).toMatchObject({
    error: { status: 400, code: 'validation_failed' },
  });
});

it('emits nothing for a rolled-back transaction or an empty recipient list', async () => {
  const event = waitForEvent(
    await connectSocket(server.url, ana.token),
    'test',
  );
  await runInTransaction(server.context, async context => {
    await emitToUsers(context, [ana.id], 'test', { source: 'rollback' });
    throw new Error('rollback');
  }).catch(() => {});
  await emitToUsers(server.context, [], 'test', { source: 'no recipients' });
  await emitToUsers(server.context, [ana.id], 'test', { source: 'commit' });
  expect(await event).toEqual({ source: 'commit' });
});

it('reaches a socket on another server instance through PostgreSQL', async () => {
  const otherContext = { ...server.context, resources: new ResourceRegistry() };
  onTestFinished(() => otherContext.resources.disposeAll());
  const event = waitForEvent(
    await connectSocket(server.url, ana.token),
    'test',
  );
  await emitToUsers(otherContext, [ana.id], 'test', { text: 'я'.repeat(5000) });
  expect(await event).toEqual({ text: 'я'.repeat(5000) });
});

it('closes the socket at sign-out', async () => {
  const ben = await server.createTestUser();
  const socket = await connectSocket(server.url, ben.token);
  await ben.api.delete('/auth/session').expect(204);
  await vi.waitFor(() => expect(socket.connected).toBe(false));
});
