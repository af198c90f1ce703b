import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import type { FinishedTrip } from '../../../src/features/trips/schemas';
import { saveTrip } from '../../../src/features/trips/service';
import { getSampleUserId } from '../people';

type SampleTrip = [
  username: string,
  ageHours: number,
  mode: FinishedTrip['mode'],
  outcome: FinishedTrip['outcome'],
  distanceM: number,
  durationMinutes: number,
  destinationName: string,
];

const SAMPLE_TRIPS: SampleTrip[] = [
  ['nino', 20, 'bicycle', 'arrived', 2350, 9, 'Mziani Beach'],
  ['nino', 27, 'foot', 'arrived', 640, 8, 'Old Quarter Bakery'],
  ['nino', 50, 'car', 'arrived', 18_400, 24, 'Botanical Garden'],
  ['nino', 75, 'foot', 'stopped', 1180, 16, 'Lighthouse'],
  ['nino', 121, 'motorbike', 'arrived', 5200, 11, 'Fish Market'],
  ['nino', 170, 'foot', 'arrived', 1900, 26, 'Central Square'],
  ['daria', 22, 'foot', 'arrived', 1450, 19, 'Пляж Мзиани'],
  ['daria', 96, 'bicycle', 'arrived', 3100, 13, 'Рыбный рынок'],
  ['emma', 6, 'foot', 'arrived', 2700, 38, 'Lighthouse'],
];

export async function seedTrips(context: AppContext): Promise<void> {
  for (const [
    username,
    ageHours,
    mode,
    outcome,
    distanceM,
    durationMinutes,
    destinationName,
  ] of SAMPLE_TRIPS) {
    const startedAt = addMilliseconds(context.clock.now(), -ageHours * HOUR_MS);
    await saveTrip(context, await getSampleUserId(context, username), {
      mode,
      outcome,
      distanceM,
      destinationName,
      startedAt,
      endedAt: addMilliseconds(startedAt, durationMinutes * MINUTE_MS),
    });
  }
}
