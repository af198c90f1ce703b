import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, StayRequests } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import {
  isBusinessVisible,
  selectBusinessSummary,
} from '../businesses/businessSql';
import { isUserVisible, selectPersonSummary } from '../people/personSql';
import type { FinalStatus, StayFilter, StayRequest } from './schemas';

type StayQuery<Row> = SelectQueryBuilder<DB, 'stayRequests', Row>;

interface StayPage {
  cursor: TimeCursor | null;
  rowCount: number;
}

function selectStayFields(query: StayQuery<object>): StayQuery<StayRequest> {
  return query.select([
    'id',
    'checkIn',
    'checkOut',
    'guestCount',
    'note',
    'status',
    'createdAt',
    selectBusinessSummary('stayRequests.businessId').as('business'),
    selectPersonSummary('stayRequests.guestId').as('guest'),
  ]);
}

function listPage(
  query: StayQuery<object>,
  { cursor, rowCount }: StayPage,
): Promise<StayRequest[]> {
  return selectStayFields(query)
    .where(isAfterCursor(cursor, 'stayRequests.createdAt', 'stayRequests.id'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

function selectInbox(
  database: Database,
  ownerId: string,
  businessId: string,
  filter: StayFilter,
): StayQuery<object> {
  const query = database
    .selectFrom('stayRequests')
    .where('businessId', '=', businessId)
    .where(isUserVisible('stayRequests.guestId', ownerId));
  return filter === 'new' ? query.where('status', '=', 'new') : query;
}

export function listInbox(
  database: Database,
  ownerId: string,
  businessId: string,
  filter: StayFilter,
  page: StayPage,
): Promise<StayRequest[]> {
  return listPage(selectInbox(database, ownerId, businessId, filter), page);
}

export async function countNewRequests(
  database: Database,
  ownerId: string,
  businessId: string,
): Promise<number> {
  const { count } = await selectInbox(database, ownerId, businessId, 'new')
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function listRequestsOfGuest(
  database: Database,
  guestId: string,
  page: StayPage,
): Promise<StayRequest[]> {
  return listPage(
    database
      .selectFrom('stayRequests')
      .where('guestId', '=', guestId)
      .where(isBusinessVisible('stayRequests.businessId', guestId)),
    page,
  );
}

export function listAllRequestsOfGuest(
  database: Database,
  guestId: string,
): Promise<StayRequest[]> {
  return selectStayFields(database.selectFrom('stayRequests'))
    .where('guestId', '=', guestId)
    .orderBy('createdAt')
    .execute();
}

export function findVisibleRequest(
  database: Database,
  viewerId: string,
  requestId: string,
): Promise<StayRequest | undefined> {
  return selectStayFields(database.selectFrom('stayRequests'))
    .where('id', '=', requestId)
    .where(isUserVisible('stayRequests.guestId', viewerId))
    .where(isBusinessVisible('stayRequests.businessId', viewerId))
    .executeTakeFirst();
}

export async function listExpectedGuestIds(
  database: Database,
  businessId: string,
  today: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('stayRequests')
    .select('guestId')
    .where('businessId', '=', businessId)
    .where('status', 'in', ['new', 'accepted'])
    .where('checkIn', '>=', today)
    .execute();
  return rows.map(row => row.guestId);
}

export async function insertRequest(
  database: Database,
  request: Insertable<StayRequests>,
): Promise<string> {
  const { id } = await database
    .insertInto('stayRequests')
    .values(request)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** One conditional update, so only one of several concurrent calls returns true. */
export async function closeNewRequest(
  database: Database,
  requestId: string,
  status: FinalStatus,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('stayRequests')
    .set({ status })
    .where('id', '=', requestId)
    .where('status', '=', 'new')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
