import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectCoverUrl } from '../media/mediaSql';
import {
  escapeLikePattern,
  matchesPersonName,
  isFollowedBy,
  isUserVisible,
  selectFollowerCount,
} from './personSql';
import type { Person, PersonListItem } from './schemas';

export type RelatedPersonRow = PersonListItem & { relatedAt: Date };

export interface RelationPage {
  cursor: TimeCursor | null;
  rowCount: number;
}

type PeopleQuery = SelectQueryBuilder<DB, 'users', PersonListItem>;

function selectPeople(
  database: Database,
  viewerId: string | null,
): PeopleQuery {
  return database
    .selectFrom('users')
    .select([
      'users.id',
      'users.username',
      'users.displayName',
      'users.bio',
      selectCoverUrl('avatar', 'users.id').as('avatarUrl'),
      isFollowedBy('users.id', viewerId).as('isFollowed'),
    ]);
}

function selectVisiblePeople(
  database: Database,
  viewerId: string | null,
): PeopleQuery {
  return selectPeople(database, viewerId).where(
    isUserVisible('users.id', viewerId),
  );
}

export function findPerson(
  database: Database,
  viewerId: string | null,
  username: string,
): Promise<Omit<Person, 'pageUrl'> | undefined> {
  return selectVisiblePeople(database, viewerId)
    .select([
      sql<boolean>`exists (select from follows where follower_id = users.id and target_id = ${viewerId})`.as(
        'isFollower',
      ),
      selectFollowerCount('users.id', viewerId).as('followerCount'),
      sql<number>`(
        select count(*) from follows
        where follower_id = users.id and target_kind = 'user' and ${isUserVisible('follows.targetId', viewerId)}
      )`.as('followingCount'),
    ])
    .where('username', '=', username)
    .executeTakeFirst();
}

export function findVisiblePerson(
  database: Database,
  viewerId: string | null,
  userId: string,
): Promise<PersonListItem | undefined> {
  return selectVisiblePeople(database, viewerId)
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

/** Orders an exact username first, then followed people, then matches at the start of a word. */
export function searchPeople(
  database: Database,
  viewerId: string,
  words: string[],
  limit: number,
): Promise<PersonListItem[]> {
  return selectVisiblePeople(database, viewerId)
    .where(matchesPersonName(words))
    .orderBy(sql`username = ${words.join('-')}`, 'desc')
    .orderBy('isFollowed', 'desc')
    .orderBy(
      sql`(' ' || display_name || ' ' || username) ilike ${`% ${escapeLikePattern(words[0])}%`}`,
      'desc',
    )
    .orderBy('username')
    .limit(limit)
    .execute();
}

export function listFollowers(
  database: Database,
  viewerId: string | null,
  targetId: string,
  { cursor, rowCount }: RelationPage,
): Promise<RelatedPersonRow[]> {
  return selectVisiblePeople(database, viewerId)
    .innerJoin('follows', 'follows.followerId', 'users.id')
    .select('follows.createdAt as relatedAt')
    .where('follows.targetId', '=', targetId)
    .where(isAfterCursor(cursor, 'follows.createdAt', 'follows.followerId'))
    .orderBy('follows.createdAt', 'desc')
    .orderBy('follows.followerId', 'desc')
    .limit(rowCount)
    .execute();
}

export function listFollowedPeople(
  database: Database,
  viewerId: string | null,
  followerId: string,
  { cursor, rowCount }: RelationPage,
): Promise<RelatedPersonRow[]> {
  return selectVisiblePeople(database, viewerId)
    .innerJoin('follows', 'follows.targetId', 'users.id')
    .select('follows.createdAt as relatedAt')
    .where('follows.followerId', '=', followerId)
    .where(isAfterCursor(cursor, 'follows.createdAt', 'follows.targetId'))
    .orderBy('follows.createdAt', 'desc')
    .orderBy('follows.targetId', 'desc')
    .limit(rowCount)
    .execute();
}

export function listBlockedPeople(
  database: Database,
  blockerId: string,
  { cursor, rowCount }: RelationPage,
): Promise<RelatedPersonRow[]> {
  return selectPeople(database, blockerId)
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .select('blocks.createdAt as relatedAt')
    .where('blocks.blockerId', '=', blockerId)
    .where('users.isActive', '=', true)
    .where(isAfterCursor(cursor, 'blocks.createdAt', 'blocks.blockedId'))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blocks.blockedId', 'desc')
    .limit(rowCount)
    .execute();
}
