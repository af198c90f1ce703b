import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createForbiddenError, createNotFoundError } from '../../http/apiError';
import type { MediaViewer } from '../media/schemas';
import {
  findCourseAccess,
  lockCourse,
  type CourseAccess,
} from './courseRepository';
import { findLesson, type LessonRow } from './lessonRepository';

const ROLE_RULES = {
  viewer: () => true,
  learner: course => course.isEnrolled,
  participant: course => course.isEnrolled || course.canManage,
  manager: course => course.canManage,
} satisfies Record<string, (course: CourseAccess) => boolean>;

type CourseRole = keyof typeof ROLE_RULES;

/** Throws 404 when `userId` cannot see the course, and 403 when they lack `role`. */
export async function assertCourseRole(
  context: AppContext,
  userId: string,
  courseId: string,
  role: CourseRole,
): Promise<CourseAccess> {
  const course = await findCourseAccess(context.database, userId, courseId);
  if (!course) {
    throw createNotFoundError('course', courseId);
  }
  if (!ROLE_RULES[role](course)) {
    throw createForbiddenError(
      `user ${userId} is not a ${role} of course ${courseId}`,
    );
  }
  return course;
}

export async function getLessonRow(
  context: AppContext,
  lessonId: string,
): Promise<LessonRow> {
  const lesson = await findLesson(context.database, lessonId);
  if (!lesson) {
    throw createNotFoundError('lesson', lessonId);
  }
  return lesson;
}

/**
 * Runs `change` under the course's row lock. Without the lock, concurrent reviews of a learner's
 * last two assignments would each see the other as pending, and neither would issue the certificate.
 */
export function changeCourse<Result>(
  appContext: AppContext,
  userId: string,
  courseId: string,
  role: CourseRole,
  change: (context: AppContext, course: CourseAccess) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(appContext, async context => {
    await lockCourse(context.database, courseId);
    return change(
      context,
      await assertCourseRole(context, userId, courseId, role),
    );
  });
}

/** Like `changeCourse`. The lesson is read again under the lock, because an edit may have preceded it. */
export async function changeLesson<Result>(
  appContext: AppContext,
  userId: string,
  lessonId: string,
  role: CourseRole,
  change: (
    context: AppContext,
    lesson: LessonRow,
    course: CourseAccess,
  ) => Promise<Result>,
): Promise<Result> {
  const { courseId } = await getLessonRow(appContext, lessonId);
  return changeCourse(
    appContext,
    userId,
    courseId,
    role,
    async (context, course) =>
      change(context, await getLessonRow(context, lessonId), course),
  );
}

export async function canViewCourseMedia(
  context: AppContext,
  viewer: MediaViewer,
  courseId: string,
): Promise<boolean> {
  return Boolean(
    await findCourseAccess(context.database, viewer.userId, courseId),
  );
}

export async function canViewLessonMedia(
  context: AppContext,
  viewer: MediaViewer,
  lessonId: string,
): Promise<boolean> {
  const lesson = await findLesson(context.database, lessonId);
  const course =
    lesson &&
    (await findCourseAccess(context.database, viewer.userId, lesson.courseId));
  return course ? ROLE_RULES.participant(course) : false;
}
