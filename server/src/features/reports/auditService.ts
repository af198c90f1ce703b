import type { StorageContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import * as auditRepository from './auditRepository';
import type { AuditEntry } from './schemas';

interface NewAuditEntry {
  /** Null for a server command. */
  actorId: string | null;
  action: string;
  targetKind: string;
  targetId: string;
  /** The target's author or owner, or the target itself when it is a user. */
  affectedUserId?: string;
  note?: string;
}

/** Call it in the transaction of the staff action that it records. */
export function recordAuditEntry(
  { database, clock }: StorageContext,
  entry: NewAuditEntry,
): Promise<void> {
  return auditRepository.insertEntry(database, {
    ...entry,
    note: entry.note ?? '',
    createdAt: clock.now(),
  });
}

export async function listAuditEntries(
  context: StorageContext,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditEntry>> {
  const rows = await auditRepository.listEntries(
    context.database,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Returns false when no user has `username`. */
export function setStaffRole(
  storageContext: StorageContext,
  username: string,
  isStaff: boolean,
): Promise<boolean> {
  return runInTransaction(storageContext, async context => {
    const userId = await auditRepository.updateStaffRole(
      context.database,
      username,
      isStaff,
    );
    if (!userId) {
      return false;
    }
    await recordAuditEntry(context, {
      actorId: null,
      action: isStaff ? 'grantStaff' : 'revokeStaff',
      targetKind: 'user',
      targetId: userId,
      affectedUserId: userId,
    });
    return true;
  });
}

export function exportAuditEntries(
  context: StorageContext,
  userId: string,
): Promise<object[]> {
  return auditRepository.listEntriesOfActor(context.database, userId);
}
