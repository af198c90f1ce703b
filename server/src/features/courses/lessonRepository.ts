import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectAttachedMedia } from '../media/mediaSql';
import type { Media } from '../media/schemas';
import type { Lesson, LessonInput, LessonSummary } from './schemas';

export type LessonRow = Omit<Lesson, 'submissions'>;

function getLessonColumns({
  title,
  body,
  videoId,
}: LessonInput): Pick<Lesson, 'kind' | 'title' | 'body'> {
  return { kind: videoId ? 'video' : 'text', title, body };
}

export function listLessons(
  database: Database,
  viewerId: string | null,
  courseId: string,
): Promise<LessonSummary[]> {
  return database
    .selectFrom('lessons')
    .select([
      'id',
      'kind',
      'title',
      sql<
        number | null
      >`${selectAttachedMedia('lesson', 'lessons.id')} -> 0 -> 'durationS'`.as(
        'durationS',
      ),
      sql<boolean>`exists (select from assignments where lesson_id = lessons.id)`.as(
        'hasAssignment',
      ),
      sql<boolean>`exists (
        select from lesson_completions where course_id = ${courseId} and user_id = ${viewerId} and lesson_id = lessons.id
      )`.as('isCompleted'),
      sql<LessonSummary['submissionStatus']>`(
        select status from submissions where lesson_id = lessons.id and user_id = ${viewerId} order by attempt_number desc limit 1
      )`.as('submissionStatus'),
    ])
    .where('courseId', '=', courseId)
    .orderBy('position')
    .execute();
}

export async function listLessonIds(
  database: Database,
  courseId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('lessons')
    .select('id')
    .where('courseId', '=', courseId)
    .orderBy('position')
    .execute();
  return rows.map(row => row.id);
}

export function findLesson(
  database: Database,
  lessonId: string,
): Promise<LessonRow | undefined> {
  return database
    .selectFrom('lessons')
    .leftJoin('assignments', 'assignments.lessonId', 'lessons.id')
    .select([
      'id',
      'courseId',
      'kind',
      'title',
      'body',
      'prompt as assignmentPrompt',
    ])
    .select(
      sql<Media | null>`${selectAttachedMedia('lesson', 'lessons.id')} -> 0`.as(
        'video',
      ),
    )
    .where('id', '=', lessonId)
    .executeTakeFirst();
}

export function insertLesson(
  database: Database,
  courseId: string,
  input: LessonInput,
): Promise<{ id: string }> {
  return database
    .insertInto('lessons')
    .values({
      ...getLessonColumns(input),
      courseId,
      position: sql`(select coalesce(max(position), 0) + 1 from lessons where course_id = ${courseId})`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateLesson(
  database: Database,
  lessonId: string,
  input: LessonInput,
): Promise<void> {
  await database
    .updateTable('lessons')
    .set(getLessonColumns(input))
    .where('id', '=', lessonId)
    .execute();
}

/** A null `prompt` deletes the assignment with its submissions. */
export async function setAssignment(
  database: Database,
  lessonId: string,
  prompt: string | null,
): Promise<void> {
  if (prompt === null) {
    await database
      .deleteFrom('assignments')
      .where('lessonId', '=', lessonId)
      .execute();
    return;
  }
  await database
    .insertInto('assignments')
    .values({ lessonId, prompt })
    .onConflict(conflict => conflict.column('lessonId').doUpdateSet({ prompt }))
    .execute();
}

export async function updatePositions(
  database: Database,
  courseId: string,
  lessonIds: string[],
): Promise<void> {
  await database
    .updateTable('lessons')
    .set({ position: sql`array_position(${lessonIds}::uuid[], id)` })
    .where('courseId', '=', courseId)
    .execute();
}

export async function deleteLesson(
  database: Database,
  lessonId: string,
): Promise<void> {
  await database.deleteFrom('lessons').where('id', '=', lessonId).execute();
}
