import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { awardPoints, countRecentAwards } from '../points/ledgerService';
import {
  getTripByStartTime,
  insertTrip,
  listAllTrips,
  listTripsBefore,
  sumTrips,
  updateTrip,
} from './repository';
import { isEligibleForReward } from './rewardRules';
import type { FinishedTrip, Trip, TripTotals } from './schemas';

/** Bounds what invented trips can earn, because the server has no track to verify. */
const MAXIMUM_REWARDS_PER_DAY = 20;

/** The start time identifies a user's trip, so saving it again returns the stored trip. */
export function saveTrip(
  appContext: AppContext,
  userId: string,
  trip: FinishedTrip,
): Promise<Trip> {
  return runInTransaction(appContext, async context => {
    const { database, clock } = context;
    const rewardedTrip =
      isEligibleForReward(trip, clock.now()) &&
      (await countRecentAwards(context, userId, 'trip')) <
        MAXIMUM_REWARDS_PER_DAY &&
      (await insertTrip(database, { ...trip, userId, isRewarded: true }));
    if (rewardedTrip) {
      const awardedPoints = await awardPoints(context, {
        userId,
        reason: 'trip',
        deduplicationKey: rewardedTrip.id,
      });
      await updateTrip(database, rewardedTrip, { awardedPoints });
    } else {
      await insertTrip(database, { ...trip, userId, isRewarded: false });
    }
    return getTripByStartTime(database, userId, trip.startedAt);
  });
}

export async function listTrips(
  { database }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Trip>> {
  const startedBefore = decodeCursor(timeCursorSchema, cursor)?.[0];
  const rows = await listTripsBefore(
    database,
    userId,
    startedBefore,
    limit + 1,
  );
  return createPage(rows, limit, row => [row.startedAt, row.id]);
}

export function getTripTotals(
  { database }: AppContext,
  userId: string,
): Promise<TripTotals> {
  return sumTrips(database, userId);
}

export async function removeTrip(
  { database }: AppContext,
  userId: string,
  tripId: string,
): Promise<void> {
  const isFound = await updateTrip(
    database,
    { userId, id: tripId },
    { isRemoved: true, destinationName: null },
  );
  if (!isFound) {
    throw createNotFoundError('trip', tripId);
  }
}

export function exportTrips(
  { database }: AppContext,
  userId: string,
): Promise<object[]> {
  return listAllTrips(database, userId);
}
