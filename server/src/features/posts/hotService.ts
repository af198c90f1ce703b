// Scores change while a user reads, so paging by score would repeat or skip posts. The first page
// stores the order, and the cursor names that ranking and a position in it. Users share a ranking
// for RANKING_REUSE_MS. Visibility and counts are always read live.
import { z } from 'zod';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { AppContext } from '../../context';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import {
  deleteRankings,
  findRankingId,
  insertRanking,
  listRankedPosts,
} from './hotRepository';
import type { Post } from './schemas';
import { createPostViewer } from './visibility';

const HOT_WINDOW_MS = 48 * HOUR_MS;
const RANKING_REUSE_MS = 30_000;
const RANKING_RETENTION_MS = DAY_MS;

const rankCursorSchema = z.tuple([z.uuid(), z.int().min(0)]);

async function getCurrentRankingId({
  database,
  clock,
}: AppContext): Promise<string> {
  const now = clock.now();
  const rankingId = await findRankingId(
    database,
    addMilliseconds(now, -RANKING_REUSE_MS),
    now,
  );
  return (
    rankingId ??
    insertRanking(database, addMilliseconds(now, -HOT_WINDOW_MS), now)
  );
}

export async function listHotPosts(
  context: AppContext,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [rankingId, afterRank] = decodeCursor(rankCursorSchema, cursor) ?? [
    await getCurrentRankingId(context),
    0,
  ];
  const rows = await listRankedPosts(
    context.database,
    createPostViewer(context, viewerId),
    rankingId,
    afterRank,
    limit + 1,
  );
  return createPage(rows, limit, row => [rankingId, row.rank]);
}

export function deleteOldRankings({
  database,
  clock,
}: AppContext): Promise<void> {
  return deleteRankings(
    database,
    addMilliseconds(clock.now(), -RANKING_RETENTION_MS),
  );
}
