import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { EventAttendances } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { PersonSummary } from '../people/schemas';
import { isEventVisible, selectWallClock } from './eventSql';
import type { EventReminder } from './schemas';

export async function insertAttendance(
  database: Database,
  row: Insertable<EventAttendances>,
): Promise<void> {
  await database
    .insertInto('eventAttendances')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteAttendance(
  database: Database,
  userId: string,
  eventId: string,
): Promise<void> {
  await database
    .deleteFrom('eventAttendances')
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();
}

export async function updateReminderLead(
  database: Database,
  userId: string,
  eventId: string,
  reminderLeadMinutes: number | null,
): Promise<void> {
  await database
    .updateTable('eventAttendances')
    .set({ reminderLeadMinutes })
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();
}

export async function shortenReminderLeads(
  database: Database,
  eventId: string,
  maximumLeadMinutes: number,
): Promise<void> {
  await database
    .updateTable('eventAttendances')
    .set({ reminderLeadMinutes: maximumLeadMinutes })
    .where('eventId', '=', eventId)
    .where('reminderLeadMinutes', '>', maximumLeadMinutes)
    .execute();
}

export function listAttendees(
  database: Database,
  viewerId: string,
  eventId: string,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<{ person: PersonSummary; createdAt: Date }[]> {
  return database
    .selectFrom('eventAttendances')
    .select([
      'createdAt',
      selectPersonSummary('eventAttendances.userId').as('person'),
    ])
    .where('eventId', '=', eventId)
    .where(isUserVisible('eventAttendances.userId', viewerId))
    .where(isAfterCursor(cursor, 'createdAt', 'userId'))
    .orderBy('createdAt', 'desc')
    .orderBy('userId', 'desc')
    .limit(rowCount)
    .execute();
}

/** The other attendees who can see the events of `creatorId`. */
export async function listGuestIds(
  database: Database,
  creatorId: string,
  eventId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('eventAttendances')
    .select('userId')
    .where('eventId', '=', eventId)
    .where('userId', '<>', creatorId)
    .where(isUserVisible('eventAttendances.userId', creatorId))
    .execute();
  return rows.map(row => row.userId);
}

export function listReminders(
  database: Database,
  userId: string,
  now: Date,
  rowCount: number,
): Promise<EventReminder[]> {
  return database
    .selectFrom('eventAttendances')
    .innerJoin('events', 'events.id', 'eventAttendances.eventId')
    .select([
      'eventId',
      'title',
      'address',
      selectWallClock('startsAt').as('localStartsAt'),
      sql<Date>`starts_at - reminder_lead_minutes * interval '1 minute'`.as(
        'remindsAt',
      ),
    ])
    .where('userId', '=', userId)
    .where('reminderLeadMinutes', 'is not', null)
    .where('isCancelled', '=', false)
    .where('startsAt', '>', now)
    .where(isEventVisible(userId))
    .orderBy('remindsAt')
    .limit(rowCount)
    .execute();
}

export function listAllAttendances(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('eventAttendances')
    .innerJoin('events', 'events.id', 'eventAttendances.eventId')
    .select([
      'eventId',
      'title',
      'startsAt',
      'reminderLeadMinutes',
      'eventAttendances.createdAt',
    ])
    .where('userId', '=', userId)
    .orderBy('eventAttendances.createdAt')
    .execute();
}
