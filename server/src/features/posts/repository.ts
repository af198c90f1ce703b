import type { LatLng } from '@okolo/map-core/geo';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Posts } from '../../database/generated/schema';
import { selectAttachedMedia } from '../media/mediaSql';
import { hasOpenReport } from '../reports/reportSql';
import { selectPostFields, selectVisiblePosts } from './postSql';
import type { Post } from './schemas';
import { isPostVisible, type PostViewer } from './visibility';

export async function insertPost(
  database: Database,
  post: Insertable<Posts>,
): Promise<string> {
  const { id } = await database
    .insertInto('posts')
    .values(post)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePost(
  database: Database,
  postId: string,
  update: Updateable<Posts>,
): Promise<void> {
  await database
    .updateTable('posts')
    .set(update)
    .where('id', '=', postId)
    .execute();
}

export async function markMembersOnly(
  database: Database,
  communityId: string,
): Promise<void> {
  await database
    .updateTable('posts')
    .set({ isMembersOnly: true })
    .where('communityId', '=', communityId)
    .where('isMembersOnly', '=', false)
    .execute();
}

export async function deletePost(
  database: Database,
  postId: string,
): Promise<void> {
  await database.deleteFrom('posts').where('id', '=', postId).execute();
}

/** Held until the transaction ends, so that the post cannot be deleted under a like, vote or comment. */
export async function lockPost(
  database: Database,
  postId: string,
): Promise<void> {
  await database
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .forNoKeyUpdate()
    .execute();
}

export function findVisiblePost(
  database: Database,
  viewer: PostViewer,
  postId: string,
): Promise<Post | undefined> {
  return selectPostFields(
    selectVisiblePosts(database, { ...viewer, includesMembersOnly: true }),
    viewer.userId,
  )
    .where('posts.id', '=', postId)
    .executeTakeFirst();
}

export async function isViewable(
  database: Database,
  viewer: PostViewer,
  postId: string,
  includesReported: boolean,
): Promise<boolean> {
  const row = await database
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where(({ or }) =>
      or([
        isPostVisible({ ...viewer, includesMembersOnly: true }),
        ...(includesReported ? [hasOpenReport('posts.id')] : []),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}

/** Ignores visibility, for moderators. */
export function listPostsById(
  database: Database,
  postIds: string[],
): Promise<Post[]> {
  return selectPostFields(database.selectFrom('posts'), null)
    .where('posts.id', 'in', postIds)
    .execute();
}

export async function listExpiredPostIds(
  database: Database,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('posts')
    .select('id')
    .where('kind', '=', 'pulse')
    .where('expiresAt', '<=', now)
    .where(({ not }) => not(hasOpenReport('posts.id')))
    .execute();
  return rows.map(row => row.id);
}

export function findPlaceLocation(
  database: Database,
  placeId: string,
): Promise<LatLng | undefined> {
  return database
    .selectFrom('places')
    .select(['lat', 'lng'])
    .where('id', '=', placeId)
    .executeTakeFirst();
}

export function listAllPosts(
  database: Database,
  authorId: string,
): Promise<object[]> {
  return database
    .selectFrom('posts')
    .select([
      'id',
      'kind',
      'text',
      'businessId',
      'placeId',
      'communityId',
      'lat',
      'lng',
      'pollOptions',
      'createdAt',
      'editedAt',
      'expiresAt',
    ])
    .select(selectAttachedMedia('post', 'posts.id').as('media'))
    .where('authorId', '=', authorId)
    .orderBy('createdAt')
    .execute();
}
