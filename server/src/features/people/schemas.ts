import { z } from 'zod';

export const personSummarySchema = z
  .object({
    id: z.uuid(),
    username: z.string(),
    displayName: z.string(),
    avatarUrl: z
      .string()
      .nullable()
      .describe("Relative to the server's address"),
  })
  .meta({ id: 'PersonSummary' });
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const personListItemSchema = personSummarySchema
  .extend({ bio: z.string(), isFollowed: z.boolean() })
  .meta({ id: 'PersonListItem' });
export type PersonListItem = z.infer<typeof personListItemSchema>;

export const personSchema = personListItemSchema
  .extend({
    isFollower: z.boolean().describe('Whether this person follows the caller'),
    followerCount: z.int(),
    followingCount: z.int(),
    pageUrl: z.string(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export interface FollowTarget {
  kind: 'user' | 'business';
  id: string;
}
