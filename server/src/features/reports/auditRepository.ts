import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { AuditEntries } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectPersonSummary } from '../people/personSql';
import type { AuditEntry } from './schemas';

export async function insertEntry(
  database: Database,
  entry: Insertable<AuditEntries>,
): Promise<void> {
  await database.insertInto('auditEntries').values(entry).execute();
}

export function listEntries(
  database: Database,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<AuditEntry[]> {
  return database
    .selectFrom('auditEntries')
    .select([
      'id',
      'action',
      'targetKind',
      'targetId',
      'note',
      'createdAt',
      selectPersonSummary('auditEntries.actorId').as('actor'),
      selectPersonSummary('auditEntries.affectedUserId').as('affectedPerson'),
    ])
    .where(isAfterCursor(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

export function listEntriesOfActor(
  database: Database,
  actorId: string,
): Promise<object[]> {
  return database
    .selectFrom('auditEntries')
    .select(['action', 'targetKind', 'targetId', 'createdAt'])
    .where('actorId', '=', actorId)
    .orderBy('createdAt')
    .execute();
}

/** Returns the user's id, or undefined when no active user has `username`. */
export async function updateStaffRole(
  database: Database,
  username: string,
  isStaff: boolean,
): Promise<string | undefined> {
  const row = await database
    .updateTable('users')
    .set({ isStaff })
    .where('username', '=', username)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}
