import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Medals } from '../../database/generated/schema';

export async function countEntriesByReason(
  database: Database,
  userId: string,
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('pointsEntries')
    .select(({ fn }) => ['reason', fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .groupBy('reason')
    .execute();
  return new Map(rows.map(row => [row.reason, row.count]));
}

export function listEarnedMedals(
  database: Database,
  userId: string,
): Promise<{ code: string; earnedAt: Date }[]> {
  return database
    .selectFrom('medals')
    .select(['code', 'earnedAt'])
    .where('userId', '=', userId)
    .execute();
}

export async function insertMedals(
  database: Database,
  medals: Insertable<Medals>[],
): Promise<void> {
  await database
    .insertInto('medals')
    .values(medals)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
