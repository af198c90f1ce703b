import { expect, it } from 'vitest';
import { createPost, insertCafe } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const author = await server.createTestUser();

it('shows the translated and the local name of a tagged place', async () => {
  const placeId = await insertCafe(server);
  await server.context.database
    .updateTable('places')
    .set({ nameLocal: 'გარგარი', names: JSON.stringify({ en: 'Apricot' }) })
    .where('id', '=', placeId)
    .execute();
  const post = await createPost(author, { placeId });

  const { text } = await server.api.get(`/post/${post.id}`);
  expect(text).toMatch(/Apricot.*გარგარი/);
});

it('keeps the page of a pulse note out of search engines', async () => {
  const location = { lat: 41.9, lng: 41.78 };
  const pulse = await createPost(author, { kind: 'pulse', location });

  const response = await server.api.get(`/post/${pulse.id}`);
  expect(response.headers['x-robots-tag']).toBe('noindex');
});
