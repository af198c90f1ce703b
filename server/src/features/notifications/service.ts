import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import { emitToUsers } from '../../realtime/broadcast';
import * as repository from './repository';
import type {
  NewNotification,
  Notification,
  NotificationSubject,
} from './schemas';

const PREVIEW_LENGTH = 120;
const RETENTION_MS = 90 * DAY_MS;

function shortenPreview(text: string): string {
  const characters = [...text];
  return characters.length > PREVIEW_LENGTH
    ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…`
    : text;
}

/** Adds a notification to each inbox and emits `notification:new`. Skips the actor, and blocked or inactive users. */
export async function notifyUsers(
  context: AppContext,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const { kind, subject, preview } = notification;
  const recipientIds = await repository.insertNotifications(
    context.database,
    userIds,
    { ...notification, preview: preview ? shortenPreview(preview) : undefined },
    context.clock.now(),
  );
  await emitToUsers(context, recipientIds, 'notification:new', {
    kind,
    subject,
  });
}

/** Removes the notifications of an event that was undone, such as a deleted comment. */
export function retractNotifications(
  context: AppContext,
  eventKey: string,
): Promise<void> {
  return repository.deleteMatching(context.database, { eventKey });
}

export function deleteNotificationsOfSubject(
  context: AppContext,
  subject: NotificationSubject,
): Promise<void> {
  return repository.deleteMatching(context.database, {
    subjectKind: subject.kind,
    subjectId: subject.id,
  });
}

export async function listNotifications(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await repository.listNotifications(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export async function getUnreadCount(
  context: AppContext,
  userId: string,
): Promise<{ unreadCount: number }> {
  return {
    unreadCount: await repository.countUnread(context.database, userId),
  };
}

export async function markNotificationsRead(
  context: AppContext,
  userId: string,
  createdUntil: Date,
): Promise<{ unreadCount: number }> {
  await repository.markRead(
    context.database,
    userId,
    createdUntil,
    context.clock.now(),
  );
  return getUnreadCount(context, userId);
}

export function deleteOldNotifications({
  database,
  clock,
}: AppContext): Promise<void> {
  return repository.deleteCreatedBefore(
    database,
    addMilliseconds(clock.now(), -RETENTION_MS),
  );
}

export function exportNotifications(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listAllNotifications(context.database, userId);
}
