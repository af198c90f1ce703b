import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible } from '../people/personSql';
import { courseOwner } from './ownerSql';
import type { Certificate } from './schemas';

interface IssuedCertificate {
  id: string;
  userId: string;
  courseTitle: string;
}

/** Inserts the missing certificates of learners who have passed every assignment. A null `userId` checks all learners. */
export async function insertEarnedCertificates(
  database: Database,
  courseId: string,
  userId: string | null,
  issuedAt: Date,
): Promise<IssuedCertificate[]> {
  const { rows } = await sql<IssuedCertificate>`
    insert into certificates (user_id, course_id, holder_name, course_title, issuer_name, assignment_count, issued_at)
    select users.id, courses.id, users.display_name, courses.title, ${courseOwner} ->> 'name', graduates.passed_count, ${issuedAt}
    from (
      select user_id, count(*) as passed_count from submissions
      where course_id = ${courseId} and status = 'passed' and ${userId ? sql`user_id = ${userId}` : sql`true`}
      group by user_id
      having count(*) = (select count(*) from lessons join assignments on lesson_id = lessons.id where course_id = ${courseId})
    ) graduates
    join users on users.id = graduates.user_id
    join courses on courses.id = ${courseId}
    on conflict (course_id, user_id) do nothing
    returning id, user_id, course_title
  `.execute(database);
  return rows;
}

function selectCertificates(
  database: Database,
): SelectQueryBuilder<DB, 'certificates' | 'users', Certificate> {
  return database
    .selectFrom('certificates')
    .innerJoin('users', 'users.id', 'certificates.userId')
    .select([
      'certificates.id',
      'holderName',
      'users.username as holderUsername',
      'courseTitle',
      'issuerName',
      'assignmentCount',
      'issuedAt',
    ]);
}

export function findCertificate(
  database: Database,
  viewerId: string | null,
  certificateId: string,
): Promise<Certificate | undefined> {
  return selectCertificates(database)
    .where('certificates.id', '=', certificateId)
    .where(isUserVisible('certificates.userId', viewerId))
    .executeTakeFirst();
}

/** A null `limit` returns all. */
export function listCertificates(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  limit: number | null,
): Promise<Certificate[]> {
  return selectCertificates(database)
    .where('certificates.userId', '=', userId)
    .where(isAfterCursor(cursor, 'certificates.issuedAt', 'certificates.id'))
    .orderBy('issuedAt', 'desc')
    .orderBy('certificates.id', 'desc')
    .limit(limit)
    .execute();
}
