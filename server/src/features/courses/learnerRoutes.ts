import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { getCertificate, listCertificates } from './certificateService';
import { getCourse, listCourses } from './courseService';
import {
  completeLesson,
  enrollInCourse,
  getLesson,
  leaveCourse,
  submitAnswer,
} from './learningService';
import {
  answerInputSchema,
  certificateParamsSchema,
  certificateSchema,
  courseParamsSchema,
  courseQuerySchema,
  courseSchema,
  courseSummarySchema,
  createdItemSchema,
  lessonParamsSchema,
  lessonSchema,
} from './schemas';

const VIEWER_ERRORS = { 404: ['not_found'] };
const LEARNER_ERRORS = { ...VIEWER_ERRORS, 403: ['forbidden'] };

export const learnerRoutes: Route[] = [
  defineRoute({
    operationId: 'listCourses',
    summary: 'Lists published, enrolled or managed courses, newest first',
    method: 'get',
    path: '/courses',
    access: 'user',
    query: courseQuerySchema,
    response: createPageSchema(courseSummarySchema),
    handle: ({ context, userId, query }) => listCourses(context, userId, query),
  }),
  defineRoute({
    operationId: 'getCourse',
    summary: "Returns a course with its outline and the caller's progress",
    method: 'get',
    path: '/courses/{courseId}',
    access: 'user',
    params: courseParamsSchema,
    response: courseSchema,
    errors: VIEWER_ERRORS,
    handle: ({ context, userId, params }) =>
      getCourse(context, userId, params.courseId),
  }),
  defineRoute({
    operationId: 'enrollInCourse',
    summary: 'Enrolls the caller',
    method: 'put',
    path: '/courses/{courseId}/enrollment',
    access: 'user',
    params: courseParamsSchema,
    errors: LEARNER_ERRORS,
    handle: ({ context, userId, params }) =>
      enrollInCourse(context, userId, params.courseId),
  }),
  defineRoute({
    operationId: 'leaveCourse',
    summary: "Deletes the caller's enrollment, progress and submissions",
    method: 'delete',
    path: '/courses/{courseId}/enrollment',
    access: 'user',
    params: courseParamsSchema,
    errors: VIEWER_ERRORS,
    handle: ({ context, userId, params }) =>
      leaveCourse(context, userId, params.courseId),
  }),
  defineRoute({
    operationId: 'getLesson',
    summary: "Returns a lesson with the caller's attempts",
    method: 'get',
    path: '/lessons/{lessonId}',
    access: 'user',
    params: lessonParamsSchema,
    response: lessonSchema,
    errors: LEARNER_ERRORS,
    handle: ({ context, userId, params }) =>
      getLesson(context, userId, params.lessonId),
  }),
  defineRoute({
    operationId: 'completeLesson',
    summary: 'Marks a lesson as completed',
    method: 'put',
    path: '/lessons/{lessonId}/completion',
    access: 'user',
    params: lessonParamsSchema,
    errors: LEARNER_ERRORS,
    handle: ({ context, userId, params }) =>
      completeLesson(context, userId, params.lessonId),
  }),
  defineRoute({
    operationId: 'submitAnswer',
    summary:
      "Submits a first answer to a lesson's assignment, or another after a failed one",
    method: 'post',
    path: '/lessons/{lessonId}/submissions',
    access: 'user',
    params: lessonParamsSchema,
    body: answerInputSchema,
    response: createdItemSchema,
    errors: { ...LEARNER_ERRORS, 409: ['answer_already_submitted'] },
    handle: ({ context, userId, params, body }) =>
      submitAnswer(context, userId, params.lessonId, body.answer),
  }),
  defineRoute({
    operationId: 'listCertificates',
    summary: "Lists the caller's certificates",
    method: 'get',
    path: '/account/certificates',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(certificateSchema),
    handle: ({ context, userId, query }) =>
      listCertificates(context, userId, query),
  }),
  defineRoute({
    operationId: 'getCertificate',
    summary: 'Returns a certificate',
    method: 'get',
    path: '/certificates/{certificateId}',
    access: 'user',
    params: certificateParamsSchema,
    response: certificateSchema,
    errors: VIEWER_ERRORS,
    handle: ({ context, userId, params }) =>
      getCertificate(context, userId, params.certificateId),
  }),
];
