import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { PointsEntries } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import type { PointsEntry } from './schemas';

/** Returns false when the user already has an entry with this reason and deduplication key. */
export async function insertEntry(
  database: Database,
  entry: Insertable<PointsEntries>,
): Promise<boolean> {
  const row = await database
    .insertInto('pointsEntries')
    .values(entry)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false when the balance would become negative. Concurrent calls wait for the row lock and check again. */
export async function addToBalance(
  database: Database,
  userId: string,
  delta: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set(expression => ({
      points: expression('points', '+', delta),
      lifetimePoints: expression('lifetimePoints', '+', Math.max(delta, 0)),
    }))
    .where('id', '=', userId)
    .where('points', '>=', -delta)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function countEntriesSince(
  database: Database,
  userId: string,
  reason: string,
  startTime: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom('pointsEntries')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('reason', '=', reason)
    .where('createdAt', '>', startTime)
    .executeTakeFirstOrThrow();
  return count;
}

export function getTotals(
  database: Database,
  userId: string,
): Promise<{ balance: number; lifetimePoints: number }> {
  return database
    .selectFrom('users')
    .select(['points as balance', 'lifetimePoints'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** A null `limit` lists all entries. */
export function listEntries(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  limit: number | null,
): Promise<PointsEntry[]> {
  return database
    .selectFrom('pointsEntries as entry')
    .leftJoin('redemptions', 'redemptions.id', 'entry.redemptionId')
    .select([
      'entry.id',
      'delta',
      'reason',
      'redemptionId',
      'businessName',
      'entry.createdAt',
    ])
    .$narrowType<Pick<PointsEntry, 'reason'>>()
    .where('entry.userId', '=', userId)
    .where(isAfterCursor(cursor, 'entry.createdAt', 'entry.id'))
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(limit)
    .execute();
}
