import {
  MAXIMUM_SAVED_LABEL_LENGTH,
  SAVED_PLACE_KINDS,
} from '@okolo/map-core/places';
import { z } from 'zod';
import {
  languageTagSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/commonSchemas';
import { categorySchema, namesSchema } from '../places/schemas';

const MAXIMUM_NAME_LENGTH = 300;
const MAXIMUM_NAME_COUNT = 400;

const kindSchema = z.enum(SAVED_PLACE_KINDS).meta({ id: 'SavedPlaceKind' });
const nameSchema = z.string().trim().min(1).max(MAXIMUM_NAME_LENGTH);

export const savedPlaceInputSchema = z
  .object({
    kind: kindSchema,
    label: z
      .string()
      .trim()
      .max(MAXIMUM_SAVED_LABEL_LENGTH)
      .nullable()
      .default(null)
      .transform(label => label || null),
    placeId: z.uuid().toLowerCase().nullable().default(null),
    lat: latitudeSchema,
    lng: longitudeSchema,
    nameLocal: nameSchema.nullable().default(null),
    names: z
      .record(languageTagSchema, nameSchema)
      .refine(
        names => Object.keys(names).length <= MAXIMUM_NAME_COUNT,
        `must have at most ${MAXIMUM_NAME_COUNT} entries`,
      )
      .default({}),
    countryCode: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable()
      .default(null),
  })
  .meta({ id: 'SavedPlaceInput' });

export type SavedPlaceInput = z.output<typeof savedPlaceInputSchema>;

export const savedPlaceSchema = z
  .object({
    id: z.string(),
    kind: kindSchema,
    label: z.string().nullable(),
    placeId: z.string().nullable(),
    category: categorySchema.nullable(),
    lat: z.number(),
    lng: z.number(),
    nameLocal: z.string().nullable(),
    names: namesSchema,
    countryCode: z.string().nullable(),
  })
  .meta({ id: 'SavedPlace' });
