import { expect, it } from 'vitest';
import { createPost, createUsers, listItems } from '../support/social';
import { connectSocket, waitForEvent } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listKinds(user) {
  return (await listItems(user, '/notifications')).map(
    notification => notification.kind,
  );
}

it('delivers a follow to the inbox and over the socket', async () => {
  const [ana, ben] = await createUsers(server, 2);
  const event = waitForEvent(
    await connectSocket(server.url, ana.token),
    'notification:new',
  );
  await ben.api.put(`/users/${ana.id}/follow`);
  expect(await event).toEqual({
    kind: 'follow',
    subject: { kind: 'person', id: ben.id },
  });
  expect(await listItems(ana, '/notifications')).toMatchObject([
    { actor: { username: ben.username }, isRead: false },
  ]);
});

it('notifies once of a toggled like, and never of an own like', async () => {
  const [ana, ben] = await createUsers(server, 2);
  const path = `/posts/${(await createPost(ana)).id}/like`;
  await ana.api.put(path);
  await ben.api.put(path);
  await ben.api.delete(path);
  await ben.api.put(path);
  expect(await listKinds(ana)).toEqual(['postLike']);
});

it('notifies both authors of a reply, and retracts it on deletion', async () => {
  const [ana, ben, cleo] = await createUsers(server, 3);
  const path = `/posts/${(await createPost(ana)).id}/comments`;
  const { body: parent } = await ben.api.post(path).send({ text: 'Nice' });
  const { body: reply } = await cleo.api
    .post(path)
    .send({ text: 'Agreed', parentId: parent.id });
  expect([await listKinds(ana), await listKinds(ben)]).toEqual([
    ['postComment', 'postComment'],
    ['commentReply'],
  ]);
  await cleo.api.delete(`${path}/${reply.id}`);
  expect([await listKinds(ana), await listKinds(ben)]).toEqual([
    ['postComment'],
    [],
  ]);
});

it('leaves a notification unread that arrived after the inbox was loaded', async () => {
  const [ana, ben, cleo] = await createUsers(server, 3);
  await ben.api.put(`/users/${ana.id}/follow`);
  const [{ createdAt }] = await listItems(ana, '/notifications');
  server.clock.advance(1);
  await cleo.api.put(`/users/${ana.id}/follow`);
  await ana.api
    .put('/notifications/read')
    .send({ createdUntil: createdAt })
    .expect(200, { unreadCount: 1 });
});
