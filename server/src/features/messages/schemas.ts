import { z } from 'zod';
import { timestampSchema } from '../../http/commonSchemas';
import { vacancySummarySchema } from '../jobs/vacancySchemas';
import { listingSummarySchema } from '../listings/schemas';
import { createMediaIdsSchema, mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';
import { categorySchema, namesSchema } from '../places/schemas';

export const sequenceSchema = z.int32().min(0);
export const conversationIdShape = { conversationId: z.uuid().toLowerCase() };

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z
      .int()
      .describe(
        "The message's position in its conversation, assigned by the server from 1",
      ),
    senderId: z.uuid(),
    clientId: z.string(),
    text: z.string(),
    media: z.array(mediaSchema),
    place: z
      .object({
        id: z.uuid(),
        nameLocal: z.string().nullable(),
        names: namesSchema,
        countryCode: z.string().nullable(),
        category: categorySchema,
      })
      .nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.input<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    clientId: z
      .string()
      .min(8)
      .max(100)
      .describe(
        'A repeated send with the same value returns the first message',
      ),
    text: z.string().trim().max(4000).default(''),
    mediaIds: createMediaIdsSchema(10).default([]),
    placeId: z.uuid().optional(),
  })
  .refine(
    ({ text, mediaIds, placeId }) => text || mediaIds.length > 0 || placeId,
    { path: ['text'], message: 'is required without mediaIds or placeId' },
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const subjectReferenceSchema = z.object({
  kind: z.enum(['listing', 'vacancy']),
  id: z.uuid().toLowerCase(),
});
export type SubjectReference = z.infer<typeof subjectReferenceSchema>;

const subjectSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('listing'),
      listing: listingSummarySchema.nullable(),
    }),
    z.object({
      kind: z.literal('vacancy'),
      vacancy: vacancySummarySchema.nullable(),
      applicantResumeId: z
        .uuid()
        .nullable()
        .describe("For the employer, the applicant's published resume"),
    }),
  ])
  .meta({
    id: 'ConversationSubject',
    description: 'The listing or vacancy is null once it is deleted or hidden',
  });

export const conversationSchema = z
  .object({
    id: z.uuid(),
    peer: personSummarySchema
      .nullable()
      .describe('Null for a deleted or suspended account'),
    subject: subjectSchema.nullable(),
    unreadCount: z.int(),
    peerReadSequence: z.int(),
    lastMessage: z
      .object({
        senderId: z.uuid(),
        sequence: z.int(),
        text: z.string(),
        hasMedia: z.boolean(),
      })
      .nullable(),
    lastMessageAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.input<typeof conversationSchema>;
