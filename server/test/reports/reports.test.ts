import { createPlaceId } from '@okolo/map-core/osm';
import { beforeEach, expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { setStaffRole } from '../../src/features/reports/auditService';
import {
  createPost,
  createUsers,
  insertCafe,
  listItems,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [author, reader, ...reporters] = await createUsers(server, 5);
const moderator = await server.createTestUser({ isStaff: true });

beforeEach(async () => {
  await server.context.database.deleteFrom('reports').execute();
  server.clock.advance(1000);
});

function sendReports(users, targetId, targetKind = 'post') {
  return Promise.all(
    users.map(user =>
      user.api
        .post('/reports')
        .send({ targetKind, targetId, reason: 'spam' })
        .expect(204),
    ),
  );
}

function resolveReports(targetId, action, targetKind = 'post') {
  return moderator.api
    .post(`/admin/reports/${targetKind}/${targetId}/resolution`)
    .send({ action, note: 'Checked' });
}

it('keeps a post that two users report three times', async () => {
  const post = await createPost(author);
  await sendReports([reporters[0], reporters[0], reporters[1]], post.id);
  await reader.api.get(`/posts/${post.id}`).expect(200);
});

it('hides a post and its media from all but its author and staff after three reports', async () => {
  const photo = await uploadPhoto(author);
  const post = await createPost(author, { mediaIds: [photo.id] });
  await sendReports(reporters, post.id);
  await reader.api.get(`/posts/${post.id}`).expect(404);
  await reader.api.get(photo.url).expect(404);
  await moderator.api.get(photo.url).expect(200);
  expect((await author.api.get(`/posts/${post.id}`)).body.isHidden).toBe(true);
});

it('lists one queue item per reported target', async () => {
  const post = await createPost(author, { text: 'Buy now' });
  await sendReports(reporters, post.id);
  expect((await moderator.api.get('/admin/reports')).body).toMatchObject({
    totalCount: 1,
    items: [
      {
        targetId: post.id,
        reportCount: 3,
        content: { text: 'Buy now', isHidden: true },
      },
    ],
  });
});

it('does not let the same users hide a restored post again', async () => {
  const post = await createPost(author);
  await sendReports(reporters, post.id);
  await resolveReports(post.id, 'restore').expect(204);
  await sendReports(reporters, post.id);
  await reader.api.get(`/posts/${post.id}`).expect(200);
});

it('removes a post, tells its author and records the decision', async () => {
  const post = await createPost(author, { text: 'Buy now' });
  await sendReports([reporters[0]], post.id);
  await resolveReports(post.id, 'remove').expect(204);
  await author.api.get(`/posts/${post.id}`).expect(404);
  expect(await listItems(author, '/notifications')).toMatchObject([
    { kind: 'contentRemoved', actor: null, preview: 'Buy now' },
  ]);
  expect(await listItems(moderator, '/admin/audit-log?limit=1')).toMatchObject([
    {
      action: 'remove',
      targetId: post.id,
      note: 'Checked',
      actor: { id: moderator.id },
    },
  ]);
});

it('applies only one of two concurrent decisions', async () => {
  const post = await createPost(author);
  await sendReports(reporters, post.id);
  const responses = await Promise.all([
    resolveReports(post.id, 'restore'),
    resolveReports(post.id, 'remove'),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 404]);
});

it('hides a place until it is restored', async () => {
  const placeId = await insertCafe(server);
  const post = await createPost(author, { placeId });
  const getTaggedPlace = async () =>
    (await reader.api.get(`/posts/${post.id}`)).body.place;
  await sendReports(reporters, placeId, 'place');
  expect(await getTaggedPlace()).toBeNull();
  await resolveReports(placeId, 'restore', 'place').expect(204);
  expect(await getTaggedPlace()).toMatchObject({ id: placeId });
});

it('keeps a removed place hidden through a re-import', async () => {
  const nodes = [
    { id: 7, lat: 10, lng: 10, tags: { amenity: 'cafe', name: 'Phantom' } },
  ];
  const importCafe = () =>
    importElements(server.context, { nodes, ways: [], relations: [] });
  const placeId = createPlaceId('node/7');
  await importCafe();
  await sendReports([reporters[0]], placeId, 'place');
  await resolveReports(placeId, 'remove', 'place').expect(204);
  await importCafe();
  await reader.api.get(`/places/${placeId}`).expect(404);
  expect(
    await listItems(
      reader,
      '/search?query=Phantom&lat=10&lng=10&language=en&kind=place',
    ),
  ).toEqual([]);
});

it('keeps a restored place retired when it left the source while hidden', async () => {
  const createCafe = (id: number) => ({
    nodes: [
      { id, lat: 10, lng: 10, tags: { amenity: 'cafe', name: 'Closed' } },
    ],
  });
  const placeId = createPlaceId('node/8');
  await importElements(server.context, createCafe(8));
  await sendReports(reporters, placeId, 'place');
  await importElements(server.context, createCafe(9));
  await resolveReports(placeId, 'restore', 'place').expect(204);
  expect((await reader.api.get(`/places/${placeId}`)).body.isRetired).toBe(
    true,
  );
});

it('returns 404 for a report of an unknown item', async () => {
  await reader.api
    .post('/reports')
    .send({ targetKind: 'post', targetId: crypto.randomUUID(), reason: 'spam' })
    .expect(404);
});

it('opens the queue only while the user has the staff role', async () => {
  await reader.api.get('/admin/reports').expect(403);
  await setStaffRole(server.context, reader.username, true);
  await reader.api.get('/admin/reports').expect(200);
  await setStaffRole(server.context, reader.username, false);
  await reader.api.get('/admin/reports').expect(403);
});
