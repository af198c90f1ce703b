import { COURSE_LIMITS } from '@okolo/map-core/courses';
import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import { timestampSchema } from '../../http/commonSchemas';
import { pageQueryShape } from '../../http/pagination';
import { mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';

const idSchema = z.uuid().toLowerCase();
const ownerKindSchema = z.enum(['business', 'community']);
const lessonKindSchema = z.enum(['text', 'video']);
const statusSchema = z
  .enum(['submitted', 'passed', 'failed'])
  .meta({ id: 'SubmissionStatus' });
const titleSchema = z.string().trim().min(1).max(COURSE_LIMITS.titleLength);

export const courseParamsSchema = z.object({ courseId: idSchema });
export const lessonParamsSchema = z.object({ lessonId: idSchema });
export const submissionParamsSchema = z.object({ submissionId: idSchema });
export const certificateParamsSchema = z.object({ certificateId: idSchema });
export const createdItemSchema = z.object({ id: z.uuid() });

export const courseQuerySchema = z.object({
  scope: z.enum(['published', 'enrolled', 'managed']).default('published'),
  ownerId: idSchema.optional(),
  query: searchTextSchema,
  ...pageQueryShape,
});
export type CourseQuery = z.output<typeof courseQuerySchema>;

export const courseInputSchema = z.object({
  title: titleSchema,
  description: z
    .string()
    .trim()
    .max(COURSE_LIMITS.descriptionLength)
    .default(''),
  coverId: idSchema.nullable().default(null),
});
export type CourseInput = z.output<typeof courseInputSchema>;

export const newCourseSchema = courseInputSchema.extend({
  ownerKind: ownerKindSchema,
  ownerId: idSchema,
});
export type NewCourse = z.output<typeof newCourseSchema>;

export type CourseOwnerKey = Pick<NewCourse, 'ownerKind' | 'ownerId'>;

export const lessonInputSchema = z
  .object({
    title: titleSchema,
    body: z.string().trim().max(COURSE_LIMITS.bodyLength).default(''),
    videoId: idSchema
      .nullable()
      .default(null)
      .describe('Makes it a video lesson'),
    assignmentPrompt: z
      .string()
      .trim()
      .min(1)
      .max(COURSE_LIMITS.promptLength)
      .nullable()
      .default(null),
  })
  .refine(lesson => lesson.body || lesson.videoId, {
    path: ['body'],
    message: 'is required without videoId',
  });
export type LessonInput = z.output<typeof lessonInputSchema>;

export const lessonOrderSchema = z.object({
  lessonIds: z.array(idSchema).max(COURSE_LIMITS.lessonCount),
});
export const answerInputSchema = z.object({
  answer: z.string().trim().min(1).max(COURSE_LIMITS.answerLength),
});

export const reviewInputSchema = z
  .object({
    status: z.enum(['passed', 'failed']),
    feedback: z.string().trim().max(COURSE_LIMITS.feedbackLength).default(''),
  })
  .refine(review => review.status === 'passed' || review.feedback, {
    path: ['feedback'],
    message: 'is required when status is failed',
  });
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const courseOwnerSchema = z
  .object({ kind: ownerKindSchema, id: z.uuid(), name: z.string() })
  .meta({ id: 'CourseOwner' });
export type CourseOwner = z.infer<typeof courseOwnerSchema>;

export const courseSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    owner: courseOwnerSchema,
    cover: mediaSchema.nullable(),
    isPublished: z.boolean(),
    isMembersOnly: z.boolean(),
    lessonCount: z.int(),
    assignmentCount: z.int(),
    isEnrolled: z.boolean(),
    completedLessonCount: z.int(),
    certificateId: z.uuid().nullable(),
    canManage: z.boolean(),
    pendingReviewCount: z.int().describe('0 unless canManage'),
  })
  .meta({ id: 'CourseSummary' });
export type CourseSummary = z.infer<typeof courseSummarySchema>;

const lessonSummarySchema = z
  .object({
    id: z.uuid(),
    kind: lessonKindSchema,
    title: z.string(),
    durationS: z.number().nullable(),
    hasAssignment: z.boolean(),
    isCompleted: z.boolean(),
    submissionStatus: statusSchema
      .nullable()
      .describe("Of the caller's latest attempt"),
  })
  .meta({ id: 'LessonSummary' });
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const courseSchema = courseSummarySchema
  .extend({
    description: z.string(),
    learnerCount: z.int(),
    lessons: z.array(lessonSummarySchema),
  })
  .meta({ id: 'Course' });
export type Course = z.infer<typeof courseSchema>;

const submissionSchema = z
  .object({
    id: z.uuid(),
    attemptNumber: z.int(),
    answer: z.string(),
    status: statusSchema,
    feedback: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Submission' });
export type Submission = z.input<typeof submissionSchema>;

export const lessonSchema = z
  .object({
    id: z.uuid(),
    courseId: z.uuid(),
    kind: lessonKindSchema,
    title: z.string(),
    body: z.string(),
    video: mediaSchema
      .nullable()
      .describe("Also null once the uploader's account is purged"),
    assignmentPrompt: z.string().nullable(),
    submissions: z
      .array(submissionSchema)
      .describe("The caller's latest attempts, newest first"),
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.input<typeof lessonSchema>;

export const pendingSubmissionSchema = submissionSchema
  .omit({ status: true, feedback: true })
  .extend({
    learner: personSummarySchema,
    lessonTitle: z.string(),
    prompt: z.string(),
    previousFeedback: z.string().nullable(),
  })
  .meta({ id: 'PendingSubmission' });
export type PendingSubmission = z.input<typeof pendingSubmissionSchema>;

export const certificateSchema = z
  .object({
    id: z.uuid(),
    holderName: z.string(),
    holderUsername: z.string(),
    courseTitle: z.string(),
    issuerName: z.string(),
    assignmentCount: z.int(),
    issuedAt: timestampSchema,
  })
  .meta({ id: 'Certificate' });
export type Certificate = z.input<typeof certificateSchema>;
