import { z } from 'zod';

export const communityParamsSchema = z.object({
  communityId: z.uuid().toLowerCase(),
});

export const communityKindSchema = z
  .enum(['group', 'club', 'organisation'])
  .meta({ id: 'CommunityKind' });
export const joinModeSchema = z
  .enum(['open', 'request'])
  .meta({ id: 'JoinMode' });

export const communitySummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: communityKindSchema,
    joinMode: joinModeSchema,
    memberCount: z.int(),
    coverUrl: z
      .string()
      .nullable()
      .describe("A thumbnail, relative to the server's address"),
  })
  .meta({ id: 'CommunitySummary' });
export type CommunitySummary = z.infer<typeof communitySummarySchema>;
