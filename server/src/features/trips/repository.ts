import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Trips } from '../../database/generated/schema';
import type { TripTotals } from './schemas';

export type TripRow = Selectable<Trips>;

/** Returns undefined when the trip repeats a start time, or is rewarded and overlaps a rewarded trip. */
export function insertTrip(
  database: Database,
  trip: Insertable<Trips>,
): Promise<TripRow | undefined> {
  return database
    .insertInto('trips')
    .values(trip)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function getTripByStartTime(
  database: Database,
  userId: string,
  startedAt: Date,
): Promise<TripRow> {
  return database
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .where('startedAt', '=', startedAt)
    .executeTakeFirstOrThrow();
}

/** Returns false when the user has no such trip. */
export async function updateTrip(
  database: Database,
  { userId, id }: Pick<TripRow, 'userId' | 'id'>,
  update: Updateable<Trips>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('trips')
    .set(update)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function listTripsBefore(
  database: Database,
  userId: string,
  startedBefore: Date | undefined,
  rowCount: number,
): Promise<TripRow[]> {
  const query = database
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .where('isRemoved', '=', false)
    .orderBy('startedAt', 'desc')
    .limit(rowCount);
  return (
    startedBefore ? query.where('startedAt', '<', startedBefore) : query
  ).execute();
}

export function sumTrips(
  database: Database,
  userId: string,
): Promise<TripTotals> {
  return database
    .selectFrom('trips')
    .select([
      sql<number>`count(*)::integer`.as('tripCount'),
      sql<number>`coalesce(sum(distance_m), 0)::float8`.as('distanceM'),
      sql<number>`coalesce(sum(awarded_points), 0)::integer`.as(
        'awardedPoints',
      ),
    ])
    .where('userId', '=', userId)
    .where('isRemoved', '=', false)
    .executeTakeFirstOrThrow();
}

export function listAllTrips(
  database: Database,
  userId: string,
): Promise<TripRow[]> {
  return database
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('startedAt')
    .execute();
}
