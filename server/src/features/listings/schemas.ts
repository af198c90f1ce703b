import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import {
  createQueryNumberSchema,
  latLngSchema,
  timestampSchema,
} from '../../http/commonSchemas';
import {
  amountSchema,
  currencySchema,
  moneyInputSchema,
  moneySchema,
} from '../../money';
import { createMediaIdsSchema, mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';

const kindSchema = z.enum(['item', 'home']).meta({ id: 'ListingKind' });
const rentPeriodSchema = z.enum(['day', 'month']).meta({ id: 'RentPeriod' });
const roomCountSchema = z.int().min(1).max(99);

export const listingStatusSchema = z
  .enum(['active', 'reserved', 'closed'])
  .meta({ id: 'ListingStatus' });
export type ListingStatus = z.infer<typeof listingStatusSchema>;

export const listingSummarySchema = z
  .object({
    id: z.uuid(),
    kind: kindSchema,
    status: listingStatusSchema,
    title: z.string(),
    price: moneySchema,
    rentPeriod: rentPeriodSchema.nullable().describe('Null for a sale'),
    location: latLngSchema.describe(
      'For an item, the centre of a grid cell of about 250 m',
    ),
    address: z.string().nullable().describe('Null for an item'),
    roomCount: z.int().nullable(),
    areaM2: z.int().nullable(),
    coverUrl: z.string().nullable(),
    isHidden: z
      .boolean()
      .describe('Hidden by reports; only the seller receives such a listing'),
  })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const nearbyListingSchema = listingSummarySchema
  .extend({ distanceM: z.number() })
  .meta({ id: 'NearbyListing' });
export type NearbyListing = z.infer<typeof nearbyListingSchema>;

export const listingSchema = listingSummarySchema
  .extend({
    description: z.string(),
    media: z.array(mediaSchema),
    seller: personSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Listing' });
export type Listing = z.input<typeof listingSchema>;

export const listingInputSchema = z
  .object({
    kind: kindSchema,
    title: z.string().trim().min(1).max(100),
    description: z.string().trim().max(4000).default(''),
    price: moneyInputSchema,
    rentPeriod: rentPeriodSchema.nullable().default(null),
    location: latLngSchema,
    address: z
      .string()
      .trim()
      .max(200)
      .default('')
      .describe('Required for a home, and discarded for an item'),
    roomCount: roomCountSchema.nullable().default(null),
    areaM2: z.int().min(1).max(99_999).nullable().default(null),
    mediaIds: createMediaIdsSchema(10).default([]),
  })
  .refine(({ kind, address }) => kind === 'item' || address, {
    path: ['address'],
    message: 'is required for a home',
  });
export type ListingInput = z.infer<typeof listingInputSchema>;

export const listingFilterSchema = z.object({
  kind: kindSchema,
  query: searchTextSchema,
  deal: z.enum(['sale', 'rent']).optional(),
  minimumRoomCount: createQueryNumberSchema(roomCountSchema).optional(),
  minimumPrice: amountSchema.optional(),
  maximumPrice: amountSchema.optional(),
  currency: currencySchema
    .optional()
    .describe('Of the price bounds, and required with them'),
});
export type ListingFilter = z.infer<typeof listingFilterSchema>;
