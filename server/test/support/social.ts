import { createPlaceId } from '@okolo/map-core/osm';
import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import type { TestServer, TestUser } from './testServer';

export function createImage(width = 40, height = 20) {
  return sharp({
    create: { width, height, channels: 3, background: '#c83c14' },
  });
}

export function uploadFile(
  user: TestUser,
  file: Buffer,
  filename = 'photo.jpg',
) {
  return user.api.post('/media').attach('file', file, filename);
}

export async function uploadPhoto(user: TestUser) {
  return (
    await uploadFile(user, await createImage().jpeg().toBuffer()).expect(200)
  ).body;
}

export async function createPost(user: TestUser, fields: object = {}) {
  return (
    await user.api
      .post('/posts')
      .send({ kind: 'post', text: 'Hello', ...fields })
      .expect(200)
  ).body;
}

export async function listItems(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body.items;
}

export async function listTexts(user: TestUser, path: string) {
  return (await listItems(user, path)).map(item => item.text);
}

export function createUsers(server: TestServer, userCount: number) {
  return Promise.all(
    Array.from({ length: userCount }, () => server.createTestUser()),
  );
}

export async function markUserDeleted(server: TestServer, user: TestUser) {
  await server.context.database
    .updateTable('users')
    .set({ deletedAt: server.clock.now() })
    .where('id', '=', user.id)
    .execute();
}

export async function insertCafe(
  server: TestServer,
  location = { lat: 41.9001, lng: 41.7801 },
) {
  const sourceRef = `node/${randomInt(1e9)}`;
  const id = createPlaceId(sourceRef);
  await server.context.database
    .insertInto('places')
    .values({
      id,
      sourceRef,
      nameLocal: 'Apricot',
      category: 'cafe',
      importance: 0.5,
      timeZone: 'Asia/Tbilisi',
      regionIds: [0],
      ...location,
    })
    .execute();
  return id;
}
