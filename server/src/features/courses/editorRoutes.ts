import { z } from 'zod';
import { pageQueryShape, createPageSchema } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  createCourse,
  deleteCourse,
  setCoursePublished,
  updateCourse,
} from './courseService';
import {
  addLesson,
  deleteLesson,
  reorderLessons,
  updateLesson,
} from './lessonService';
import { listCourseOwners } from './ownerService';
import { listReviewQueue, reviewSubmission } from './reviewService';
import {
  courseInputSchema,
  courseOwnerSchema,
  courseParamsSchema,
  createdItemSchema,
  lessonInputSchema,
  lessonOrderSchema,
  lessonParamsSchema,
  newCourseSchema,
  pendingSubmissionSchema,
  reviewInputSchema,
  submissionParamsSchema,
} from './schemas';

const MANAGER_ERRORS = { 403: ['forbidden'], 404: ['not_found'] };

export const editorRoutes: Route[] = [
  defineRoute({
    operationId: 'listCourseOwners',
    summary:
      'Lists the businesses and communities for which the caller can create courses',
    method: 'get',
    path: '/account/course-owners',
    access: 'user',
    response: z.object({ items: z.array(courseOwnerSchema) }),
    handle: async ({ context, userId }) => ({
      items: await listCourseOwners(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'createCourse',
    summary: 'Creates a draft course',
    method: 'post',
    path: '/courses',
    access: 'user',
    body: newCourseSchema,
    response: createdItemSchema,
    errors: { ...MANAGER_ERRORS, 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) => createCourse(context, userId, body),
  }),
  defineRoute({
    operationId: 'updateCourse',
    summary: "Replaces a course's title, description and cover",
    method: 'put',
    path: '/courses/{courseId}',
    access: 'user',
    params: courseParamsSchema,
    body: courseInputSchema,
    errors: { ...MANAGER_ERRORS, 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      updateCourse(context, userId, params.courseId, body),
  }),
  defineRoute({
    operationId: 'setCoursePublished',
    summary: 'Publishes a course, or returns it to a draft',
    method: 'put',
    path: '/courses/{courseId}/publication',
    access: 'user',
    params: courseParamsSchema,
    body: z.object({ isPublished: z.boolean() }),
    errors: { ...MANAGER_ERRORS, 422: ['course_needs_lesson'] },
    handle: ({ context, userId, params, body }) =>
      setCoursePublished(context, userId, params.courseId, body.isPublished),
  }),
  defineRoute({
    operationId: 'deleteCourse',
    summary: 'Deletes a course, and keeps its certificates',
    method: 'delete',
    path: '/courses/{courseId}',
    access: 'user',
    params: courseParamsSchema,
    errors: MANAGER_ERRORS,
    handle: ({ context, userId, params }) =>
      deleteCourse(context, userId, params.courseId),
  }),
  defineRoute({
    operationId: 'addLesson',
    summary: 'Appends a lesson',
    method: 'post',
    path: '/courses/{courseId}/lessons',
    access: 'user',
    params: courseParamsSchema,
    body: lessonInputSchema,
    response: createdItemSchema,
    errors: { ...MANAGER_ERRORS, 422: ['course_full', 'media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      addLesson(context, userId, params.courseId, body),
  }),
  defineRoute({
    operationId: 'reorderLessons',
    summary: 'Sets the order of lessons',
    method: 'put',
    path: '/courses/{courseId}/lesson-order',
    access: 'user',
    params: courseParamsSchema,
    body: lessonOrderSchema,
    errors: MANAGER_ERRORS,
    handle: ({ context, userId, params, body }) =>
      reorderLessons(context, userId, params.courseId, body.lessonIds),
  }),
  defineRoute({
    operationId: 'updateLesson',
    summary: 'Replaces a lesson and its assignment',
    method: 'put',
    path: '/lessons/{lessonId}',
    access: 'user',
    params: lessonParamsSchema,
    body: lessonInputSchema,
    errors: { ...MANAGER_ERRORS, 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      updateLesson(context, userId, params.lessonId, body),
  }),
  defineRoute({
    operationId: 'deleteLesson',
    summary: 'Deletes a lesson with its submissions',
    method: 'delete',
    path: '/lessons/{lessonId}',
    access: 'user',
    params: lessonParamsSchema,
    errors: { ...MANAGER_ERRORS, 422: ['course_needs_lesson'] },
    handle: ({ context, userId, params }) =>
      deleteLesson(context, userId, params.lessonId),
  }),
  defineRoute({
    operationId: 'listReviewQueue',
    summary: 'Lists pending submissions, oldest first',
    method: 'get',
    path: '/courses/{courseId}/submissions',
    access: 'user',
    params: courseParamsSchema,
    query: z.object(pageQueryShape),
    response: createPageSchema(pendingSubmissionSchema),
    errors: MANAGER_ERRORS,
    handle: ({ context, userId, params, query }) =>
      listReviewQueue(context, userId, params.courseId, query),
  }),
  defineRoute({
    operationId: 'reviewSubmission',
    summary:
      'Passes or fails a submission, and issues the certificate after the last pass',
    method: 'post',
    path: '/submissions/{submissionId}/review',
    access: 'user',
    params: submissionParamsSchema,
    body: reviewInputSchema,
    errors: { ...MANAGER_ERRORS, 409: ['submission_already_reviewed'] },
    handle: ({ context, userId, params, body }) =>
      reviewSubmission(context, userId, params.submissionId, body),
  }),
];
