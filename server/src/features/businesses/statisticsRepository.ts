import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { BusinessStatistics } from '../../database/generated/schema';

/** Returns false when `digest` was added before and has not expired. */
export async function insertRecentVisit(
  database: Database,
  digest: Buffer,
  now: Date,
  expiresAt: Date,
): Promise<boolean> {
  const row = await database
    .insertInto('recentVisits')
    .values({ digest, expiresAt })
    .onConflict(conflict =>
      conflict
        .column('digest')
        .doUpdateSet({ expiresAt })
        .where('recentVisits.expiresAt', '<=', now),
    )
    .returning('digest')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteExpiredVisits(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('recentVisits')
    .where('expiresAt', '<=', now)
    .execute();
}

export async function addCounts(
  database: Database,
  counts: Insertable<BusinessStatistics>,
): Promise<void> {
  await database
    .insertInto('businessStatistics')
    .values(counts)
    .onConflict(conflict =>
      conflict.columns(['businessId', 'day', 'source']).doUpdateSet(eb => ({
        viewCount: eb('businessStatistics.viewCount', '+', counts.viewCount),
        tapCount: eb('businessStatistics.tapCount', '+', counts.tapCount),
      })),
    )
    .execute();
}

export function listCounts(
  database: Database,
  businessId: string,
  firstDay: string,
  lastDay: string,
): Promise<Selectable<BusinessStatistics>[]> {
  return database
    .selectFrom('businessStatistics')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay)
    .execute();
}
