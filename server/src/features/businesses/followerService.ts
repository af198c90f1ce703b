import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createForbiddenError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { enqueueJob, type Job } from '../../jobs';
import { notifyUsers } from '../notifications/service';
import { addFollow } from '../people/relationService';
import { listPublishedPosts } from '../posts/feedService';
import type { News, Post } from '../posts/schemas';
import { createPost, findPost } from '../posts/service';
import { assertBusinessOwner, getVisibleBusiness } from './accessService';
import * as repository from './repository';
import type { BusinessSummary } from './summarySchema';

export async function followBusiness(
  context: AppContext,
  userId: string,
  businessId: string,
): Promise<void> {
  const { ownerId } = await getVisibleBusiness(context, userId, businessId);
  if (ownerId === userId) {
    throw createForbiddenError(
      `its owner cannot follow business ${businessId}`,
    );
  }
  await addFollow(context, userId, { kind: 'business', id: businessId });
}

export async function listFollowedBusinesses(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BusinessSummary>> {
  const rows = await repository.listFollowedBusinesses(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.followedAt, row.id]);
}

/** A job, so that publishing does not wait for one insert per follower. */
export const notifyFollowersJob: Job<{ postId: string }> = {
  name: 'notifyFollowersOfNews',
  async run(context, { postId }) {
    const post = await findPost(context, null, postId);
    if (!post?.business) {
      return;
    }
    await notifyUsers(
      context,
      await repository.listMarketingRecipientIds(
        context.database,
        post.business.id,
      ),
      {
        kind: 'businessNews',
        actorId: post.author.id,
        subject: { kind: 'post', id: postId },
        preview: [post.business.name, post.text].filter(Boolean).join(': '),
        eventKey: `news:${postId}`,
      },
    );
  },
};

export function publishNews(
  appContext: AppContext,
  userId: string,
  businessId: string,
  news: News,
): Promise<Post> {
  return runInTransaction(appContext, async context => {
    const { placeId } = await assertBusinessOwner(context, userId, businessId);
    const activePlaceId =
      placeId && (await repository.isPlaceActive(context.database, placeId))
        ? placeId
        : null;
    const post = await createPost(
      context,
      userId,
      { ...news, kind: 'post', placeId: activePlaceId },
      businessId,
    );
    await enqueueJob(context, notifyFollowersJob, { postId: post.id });
    return post;
  });
}

export async function listNews(
  context: AppContext,
  viewerId: string | null,
  businessId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await getVisibleBusiness(context, viewerId, businessId);
  return listPublishedPosts(context, viewerId, businessId, query);
}
