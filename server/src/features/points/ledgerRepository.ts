import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { PointsEntries } from '../../database/generated/schema';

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

export async function addToBalance(
  database: Database,
  userId: string,
  delta: number,
): Promise<void> {
  await database
    .updateTable('users')
    .set(expression => ({
      points: expression('points', '+', delta),
      lifetimePoints: expression('lifetimePoints', '+', Math.max(delta, 0)),
    }))
    .where('id', '=', userId)
    .execute();
}

export function listAllEntries(
  database: Database,
  userId: string,
): Promise<
  Pick<Selectable<PointsEntries>, 'delta' | 'reason' | 'createdAt'>[]
> {
  return database
    .selectFrom('pointsEntries')
    .select(['delta', 'reason', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
