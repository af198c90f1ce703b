import type { AppContext } from '../../context';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
import { notifyUsers } from '../notifications/service';
import {
  assertCourseRole,
  changeCourse,
  changeLesson,
  getLessonRow,
} from './accessService';
import {
  deleteEnrollment,
  insertCompletion,
  insertEnrollment,
} from './enrollmentRepository';
import { listManagerIds } from './ownerService';
import type { Lesson } from './schemas';
import { insertSubmission, listAttempts } from './submissionRepository';

const LISTED_ATTEMPT_COUNT = 10;

export function enrollInCourse(
  appContext: AppContext,
  userId: string,
  courseId: string,
): Promise<void> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'viewer',
    async ({ database, clock }, course) => {
      if (course.canManage) {
        throw createForbiddenError(
          `a manager of course ${courseId} cannot enroll in it`,
        );
      }
      await insertEnrollment(database, { courseId, userId }, clock.now());
    },
  );
}

/** Deletes the learner's progress and submissions. A certificate stays. */
export function leaveCourse(
  appContext: AppContext,
  userId: string,
  courseId: string,
): Promise<void> {
  return changeCourse(appContext, userId, courseId, 'viewer', ({ database }) =>
    deleteEnrollment(database, { courseId, userId }),
  );
}

export async function getLesson(
  context: AppContext,
  userId: string,
  lessonId: string,
): Promise<Lesson> {
  const lesson = await getLessonRow(context, lessonId);
  await assertCourseRole(context, userId, lesson.courseId, 'participant');
  return {
    ...lesson,
    submissions: await listAttempts(
      context.database,
      userId,
      lessonId,
      LISTED_ATTEMPT_COUNT,
    ),
  };
}

export function completeLesson(
  appContext: AppContext,
  userId: string,
  lessonId: string,
): Promise<void> {
  return changeLesson(
    appContext,
    userId,
    lessonId,
    'learner',
    ({ database, clock }, { courseId }) =>
      insertCompletion(database, { courseId, userId }, lessonId, clock.now()),
  );
}

/** Also completes the lesson. */
export function submitAnswer(
  appContext: AppContext,
  userId: string,
  lessonId: string,
  answer: string,
): Promise<{ id: string }> {
  return changeLesson(
    appContext,
    userId,
    lessonId,
    'learner',
    async (context, lesson, course) => {
      const { database, clock } = context;
      if (!lesson.assignmentPrompt) {
        throw createNotFoundError('assignment', lessonId);
      }
      const latestAttempt = (
        await listAttempts(database, userId, lessonId, 1)
      ).at(0);
      if (latestAttempt && latestAttempt.status !== 'failed') {
        throw new ApiError(
          409,
          'answer_already_submitted',
          `submission ${latestAttempt.id} has status ${latestAttempt.status}`,
        );
      }
      const enrollment = { courseId: course.id, userId };
      const submission = await insertSubmission(database, {
        ...enrollment,
        lessonId,
        answer,
        attemptNumber: (latestAttempt?.attemptNumber ?? 0) + 1,
        createdAt: clock.now(),
      });
      await insertCompletion(database, enrollment, lessonId, clock.now());
      await notifyUsers(context, await listManagerIds(context, course), {
        kind: 'submissionReceived',
        subject: { kind: 'reviewQueue', id: course.id },
        actorId: userId,
        preview: course.title,
      });
      return submission;
    },
  );
}
