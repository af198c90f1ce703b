import { describe, expect, it } from 'vitest';
import { exportComments } from '../../src/features/posts/commentService';
import {
  createPost,
  createUsers,
  insertCafe,
  listItems,
  listTexts,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [ana, ben, cleo] = await createUsers(server, 3);
const location = { lat: 41.9, lng: 41.78 };

async function getPost(post, user = ana) {
  return (await user.api.get(`/posts/${post.id}`).expect(200)).body;
}

describe('writing', () => {
  it.each([
    ['a blank post', { kind: 'post', text: '  ' }],
    ['a poll with one option', { kind: 'post', text: 'Q', pollOptions: ['a'] }],
    [
      'a poll with seven options',
      { kind: 'post', text: 'Q', pollOptions: [...'abcdefg'] },
    ],
    [
      'a poll with a repeated option',
      { kind: 'post', text: 'Q', pollOptions: ['Yes', 'yes '] },
    ],
    [
      'eleven media',
      {
        kind: 'post',
        mediaIds: Array.from({ length: 11 }, () => crypto.randomUUID()),
      },
    ],
    [
      'an unknown place',
      { kind: 'post', text: 'Q', placeId: crypto.randomUUID() },
    ],
    ['a pulse note without a location', { kind: 'pulse', text: 'Q' }],
    [
      'a pulse note of 281 characters',
      { kind: 'pulse', text: 'a'.repeat(281), location },
    ],
  ])('returns 400 for %s', async (_name, body) => {
    await ana.api.post('/posts').send(body).expect(400);
  });

  it('counts an emoji as one character', async () => {
    await ana.api
      .post('/posts')
      .send({ kind: 'pulse', text: '🌊'.repeat(280), location })
      .expect(200);
  });

  it('creates one post when a request with media is retried', async () => {
    const author = await server.createTestUser();
    const body = {
      kind: 'post',
      text: 'Once',
      mediaIds: [(await uploadPhoto(author)).id],
    };
    const sendPost = () =>
      author.api
        .post('/posts')
        .set('Idempotency-Key', 'draft-0001')
        .send(body)
        .expect(200);
    await Promise.all([sendPost(), sendPost()]);
    expect(await listTexts(author, `/users/${author.id}/posts`)).toEqual([
      'Once',
    ]);
  });

  it('reorders and removes media in an edit', async () => {
    const photos = [
      await uploadPhoto(ana),
      await uploadPhoto(ana),
      await uploadPhoto(ana),
    ];
    const post = await createPost(ana, {
      mediaIds: photos.map(photo => photo.id),
    });
    const { body } = await ana.api
      .patch(`/posts/${post.id}`)
      .send({ mediaIds: [photos[2].id, photos[0].id] })
      .expect(200);
    expect(body.media).toEqual([photos[2], photos[0]]);
    await ana.api.get(photos[1].url).expect(404);
  });

  it('keeps the media when an edit would leave the post empty', async () => {
    const photo = await uploadPhoto(ana);
    const post = await createPost(ana, { text: '', mediaIds: [photo.id] });
    await ana.api.patch(`/posts/${post.id}`).send({ mediaIds: [] }).expect(400);
    await ana.api.get(photo.url).expect(200);
  });

  it('holds an edited pulse note to its limits', async () => {
    const pulse = await createPost(ana, { kind: 'pulse', location });
    await ana.api
      .patch(`/posts/${pulse.id}`)
      .send({ text: 'a'.repeat(281) })
      .expect(400);
    await ana.api
      .patch(`/posts/${pulse.id}`)
      .send({ text: 'Moved', location: null })
      .expect(400);
    await ana.api
      .patch(`/posts/${pulse.id}`)
      .send({ text: 'Fixed' })
      .expect(200);
  });

  it('lets only the author edit or delete', async () => {
    const post = await createPost(ana);
    await ben.api.patch(`/posts/${post.id}`).send({ text: 'Mine' }).expect(403);
    await ben.api.delete(`/posts/${post.id}`).expect(403);
  });

  it('deletes the media and notifications with the post', async () => {
    const author = await server.createTestUser();
    const photo = await uploadPhoto(author);
    const post = await createPost(author, { mediaIds: [photo.id] });
    await ben.api.put(`/posts/${post.id}/like`);
    await author.api.delete(`/posts/${post.id}`).expect(204);
    await author.api.get(photo.url).expect(404);
    expect(await listItems(author, '/notifications')).toEqual([]);
  });

  it("shows a tagged post's photos at the place, and uses the place's location", async () => {
    const placeId = await insertCafe(server);
    const photo = await uploadPhoto(ana);
    const post = await createPost(ana, {
      placeId,
      location: { lat: 1, lng: 1 },
      mediaIds: [photo.id],
    });
    await createPost(ben, { placeId });
    expect(post).toMatchObject({
      place: { nameLocal: 'Apricot' },
      location: { lat: 41.9001, lng: 41.7801 },
    });
    expect(await listItems(ben, `/places/${placeId}/photos`)).toMatchObject([
      { postId: post.id, media: photo },
    ]);
  });
});

describe('likes and polls', () => {
  it('counts each user once under concurrent likes', async () => {
    const post = await createPost(ana);
    await Promise.all(
      [ana, ben, ben, cleo, cleo].map(user =>
        user.api.put(`/posts/${post.id}/like`).expect(204),
      ),
    );
    await ana.api.delete(`/posts/${post.id}/like`).expect(204);
    expect(await getPost(post)).toMatchObject({ likeCount: 2, isLiked: false });
  });

  it('accepts one vote per user', async () => {
    const post = await createPost(ana, { pollOptions: ['Tea', 'Coffee'] });
    const sendVote = (user, optionIndex) =>
      user.api.put(`/posts/${post.id}/vote`).send({ optionIndex });
    await Promise.all([
      sendVote(ben, 1).expect(200),
      sendVote(ben, 1).expect(200),
    ]);
    await sendVote(ben, 0).expect(409);
    await sendVote(cleo, 2).expect(400);
    expect((await getPost(post, ben)).poll).toEqual({
      options: ['Tea', 'Coffee'],
      voteCounts: [0, 1],
      ownOptionIndex: 1,
    });
  });

  it("takes a purged user's like, vote and comment out of the counts", async () => {
    const visitor = await server.createTestUser();
    const post = await createPost(ana, { pollOptions: ['Tea', 'Coffee'] });
    await visitor.api.put(`/posts/${post.id}/like`).expect(204);
    await visitor.api
      .put(`/posts/${post.id}/vote`)
      .send({ optionIndex: 0 })
      .expect(200);
    await visitor.api
      .post(`/posts/${post.id}/comments`)
      .send({ text: 'Hi' })
      .expect(200);
    await server.context.database
      .deleteFrom('users')
      .where('id', '=', visitor.id)
      .execute();
    expect(await getPost(post)).toMatchObject({
      likeCount: 0,
      commentCount: 0,
      poll: { voteCounts: [0, 0] },
    });
  });
});

describe('comments', () => {
  async function createComment(user, post, fields = {}) {
    return (
      await user.api
        .post(`/posts/${post.id}/comments`)
        .send({ text: 'Nice', ...fields })
        .expect(200)
    ).body;
  }

  it("exports a reply with its parent's id", async () => {
    const replier = await server.createTestUser();
    const post = await createPost(ana);
    const parent = await createComment(ben, post);
    await createComment(replier, post, { text: 'Agreed', parentId: parent.id });
    expect(await exportComments(server.context, replier.id)).toMatchObject([
      { text: 'Agreed', parentId: parent.id },
    ]);
  });

  it('refuses a parent from another post', async () => {
    const parent = await createComment(ben, await createPost(ana));
    await ben.api
      .post(`/posts/${(await createPost(ana)).id}/comments`)
      .send({ text: 'Hi', parentId: parent.id })
      .expect(404);
  });

  it("lets the post's author, and no third user, delete a comment", async () => {
    const post = await createPost(ana);
    const path = `/posts/${post.id}/comments/${(await createComment(ben, post)).id}`;
    await cleo.api.delete(path).expect(403);
    await ana.api.delete(path).expect(204);
    expect((await getPost(post)).commentCount).toBe(0);
  });
});
