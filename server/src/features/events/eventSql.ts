// SQL fragments for a query on the `events` table. `viewerId` is null for an anonymous viewer.
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isUserVisible } from '../people/personSql';
import type { EventSummary } from './schemas';

export function selectWallClock(
  column: 'startsAt' | 'endsAt',
): RawBuilder<string> {
  return sql`to_char(${sql.ref(`events.${column}`)} at time zone events.time_zone, 'YYYY-MM-DD"T"HH24:MI')`;
}

/** An event is visible when its creator is, who also owns the hosting business. */
export function isEventVisible(viewerId: string | null): RawBuilder<SqlBool> {
  return isUserVisible('events.creatorId', viewerId);
}

/** The users whose invitation to the current event `viewerId` has not answered. */
export function selectInviterIds(viewerId: string | null): RawBuilder<string> {
  return sql`
    select invitation.inviter_id from event_invitations invitation
    where invitation.event_id = events.id and invitation.user_id = ${viewerId} and not invitation.is_answered
      and ${isUserVisible('invitation.inviterId', viewerId)}
  `;
}

/** It does not check visibility. */
export function selectEventSummaries(
  database: Database,
  viewerId: string | null,
): SelectQueryBuilder<DB, 'events', EventSummary> {
  return database
    .selectFrom('events')
    .select([
      'events.id',
      'title',
      'category',
      'startsAt',
      'endsAt',
      'address',
      'goingCount',
      'isCancelled',
      selectWallClock('startsAt').as('localStartsAt'),
      selectWallClock('endsAt').as('localEndsAt'),
      sql<
        EventSummary['location']
      >`json_build_object('lat', lat, 'lng', lng)`.as('location'),
      sql<boolean>`exists (select from event_attendances where event_id = events.id and user_id = ${viewerId})`.as(
        'isGoing',
      ),
    ]);
}
