import { computeDistanceM, offsetPoint } from '@okolo/map-core/geo';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock';
import * as postService from '../../src/features/posts/service';
import {
  createPost,
  createUsers,
  listItems,
  listTexts,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [ana, ben, cleo] = await createUsers(server, 3);
const home = { lat: 41.9, lng: 41.78 };
await ana.api.put(`/users/${ben.id}/follow`);

beforeEach(async () => {
  await server.context.database.deleteFrom('posts').execute();
  server.clock.advance(MINUTE_MS);
});

function getNearbyPath({ lat, lng }, radiusM = 10_000) {
  return `/feeds/nearby?lat=${lat}&lng=${lng}&radiusM=${radiusM}`;
}

async function createPostsInOrder(entries) {
  const posts = [];
  for (const [user, text] of entries) {
    server.clock.advance(1000);
    posts.push(await createPost(user, { text }));
  }
  return posts;
}

async function listAllIds(path, limit) {
  const ids = [];
  let cursor = '';
  do {
    const { body } = await ana.api
      .get(path)
      .query({ limit, cursor })
      .expect(200);
    ids.push(...body.items.map(post => post.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

it('lists own and followed posts in Following, newest first', async () => {
  await createPostsInOrder([
    [ben, 'first'],
    [cleo, 'stranger'],
    [ana, 'own'],
    [ben, 'last'],
  ]);
  expect(await listTexts(ana, '/feeds/following')).toEqual([
    'last',
    'own',
    'first',
  ]);
});

it('continues Following unchanged when a post arrives between pages', async () => {
  await createPostsInOrder([
    [ben, '1'],
    [ana, '2'],
    [ben, '3'],
  ]);
  const { nextCursor } = (await ana.api.get('/feeds/following?limit=1')).body;
  await createPostsInOrder([[ben, 'new']]);
  expect(await listTexts(ana, `/feeds/following?cursor=${nextCursor}`)).toEqual(
    ['2', '1'],
  );
});

it('limits Nearby to 10 km by default', async () => {
  await createPost(cleo, {
    text: 'near',
    location: offsetPoint(home, 9500, 0),
  });
  await createPost(cleo, {
    text: 'corner',
    location: offsetPoint(home, 8000, 8000),
  });
  await createPost(cleo, { text: 'no location' });
  expect(await listTexts(ana, '/feeds/nearby?lat=41.9&lng=41.78')).toEqual([
    'near',
  ]);
});

it.each([999, 50_001])('returns 400 for a radius of %i m', async radiusM => {
  await ana.api.get(getNearbyPath(home, radiusM)).expect(400);
});

it.each([
  ['a town', home],
  ['the antimeridian', { lat: -16.8, lng: 179.99 }],
  ['the equator and the prime meridian', { lat: 0, lng: 0 }],
  ['the north pole', { lat: 89.7, lng: 10 }],
])(
  'pages exactly the posts within the radius around %s',
  async (_name, center) => {
    const offsetArbitrary = fc.tuple(
      fc.integer({ min: -30_000, max: 30_000 }),
      fc.integer({ min: -30_000, max: 30_000 }),
      fc.nat(1),
    );
    const posts = [];
    for (const [eastM, northM, delayMs] of fc.sample(offsetArbitrary, {
      seed: 3,
      numRuns: 30,
      unbiased: true,
    })) {
      server.clock.advance(delayMs);
      posts.push(
        await postService.createPost(server.context, cleo.id, {
          kind: 'pulse',
          text: 'Hi',
          location: offsetPoint(center, eastM, northM),
        }),
      );
    }
    const expectedIds = posts
      .filter(post => computeDistanceM(center, post.location) <= 28_000)
      .sort(
        (first, second) =>
          second.createdAt - first.createdAt || (second.id > first.id ? 1 : -1),
      )
      .map(post => post.id);
    expect(await listAllIds(getNearbyPath(center, 28_000), 6)).toEqual(
      expectedIds,
    );
  },
);

it('gives the same location to notes written metres apart, and filters by it', async () => {
  const first = await createPost(ben, { kind: 'pulse', location: home });
  const second = await createPost(ben, {
    kind: 'pulse',
    location: offsetPoint(home, 5, 5),
  });
  expect(first.location).toEqual(second.location);
  expect(first.location).not.toEqual(home);
  for (const [eastM, northM] of [
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ]) {
    const countAt = async distanceM =>
      (
        await listItems(
          ana,
          getNearbyPath(
            offsetPoint(first.location, eastM * distanceM, northM * distanceM),
            1000,
          ),
        )
      ).length;
    expect([await countAt(998), await countAt(1002)]).toEqual([2, 0]);
  }
});

it('drops a pulse note from every feed and the map after 24 hours', async () => {
  const pulse = await createPost(ben, { kind: 'pulse', location: home });
  const paths = [
    '/feeds/following',
    getNearbyPath(home),
    '/feeds/hot',
    `/users/${ben.id}/posts`,
    '/pulses?bbox=41,41,42,42',
  ];
  const countItems = () =>
    Promise.all(paths.map(async path => (await listItems(ana, path)).length));
  server.clock.advance(DAY_MS - 1);
  expect(await countItems()).toEqual([1, 1, 1, 1, 1]);
  server.clock.advance(1);
  expect(await countItems()).toEqual([0, 0, 0, 0, 0]);
  await ben.api.get(`/posts/${pulse.id}`).expect(404);
});

it('deletes expired pulse notes and keeps posts', async () => {
  await createPost(ben, { kind: 'pulse', location: home });
  await createPost(ben, { text: 'kept' });
  server.clock.advance(DAY_MS);
  await server.runRecurringJob('deleteExpiredPulses');
  expect(await postService.exportPosts(server.context, ben.id)).toMatchObject([
    { text: 'kept' },
  ]);
});

it('finds pulse notes in a viewport across the antimeridian', async () => {
  await createPost(ben, {
    kind: 'pulse',
    text: 'Fiji',
    location: { lat: -16.8, lng: -179.9 },
  });
  expect(await listTexts(ana, '/pulses?bbox=179,-17,-179,-16')).toEqual([
    'Fiji',
  ]);
});

it('ranks Hot by likes + 2 × comments over 48 hours', async () => {
  const [expired] = await createPostsInOrder([[ben, 'too old']]);
  server.clock.advance(48 * HOUR_MS);
  const [threeLikes, oneComment, oneLike] = await createPostsInOrder([
    [ben, 'three likes'],
    [ben, 'one comment'],
    [ben, 'one like'],
    [ben, 'none'],
  ]);
  for (const user of [ana, ben, cleo]) {
    await user.api.put(`/posts/${expired.id}/like`);
    await user.api.put(`/posts/${threeLikes.id}/like`);
  }
  await ana.api.post(`/posts/${oneComment.id}/comments`).send({ text: 'Hi' });
  await ana.api.put(`/posts/${oneLike.id}/like`);
  expect(await listTexts(ana, '/feeds/hot')).toEqual([
    'three likes',
    'one comment',
    'one like',
    'none',
  ]);
});

it('neither repeats nor skips a Hot post when likes change between pages', async () => {
  const posts = await createPostsInOrder([
    [ben, 'a'],
    [ben, 'b'],
    [ben, 'c'],
    [ben, 'd'],
  ]);
  await ana.api.put(`/posts/${posts[0].id}/like`);
  const { body: firstPage } = await ana.api.get('/feeds/hot?limit=2');
  await ana.api.delete(`/posts/${posts[0].id}/like`);
  await ana.api.put(`/posts/${posts[1].id}/like`);
  server.clock.advance(10 * MINUTE_MS);
  expect(firstPage.items.map(post => post.text)).toEqual(['a', 'd']);
  expect(
    await listTexts(ana, `/feeds/hot?cursor=${firstPage.nextCursor}`),
  ).toEqual(['c', 'b']);
});
