import { sql, type InsertObject, type UpdateObject } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { selectBusinessSummary } from '../businesses/businessSql';
import { selectAttachedMedia } from '../media/mediaSql';
import type { Media } from '../media/schemas';
import { selectPersonSummary } from '../people/personSql';
import type { PersonSummary } from '../people/schemas';
import {
  isEventVisible,
  selectEventSummaries,
  selectInviterIds,
} from './eventSql';
import type { EventDetail } from './schemas';

export type EventRow = InsertObject<DB, 'events'>;
export type EventRecord = Omit<EventDetail, 'latestAttendees'>;

export function findEvent(
  database: Database,
  viewerId: string | null,
  eventId: string,
): Promise<EventRecord | undefined> {
  return selectEventSummaries(database, viewerId)
    .select([
      'description',
      'timeZone',
      sql<Media | null>`${selectAttachedMedia('event', 'events.id')} -> 0`.as(
        'cover',
      ),
      sql<PersonSummary | null>`case when business_id is null then ${selectPersonSummary('events.creatorId')} end`.as(
        'creator',
      ),
      selectBusinessSummary('events.businessId').as('business'),
      sql<boolean>`creator_id is not distinct from ${viewerId}::uuid`.as(
        'isOwn',
      ),
      sql<PersonSummary | null>`(
        select ${selectPersonSummary('inviters.inviterId')} from (${selectInviterIds(viewerId)} limit 1) inviters
      )`.as('inviter'),
      sql<number | null>`(
        select reminder_lead_minutes from event_attendances where event_id = events.id and user_id = ${viewerId}
      )`.as('reminderLeadMinutes'),
    ])
    .where('events.id', '=', eventId)
    .where(isEventVisible(viewerId))
    .executeTakeFirst();
}

/** Serialises the transactions that edit, cancel or join one event. */
export async function lockEvent(
  database: Database,
  eventId: string,
): Promise<void> {
  await database
    .selectFrom('events')
    .select('id')
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .execute();
}

/** Null for a time that a daylight saving change skips. A repeated time is its second occurrence. */
export async function resolveWallClock(
  database: Database,
  wallClock: string,
  timeZone: string,
): Promise<Date | null> {
  const { rows } = await sql<{ instant: Date }>`
    select instant from timezone(${timeZone}::text, ${wallClock}::timestamp) instant
    where timezone(${timeZone}::text, instant) = ${wallClock}::timestamp
  `.execute(database);
  return rows[0]?.instant ?? null;
}

export async function insertEvent(
  database: Database,
  row: EventRow,
): Promise<string> {
  const { id } = await database
    .insertInto('events')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateEvent(
  database: Database,
  eventId: string,
  changes: UpdateObject<DB, 'events'>,
): Promise<void> {
  await database
    .updateTable('events')
    .set(changes)
    .where('id', '=', eventId)
    .execute();
}

export function listCreatedEvents(
  database: Database,
  userId: string,
): Promise<{ id: string }[]> {
  return selectEventSummaries(database, userId)
    .select([
      'description',
      'timeZone',
      'businessId',
      'createdAt',
      selectAttachedMedia('event', 'events.id').as('media'),
    ])
    .where('creatorId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
