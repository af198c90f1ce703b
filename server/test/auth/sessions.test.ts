import { expect, it } from 'vitest';
import { createUsers, listItems } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function signInTwice() {
  const phone = await server.createTestUser();
  server.clock.advance(1000);
  return [phone, await server.createTestUser({ username: phone.username })];
}

it("lists the caller's sessions, with the current one first", async () => {
  const [phone] = await signInTwice();
  const sessions = await listItems(phone, '/sessions');
  expect(sessions.map(session => session.isCurrent)).toEqual([true, false]);
});

it('ends another session of the caller', async () => {
  const [phone, tablet] = await signInTwice();
  const [, tabletSession] = await listItems(phone, '/sessions');
  await phone.api.delete(`/sessions/${tabletSession.id}`).expect(204);
  await tablet.api.get('/account').expect(401);
});

it('ends every session but the current one', async () => {
  const [phone, tablet] = await signInTwice();
  await phone.api.delete('/sessions').expect(204);
  await tablet.api.get('/account').expect(401);
  await phone.api.get('/account').expect(200);
});

it("does not end another user's session", async () => {
  const [ana, ben] = await createUsers(server, 2);
  const [session] = await listItems(ana, '/sessions');
  await ben.api.delete(`/sessions/${session.id}`).expect(404);
  await ana.api.get('/account').expect(200);
});
