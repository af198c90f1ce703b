import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { Submissions } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { PendingSubmission, Submission } from './schemas';

export type SubmissionRow = Selectable<Submissions> & { lessonTitle: string };

/** The condition for the queue of `reviewerId`, which never holds their own answers. */
export function isAwaitingReview(
  reviewerId: string | null,
): RawBuilder<SqlBool> {
  return sql`(submissions.status = 'submitted' and submissions.user_id <> ${reviewerId} and ${isUserVisible('submissions.userId', reviewerId)})`;
}

export function listAttempts(
  database: Database,
  userId: string,
  lessonId: string,
  limit: number,
): Promise<Submission[]> {
  return database
    .selectFrom('submissions')
    .select([
      'id',
      'attemptNumber',
      'answer',
      'status',
      'feedback',
      'createdAt',
    ])
    .where('lessonId', '=', lessonId)
    .where('userId', '=', userId)
    .orderBy('attemptNumber', 'desc')
    .limit(limit)
    .execute();
}

export function insertSubmission(
  database: Database,
  values: Insertable<Submissions>,
): Promise<{ id: string }> {
  return database
    .insertInto('submissions')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findSubmission(
  database: Database,
  submissionId: string,
): Promise<SubmissionRow | undefined> {
  return database
    .selectFrom('submissions')
    .innerJoin('lessons', 'lessons.id', 'submissions.lessonId')
    .selectAll('submissions')
    .select('lessons.title as lessonTitle')
    .where('submissions.id', '=', submissionId)
    .executeTakeFirst();
}

/** Returns false when the submission is no longer pending. */
export async function updatePendingSubmission(
  database: Database,
  submissionId: string,
  values: Updateable<Submissions>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('submissions')
    .set(values)
    .where('id', '=', submissionId)
    .where('status', '=', 'submitted')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function listPendingSubmissions(
  database: Database,
  reviewerId: string,
  courseId: string,
  cursor: TimeCursor | null,
  limit: number,
): Promise<PendingSubmission[]> {
  return database
    .selectFrom('submissions')
    .innerJoin('lessons', 'lessons.id', 'submissions.lessonId')
    .innerJoin('assignments', 'assignments.lessonId', 'lessons.id')
    .select([
      'submissions.id',
      'attemptNumber',
      'answer',
      'createdAt',
      'prompt',
      'lessons.title as lessonTitle',
      selectPersonSummary('submissions.userId').as('learner'),
      sql<string | null>`(
        select feedback from submissions previous
        where (previous.lesson_id, previous.user_id, previous.attempt_number)
          = (submissions.lesson_id, submissions.user_id, submissions.attempt_number - 1)
      )`.as('previousFeedback'),
    ])
    .where('submissions.courseId', '=', courseId)
    .where(isAwaitingReview(reviewerId))
    .where(
      isAfterCursor(cursor, 'submissions.createdAt', 'submissions.id', 'asc'),
    )
    .orderBy('submissions.createdAt')
    .orderBy('submissions.id')
    .limit(limit)
    .execute();
}

export function listSubmissionRecords(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('enrollments')
    .innerJoin('submissions', join =>
      join
        .onRef('submissions.courseId', '=', 'enrollments.courseId')
        .onRef('submissions.userId', '=', 'enrollments.userId'),
    )
    .innerJoin('assignments', 'assignments.lessonId', 'submissions.lessonId')
    .select([
      'submissions.courseId',
      'prompt',
      'attemptNumber',
      'answer',
      'status',
      'feedback',
      'submissions.createdAt',
      'reviewedAt',
    ])
    .where('enrollments.userId', '=', userId)
    .orderBy('submissions.createdAt')
    .execute();
}

/** Omits the answers, which are the learners' data. */
export function listReviewRecords(
  database: Database,
  reviewerId: string,
): Promise<object[]> {
  return database
    .selectFrom('submissions')
    .select(['courseId', 'lessonId', 'status', 'feedback', 'reviewedAt'])
    .where('reviewerId', '=', reviewerId)
    .orderBy('reviewedAt')
    .execute();
}
