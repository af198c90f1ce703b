import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { exportMessages } from '../../src/features/messages/messageService';
import {
  createUsers,
  insertCafe,
  listItems,
  listTexts,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { connectSocket, waitForEvent } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createConversation() {
  const [ana, boris] = await createUsers(server, 2);
  const { id } = (
    await ana.api.post('/conversations').send({ userId: boris.id }).expect(200)
  ).body;
  const messagesPath = `/conversations/${id}/messages`;
  const sendMessage = (sender, fields: object) =>
    sender.api.post(messagesPath).send({ clientId: randomUUID(), ...fields });
  return { ana, boris, id, messagesPath, sendMessage };
}

describe('POST /conversations', () => {
  it('opens one conversation when both users ask at once', async () => {
    const [ana, boris] = await createUsers(server, 2);
    const [first, second] = await Promise.all([
      ana.api.post('/conversations').send({ userId: boris.id }),
      boris.api.post('/conversations').send({ userId: ana.id }),
    ]);
    expect(second.body).toMatchObject({
      id: first.body.id,
      peer: { id: ana.id },
    });
  });

  it('keeps a conversation out of the list until its first message', async () => {
    const { boris } = await createConversation();
    expect(await listItems(boris, '/conversations')).toEqual([]);
  });
});

describe('sending', () => {
  it('numbers concurrent messages without a gap', async () => {
    const { ana, boris, messagesPath, sendMessage } =
      await createConversation();
    await Promise.all(
      [ana, boris, ana, boris, ana].map(sender =>
        sendMessage(sender, { text: 'Hi' }),
      ),
    );
    expect(
      (await listItems(ana, messagesPath)).map(message => message.sequence),
    ).toEqual([5, 4, 3, 2, 1]);
  });

  it('stores a repeated send once', async () => {
    const { ana, boris, sendMessage } = await createConversation();
    await Promise.all(
      [1, 2, 3].map(() =>
        sendMessage(ana, { clientId: 'repeated-id', text: 'Hi' }).expect(200),
      ),
    );
    expect(await listItems(boris, '/conversations')).toMatchObject([
      { unreadCount: 1, lastMessage: { sequence: 1 } },
    ]);
  });

  it('rejects a message without content', async () => {
    const { ana, sendMessage } = await createConversation();
    expect((await sendMessage(ana, { text: '  ' })).body.fields[0].path).toBe(
      'text',
    );
  });

  it('returns a shared place with its names', async () => {
    const { ana, sendMessage } = await createConversation();
    const response = await sendMessage(ana, {
      placeId: await insertCafe(server),
    });
    expect(response.body.place).toMatchObject({
      nameLocal: 'Apricot',
      category: 'cafe',
    });
  });

  it('pages backwards by sequence', async () => {
    const { ana, messagesPath, sendMessage } = await createConversation();
    for (const text of ['one', 'two', 'three']) {
      await sendMessage(ana, { text });
    }
    const { nextCursor } = (await ana.api.get(`${messagesPath}?limit=2`)).body;
    expect(
      await listTexts(ana, `${messagesPath}?cursor=${nextCursor}`),
    ).toEqual(['one']);
  });
});

describe('reading', () => {
  it('counts only the messages after the read sequence as unread', async () => {
    const { ana, boris, id, sendMessage } = await createConversation();
    await sendMessage(ana, { text: 'one' });
    await sendMessage(ana, { text: 'two' });
    await boris.api
      .put(`/conversations/${id}/read`)
      .send({ sequence: 1 })
      .expect(204);
    expect((await boris.api.get('/conversations/unread-count')).body).toEqual({
      count: 1,
    });
  });

  it('does not mark future messages as read', async () => {
    const { ana, boris, id, sendMessage } = await createConversation();
    await sendMessage(ana, { text: 'one' });
    await boris.api.put(`/conversations/${id}/read`).send({ sequence: 99 });
    expect(
      (await ana.api.get(`/conversations/${id}`)).body.peerReadSequence,
    ).toBe(1);
  });
});

describe('socket events', () => {
  it('delivers message:send to the other user as message:new', async () => {
    const { ana, boris, id } = await createConversation();
    const [anaSocket, borisSocket] = await Promise.all(
      [ana, boris].map(user => connectSocket(server.url, user.token)),
    );
    const delivery = waitForEvent(borisSocket, 'message:new');
    await anaSocket.emitWithAck('message:send', {
      conversationId: id,
      clientId: randomUUID(),
      text: 'Hi',
    });
    expect(await delivery).toMatchObject({
      conversationId: id,
      sequence: 1,
      text: 'Hi',
    });
  });

  it('relays thread:read to the sender', async () => {
    const { ana, boris, id, sendMessage } = await createConversation();
    await sendMessage(ana, { text: 'Hi' });
    const [anaSocket, borisSocket] = await Promise.all(
      [ana, boris].map(user => connectSocket(server.url, user.token)),
    );
    const receipt = waitForEvent(anaSocket, 'thread:read');
    borisSocket.emit('thread:read', { conversationId: id, sequence: 1 });
    expect(await receipt).toEqual({
      conversationId: id,
      userId: boris.id,
      sequence: 1,
    });
  });
});

describe('access', () => {
  it('hides a conversation from a third user', async () => {
    const { messagesPath, sendMessage } = await createConversation();
    const thirdUser = await server.createTestUser({ isStaff: true });
    const responses = [
      await thirdUser.api.get(messagesPath),
      await sendMessage(thirdUser, { text: 'Hi' }),
    ];
    expect(responses.map(response => response.status)).toEqual([404, 404]);
  });

  it('serves a photo to the two users only', async () => {
    const { ana, boris, sendMessage } = await createConversation();
    const photo = await uploadPhoto(ana);
    await sendMessage(ana, { mediaIds: [photo.id] }).expect(200);
    const thirdUser = await server.createTestUser({ isStaff: true });
    const responses = await Promise.all(
      [boris, thirdUser].map(user => user.api.get(photo.url)),
    );
    expect(responses.map(response => response.status)).toEqual([200, 404]);
  });

  it('refuses a message from a blocked user', async () => {
    const { ana, boris, sendMessage } = await createConversation();
    await ana.api.put(`/blocks/${boris.id}`).expect(204);
    expect((await sendMessage(boris, { text: 'Hi' })).status).toBe(404);
  });

  it("hides a deleted user's messages and keeps the other user's", async () => {
    const { ana, boris, messagesPath, sendMessage } =
      await createConversation();
    await sendMessage(ana, { text: 'From Ana' });
    await sendMessage(boris, { text: 'From Boris' });
    await markUserDeleted(server, boris);
    expect(await listTexts(ana, messagesPath)).toEqual(['From Ana']);
    expect(await listItems(ana, '/conversations')).toMatchObject([
      { peer: null, unreadCount: 0, lastMessage: { text: 'From Ana' } },
    ]);
  });

  it("exports only the user's own messages", async () => {
    const { ana, boris, sendMessage } = await createConversation();
    await sendMessage(ana, { text: 'From Ana' });
    await sendMessage(boris, { text: 'From Boris' });
    expect(await exportMessages(server.context, ana.id)).toMatchObject([
      { text: 'From Ana' },
    ]);
  });
});
