import { parseWebUrl } from '@okolo/map-core/pages';
import { z } from 'zod';
import {
  languageTagSchema,
  latLngSchema,
  timestampSchema,
} from '../../http/commonSchemas';
import { personSummarySchema } from '../people/schemas';
import { categorySchema, namesSchema } from '../places/schemas';

const nameSchema = z.string().trim().min(1).max(120);

const detailsShape = {
  nameLocal: nameSchema,
  category: categorySchema,
  phone: z.string().trim().max(40).nullable(),
  website: z
    .string()
    .trim()
    .max(300)
    .refine(text => parseWebUrl(text), 'must be a web address')
    .nullable(),
  hours: z.string().trim().max(255).nullable(),
};

const correctionSchema = z.object(detailsShape).partial();

export const placeChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('newPlace'),
      location: latLngSchema,
      details: z.object(detailsShape),
    }),
    z.object({
      kind: z.literal('correction'),
      placeId: z.uuid(),
      details: correctionSchema.refine(
        details => Object.keys(details).length > 0,
        'must change at least one field',
      ),
    }),
    z.object({
      kind: z.literal('translation'),
      placeId: z.uuid(),
      language: languageTagSchema,
      name: nameSchema,
    }),
  ])
  .meta({ id: 'PlaceChange' });
export type PlaceChange = z.infer<typeof placeChangeSchema>;
export type PlaceCorrection = z.infer<typeof correctionSchema>;

export const suggestionSchema = z
  .object({
    id: z.uuid(),
    change: placeChangeSchema,
    status: z.enum(['pending', 'approved', 'rejected']),
    rejectionReason: z.string().nullable(),
    author: personSummarySchema,
    place: z
      .object({
        id: z.uuid(),
        nameLocal: z.string().nullable(),
        names: namesSchema,
        countryCode: z.string().nullable(),
        category: categorySchema,
        phone: z.string().nullable(),
        website: z.string().nullable(),
        hours: z.string().nullable(),
      })
      .nullable()
      .describe('The current values. Null for a new place until its approval'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.input<typeof suggestionSchema>;

export const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({
    status: z.literal('rejected'),
    reason: z.string().trim().min(1).max(500),
  }),
]);
export type Decision = z.infer<typeof decisionSchema>;
