import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AppContext } from '../../context';
import { isCommunityMember } from '../communities/communitySql';
import { isUserVisible } from '../people/personSql';

export interface PostViewer {
  /** Null for an anonymous viewer. */
  userId: string | null;
  now: Date;
  /** Set for a single post and for a community's feed. Other lists omit members-only posts, even for members. */
  includesMembersOnly?: boolean;
}

export function createPostViewer(
  context: AppContext,
  userId: string | null,
): PostViewer {
  return { userId, now: context.clock.now() };
}

/** The one rule for who sees the current row of `posts`: in feeds, on the map, by id, and its media and comments. */
export function isPostVisible({
  userId,
  now,
  includesMembersOnly,
}: PostViewer): RawBuilder<SqlBool> {
  const isMember = includesMembersOnly
    ? isCommunityMember('posts.communityId', userId)
    : sql`false`;
  return sql`(
    (posts.expires_at is null or posts.expires_at > ${now})
    and (posts.hidden_at is null or posts.author_id = ${userId})
    and (not posts.is_members_only or ${isMember})
    and ${isUserVisible('posts.authorId', userId)}
  )`;
}
