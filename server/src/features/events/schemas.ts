import {
  EVENT_CATEGORIES,
  EVENT_LIMITS,
  REMINDER_LEADS_MINUTES,
} from '@okolo/map-core/events';
import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import {
  createQueryNumberSchema,
  latLngSchema,
  queryLatLngShape,
  timestampSchema,
} from '../../http/commonSchemas';
import { pageQueryShape } from '../../http/pagination';
import { businessSummarySchema } from '../businesses/summarySchema';
import { mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';

const eventCategorySchema = z
  .enum(EVENT_CATEGORIES)
  .meta({ id: 'EventCategory' });

const wallClockSchema = z
  .string()
  .regex(
    /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/,
    'must be a time such as 2027-03-23T14:00, without an offset',
  )
  .refine(
    text => z.iso.datetime().safeParse(`${text}:00Z`).success,
    'must be a calendar date and time',
  )
  .describe("Wall-clock time at the event's location");

const localDateSchema = z.iso
  .date()
  .refine(text => text.startsWith('2'), 'year must be between 2000 and 2999');

export const eventParamsSchema = z.object({ eventId: z.uuid().toLowerCase() });

export const eventSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    category: eventCategorySchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    localStartsAt: z.string(),
    localEndsAt: z.string(),
    location: latLngSchema,
    address: z.string(),
    goingCount: z.int(),
    isGoing: z.boolean(),
    isCancelled: z.boolean(),
  })
  .meta({ id: 'EventSummary' });
export type EventSummary = z.input<typeof eventSummarySchema>;

export const eventSchema = eventSummarySchema
  .extend({
    description: z.string(),
    timeZone: z.string(),
    cover: mediaSchema.nullable(),
    creator: personSummarySchema
      .nullable()
      .describe('Null when a business hosts the event'),
    business: businessSummarySchema.nullable(),
    isOwn: z.boolean(),
    inviter: personSummarySchema
      .nullable()
      .describe('Set while the caller has an unanswered invitation'),
    reminderLeadMinutes: z.int().nullable(),
    latestAttendees: z
      .array(personSummarySchema)
      .describe('Empty without a session'),
  })
  .meta({ id: 'EventDetail' });
export type EventDetail = z.input<typeof eventSchema>;

export const eventInputSchema = z.object({
  title: z.string().trim().min(1).max(EVENT_LIMITS.titleLength),
  description: z
    .string()
    .trim()
    .max(EVENT_LIMITS.descriptionLength)
    .default(''),
  category: eventCategorySchema,
  localStartsAt: wallClockSchema,
  localEndsAt: wallClockSchema,
  location: latLngSchema,
  address: z.string().trim().min(1).max(EVENT_LIMITS.addressLength),
  coverId: z.uuid().toLowerCase().nullable().default(null),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const newEventSchema = eventInputSchema.extend({
  businessId: z.uuid().toLowerCase().nullable().default(null),
});
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventFilterSchema = z.object({
  query: searchTextSchema,
  category: eventCategorySchema.optional(),
  firstDate: localDateSchema
    .optional()
    .describe("Inclusive, in the event's time zone"),
  lastDate: localDateSchema
    .optional()
    .describe("Inclusive, in the event's time zone"),
});
export type EventFilter = z.infer<typeof eventFilterSchema>;

export const nearbyQuerySchema = eventFilterSchema.extend({
  ...queryLatLngShape,
  ...pageQueryShape,
  radiusM: createQueryNumberSchema(z.number().min(1000).max(50_000)).default(
    10_000,
  ),
  order: z.enum(['date', 'distance']).default('date'),
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const ownEventListSchema = z
  .enum(['going', 'invitations', 'hosting', 'past'])
  .meta({ id: 'OwnEventList' });
export type OwnEventList = z.infer<typeof ownEventListSchema>;

export const reminderInputSchema = z.object({
  leadMinutes: z
    .int()
    .refine(
      value => REMINDER_LEADS_MINUTES.includes(value),
      `must be one of ${REMINDER_LEADS_MINUTES.join(', ')}`,
    )
    .nullable(),
});

export const reminderSchema = z
  .object({
    eventId: z.uuid(),
    title: z.string(),
    address: z.string(),
    localStartsAt: z.string(),
    remindsAt: timestampSchema,
  })
  .meta({ id: 'EventReminder' });
export type EventReminder = z.input<typeof reminderSchema>;
