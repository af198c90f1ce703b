import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
} from '../../http/pagination';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { deleteNotificationsOfSubject } from '../notifications/service';
import { changeCourse } from './accessService';
import * as repository from './courseRepository';
import { listLessonIds, listLessons } from './lessonRepository';
import { deleteLessonReferences } from './lessonService';
import { assertOwnerManager } from './ownerService';
import type {
  Course,
  CourseInput,
  CourseQuery,
  CourseSummary,
  NewCourse,
} from './schemas';

export async function listCourses(
  context: AppContext,
  userId: string,
  query: CourseQuery,
): Promise<Page<CourseSummary>> {
  const rows = await repository.listCourses(
    context.database,
    userId,
    query,
    decodeCursor(timeCursorSchema, query.cursor),
    query.limit + 1,
  );
  return createPage(rows, query.limit, row => [row.sortTime, row.id]);
}

export async function findCourse(
  context: AppContext,
  viewerId: string | null,
  courseId: string,
): Promise<Course | undefined> {
  const course = await repository.findCourse(
    context.database,
    viewerId,
    courseId,
  );
  return (
    course && {
      ...course,
      lessons: await listLessons(context.database, viewerId, courseId),
    }
  );
}

export async function getCourse(
  context: AppContext,
  userId: string,
  courseId: string,
): Promise<Course> {
  const course = await findCourse(context, userId, courseId);
  if (!course) {
    throw createNotFoundError('course', courseId);
  }
  return course;
}

function setCover(
  context: AppContext,
  userId: string,
  courseId: string,
  coverId: string | null,
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId: userId,
    owner: { kind: 'course', id: courseId },
    mediaIds: coverId ? [coverId] : [],
  });
}

export function createCourse(
  appContext: AppContext,
  userId: string,
  input: NewCourse,
): Promise<{ id: string }> {
  return runInTransaction(appContext, async context => {
    await assertOwnerManager(context, userId, input);
    const course = await repository.insertCourse(
      context.database,
      input,
      context.clock.now(),
    );
    await setCover(context, userId, course.id, input.coverId);
    return course;
  });
}

export function updateCourse(
  appContext: AppContext,
  userId: string,
  courseId: string,
  input: CourseInput,
): Promise<void> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'manager',
    async context => {
      await repository.updateCourse(context.database, courseId, input);
      await setCover(context, userId, courseId, input.coverId);
    },
  );
}

export function setCoursePublished(
  appContext: AppContext,
  userId: string,
  courseId: string,
  isPublished: boolean,
): Promise<void> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'manager',
    async ({ database, clock }) => {
      if (
        isPublished &&
        (await listLessonIds(database, courseId)).length === 0
      ) {
        throw new ApiError(
          422,
          'course_needs_lesson',
          `course ${courseId} has no lesson`,
        );
      }
      await repository.updatePublication(
        database,
        courseId,
        isPublished,
        clock.now(),
      );
    },
  );
}

export function deleteCourse(
  appContext: AppContext,
  userId: string,
  courseId: string,
): Promise<void> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'manager',
    async context => {
      for (const lessonId of await listLessonIds(context.database, courseId)) {
        await deleteLessonReferences(context, lessonId);
      }
      await deleteAttachedMedia(context, { kind: 'course', id: courseId });
      await deleteNotificationsOfSubject(context, {
        kind: 'reviewQueue',
        id: courseId,
      });
      await repository.deleteCourse(context.database, courseId);
    },
  );
}
