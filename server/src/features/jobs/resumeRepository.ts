import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import { isAfterCursor } from '../../database/timeOrder';
import { createSearchVector, matchesWords } from '../../database/wordSearch';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type {
  Position,
  Resume,
  ResumeFilter,
  ResumeInput,
} from './resumeSchemas';

/** The only expression that reads a resume's contacts. An employer is the owner of a business. */
function selectContacts(
  viewerId: string | null,
): RawBuilder<Resume['contacts']> {
  return sql`case
    when user_id = ${viewerId}
      or contact_visibility = 'everyone'
      or (contact_visibility = 'employers' and exists (select from businesses where owner_id = ${viewerId}))
    then json_build_object('phone', phone, 'email', email)
  end`;
}

function listResumes(
  database: Database,
  viewerId: string | null,
  condition: Expression<SqlBool>,
  limit: number,
): Promise<Resume[]> {
  return database
    .selectFrom('resumes')
    .select([
      'id',
      'title',
      'summary',
      'skills',
      'isSpecialist',
      'contactVisibility',
      'isPublished',
      'updatedAt',
      sql<Position[]>`experience`.as('experience'),
      selectPersonSummary('resumes.userId').as('person'),
      selectContacts(viewerId).as('contacts'),
    ])
    .where(condition)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function findResume(
  database: Database,
  viewerId: string | null,
  resumeId: string,
): Promise<Resume | undefined> {
  const condition = sql<SqlBool>`
    id = ${resumeId} and (is_published or user_id = ${viewerId}) and ${isUserVisible('resumes.userId', viewerId)}
  `;
  const [resume] = await listResumes(database, viewerId, condition, 1);
  return resume;
}

export async function findOwnResume(
  database: Database,
  userId: string,
): Promise<Resume | null> {
  const [resume = null] = await listResumes(
    database,
    userId,
    sql`user_id = ${userId}`,
    1,
  );
  return resume;
}

export function searchResumes(
  database: Database,
  viewerId: string,
  { query, scope }: ResumeFilter,
  cursor: TimeCursor | null,
  limit: number,
): Promise<Resume[]> {
  const condition = sql<SqlBool>`
    is_published and (is_specialist or ${scope === 'all'})
    and ${matchesWords('searchVector', query)}
    and ${isUserVisible('resumes.userId', viewerId)}
    and ${isAfterCursor(cursor, 'updatedAt', 'id')}
  `;
  return listResumes(database, viewerId, condition, limit);
}

export async function upsertResume(
  database: Database,
  userId: string,
  input: ResumeInput,
  updatedAt: Date,
): Promise<string> {
  const { title, summary, skills, experience } = input;
  const columns = {
    ...input,
    updatedAt,
    experience: JSON.stringify(experience),
    searchVector: createSearchVector([
      title,
      summary,
      ...skills,
      ...experience.flatMap(({ role, employer }) => [role, employer]),
    ]),
  };
  const { id } = await database
    .insertInto('resumes')
    .values({ ...columns, userId })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteResume(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('resumes').where('userId', '=', userId).execute();
}
