import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { personSummarySchema } from '../people/schemas';
import { MEDALS, RANKS } from './rules';

const rankSchema = z
  .object({
    code: z.enum(RANKS.map(rank => rank.code)),
    minimumPoints: z.int(),
  })
  .meta({ id: 'Rank' });

export const medalSchema = z
  .object({
    code: z.enum(MEDALS.map(medal => medal.code)),
    count: z.int(),
    targetCount: z.int(),
    earnedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Medal' });
export type Medal = z.input<typeof medalSchema>;

export const pointsSummarySchema = z
  .object({
    balance: z.int(),
    lifetimePoints: z.int(),
    rank: rankSchema,
    nextRank: rankSchema.nullable(),
    medals: z.array(medalSchema),
  })
  .meta({ id: 'PointsSummary' });
export type PointsSummary = z.input<typeof pointsSummarySchema>;

export const pointsEntrySchema = z
  .object({
    id: z.uuid(),
    delta: z.int(),
    reason: z.enum([
      'signIn',
      'trip',
      'suggestion',
      'invitation',
      'redemption',
    ]),
    redemptionId: z.uuid().nullable(),
    businessName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PointsEntry' });
export type PointsEntry = z.input<typeof pointsEntrySchema>;

export const receiptSchema = z
  .object({
    id: z.uuid(),
    number: z
      .string()
      .describe(
        'A short form of the id, which the customer and the business compare',
      ),
    businessName: z.string(),
    customer: personSummarySchema.nullable(),
    points: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.input<typeof receiptSchema>;
