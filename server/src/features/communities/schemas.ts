import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';
import {
  communityKindSchema,
  communityParamsSchema,
  communitySummarySchema,
  joinModeSchema,
} from './summarySchema';

const MAXIMUM_NAME_LENGTH = 80;
const MAXIMUM_DESCRIPTION_LENGTH = 1000;

export const memberParamsSchema = communityParamsSchema.extend({
  userId: z.uuid().toLowerCase(),
});
export const inviteCodeSchema = z.string().max(100).toLowerCase();

export const roleSchema = z
  .enum(['admin', 'member'])
  .meta({ id: 'MembershipRole' });
export type Role = z.infer<typeof roleSchema>;

export const communityInputSchema = z
  .object({
    name: z.string().trim().min(1).max(MAXIMUM_NAME_LENGTH),
    description: z.string().trim().max(MAXIMUM_DESCRIPTION_LENGTH).default(''),
    kind: communityKindSchema,
    joinMode: joinModeSchema,
    coverId: z.uuid().toLowerCase().nullable().default(null),
  })
  .meta({ id: 'CommunityInput' });
export type CommunityInput = z.infer<typeof communityInputSchema>;

export const communityListItemSchema = communitySummarySchema
  .extend({
    description: z.string(),
    membership: z
      .enum(['admin', 'member', 'requested'])
      .nullable()
      .describe("The caller's"),
  })
  .meta({ id: 'CommunityListItem' });
export type CommunityListItem = z.infer<typeof communityListItemSchema>;

export const communitySchema = communityListItemSchema
  .extend({
    cover: mediaSchema.nullable(),
    needsApproval: z
      .boolean()
      .describe(
        'Joining would create a request: the community is by request, or the caller was removed',
      ),
    inviteUrl: z
      .string()
      .nullable()
      .describe('Null for a non-member, and while the link is revoked'),
    requestCount: z.int().describe('0 unless the caller is an admin'),
    isLastAdmin: z.boolean(),
  })
  .meta({ id: 'Community' });
export type Community = z.infer<typeof communitySchema>;

export const memberSchema = z
  .object({
    person: personSummarySchema,
    role: roleSchema,
    isInvited: z.boolean().describe('Came through the invite link'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CommunityMember' });
export type Member = z.input<typeof memberSchema>;
