import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Blocks, Follows } from '../../database/generated/schema';

/** Held until the transaction ends, so that the follows and blocks between two users change one at a time. */
export async function lockUserPair(
  database: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  const pairKey = [firstId, secondId]
    .map(id => id.toLowerCase())
    .sort()
    .join();
  await sql`select pg_advisory_xact_lock(hashtextextended(${pairKey}, 0))`.execute(
    database,
  );
}

export async function insertFollow(
  database: Database,
  follow: Insertable<Follows>,
): Promise<void> {
  await database
    .insertInto('follows')
    .values(follow)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteFollow(
  database: Database,
  followerId: string,
  targetId: string,
): Promise<void> {
  await database
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('targetId', '=', targetId)
    .execute();
}

export async function hasFollow(
  database: Database,
  followerId: string,
  targetId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('follows')
    .select('targetId')
    .where('followerId', '=', followerId)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function listFollowerIds(
  database: Database,
  targetId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('follows')
    .select('followerId')
    .where('targetId', '=', targetId)
    .execute();
  return rows.map(row => row.followerId);
}

export function listAllFollows(
  database: Database,
  followerId: string,
): Promise<object[]> {
  return database
    .selectFrom('follows')
    .leftJoin('users', 'users.id', 'follows.targetUserId')
    .select(['targetKind', 'targetId', 'username', 'follows.createdAt'])
    .where('followerId', '=', followerId)
    .orderBy('follows.createdAt')
    .execute();
}

export async function insertBlock(
  database: Database,
  block: Insertable<Blocks>,
): Promise<void> {
  await database
    .insertInto('blocks')
    .values(block)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function listAllBlocks(
  database: Database,
  blockerId: string,
): Promise<object[]> {
  return database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blockedId', 'username', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt')
    .execute();
}
