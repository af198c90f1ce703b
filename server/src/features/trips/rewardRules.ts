import { DAY_MS, MINUTE_MS } from '../../clock';
import type { FinishedTrip } from './schemas';

const MIN_REWARDED_DISTANCE_M = 1000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A trip that was finished offline may wait this long on the phone. */
const MAX_UPLOAD_DELAY_MS = 30 * DAY_MS;

const MAX_AVERAGE_SPEED_KMH: Record<FinishedTrip['mode'], number> = {
  car: 200,
  motorbike: 200,
  bicycle: 60,
  foot: 20,
};

/** Overlap with another rewarded trip is excluded by a constraint of the `trips` table. */
export function isEligibleForReward(trip: FinishedTrip, now: Date): boolean {
  const durationS = (trip.endedAt.getTime() - trip.startedAt.getTime()) / 1000;
  const averageSpeedKmh = (trip.distanceM / durationS) * 3.6;
  const uploadDelayMs = now.getTime() - trip.endedAt.getTime();
  return (
    trip.outcome === 'arrived' &&
    trip.distanceM >= MIN_REWARDED_DISTANCE_M &&
    averageSpeedKmh <= MAX_AVERAGE_SPEED_KMH[trip.mode] &&
    uploadDelayMs >= -MAX_CLOCK_SKEW_MS &&
    uploadDelayMs <= MAX_UPLOAD_DELAY_MS
  );
}
