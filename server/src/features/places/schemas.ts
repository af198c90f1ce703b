import { CATEGORY_IDS } from '@okolo/map-core/categories';
import {
  DEFAULT_NEARBY_RADIUS_M,
  isPlaceFilter,
  MAXIMUM_NEARBY_RADIUS_M,
  MINIMUM_NEARBY_RADIUS_M,
} from '@okolo/map-core/places';
import { z } from 'zod';
import {
  createQueryNumberSchema,
  languageTagSchema,
  queryBboxSchema,
  queryLatLngShape,
} from '../../http/commonSchemas';
import { pageQueryShape } from '../../http/pagination';

const MAXIMUM_ZOOM = 24;

export const categorySchema = z
  .enum(CATEGORY_IDS)
  .meta({ id: 'PlaceCategory' });

/** Names by language tag. */
export const namesSchema = z.record(z.string(), z.string());

const namedFeatureSchema = z.object({
  nameLocal: z.string().nullable(),
  names: namesSchema,
});

export const placeSummarySchema = namedFeatureSchema
  .extend({
    id: z.string(),
    sourceRef: z.string(),
    displayName: z.object({
      primary: z.string(),
      secondary: z.string().nullable(),
    }),
    countryCode: z.string().nullable(),
    category: categorySchema,
    importance: z.number(),
    lat: z.number(),
    lng: z.number(),
    hours: z.string().nullable(),
    timeZone: z.string(),
  })
  .meta({ id: 'PlaceSummary' });

export const nearbyPlaceSchema = placeSummarySchema
  .extend({ distanceM: z.number() })
  .meta({ id: 'NearbyPlace' });

export const placeDetailSchema = placeSummarySchema
  .extend({
    alternativeNames: z.array(z.string()),
    address: z.object({
      houseNumber: z.string().nullable(),
      street: namedFeatureSchema.nullable(),
      isApproximate: z.boolean().default(false),
      postcode: z.string().nullable(),
      locality: namedFeatureSchema.nullable(),
    }),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
    brand: z.string().nullable(),
    cuisines: z.array(z.string()),
    facts: z.record(z.string(), z.string()),
    isRetired: z.boolean(),
  })
  .meta({ id: 'PlaceDetail' });

export const placeParamsSchema = z.object({ placeId: z.uuid() });
export const languageQuerySchema = z.object({
  language: languageTagSchema.default('en'),
});

const filterQuerySchema = languageQuerySchema.extend({
  category: z
    .string()
    .refine(
      isPlaceFilter,
      'must be a category such as cafe, or a group such as food',
    )
    .optional(),
});

export const nearbyQuerySchema = filterQuerySchema.extend({
  ...queryLatLngShape,
  ...pageQueryShape,
  radiusM: createQueryNumberSchema(
    z.number().min(MINIMUM_NEARBY_RADIUS_M).max(MAXIMUM_NEARBY_RADIUS_M),
  ).default(DEFAULT_NEARBY_RADIUS_M),
});

export const pinsQuerySchema = filterQuerySchema.extend({
  bbox: queryBboxSchema,
  zoom: createQueryNumberSchema(z.number().min(0).max(MAXIMUM_ZOOM)),
});

export const distanceCursorSchema = z.tuple([z.number(), z.uuid()]);
export type DistanceCursor = z.output<typeof distanceCursorSchema>;
