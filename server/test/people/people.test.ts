import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUsers,
  listItems,
  listTexts,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listUsernames(user, path) {
  return (await listItems(user, path)).map(person => person.username);
}

describe('follows', () => {
  it('counts a repeated follow once', async () => {
    const [ana, ben] = await createUsers(server, 2);
    await ana.api.put(`/users/${ben.id}/follow`).expect(204);
    await ana.api.put(`/users/${ben.id}/follow`).expect(204);
    const { body } = await ana.api.get(`/people/${ben.username}`);
    expect(body).toMatchObject({
      followerCount: 1,
      followingCount: 0,
      isFollowed: true,
      isFollower: false,
    });
  });

  it('refuses to follow oneself', async () => {
    const ana = await server.createTestUser();
    await ana.api.put(`/users/${ana.id}/follow`).expect(400);
  });

  it('pages followers newest first', async () => {
    const [ana, ...followers] = await createUsers(server, 4);
    for (const follower of followers) {
      server.clock.advance(1000);
      await follower.api.put(`/users/${ana.id}/follow`);
    }
    const { body } = await ana.api.get(`/users/${ana.id}/followers?limit=2`);
    expect(body.items.map(person => person.id)).toEqual([
      followers[2].id,
      followers[1].id,
    ]);
    expect(
      await listUsernames(
        ana,
        `/users/${ana.id}/followers?cursor=${body.nextCursor}`,
      ),
    ).toEqual([followers[0].username]);
  });
});

describe('blocks', () => {
  it('removes the blocked user from feeds, the map, search and notifications', async () => {
    const [ana, ben] = await createUsers(server, 2);
    const location = { lat: 10, lng: 10 };
    await ana.api.put(`/users/${ben.id}/follow`);
    await ben.api.put(`/users/${ana.id}/follow`);
    await createPost(ben, { kind: 'pulse', location });
    const paths = [
      '/feeds/following',
      '/feeds/nearby?lat=10&lng=10',
      '/feeds/hot',
      '/pulses?bbox=9,9,11,11',
      `/people?query=${ben.username}`,
      '/notifications',
    ];
    const countItems = () =>
      Promise.all(paths.map(async path => (await listItems(ana, path)).length));
    expect(await countItems()).toEqual([1, 1, 1, 1, 1, 1]);

    await ana.api.put(`/blocks/${ben.id}`).expect(204);

    expect(await countItems()).toEqual([0, 0, 0, 0, 0, 0]);
  });

  it('stops the blocked user from seeing, following or commenting', async () => {
    const [ana, ben] = await createUsers(server, 2);
    const post = await createPost(ana);
    await ana.api.put(`/blocks/${ben.id}`);
    await ben.api.get(`/people/${ana.username}`).expect(404);
    await ben.api.put(`/users/${ana.id}/follow`).expect(404);
    await ben.api
      .post(`/posts/${post.id}/comments`)
      .send({ text: 'Hi' })
      .expect(404);
  });

  it("hides the blocked user's comments and quotes on other people's posts", async () => {
    const [ana, ben, cleo] = await createUsers(server, 3);
    const path = `/posts/${(await createPost(cleo)).id}/comments`;
    const { body: comment } = await ben.api.post(path).send({ text: 'Rude' });
    await cleo.api
      .post(path)
      .send({ text: 'Please stop', parentId: comment.id });
    await ana.api.put(`/blocks/${ben.id}`);
    expect(await listItems(ana, path)).toMatchObject([
      { text: 'Please stop', parent: null },
    ]);
  });

  it('shows the user again after unblocking, without restoring the follow', async () => {
    const [ana, ben] = await createUsers(server, 2);
    await createPost(ben);
    await ana.api.put(`/users/${ben.id}/follow`);
    await ana.api.put(`/blocks/${ben.id}`);
    expect(await listUsernames(ana, '/blocks')).toEqual([ben.username]);
    await ana.api.delete(`/blocks/${ben.id}`).expect(204);
    expect(await listTexts(ana, `/users/${ben.id}/posts`)).toEqual(['Hello']);
    expect(await listItems(ana, `/users/${ana.id}/following`)).toEqual([]);
  });
});

describe('search', async () => {
  const viewer = await server.createTestUser({
    username: 'mira-k',
    displayName: 'Мира Котова',
  });
  await server.createTestUser({
    username: 'elmira',
    displayName: 'Elmira 100%',
  });

  it.each([
    ['  @Mira ', ['mira-k', 'elmira']],
    ['котова МИРА', ['mira-k']],
    ['ко', ['mira-k']],
    ['00%', ['elmira']],
    ['%', []],
    ['_', []],
    [' ', []],
  ])('finds %j', async (query, expectedUsernames) => {
    expect(
      await listUsernames(viewer, `/people?query=${encodeURIComponent(query)}`),
    ).toEqual(expectedUsernames);
  });
});

describe('personal page', () => {
  it('escapes user text and links the avatar in the preview', async () => {
    const ana = await server.createTestUser({
      username: 'ana-kite',
      displayName: '<b>Ana</b>',
    });
    const photo = await uploadPhoto(ana);
    await ana.api
      .put('/account/avatar')
      .send({ mediaId: photo.id })
      .expect(200);
    const { text } = await server.api
      .get('/@Ana-Kite')
      .expect(200)
      .expect('Content-Type', /html/);
    expect(text).not.toContain('<b>');
    expect(text).toContain(
      `<meta property="og:image" content="https://okolo.test/media/${photo.id}/thumbnail"`,
    );
  });

  it('renders the 404 page in the requested language', async () => {
    const { text } = await server.api
      .get('/@no_such')
      .set('Accept-Language', 'ru-RU,ru;q=0.9')
      .expect(404);
    expect(text).toContain('Страница не найдена');
  });

  it("returns 404 for a deleted account's profile, page and media", async () => {
    const ana = await server.createTestUser();
    const [avatar, photo] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    await ana.api.put('/account/avatar').send({ mediaId: avatar.id });
    const post = await createPost(ana, { mediaIds: [photo.id] });
    const paths = [
      `/people/${ana.username}`,
      `/@${ana.username}`,
      `/post/${post.id}`,
      avatar.thumbnailUrl,
      photo.url,
    ];
    const listStatuses = () =>
      Promise.all(paths.map(async path => (await server.api.get(path)).status));
    expect(await listStatuses()).toEqual([200, 200, 200, 200, 200]);

    await markUserDeleted(server, ana);

    expect(await listStatuses()).toEqual([404, 404, 404, 404, 404]);
  });
});

describe('concurrent changes of one relation', () => {
  const ROUND_COUNT = 10;

  it('accepts simultaneous blocks between mutual followers', async () => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const [ana, ben] = await createUsers(server, 2);
      await ana.api.put(`/users/${ben.id}/follow`).expect(204);
      await ben.api.put(`/users/${ana.id}/follow`).expect(204);
      const responses = await Promise.all([
        ana.api.put(`/blocks/${ben.id}`),
        ben.api.put(`/blocks/${ana.id}`),
      ]);
      expect(responses.map(response => response.status)).toEqual([204, 204]);
    }
  });

  it('leaves no follow that was sent during a block', async () => {
    const [ana, ben] = await createUsers(server, 2);
    for (let round = 0; round < ROUND_COUNT; round++) {
      await Promise.all([
        ana.api.put(`/blocks/${ben.id}`),
        ben.api.put(`/users/${ana.id}/follow`),
      ]);
      await ana.api.delete(`/blocks/${ben.id}`).expect(204);
      expect(await listUsernames(ana, `/users/${ana.id}/followers`)).toEqual(
        [],
      );
    }
  });
});
