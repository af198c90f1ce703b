import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import { createSearchVector, matchesWords } from '../../database/wordSearch';
import type { TimeCursor } from '../../http/pagination';
import { selectAttachedMedia } from '../media/mediaSql';
import type { Media } from '../media/schemas';
import {
  canManageCourse,
  courseOwner,
  isCourseVisible,
  isMembersOnly,
} from './ownerSql';
import type {
  Course,
  CourseInput,
  CourseOwnerKey,
  CourseQuery,
  CourseSummary,
  NewCourse,
} from './schemas';
import { isAwaitingReview } from './submissionRepository';

export interface CourseAccess extends CourseOwnerKey {
  id: string;
  title: string;
  isPublished: boolean;
  isEnrolled: boolean;
  canManage: boolean;
}

function selectAccess(
  database: Database,
  viewerId: string | null,
): SelectQueryBuilder<DB, 'courses', CourseAccess> {
  return database
    .selectFrom('courses')
    .select([
      'courses.id',
      'courses.title',
      'courses.ownerKind',
      'courses.ownerId',
      'courses.isPublished',
      sql<boolean>`exists (select from enrollments where course_id = courses.id and user_id = ${viewerId})`.as(
        'isEnrolled',
      ),
      canManageCourse(viewerId).as('canManage'),
    ])
    .where(isCourseVisible(viewerId));
}

function selectSummaries(
  database: Database,
  viewerId: string | null,
): SelectQueryBuilder<DB, 'courses', CourseSummary> {
  return selectAccess(database, viewerId).select([
    courseOwner.as('owner'),
    isMembersOnly.as('isMembersOnly'),
    sql<Media | null>`${selectAttachedMedia('course', 'courses.id')} -> 0`.as(
      'cover',
    ),
    sql<number>`(select count(*) from lessons where course_id = courses.id)`.as(
      'lessonCount',
    ),
    sql<number>`(select count(*) from lessons join assignments on lesson_id = lessons.id where course_id = courses.id)`.as(
      'assignmentCount',
    ),
    sql<number>`(select count(*) from lesson_completions where course_id = courses.id and user_id = ${viewerId})`.as(
      'completedLessonCount',
    ),
    sql<
      string | null
    >`(select id from certificates where course_id = courses.id and user_id = ${viewerId})`.as(
      'certificateId',
    ),
    sql<number>`case when ${canManageCourse(viewerId)} then (
      select count(*) from submissions where course_id = courses.id and ${isAwaitingReview(viewerId)}
    ) else 0 end`.as('pendingReviewCount'),
  ]);
}

export function findCourseAccess(
  database: Database,
  viewerId: string | null,
  courseId: string,
): Promise<CourseAccess | undefined> {
  return selectAccess(database, viewerId)
    .where('courses.id', '=', courseId)
    .executeTakeFirst();
}

export function findCourse(
  database: Database,
  viewerId: string | null,
  courseId: string,
): Promise<Omit<Course, 'lessons'> | undefined> {
  return selectSummaries(database, viewerId)
    .select([
      'courses.description',
      sql<number>`(select count(*) from enrollments where course_id = courses.id)`.as(
        'learnerCount',
      ),
    ])
    .where('courses.id', '=', courseId)
    .executeTakeFirst();
}

function getScopeCondition(
  viewerId: string,
  scope: CourseQuery['scope'],
): RawBuilder<SqlBool> {
  switch (scope) {
    case 'published':
      return sql`courses.is_published`;
    case 'enrolled':
      return sql`courses.id in (select course_id from enrollments where user_id = ${viewerId})`;
    case 'managed':
      return canManageCourse(viewerId);
  }
}

export function listCourses(
  database: Database,
  viewerId: string,
  { scope, ownerId, query }: CourseQuery,
  cursor: TimeCursor | null,
  limit: number,
): Promise<(CourseSummary & { sortTime: Date })[]> {
  const sortColumn =
    scope === 'managed' ? 'courses.createdAt' : 'courses.publishedAt';
  return selectSummaries(database, viewerId)
    .select(sql.ref<Date>(sortColumn).as('sortTime'))
    .where(getScopeCondition(viewerId, scope))
    .where(
      ownerId ? sql<SqlBool>`courses.owner_id = ${ownerId}` : sql.lit(true),
    )
    .where(matchesWords('courses.searchVector', query))
    .where(isAfterCursor(cursor, sortColumn, 'courses.id'))
    .orderBy(sortColumn, 'desc')
    .orderBy('courses.id', 'desc')
    .limit(limit)
    .execute();
}

export async function lockCourse(
  database: Database,
  courseId: string,
): Promise<void> {
  await database
    .selectFrom('courses')
    .select('id')
    .where('id', '=', courseId)
    .forNoKeyUpdate()
    .execute();
}

export function insertCourse(
  database: Database,
  { ownerKind, ownerId, title, description }: NewCourse,
  createdAt: Date,
): Promise<{ id: string }> {
  return database
    .insertInto('courses')
    .values({
      ownerKind,
      ownerId,
      title,
      description,
      searchVector: createSearchVector([title, description]),
      createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateCourse(
  database: Database,
  courseId: string,
  { title, description }: CourseInput,
): Promise<void> {
  await database
    .updateTable('courses')
    .set({
      title,
      description,
      searchVector: createSearchVector([title, description]),
    })
    .where('id', '=', courseId)
    .execute();
}

export async function updatePublication(
  database: Database,
  courseId: string,
  isPublished: boolean,
  now: Date,
): Promise<void> {
  await database
    .updateTable('courses')
    .set({
      isPublished,
      publishedAt: isPublished
        ? sql`coalesce(published_at, ${now})`
        : undefined,
    })
    .where('id', '=', courseId)
    .execute();
}

export async function deleteCourse(
  database: Database,
  courseId: string,
): Promise<void> {
  await database.deleteFrom('courses').where('id', '=', courseId).execute();
}

export function listManagedCourseRecords(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('courses')
    .select([
      'id',
      'title',
      'description',
      'isPublished',
      'createdAt',
      courseOwner.as('owner'),
      sql`(
        select coalesce(json_agg(json_build_object('title', title, 'body', body, 'assignmentPrompt', prompt) order by position), '[]')
        from lessons left join assignments on lesson_id = lessons.id where course_id = courses.id
      )`.as('lessons'),
    ])
    .where(canManageCourse(userId))
    .orderBy('createdAt')
    .execute();
}
