import { BUSINESS_LIMITS, countNights } from '@okolo/map-core/business';
import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { businessSummarySchema } from '../businesses/summarySchema';
import { personSummarySchema } from '../people/schemas';

export const newStayRequestSchema = z
  .object({
    checkIn: z.iso.date(),
    checkOut: z.iso.date(),
    guestCount: z.int().min(1).max(BUSINESS_LIMITS.guestCount),
    note: z.string().trim().max(BUSINESS_LIMITS.stayNoteLength).default(''),
  })
  .refine(
    ({ checkIn, checkOut }) =>
      checkOut > checkIn &&
      countNights(checkIn, checkOut) <= BUSINESS_LIMITS.nightCount,
    {
      path: ['checkOut'],
      message: `must be 1 to ${BUSINESS_LIMITS.nightCount} days after checkIn`,
    },
  );
export type NewStayRequest = z.infer<typeof newStayRequestSchema>;

const stayStatusSchema = z.enum(['new', 'accepted', 'declined', 'cancelled']);

export const finalStatusSchema = stayStatusSchema.exclude(['new']);
export type FinalStatus = z.infer<typeof finalStatusSchema>;

export const stayFilterSchema = z.enum(['new', 'all']);
export type StayFilter = z.infer<typeof stayFilterSchema>;

export const stayRequestSchema = z
  .object({
    id: z.uuid(),
    business: businessSummarySchema,
    guest: personSummarySchema,
    checkIn: z.string().describe('A calendar date at the hotel'),
    checkOut: z.string(),
    guestCount: z.int(),
    note: z.string(),
    status: stayStatusSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'StayRequest' });
export type StayRequest = z.input<typeof stayRequestSchema>;
