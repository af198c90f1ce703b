import {
  DEFAULT_RESULT_LIMIT,
  LOCALITY_KINDS,
  MAXIMUM_QUERY_LENGTH,
  MAXIMUM_RESULT_LIMIT,
  RESULT_KINDS,
  SEARCH_KINDS,
} from '@okolo/map-core/search';
import { z } from 'zod';
import {
  createQueryNumberSchema,
  languageTagSchema,
  queryBboxSchema,
  queryLatLngShape,
} from '../../http/commonSchemas';
import { categorySchema, namesSchema } from '../places/schemas';

export const reverseGeocodeQuerySchema = z.object({
  ...queryLatLngShape,
  language: languageTagSchema.default('en'),
});

export const searchQuerySchema = reverseGeocodeQuerySchema.extend({
  query: z.string().trim().min(1).max(MAXIMUM_QUERY_LENGTH),
  kind: z.enum(SEARCH_KINDS).optional(),
  bbox: queryBboxSchema.optional(),
  isOpenNow: z.stringbool().default(false),
  limit: createQueryNumberSchema(
    z.int().min(1).max(MAXIMUM_RESULT_LIMIT),
  ).default(DEFAULT_RESULT_LIMIT),
});

export const searchResultSchema = z
  .object({
    kind: z.enum(RESULT_KINDS),
    sourceRef: z.string().nullable(),
    placeId: z.string().nullable(),
    displayName: z.object({
      primary: z.string(),
      secondary: z.string().nullable(),
    }),
    nameLocal: z.string().nullable(),
    names: namesSchema,
    countryCode: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    distanceM: z.number(),
    category: categorySchema.nullable(),
    localityKind: z.enum(LOCALITY_KINDS).nullable(),
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
    address: z.string().nullable(),
    locality: z.string().nullable(),
    hours: z.string().nullable(),
    timeZone: z.string().nullable(),
  })
  .meta({ id: 'SearchResult' });
