import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock';
import { insertCommunity, insertMembership } from '../support/communities';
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
const [admin, member, applicant, outsider] = await createUsers(server, 4);
const placeId = await insertCafe(server);
for (const user of [member, applicant, outsider]) {
  await user.api.put(`/users/${admin.id}/follow`).expect(204);
}
const PUBLIC_LIST_PATHS = {
  Hot: '/feeds/hot',
  Nearby: '/feeds/nearby?lat=41.9&lng=41.78',
  Following: '/feeds/following',
  'the profile': `/users/${admin.id}/posts`,
  'place photos': `/places/${placeId}/photos`,
};

beforeEach(async () => {
  await server.context.database.deleteFrom('communities').execute();
  await server.context.database.deleteFrom('notifications').execute();
  server.clock.advance(MINUTE_MS);
});

async function createCommunityPost(joinMode: 'open' | 'request') {
  const communityId = await insertCommunity(server, admin, { joinMode });
  await insertMembership(server, communityId, member);
  await insertMembership(server, communityId, applicant, {
    status: 'requested',
  });
  const photo = await uploadPhoto(admin);
  const post = await createPost(admin, {
    text: 'Meet at six',
    communityId,
    placeId,
    mediaIds: [photo.id],
    pollOptions: ['Yes', 'No'],
  });
  return {
    communityId,
    photo,
    postId: post.id,
    postPath: `/posts/${post.id}`,
    feedPath: `/communities/${communityId}/posts`,
  };
}

function setJoinMode(communityId: string, joinMode: string) {
  return admin.api
    .put(`/communities/${communityId}`)
    .send({ name: 'Walks', kind: 'club', joinMode })
    .expect(200);
}

describe('a post of a by-request community', () => {
  it('reaches a member through the shared feed, its id and its media URL', async () => {
    const { feedPath, postPath, photo } = await createCommunityPost('request');
    expect(await listTexts(member, feedPath)).toEqual(['Meet at six']);
    await member.api.get(postPath).expect(200);
    await member.api.get(photo.url).expect(200);
  });

  it.each(Object.entries(PUBLIC_LIST_PATHS))(
    'is absent from %s, even for a member',
    async (_name, path) => {
      await createCommunityPost('request');
      expect(await listItems(outsider, path)).toEqual([]);
      expect(await listItems(member, path)).toEqual([]);
    },
  );

  it.each([
    ['an outsider', outsider],
    ['an applicant', applicant],
  ])('refuses every direct URL to %s', async (_name, user) => {
    const { communityId, feedPath, postId, postPath, photo } =
      await createCommunityPost('request');
    await user.api.get(feedPath).expect(403);
    await user.api.get(`/communities/${communityId}/members`).expect(403);
    for (const path of [
      postPath,
      `${postPath}/comments`,
      photo.url,
      photo.thumbnailUrl,
    ]) {
      await user.api.get(path).expect(404);
    }
    await user.api
      .post(`${postPath}/comments`)
      .send({ text: 'Hi' })
      .expect(404);
    await user.api.put(`${postPath}/like`).expect(404);
    await user.api.put(`${postPath}/vote`).send({ optionIndex: 0 }).expect(404);
    await user.api
      .post('/reports')
      .send({ targetKind: 'post', targetId: postId, reason: 'spam' })
      .expect(404);
  });

  it('has no web page and no anonymous media URL', async () => {
    const { postId, photo } = await createCommunityPost('request');
    await server.api.get(`/post/${postId}`).expect(404);
    await server.api.get(photo.url).expect(404);
  });

  it('is withdrawn from a removed member', async () => {
    const { communityId, postPath, photo } =
      await createCommunityPost('request');
    await admin.api
      .delete(`/communities/${communityId}/members/${member.id}`)
      .expect(204);
    await member.api.get(postPath).expect(404);
    await member.api.get(photo.url).expect(404);
  });

  it('notifies its author of a comment', async () => {
    const { postPath } = await createCommunityPost('request');
    await member.api
      .post(`${postPath}/comments`)
      .send({ text: 'Coming' })
      .expect(200);
    expect(await listItems(admin, '/notifications')).toMatchObject([
      { kind: 'postComment', preview: 'Coming' },
    ]);
  });

  it('sends no comment, reply or like notification to a former member', async () => {
    const { communityId } = await createCommunityPost('request');
    const postPath = `/posts/${(await createPost(member, { communityId })).id}`;
    const { body: comment } = await member.api
      .post(`${postPath}/comments`)
      .send({ text: 'Where?' });
    await member.api
      .delete(`/communities/${communityId}/membership`)
      .expect(200);

    await admin.api
      .post(`${postPath}/comments`)
      .send({ text: 'At the hut', parentId: comment.id })
      .expect(200);
    await admin.api.put(`${postPath}/like`).expect(204);

    expect(await listItems(member, '/notifications')).toEqual([]);
  });

  it('stays restricted after the community opens', async () => {
    const { communityId, feedPath, postPath } =
      await createCommunityPost('request');
    await setJoinMode(communityId, 'open');
    await createPost(admin, { text: 'We are open', communityId });
    expect(await listTexts(outsider, feedPath)).toEqual(['We are open']);
    await outsider.api.get(postPath).expect(404);
  });
});

describe('a post of an open community', () => {
  it.each(Object.entries(PUBLIC_LIST_PATHS))(
    'appears in %s',
    async (_name, path) => {
      await createCommunityPost('open');
      expect(await listItems(outsider, path)).toHaveLength(1);
    },
  );

  it('leaves a stored Hot ranking when the community changes to by request', async () => {
    const { communityId, photo } = await createCommunityPost('open');
    await listItems(outsider, '/feeds/hot');
    await setJoinMode(communityId, 'request');
    expect(await listItems(outsider, '/feeds/hot')).toEqual([]);
    await outsider.api.get(photo.url).expect(404);
  });

  it('can be written by members only', async () => {
    const { communityId } = await createCommunityPost('open');
    const { body } = await outsider.api
      .post('/posts')
      .send({ kind: 'post', text: 'Hi', communityId })
      .expect(403);
    expect(body.code).toBe('members_only');
  });

  it('can be deleted by an admin, and not by another member', async () => {
    const { communityId, postPath } = await createCommunityPost('open');
    const memberPost = await createPost(member, { communityId });
    await member.api.delete(postPath).expect(403);
    await admin.api.delete(`/posts/${memberPost.id}`).expect(204);
  });

  it('is deleted with its community', async () => {
    const { communityId, postPath, photo } = await createCommunityPost('open');
    await admin.api.delete(`/communities/${communityId}`).expect(204);
    await member.api.get(postPath).expect(404);
    await member.api.get(photo.url).expect(404);
  });
});
