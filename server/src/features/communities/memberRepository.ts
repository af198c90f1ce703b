import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type {
  Memberships,
  MembershipStatus,
} from '../../database/generated/schema';
import {
  isUserVisible,
  matchesPersonName,
  selectPersonSummary,
} from '../people/personSql';
import type { Member, Role } from './schemas';

export interface MembershipKey {
  communityId: string;
  userId: string;
}

export interface MemberListRequest {
  communityId: string;
  status: MembershipStatus;
  /** Null lists people regardless of blocks. */
  viewerId: string | null;
  words: string[];
  cursor: [role: Role, createdAt: Date, userId: string] | null;
  rowCount: number;
}

export async function insertMembership(
  database: Database,
  membership: Insertable<Memberships>,
): Promise<void> {
  await database.insertInto('memberships').values(membership).execute();
}

/** Returns false when no membership has this key and status. */
export async function updateMembership(
  database: Database,
  key: MembershipKey,
  status: MembershipStatus,
  update: Updateable<Memberships>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('memberships')
    .set(update)
    .where(({ and }) => and({ ...key, status }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns false when no membership has this key and status. */
export async function deleteMembership(
  database: Database,
  key: MembershipKey,
  status?: MembershipStatus,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('memberships')
    .where(({ and }) => and({ ...key, status }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function insertRemoval(
  database: Database,
  key: MembershipKey,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('communityRemovals')
    .values({ ...key, createdAt })
    .execute();
}

export async function deleteRemoval(
  database: Database,
  key: MembershipKey,
): Promise<void> {
  await database
    .deleteFrom('communityRemovals')
    .where(({ and }) => and(key))
    .execute();
}

/** Admins first, and then oldest first. */
export function listMembers(
  database: Database,
  { communityId, status, viewerId, words, cursor, rowCount }: MemberListRequest,
): Promise<Member[]> {
  return database
    .selectFrom('memberships')
    .select([
      'role',
      'isInvited',
      'createdAt',
      selectPersonSummary('memberships.userId').as('person'),
    ])
    .where('communityId', '=', communityId)
    .where('status', '=', status)
    .where(isUserVisible('memberships.userId', viewerId))
    .$if(words.length > 0, query =>
      query.where(
        'userId',
        'in',
        database
          .selectFrom('users')
          .select('id')
          .where(matchesPersonName(words)),
      ),
    )
    .where(
      cursor
        ? sql<boolean>`(role, created_at, user_id) > (${sql.join(cursor)})`
        : sql<boolean>`true`,
    )
    .orderBy('role')
    .orderBy('createdAt')
    .orderBy('userId')
    .limit(rowCount)
    .execute();
}

export async function countRequests(
  database: Database,
  communityId: string,
): Promise<number> {
  const { requestCount } = await database
    .selectFrom('memberships')
    .select(({ fn }) => fn.countAll<number>().as('requestCount'))
    .where('communityId', '=', communityId)
    .where('status', '=', 'requested')
    .where(isUserVisible('memberships.userId', null))
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** Prefers an active account, then an admin, then the earliest member. */
export function findSuccessor(
  database: Database,
  { communityId, userId }: MembershipKey,
): Promise<{ userId: string; role: Role } | undefined> {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'role'])
    .where('communityId', '=', communityId)
    .where('status', '=', 'active')
    .where('userId', '<>', userId)
    .orderBy('users.isActive', 'desc')
    .orderBy('role')
    .orderBy('memberships.createdAt')
    .orderBy('userId')
    .limit(1)
    .executeTakeFirst();
}

export function listAllMemberships(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select([
      'communityId',
      'name',
      'role',
      'status',
      'isInvited',
      'memberships.createdAt',
    ])
    .where('userId', '=', userId)
    .orderBy('memberships.createdAt')
    .execute();
}

export function listAllRemovals(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('communityRemovals')
    .innerJoin('communities', 'communities.id', 'communityRemovals.communityId')
    .select(['communityId', 'name', 'communityRemovals.createdAt'])
    .where('userId', '=', userId)
    .orderBy('communityRemovals.createdAt')
    .execute();
}
