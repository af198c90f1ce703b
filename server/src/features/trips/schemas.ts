import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';

const MAX_DISTANCE_M = 20_000_000;

const requestTimestampSchema = z.iso
  .datetime()
  .transform(text => new Date(text))
  .refine(date => date.getTime() >= 0, 'must not precede 1970');

const tripShape = {
  mode: z.enum(['car', 'motorbike', 'bicycle', 'foot']),
  outcome: z.enum(['arrived', 'stopped']),
  distanceM: z.int().min(0).max(MAX_DISTANCE_M),
  destinationName: z.string().trim().max(200).nullable(),
};

export const finishedTripSchema = z
  .object({
    ...tripShape,
    startedAt: requestTimestampSchema,
    endedAt: requestTimestampSchema,
  })
  .refine(trip => trip.endedAt >= trip.startedAt, {
    path: ['endedAt'],
    message: 'must not precede startedAt',
  })
  .meta({ id: 'FinishedTrip' });
export type FinishedTrip = z.output<typeof finishedTripSchema>;

export const tripSchema = z
  .object({
    id: z.uuid(),
    ...tripShape,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    awardedPoints: z.int(),
  })
  .meta({ id: 'Trip' });
export type Trip = z.input<typeof tripSchema>;

export const tripTotalsSchema = z
  .object({ tripCount: z.int(), distanceM: z.number(), awardedPoints: z.int() })
  .meta({ id: 'TripTotals' });
export type TripTotals = z.input<typeof tripTotalsSchema>;
