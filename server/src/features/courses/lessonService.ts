import { COURSE_LIMITS } from '@okolo/map-core/courses';
import type { AppContext } from '../../context';
import { ApiError, createValidationError } from '../../http/apiError';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { deleteNotificationsOfSubject } from '../notifications/service';
import { changeCourse, changeLesson, getLessonRow } from './accessService';
import { issueEarnedCertificates } from './certificateService';
import * as repository from './lessonRepository';
import type { LessonInput } from './schemas';

async function setLessonContent(
  context: AppContext,
  userId: string,
  lessonId: string,
  { videoId, assignmentPrompt }: LessonInput,
): Promise<void> {
  await repository.setAssignment(context.database, lessonId, assignmentPrompt);
  await setAttachedMedia(context, {
    uploaderId: userId,
    owner: { kind: 'lesson', id: lessonId },
    mediaIds: videoId ? [videoId] : [],
    allowsVideo: true,
  });
  if (
    videoId &&
    (await getLessonRow(context, lessonId)).video?.kind !== 'video'
  ) {
    throw createValidationError([
      { path: 'videoId', message: 'must be a video upload' },
    ]);
  }
}

export function addLesson(
  appContext: AppContext,
  userId: string,
  courseId: string,
  input: LessonInput,
): Promise<{ id: string }> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'manager',
    async context => {
      const lessonIds = await repository.listLessonIds(
        context.database,
        courseId,
      );
      if (lessonIds.length >= COURSE_LIMITS.lessonCount) {
        throw new ApiError(
          422,
          'course_full',
          `a course holds at most ${COURSE_LIMITS.lessonCount} lessons`,
        );
      }
      const lesson = await repository.insertLesson(
        context.database,
        courseId,
        input,
      );
      await setLessonContent(context, userId, lesson.id, input);
      return lesson;
    },
  );
}

export function updateLesson(
  appContext: AppContext,
  userId: string,
  lessonId: string,
  input: LessonInput,
): Promise<void> {
  return changeLesson(
    appContext,
    userId,
    lessonId,
    'manager',
    async (context, lesson) => {
      await repository.updateLesson(context.database, lessonId, input);
      await setLessonContent(context, userId, lessonId, input);
      if (lesson.assignmentPrompt && !input.assignmentPrompt) {
        await issueEarnedCertificates(context, lesson.courseId);
      }
    },
  );
}

/** Deletes what refers to a lesson without a foreign key. */
export async function deleteLessonReferences(
  context: AppContext,
  lessonId: string,
): Promise<void> {
  await deleteAttachedMedia(context, { kind: 'lesson', id: lessonId });
  await deleteNotificationsOfSubject(context, { kind: 'lesson', id: lessonId });
}

export function deleteLesson(
  appContext: AppContext,
  userId: string,
  lessonId: string,
): Promise<void> {
  return changeLesson(
    appContext,
    userId,
    lessonId,
    'manager',
    async (context, lesson, course) => {
      if (
        course.isPublished &&
        (await repository.listLessonIds(context.database, course.id)).length ===
          1
      ) {
        throw new ApiError(
          422,
          'course_needs_lesson',
          `lesson ${lessonId} is the only lesson of a published course`,
        );
      }
      await repository.deleteLesson(context.database, lessonId);
      await deleteLessonReferences(context, lessonId);
      if (lesson.assignmentPrompt) {
        await issueEarnedCertificates(context, course.id);
      }
    },
  );
}

/** Another admin may have changed the course: unknown ids are ignored, and omitted lessons go last. */
export function reorderLessons(
  appContext: AppContext,
  userId: string,
  courseId: string,
  orderedIds: string[],
): Promise<void> {
  return changeCourse(
    appContext,
    userId,
    courseId,
    'manager',
    async ({ database }) =>
      repository.updatePositions(database, courseId, [
        ...orderedIds,
        ...(await repository.listLessonIds(database, courseId)),
      ]),
  );
}
