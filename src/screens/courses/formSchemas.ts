import { COURSE_LIMITS } from '@okolo/map-core/courses';
import * as v from 'valibot';
import type { Media } from '../../api/media';
import { i18n } from '../../i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  getRequiredMessage,
} from '../../utils/textSchemas';

const titleSchema = createRequiredTextSchema(COURSE_LIMITS.titleLength);
const mediaListSchema = v.custom<Media[]>(Array.isArray);

export const courseFormSchema = v.object({
  title: titleSchema,
  description: createTextSchema(COURSE_LIMITS.descriptionLength),
  covers: mediaListSchema,
});

export const lessonFormSchema = v.pipe(
  v.object({
    kind: v.picklist(['text', 'video']),
    title: titleSchema,
    body: createTextSchema(COURSE_LIMITS.bodyLength),
    videos: mediaListSchema,
    hasAssignment: v.boolean(),
    prompt: createTextSchema(COURSE_LIMITS.promptLength),
  }),
  v.forward(
    v.check(
      ({ kind, body }) => kind === 'video' || body !== '',
      getRequiredMessage,
    ),
    ['body'],
  ),
  v.forward(
    v.check(
      ({ kind, videos }) => kind === 'text' || videos[0]?.kind === 'video',
      () => i18n.t('courses:lessonForm.videoRequired'),
    ),
    ['videos'],
  ),
  v.forward(
    v.check(
      ({ hasAssignment, prompt }) => !hasAssignment || prompt !== '',
      getRequiredMessage,
    ),
    ['prompt'],
  ),
);

export const answerFormSchema = v.object({
  answer: createRequiredTextSchema(COURSE_LIMITS.answerLength),
});

export const reviewFormSchema = v.pipe(
  v.object({
    status: v.picklist(['passed', 'failed']),
    feedback: createTextSchema(COURSE_LIMITS.feedbackLength),
  }),
  v.forward(
    v.check(
      ({ status, feedback }) => status === 'passed' || feedback !== '',
      () => i18n.t('courses:review.feedbackRequired'),
    ),
    ['feedback'],
  ),
);
