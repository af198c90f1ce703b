import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { PollVotes, PostLikes } from '../../database/generated/schema';

export async function insertLike(
  database: Database,
  like: Insertable<PostLikes>,
): Promise<void> {
  await database
    .insertInto('postLikes')
    .values(like)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteLike(
  database: Database,
  postId: string,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('postLikes')
    .where('postId', '=', postId)
    .where('userId', '=', userId)
    .execute();
}

export async function insertVote(
  database: Database,
  vote: Insertable<PollVotes>,
): Promise<void> {
  await database.insertInto('pollVotes').values(vote).execute();
}

export function listReactions(
  database: Database,
  table: 'postLikes' | 'pollVotes',
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom(table)
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
