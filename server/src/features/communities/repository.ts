import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import { createSearchVector, matchesWords } from '../../database/wordSearch';
import type { TimeCursor } from '../../http/pagination';
import { selectAttachedMedia, selectCoverUrl } from '../media/mediaSql';
import type { Media } from '../media/schemas';
import type { CommunityInput, CommunityListItem } from './schemas';

export type CommunityFields = Omit<CommunityInput, 'coverId'>;

export interface CommunityRow extends CommunityListItem {
  media: Media[];
  inviteCode: string | null;
  wasRemoved: boolean;
}

export interface CommunityFilter {
  query: string;
  kind?: CommunityInput['kind'];
}

function selectListItems(
  database: Database,
  viewerId: string | null,
): SelectQueryBuilder<DB, 'communities', CommunityListItem> {
  return database.selectFrom('communities').select([
    'communities.id',
    'name',
    'description',
    'kind',
    'joinMode',
    'memberCount',
    selectCoverUrl('community', 'communities.id').as('coverUrl'),
    sql<CommunityListItem['membership']>`(
      select case when own.status = 'active' then own.role::text else 'requested' end
      from memberships own where own.community_id = communities.id and own.user_id = ${viewerId}
    )`.as('membership'),
  ]);
}

export function findCommunity(
  database: Database,
  viewerId: string | null,
  key: { id: string } | { inviteCode: string },
): Promise<CommunityRow | undefined> {
  return selectListItems(database, viewerId)
    .select([
      'inviteCode',
      selectAttachedMedia('community', 'communities.id').as('media'),
      sql<boolean>`exists (select from community_removals where community_id = communities.id and user_id = ${viewerId})`.as(
        'wasRemoved',
      ),
    ])
    .where(({ and }) => and(key))
    .executeTakeFirst();
}

/** Largest first. `cursor` is the member count and id of the last row. */
export function searchCommunities(
  database: Database,
  viewerId: string,
  { query, kind }: CommunityFilter,
  cursor: [number, string] | null,
  rowCount: number,
): Promise<CommunityListItem[]> {
  return selectListItems(database, viewerId)
    .where(matchesWords('communities.searchVector', query))
    .where(({ and }) => and({ kind }))
    .where(
      cursor
        ? sql<boolean>`(member_count, id) < (${cursor[0]}, ${cursor[1]})`
        : sql<boolean>`true`,
    )
    .orderBy('memberCount', 'desc')
    .orderBy('id', 'desc')
    .limit(rowCount)
    .execute();
}

export function listOwnCommunities(
  database: Database,
  userId: string,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<(CommunityListItem & { joinedAt: Date })[]> {
  return selectListItems(database, userId)
    .innerJoin('memberships', 'memberships.communityId', 'communities.id')
    .select('memberships.createdAt as joinedAt')
    .where('memberships.userId', '=', userId)
    .where(
      isAfterCursor(cursor, 'memberships.createdAt', 'memberships.communityId'),
    )
    .orderBy('memberships.createdAt', 'desc')
    .orderBy('memberships.communityId', 'desc')
    .limit(rowCount)
    .execute();
}

export async function insertCommunity(
  database: Database,
  fields: CommunityFields,
  inviteCode: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('communities')
    .values({
      ...fields,
      inviteCode,
      createdAt,
      searchVector: createSearchVector([fields.name, fields.description]),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateCommunity(
  database: Database,
  communityId: string,
  fields: CommunityFields,
): Promise<void> {
  await database
    .updateTable('communities')
    .set({
      ...fields,
      searchVector: createSearchVector([fields.name, fields.description]),
    })
    .where('id', '=', communityId)
    .execute();
}

export async function updateInviteCode(
  database: Database,
  communityId: string,
  inviteCode: string | null,
): Promise<void> {
  await database
    .updateTable('communities')
    .set({ inviteCode })
    .where('id', '=', communityId)
    .execute();
}

export async function deleteCommunity(
  database: Database,
  communityId: string,
): Promise<void> {
  await database
    .deleteFrom('communities')
    .where('id', '=', communityId)
    .execute();
}
