import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type {
  NewNotification,
  Notification,
  NotificationKind,
  NotificationSubject,
} from './schemas';

/** Returns the recipients, which exclude the actor and users hidden from the actor. */
export async function insertNotifications(
  database: Database,
  userIds: string[],
  { kind, subject, actorId, preview, eventKey }: NewNotification,
  createdAt: Date,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    insert into notifications (user_id, actor_id, kind, subject_kind, subject_id, preview, event_key, created_at)
    select users.id, ${actorId ?? null}, ${kind}, ${subject.kind}, ${subject.id}, ${preview ?? null}, ${eventKey ?? null}, ${createdAt}
    from users
    where users.id = any (${userIds}::uuid[])
      and users.id is distinct from ${actorId ?? null}::uuid
      and ${isUserVisible('users.id', actorId ?? null)}
    on conflict do nothing
    returning user_id
  `.execute(database);
  return rows.map(row => row.userId);
}

function selectInbox(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'notifications', object> {
  return database
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where(isUserVisible('notifications.actorId', userId));
}

export function listNotifications(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<Notification[]> {
  return selectInbox(database, userId)
    .select([
      'id',
      'preview',
      'createdAt',
      sql<NotificationKind>`kind`.as('kind'),
      sql<NotificationSubject>`json_build_object('kind', subject_kind, 'id', subject_id)`.as(
        'subject',
      ),
      sql<boolean>`read_at is not null`.as('isRead'),
      selectPersonSummary('notifications.actorId').as('actor'),
    ])
    .where(isAfterCursor(cursor, 'createdAt', 'id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

export async function countUnread(
  database: Database,
  userId: string,
): Promise<number> {
  const { unreadCount } = await selectInbox(database, userId)
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function markRead(
  database: Database,
  userId: string,
  createdUntil: Date,
  readAt: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', createdUntil)
    .execute();
}

export async function deleteMatching(
  database: Database,
  filter: { eventKey: string } | { subjectKind: string; subjectId: string },
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where(({ and }) => and(filter))
    .execute();
}

export async function deleteCreatedBefore(
  database: Database,
  createdBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<', createdBefore)
    .execute();
}

export function listAllNotifications(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('notifications')
    .select(['kind', 'subjectKind', 'subjectId', 'readAt', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
