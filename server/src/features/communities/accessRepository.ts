import type { SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import {
  canViewCommunityContent,
  isCommunityAdmin,
  isCommunityMember,
  selectCommunitySummary,
} from './communitySql';
import type { CommunitySummary } from './summarySchema';

export interface CommunityAccess {
  community: CommunitySummary;
  isMember: SqlBool;
  isAdmin: SqlBool;
  canViewContent: SqlBool;
}

export function findAccess(
  database: Database,
  viewerId: string | null,
  communityId: string,
): Promise<CommunityAccess | undefined> {
  return database
    .selectFrom('communities')
    .select([
      selectCommunitySummary('communities.id').as('community'),
      isCommunityMember('communities.id', viewerId).as('isMember'),
      isCommunityAdmin('communities.id', viewerId).as('isAdmin'),
      canViewCommunityContent('communities.id', viewerId).as('canViewContent'),
    ])
    .where('id', '=', communityId)
    .executeTakeFirst();
}

export async function lockCommunity(
  database: Database,
  communityId: string,
): Promise<void> {
  await database
    .selectFrom('communities')
    .select('id')
    .where('id', '=', communityId)
    .forNoKeyUpdate()
    .execute();
}

export async function listAdministeredCommunities(
  database: Database,
  userId: string,
): Promise<CommunitySummary[]> {
  const rows = await database
    .selectFrom('memberships')
    .select(selectCommunitySummary('memberships.communityId').as('summary'))
    .where('userId', '=', userId)
    .where('role', '=', 'admin')
    .orderBy('createdAt')
    .orderBy('communityId')
    .execute();
  return rows.map(row => row.summary);
}

export async function listAdminIds(
  database: Database,
  communityId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .where('users.isActive', '=', true)
    .execute();
  return rows.map(row => row.userId);
}
