// SQL fragments for every feature that shows people. `userIdColumn` is a qualified column of the
// surrounding query, such as 'posts.authorId'. `viewerId` is null for an anonymous viewer.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectCoverUrl } from '../media/mediaSql';
import type { PersonSummary } from './schemas';

const TRIGRAM_LENGTH = 3;

/** False for a deleted or suspended user, and when either side has blocked the other. True for a null id. */
export function isUserVisible(
  userIdColumn: string,
  viewerId: string | null,
): RawBuilder<SqlBool> {
  const userId = sql.ref(userIdColumn);
  const isActive = sql<SqlBool>`not exists (
    select from users inactive where inactive.id = ${userId} and not inactive.is_active
  )`;
  if (!viewerId) {
    return isActive;
  }
  // ARRAY(...) is evaluated once per query, which keeps the per-row cost to a comparison.
  return sql`(${isActive} and coalesce(${userId} <> all (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )), true))`;
}

/** A `PersonSummary`, or null for a null id. It does not check visibility. */
export function selectPersonSummary(
  userIdColumn: string,
): RawBuilder<PersonSummary> {
  return sql`(
    select json_build_object(
      'id', person.id,
      'username', person.username,
      'displayName', person.display_name,
      'avatarUrl', ${selectCoverUrl('avatar', 'person.id')}
    )
    from users person where person.id = ${sql.ref(userIdColumn)}
  )`;
}

export function isFollowedBy(
  targetIdColumn: string,
  viewerId: string | null,
): RawBuilder<boolean> {
  return sql`exists (
    select from follows own_follow
    where own_follow.follower_id = ${viewerId} and own_follow.target_id = ${sql.ref(targetIdColumn)}
  )`;
}

/** Counts the followers that `viewerId` can see, so that the count matches the list. */
export function selectFollowerCount(
  targetIdColumn: string,
  viewerId: string | null,
): RawBuilder<number> {
  return sql`(
    select count(*) from follows incoming
    where incoming.target_id = ${sql.ref(targetIdColumn)} and ${isUserVisible('incoming.followerId', viewerId)}
  )`;
}

export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** The trigram index finds a word shorter than a trigram only at the start of a name. */
function matchesWord(word: string): RawBuilder<boolean> {
  const prefix = `${escapeLikePattern(word)}%`;
  return word.length < TRIGRAM_LENGTH
    ? sql`(username like ${prefix} or display_name ilike ${prefix} or display_name ilike ${`% ${prefix}`})`
    : sql`(username like ${`%${prefix}`} or display_name ilike ${`%${prefix}`})`;
}

/** True when the current row of `users` matches each of `words`, which are lower case and at least one. */
export function matchesPersonName(words: string[]): RawBuilder<SqlBool> {
  return sql`(${sql.join(words.map(matchesWord), sql` and `)})`;
}
