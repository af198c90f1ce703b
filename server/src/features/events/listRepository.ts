import { EVENT_LIMITS } from '@okolo/map-core/events';
import {
  createBboxAround,
  splitAtAntimeridian,
  type Bbox,
} from '@okolo/map-core/geo';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { Database } from '../../database/connection';
import { selectNearestRows } from '../../database/locatedRows';
import { isAfterCursor } from '../../database/timeOrder';
import { matchesWords } from '../../database/wordSearch';
import type { TimeCursor } from '../../http/pagination';
import { intersectsBbox } from '../search/bboxCondition';
import {
  isEventVisible,
  selectEventSummaries,
  selectInviterIds,
} from './eventSql';
import type {
  EventFilter,
  EventSummary,
  NearbyQuery,
  OwnEventList,
} from './schemas';

/** Who asks, and when. */
export interface ListScope {
  viewerId: string | null;
  now: Date;
}

export interface DateRange {
  cursor: TimeCursor | null;
  rowCount: number;
}

function matchesFilter(
  { viewerId, now }: ListScope,
  { query, category, firstDate, lastDate }: EventFilter,
): RawBuilder<SqlBool> {
  // No UTC offset reaches a day. The bounds on the bare columns follow from the others, and let an index serve them.
  const conditions = [
    sql`not is_cancelled and ends_at > ${now}`,
    sql`starts_at > ${addMilliseconds(now, -EVENT_LIMITS.durationDays * DAY_MS)}`,
    matchesWords('events.searchVector', query),
    category && sql`category = ${category}`,
    firstDate &&
      sql`ends_at > ${addMilliseconds(new Date(firstDate), -DAY_MS)}
        and ends_at at time zone time_zone > ${firstDate}::date`,
    lastDate &&
      sql`starts_at < ${addMilliseconds(new Date(lastDate), 2 * DAY_MS)}
        and starts_at at time zone time_zone < ${lastDate}::date + 1`,
    isEventVisible(viewerId),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** Unlike `intersectsBbox`, the date index can check this, so a list in date order stops after one page. */
function hasCoordinatesIn(bbox: Bbox): RawBuilder<SqlBool> {
  const [, south, , north] = bbox;
  const longitudeConditions = splitAtAntimeridian(bbox).map(
    ([west, , east]) => sql`lng between ${west} and ${east}`,
  );
  return sql`lat between ${south} and ${north} and (${sql.join(longitudeConditions, sql` or `)})`;
}

function matchesNearbyQuery(
  scope: ListScope,
  query: NearbyQuery,
): RawBuilder<SqlBool> {
  const bbox = createBboxAround(query, query.radiusM);
  const isInBbox =
    query.order === 'date'
      ? hasCoordinatesIn(bbox)
      : intersectsBbox('events.location', bbox);
  return sql`
    ${matchesFilter(scope, query)} and ${isInBbox}
    and (events.location::geography <-> st_point(${query.lng}, ${query.lat}, 4326)::geography) <= ${query.radiusM}
  `;
}

function listByDate(
  database: Database,
  viewerId: string | null,
  condition: Expression<SqlBool>,
  { cursor, rowCount }: DateRange,
  direction: 'asc' | 'desc' = 'asc',
): Promise<EventSummary[]> {
  return selectEventSummaries(database, viewerId)
    .where(condition)
    .where(isAfterCursor(cursor, 'startsAt', 'events.id', direction))
    .orderBy('startsAt', direction)
    .orderBy('events.id', direction)
    .limit(rowCount)
    .execute();
}

export function listNearbyByDate(
  database: Database,
  scope: ListScope,
  query: NearbyQuery,
  range: DateRange,
): Promise<EventSummary[]> {
  return listByDate(
    database,
    scope.viewerId,
    matchesNearbyQuery(scope, query),
    range,
  );
}

export function listNearbyByDistance(
  database: Database,
  scope: ListScope,
  query: NearbyQuery,
): Promise<(EventSummary & { distanceM: number })[]> {
  return selectEventSummaries(database, scope.viewerId)
    .innerJoin(
      selectNearestRows('events', matchesNearbyQuery(scope, query), query).as(
        'nearest',
      ),
      'nearest.id',
      'events.id',
    )
    .select('nearest.distanceM')
    .orderBy('nearest.distanceM')
    .orderBy('nearest.id')
    .execute();
}

export function listInViewport(
  database: Database,
  scope: ListScope,
  query: EventFilter & { bbox: Bbox },
  rowCount: number,
): Promise<EventSummary[]> {
  const condition = sql<SqlBool>`${matchesFilter(scope, query)} and ${hasCoordinatesIn(query.bbox)}`;
  return listByDate(database, scope.viewerId, condition, {
    cursor: null,
    rowCount,
  });
}

export function listOwnEvents(
  database: Database,
  { viewerId, now }: ListScope,
  list: OwnEventList,
  range: DateRange,
): Promise<EventSummary[]> {
  const attendedIds = sql`select event_id from event_attendances where user_id = ${viewerId}`;
  const conditions = {
    going: sql`ends_at > ${now} and id in (${attendedIds})`,
    invitations: sql`ends_at > ${now} and not is_cancelled
      and id not in (${attendedIds}) and exists (${selectInviterIds(viewerId)})`,
    hosting: sql`ends_at > ${now} and creator_id = ${viewerId}`,
    past: sql`ends_at <= ${now} and id in (${attendedIds} union select id from events where creator_id = ${viewerId})`,
  };
  const condition = sql<SqlBool>`${conditions[list]} and ${isEventVisible(viewerId)}`;
  return listByDate(
    database,
    viewerId,
    condition,
    range,
    list === 'past' ? 'desc' : 'asc',
  );
}

function isUpcomingAtBusiness(
  businessId: string,
  now: Date,
): RawBuilder<SqlBool> {
  return sql`business_id = ${businessId} and ends_at > ${now} and not is_cancelled`;
}

export function listBusinessEvents(
  database: Database,
  scope: ListScope,
  businessId: string,
  range: DateRange,
): Promise<EventSummary[]> {
  return listByDate(
    database,
    scope.viewerId,
    isUpcomingAtBusiness(businessId, scope.now),
    range,
  );
}

export async function countBusinessEvents(
  database: Database,
  businessId: string,
  now: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom('events')
    .select(sql<number>`count(*)`.as('count'))
    .where(isUpcomingAtBusiness(businessId, now))
    .executeTakeFirstOrThrow();
  return count;
}
