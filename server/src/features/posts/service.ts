import type { LatLng } from '@okolo/map-core/geo';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../http/apiError';
import { parseInput } from '../../http/validation';
import { snapToLocationGrid } from '../../locationGrid';
import {
  assertCommunityMember,
  runWithCommunityLock,
} from '../communities/accessService';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { deleteNotificationsOfSubject } from '../notifications/service';
import * as repository from './repository';
import {
  pulseUpdateSchema,
  type NewPost,
  type Post,
  type PostUpdate,
} from './schemas';
import { createPostViewer } from './visibility';

const PULSE_LIFETIME_MS = DAY_MS;

interface StoredLocation {
  placeId: string | null;
  lat: number | null;
  lng: number | null;
}

export function findPost(
  context: AppContext,
  viewerId: string | null,
  postId: string,
): Promise<Post | undefined> {
  return repository.findVisiblePost(
    context.database,
    createPostViewer(context, viewerId),
    postId,
  );
}

export async function getPost(
  context: AppContext,
  viewerId: string | null,
  postId: string,
): Promise<Post> {
  const post = await findPost(context, viewerId, postId);
  if (!post) {
    throw createNotFoundError('post', postId);
  }
  return post;
}

/** Runs `operation` in a transaction that holds the post, after checking that `userId` may see it. */
export function runWithPost<Result>(
  appContext: AppContext,
  userId: string,
  postId: string,
  operation: (context: AppContext, post: Post) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(appContext, async context => {
    await repository.lockPost(context.database, postId);
    return operation(context, await getPost(context, userId, postId));
  });
}

async function resolveLocation(
  context: AppContext,
  placeId?: string | null,
  location?: LatLng | null,
): Promise<StoredLocation> {
  if (!placeId) {
    return {
      placeId: null,
      ...(location ? snapToLocationGrid(location) : { lat: null, lng: null }),
    };
  }
  const placeLocation = await repository.findPlaceLocation(
    context.database,
    placeId,
  );
  if (!placeLocation) {
    throw createValidationError([
      {
        path: 'placeId',
        message: `must be the id of a place, received ${placeId}`,
      },
    ]);
  }
  return { placeId, ...placeLocation };
}

/** The lock lasts until the post is committed, so a concurrent change to by request also restricts it. */
async function resolveCommunity(
  context: AppContext,
  authorId: string,
  communityId: string,
): Promise<{ communityId: string; isMembersOnly: boolean }> {
  const { joinMode } = await runWithCommunityLock(context, communityId, () =>
    assertCommunityMember(context, authorId, communityId),
  );
  return { communityId, isMembersOnly: joinMode === 'request' };
}

function setPostMedia(
  context: AppContext,
  authorId: string,
  postId: string,
  mediaIds: string[],
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId: authorId,
    owner: { kind: 'post', id: postId },
    mediaIds,
    allowsVideo: true,
  });
}

/** Reads a post that the current transaction wrote, and rolls the write back when it left the post empty. */
async function getNonEmptyPost(
  context: AppContext,
  authorId: string,
  postId: string,
): Promise<Post> {
  const post = await getPost(context, authorId, postId);
  if (!post.text && post.media.length === 0) {
    throw createValidationError([
      { path: 'text', message: 'is required for a post without media' },
    ]);
  }
  return post;
}

/** With `businessId` the post is news of that business. The caller checks that the author owns it. */
export function createPost(
  appContext: AppContext,
  authorId: string,
  newPost: NewPost,
  businessId: string | null = null,
): Promise<Post> {
  const { kind, text, location } = newPost;
  const {
    placeId,
    pollOptions,
    communityId,
    mediaIds = [],
  } = newPost.kind === 'post' ? newPost : {};
  return runInTransaction(appContext, async context => {
    const createdAt = context.clock.now();
    const postId = await repository.insertPost(context.database, {
      ...(communityId &&
        (await resolveCommunity(context, authorId, communityId))),
      ...(await resolveLocation(context, placeId, location)),
      authorId,
      businessId,
      kind,
      text,
      pollOptions,
      pollVoteCounts: pollOptions?.map(() => 0),
      createdAt,
      expiresAt:
        kind === 'pulse' ? addMilliseconds(createdAt, PULSE_LIFETIME_MS) : null,
    });
    await setPostMedia(context, authorId, postId, mediaIds);
    return getNonEmptyPost(context, authorId, postId);
  });
}

function assertAuthor(post: Post, userId: string): void {
  if (post.author.id !== userId) {
    throw createForbiddenError(`only its author can change post ${post.id}`);
  }
}

/** `placeId` and `location` are replaced together when `update` has either. */
export function updatePost(
  appContext: AppContext,
  userId: string,
  postId: string,
  update: PostUpdate,
): Promise<Post> {
  return runWithPost(appContext, userId, postId, async (context, post) => {
    assertAuthor(post, userId);
    if (post.kind === 'pulse') {
      parseInput(pulseUpdateSchema, update);
    }
    const { text, mediaIds, placeId, location } = update;
    const changesLocation = placeId !== undefined || location !== undefined;
    await repository.updatePost(context.database, postId, {
      text,
      editedAt: context.clock.now(),
      ...(changesLocation &&
        (await resolveLocation(context, placeId, location))),
    });
    if (mediaIds) {
      await setPostMedia(context, userId, postId, mediaIds);
    }
    return getNonEmptyPost(context, userId, postId);
  });
}

/** Deletes a post with its media and notifications, without an access check. */
export function removePost(
  appContext: AppContext,
  postId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    await repository.deletePost(context.database, postId);
    await deleteAttachedMedia(context, { kind: 'post', id: postId });
    await deleteNotificationsOfSubject(context, { kind: 'post', id: postId });
  });
}

export function deletePost(
  appContext: AppContext,
  userId: string,
  postId: string,
): Promise<void> {
  return runWithPost(appContext, userId, postId, (context, post) => {
    if (!post.community?.isAdmin) {
      assertAuthor(post, userId);
    }
    return removePost(context, post.id);
  });
}

/** A reported pulse note is kept, out of sight, until a moderator has seen it. */
export async function deleteExpiredPulses(context: AppContext): Promise<void> {
  for (const postId of await repository.listExpiredPostIds(
    context.database,
    context.clock.now(),
  )) {
    await removePost(context, postId);
  }
}

export function exportPosts(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listAllPosts(context.database, userId);
}
