import { z } from 'zod';
import { latLngSchema, timestampSchema } from '../../http/commonSchemas';
import { mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';

/** Each kind has an entry in `targetRules.ts`. */
export const reportTargetKindSchema = z
  .enum(['post', 'listing', 'place'])
  .meta({ id: 'ReportTargetKind' });
export type ReportTargetKind = z.infer<typeof reportTargetKindSchema>;

export const reportTargetSchema = z.object({
  targetKind: reportTargetKindSchema,
  targetId: z.uuid().toLowerCase(),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const reportReasonSchema = z
  .enum(['spam', 'abuse', 'explicit', 'fraud', 'incorrect', 'other'])
  .meta({ id: 'ReportReason' });

const noteSchema = z.string().trim().max(500).default('');

export const newReportSchema = reportTargetSchema.extend({
  reason: reportReasonSchema,
  comment: noteSchema,
});
export type NewReport = z.infer<typeof newReportSchema>;

export const resolutionSchema = z.object({
  action: z.enum(['restore', 'remove']),
  note: noteSchema,
});
export type Resolution = z.infer<typeof resolutionSchema>;

/** The reported item as a moderator sees it. */
const reportedContentSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  author: personSummarySchema.nullable(),
  media: z.array(mediaSchema),
  location: latLngSchema.nullable(),
  isHidden: z.boolean(),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

export const reportQueueItemSchema = reportTargetSchema
  .extend({
    content: reportedContentSchema
      .nullable()
      .describe('Null when the item no longer exists'),
    reportCount: z.int(),
    firstReportedAt: timestampSchema,
    reports: z
      .array(z.object({ reason: reportReasonSchema, comment: z.string() }))
      .describe('The first 20'),
  })
  .meta({ id: 'ReportQueueItem' });
export type ReportQueueItem = z.input<typeof reportQueueItemSchema>;

export const auditEntrySchema = z
  .object({
    id: z.uuid(),
    actor: personSummarySchema
      .nullable()
      .describe('Null for a server command or a purged user'),
    action: z.string(),
    targetKind: z.string(),
    targetId: z.string(),
    affectedPerson: personSummarySchema.nullable(),
    note: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.input<typeof auditEntrySchema>;
