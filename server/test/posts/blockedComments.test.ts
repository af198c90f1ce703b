import { expect, it } from 'vitest';
import { createPost, createUsers, listItems } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createThread() {
  const [author, commenter, reader] = await createUsers(server, 3);
  const path = `/posts/${(await createPost(author)).id}/comments`;
  const { body: comment } = await commenter.api
    .post(path)
    .send({ text: 'Rude' });
  server.clock.advance(1000);
  await reader.api.post(path).send({ text: 'Reply', parentId: comment.id });
  return { author, commenter, listComments: () => listItems(reader, path) };
}

it("hides a comment and its quotes from everyone once the post's author blocks the commenter", async () => {
  const { author, commenter, listComments } = await createThread();
  await author.api.put(`/blocks/${commenter.id}`).expect(204);
  expect(await listComments()).toMatchObject([{ text: 'Reply', parent: null }]);
});

it("hides a comment once the commenter blocks the post's author", async () => {
  const { author, commenter, listComments } = await createThread();
  await commenter.api.put(`/blocks/${author.id}`).expect(204);
  expect(await listComments()).toMatchObject([{ text: 'Reply', parent: null }]);
});
