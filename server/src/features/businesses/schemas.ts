import { BUSINESS_LIMITS, CATALOG_ITEM_KINDS } from '@okolo/map-core/business';
import { isValidContact, type ContactKind } from '@okolo/map-core/pages';
import { z } from 'zod';
import { createQueryNumberSchema } from '../../http/commonSchemas';
import { moneyInputSchema, moneySchema } from '../../money';
import { createMediaIdsSchema, mediaSchema } from '../media/schemas';
import { categorySchema } from '../places/schemas';
import { parseTimeZone } from './calendar';
import { businessSummarySchema } from './summarySchema';

const minuteOfDaySchema = z.int().min(0).max(1439);
const weeklyHoursSchema = z
  .array(
    z
      .object({
        opensAtMinute: minuteOfDaySchema,
        closesAtMinute: minuteOfDaySchema,
      })
      .nullable(),
  )
  .length(7)
  .describe('From Monday. Null is a closed day');

export const businessNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(BUSINESS_LIMITS.nameLength);

function createContactSchema(kind: ContactKind): z.ZodNullable<z.ZodString> {
  return z
    .string()
    .trim()
    .max(BUSINESS_LIMITS.contactLength, { abort: true })
    .refine(
      value => isValidContact({ kind, value }),
      `must be a valid ${kind} address`,
    )
    .nullable();
}

export const businessUpdateSchema = z
  .object({
    name: businessNameSchema,
    category: categorySchema,
    description: z.string().trim().max(BUSINESS_LIMITS.descriptionLength),
    mediaIds: createMediaIdsSchema(BUSINESS_LIMITS.photoCount),
    weeklyHours: weeklyHoursSchema.nullable(),
    phone: createContactSchema('phone'),
    email: createContactSchema('email'),
    website: createContactSchema('site'),
    acceptsPoints: z.boolean(),
    isHotel: z.boolean(),
  })
  .partial();
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>;

export const newBusinessSchema = businessUpdateSchema
  .required({ name: true, category: true })
  .extend({
    timeZone: z
      .string()
      .max(64)
      .transform(parseTimeZone)
      .pipe(z.string('must be an IANA time zone'))
      .optional()
      .describe(
        'UTC by default. An approved claim replaces it with the time zone of the place',
      ),
  });
export type NewBusiness = z.infer<typeof newBusinessSchema>;

export const businessSchema = businessSummarySchema
  .extend({
    ownerId: z.uuid(),
    description: z.string(),
    photos: z.array(mediaSchema),
    weeklyHours: weeklyHoursSchema.nullable(),
    timeZone: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
    followerCount: z.int(),
    isFollowed: z.boolean(),
    pageUrl: z.string(),
  })
  .meta({ id: 'Business' });
export type Business = z.infer<typeof businessSchema>;

const catalogItemShape = {
  kind: z.enum(CATALOG_ITEM_KINDS),
  section: z.string().trim().max(BUSINESS_LIMITS.nameLength).default(''),
  title: businessNameSchema,
  description: z
    .string()
    .trim()
    .max(BUSINESS_LIMITS.itemDescriptionLength)
    .default(''),
};

export const catalogItemInputSchema = z.object({
  ...catalogItemShape,
  price: moneyInputSchema,
  mediaIds: createMediaIdsSchema(1).default([]),
});
export type CatalogItemInput = z.infer<typeof catalogItemInputSchema>;

export const catalogItemSchema = z
  .object({
    id: z.uuid(),
    ...catalogItemShape,
    price: moneySchema,
    photos: z.array(mediaSchema),
  })
  .meta({ id: 'CatalogItem' });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const visitSourceSchema = z
  .enum(['map', 'search', 'feed', 'link'])
  .meta({ id: 'VisitSource' });

export const visitSchema = z.object({
  action: z
    .enum(['view', 'route', 'contact', 'message', 'share', 'catalog', 'stay'])
    .describe('Every action but view counts as a tap'),
  source: visitSourceSchema,
});
export type Visit = z.infer<typeof visitSchema>;

export const statisticsQuerySchema = z.object({
  dayCount: createQueryNumberSchema(z.literal([7, 30])).default(7),
});

const visitCountsSchema = z.object({ viewCount: z.int(), tapCount: z.int() });
export type VisitCounts = z.infer<typeof visitCountsSchema>;

export const statisticsSchema = z
  .object({
    days: z
      .array(visitCountsSchema.extend({ date: z.string() }))
      .describe('Oldest first, ending today'),
    sources: z.array(visitCountsSchema.extend({ source: visitSourceSchema })),
    total: visitCountsSchema,
    previousTotal: visitCountsSchema.describe(
      'Of as many days before the first one',
    ),
  })
  .meta({ id: 'BusinessStatistics' });
export type Statistics = z.infer<typeof statisticsSchema>;
