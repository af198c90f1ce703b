import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { businessNameSchema } from '../businesses/schemas';
import { businessSummarySchema } from '../businesses/summarySchema';
import { createMediaIdsSchema, mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';
import { categorySchema, namesSchema } from '../places/schemas';

export const newClaimSchema = z.object({
  placeId: z.uuid(),
  business: z
    .union([z.object({ id: z.uuid() }), z.object({ name: businessNameSchema })])
    .describe(
      "One of the caller's businesses, or the name of one to create from the place",
    ),
  evidence: z
    .string()
    .trim()
    .min(BUSINESS_LIMITS.minimumEvidenceLength)
    .max(BUSINESS_LIMITS.evidenceLength),
  mediaIds: createMediaIdsSchema(BUSINESS_LIMITS.evidencePhotoCount).default(
    [],
  ),
});
export type NewClaim = z.infer<typeof newClaimSchema>;

const reasonSchema = z.string().trim().max(BUSINESS_LIMITS.reasonLength);

export const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), reason: reasonSchema.default('') }),
  z.object({ status: z.literal('rejected'), reason: reasonSchema.min(1) }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const claimSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(['pending', 'approved', 'rejected']),
    reason: z
      .string()
      .nullable()
      .describe(
        'Null while pending, and when another claim for the place was approved',
      ),
    business: businessSummarySchema,
    claimant: personSummarySchema,
    place: z.object({
      id: z.uuid(),
      nameLocal: z.string().nullable(),
      names: namesSchema,
      countryCode: z.string().nullable(),
      category: categorySchema,
      phone: z.string().nullable(),
    }),
    evidence: z.string(),
    photos: z.array(mediaSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Claim' });
export type Claim = z.input<typeof claimSchema>;

export const placeOwnershipSchema = z
  .object({
    business: businessSummarySchema
      .nullable()
      .describe('Also null when the owner is hidden from the caller'),
    isOwned: z.boolean(),
    pendingBusinessId: z
      .uuid()
      .nullable()
      .describe(
        "The caller's business whose claim for the place awaits a decision",
      ),
  })
  .meta({ id: 'PlaceOwnership' });
export type PlaceOwnership = z.infer<typeof placeOwnershipSchema>;
