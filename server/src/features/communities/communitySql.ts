// SQL fragments for every feature that shows communities. `communityIdColumn` is a qualified column of
// the surrounding query, such as 'posts.communityId'. `viewerId` is null for an anonymous viewer.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectCoverUrl } from '../media/mediaSql';
import type { CommunitySummary } from './summarySchema';

export function isCommunityMember(
  communityIdColumn: string,
  viewerId: string | null,
): RawBuilder<SqlBool> {
  return sql`exists (
    select from memberships own
    where own.community_id = ${sql.ref(communityIdColumn)} and own.user_id = ${viewerId} and own.status = 'active'
  )`;
}

export function isCommunityAdmin(
  communityIdColumn: string,
  viewerId: string | null,
): RawBuilder<SqlBool> {
  return sql`exists (
    select from memberships own
    where own.community_id = ${sql.ref(communityIdColumn)} and own.user_id = ${viewerId} and own.role = 'admin'
  )`;
}

/** Anyone sees the content of an open community. Only members see that of a by-request one. False for a null id. */
export function canViewCommunityContent(
  communityIdColumn: string,
  viewerId: string | null,
): RawBuilder<SqlBool> {
  return sql`(exists (
    select from communities community
    where community.id = ${sql.ref(communityIdColumn)} and community.join_mode = 'open'
  ) or ${isCommunityMember(communityIdColumn, viewerId)})`;
}

/** A `CommunitySummary`, which is public, or null for a null id. */
export function selectCommunitySummary(
  communityIdColumn: string,
): RawBuilder<CommunitySummary> {
  return sql`(
    select json_build_object(
      'id', community.id,
      'name', community.name,
      'kind', community.kind,
      'joinMode', community.join_mode,
      'memberCount', community.member_count,
      'coverUrl', ${selectCoverUrl('community', 'community.id')}
    )
    from communities community where community.id = ${sql.ref(communityIdColumn)}
  )`;
}
