import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import {
  selectPostFields,
  selectVisiblePosts,
  sortNewestFirst,
} from './postSql';
import type { Post } from './schemas';
import type { PostViewer } from './visibility';

const COMMENT_WEIGHT = 2;
const RANKING_LENGTH = 500;

export async function findRankingId(
  database: Database,
  createdAfter: Date,
  now: Date,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('hotRankings')
    .select('id')
    .where('createdAt', '>', createdAfter)
    .where('createdAt', '<=', now)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}

/** Ranks the public posts created after `createdAfter` by score, and then by time. */
export async function insertRanking(
  database: Database,
  createdAfter: Date,
  now: Date,
): Promise<string> {
  const rankedIds = sortNewestFirst(
    selectVisiblePosts(database, { userId: null, now })
      .select('id')
      .where('createdAt', '>', createdAfter)
      .orderBy(sql`like_count + ${COMMENT_WEIGHT} * comment_count`, 'desc'),
  ).limit(RANKING_LENGTH);
  const { id } = await database
    .insertInto('hotRankings')
    .values({ postIds: sql`array${rankedIds}`, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** `rank` is the 1-based position in the ranking. */
export function listRankedPosts(
  database: Database,
  viewer: PostViewer,
  rankingId: string,
  afterRank: number,
  rowCount: number,
): Promise<(Post & { rank: number })[]> {
  const entries = sql<{ postId: string; rank: number }>`(
    select post_id, rank
    from unnest((select post_ids from hot_rankings where id = ${rankingId})) with ordinality entry (post_id, rank)
    where rank > ${afterRank}
  )`;
  return selectPostFields(selectVisiblePosts(database, viewer), viewer.userId)
    .innerJoin(entries.as('entries'), 'entries.postId', 'posts.id')
    .select('entries.rank')
    .orderBy('entries.rank')
    .limit(rowCount)
    .execute();
}

export async function deleteRankings(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('hotRankings')
    .where('createdAt', '<', createdBefore)
    .execute();
}
