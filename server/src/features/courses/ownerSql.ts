// SQL fragments about the owner of the current `courses` row. `viewerId` is null for an anonymous viewer.
import { sql, type RawBuilder } from 'kysely';
import { isBusinessVisible } from '../businesses/businessSql';
import { canViewCommunityContent } from '../communities/communitySql';
import type { CourseOwner } from './schemas';

export const courseOwner: RawBuilder<CourseOwner> = sql`json_build_object(
  'kind', courses.owner_kind,
  'id', courses.owner_id,
  'name', coalesce(
    (select name from businesses where businesses.id = courses.business_id),
    (select name from communities where communities.id = courses.community_id)
  )
)`;

export const isMembersOnly: RawBuilder<boolean> = sql`exists (
  select from communities where communities.id = courses.community_id and join_mode = 'request'
)`;

export function canManageCourse(viewerId: string | null): RawBuilder<boolean> {
  return sql`courses.owner_id = any (array(
    select id from businesses where owner_id = ${viewerId}
    union all
    select community_id from memberships where user_id = ${viewerId} and role = 'admin'
  ))`;
}

/** The one visibility rule, for lists, detail, pages and media. */
export function isCourseVisible(viewerId: string | null): RawBuilder<boolean> {
  return sql`((courses.is_published or ${canManageCourse(viewerId)}) and case courses.owner_kind
    when 'business' then ${isBusinessVisible('courses.businessId', viewerId)}
    else ${canViewCommunityContent('courses.communityId', viewerId)}
  end)`;
}
