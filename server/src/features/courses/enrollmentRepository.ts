import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export interface EnrollmentKey {
  courseId: string;
  userId: string;
}

export async function insertEnrollment(
  database: Database,
  key: EnrollmentKey,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('enrollments')
    .values({ ...key, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteEnrollment(
  database: Database,
  key: EnrollmentKey,
): Promise<void> {
  await database
    .deleteFrom('enrollments')
    .where(({ and }) => and(key))
    .execute();
}

export async function insertCompletion(
  database: Database,
  key: EnrollmentKey,
  lessonId: string,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('lessonCompletions')
    .values({ ...key, lessonId, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteCompletion(
  database: Database,
  key: EnrollmentKey,
  lessonId: string,
): Promise<void> {
  await database
    .deleteFrom('lessonCompletions')
    .where(({ and }) => and({ ...key, lessonId }))
    .execute();
}

export function listEnrollmentRecords(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select([
      'courseId',
      'courses.title as courseTitle',
      'enrollments.createdAt',
      sql`(
        select coalesce(json_agg(json_build_object('title', lessons.title, 'completedAt', completion.created_at) order by position), '[]')
        from lesson_completions completion join lessons on lessons.id = completion.lesson_id
        where completion.course_id = courses.id and completion.user_id = ${userId}
      )`.as('completedLessons'),
    ])
    .where('userId', '=', userId)
    .orderBy('enrollments.createdAt')
    .execute();
}
