import { isValidContact } from '@okolo/map-core/pages';
import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import { timestampSchema } from '../../http/commonSchemas';
import { personSummarySchema } from '../people/schemas';

const contactVisibilitySchema = z
  .enum(['everyone', 'employers', 'me'])
  .meta({ id: 'ContactVisibility' });
const yearSchema = z.int().min(1940).max(2100);

const positionSchema = z
  .object({
    role: z.string().trim().min(1).max(100),
    employer: z.string().trim().max(100),
    startYear: yearSchema,
    endYear: yearSchema.nullable().describe('Null for a current position'),
  })
  .refine(
    ({ startYear, endYear }) => endYear === null || endYear >= startYear,
    {
      path: ['endYear'],
      message: 'must not be before startYear',
    },
  );
export type Position = z.infer<typeof positionSchema>;

function createContactSchema(
  kind: 'phone' | 'email',
): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return z
    .string()
    .trim()
    .max(200)
    .refine(
      value => isValidContact({ kind, value }),
      `must be a valid ${kind} contact`,
    )
    .nullable()
    .default(null);
}

export const resumeSummarySchema = z
  .object({
    id: z.uuid(),
    person: personSummarySchema,
    title: z.string(),
    skills: z.array(z.string()),
    isSpecialist: z
      .boolean()
      .describe('Takes orders as an independent specialist'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ResumeSummary' });

export const resumeSchema = resumeSummarySchema
  .extend({
    summary: z.string(),
    experience: z.array(positionSchema),
    contacts: z
      .object({ phone: z.string().nullable(), email: z.string().nullable() })
      .nullable()
      .describe('Null when contactVisibility excludes the caller'),
    contactVisibility: contactVisibilitySchema,
    isPublished: z.boolean(),
  })
  .meta({ id: 'Resume' });
export type Resume = z.input<typeof resumeSchema>;

export const resumeInputSchema = z.object({
  title: z.string().trim().min(1).max(100),
  summary: z.string().trim().max(4000).default(''),
  skills: z.array(z.string().trim().min(1).max(40)).max(30).default([]),
  experience: z.array(positionSchema).max(20).default([]),
  isSpecialist: z.boolean().default(false),
  phone: createContactSchema('phone'),
  email: createContactSchema('email'),
  contactVisibility: contactVisibilitySchema.default('me'),
  isPublished: z.boolean().default(false),
});
export type ResumeInput = z.infer<typeof resumeInputSchema>;

export const resumeFilterSchema = z.object({
  query: searchTextSchema,
  scope: z.enum(['all', 'specialists']).default('all'),
});
export type ResumeFilter = z.infer<typeof resumeFilterSchema>;
