import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AppContext } from '../../context';
import { isUserVisible } from '../people/personSql';

export interface PostViewer {
  /** Null for an anonymous viewer. */
  userId: string | null;
  now: Date;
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
}: PostViewer): RawBuilder<SqlBool> {
  return sql`(
    (posts.expires_at is null or posts.expires_at > ${now})
    and (posts.hidden_at is null or posts.author_id = ${userId})
    and ${isUserVisible('posts.authorId', userId)}
  )`;
}
