import { RADIANS_PER_DEGREE, type LatLng } from '@okolo/map-core/geo';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Businesses } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectAttachedMedia } from '../media/mediaSql';
import {
  isFollowedBy,
  isUserVisible,
  selectFollowerCount,
} from '../people/personSql';
import { selectBusinessSummary } from './businessSql';
import type { Business } from './schemas';
import type { BusinessSummary } from './summarySchema';

export async function insertBusiness(
  database: Database,
  business: Insertable<Businesses>,
): Promise<string> {
  const { id } = await database
    .insertInto('businesses')
    .values(business)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateBusiness(
  database: Database,
  businessId: string,
  update: Updateable<Businesses>,
): Promise<void> {
  if (Object.values(update).some(value => value !== undefined)) {
    await database
      .updateTable('businesses')
      .set(update)
      .where('id', '=', businessId)
      .execute();
  }
}

export async function deleteBusiness(
  database: Database,
  businessId: string,
): Promise<void> {
  await database
    .deleteFrom('businesses')
    .where('id', '=', businessId)
    .execute();
}

/** Serialises the transactions that count rows of `id` before they add one. */
export async function lockRow(
  database: Database,
  table: 'users' | 'businesses',
  id: string,
): Promise<void> {
  await database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

export async function findBusiness(
  database: Database,
  viewerId: string | null,
  businessId: string,
): Promise<Omit<Business, 'pageUrl'> | undefined> {
  const row = await database
    .selectFrom('businesses')
    .select([
      'ownerId',
      'description',
      'timeZone',
      'phone',
      'email',
      'website',
      sql<Business['weeklyHours']>`weekly_hours`.as('weeklyHours'),
      selectBusinessSummary('businesses.id').as('summary'),
      selectAttachedMedia('business', 'businesses.id').as('photos'),
      selectFollowerCount('businesses.id', viewerId).as('followerCount'),
      isFollowedBy('businesses.id', viewerId).as('isFollowed'),
    ])
    .where('id', '=', businessId)
    .where(isUserVisible('businesses.ownerId', viewerId))
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { summary, ...details } = row;
  return { ...summary, ...details };
}

/**
 * Each of `words` must begin a word of the name. They come from `splitWords`, so they hold no LIKE
 * wildcard. An exact name is first, then the nearest, then those without a place.
 */
export async function searchBusinesses(
  database: Database,
  viewerId: string | null,
  words: string[],
  { lat, lng }: LatLng,
  limit: number,
): Promise<BusinessSummary[]> {
  const matches = database
    .selectFrom('businesses')
    .select('id')
    .where(({ and, eb }) =>
      and(words.map(word => eb('searchName', 'like', `% ${word}%`))),
    )
    .where(isUserVisible('businesses.ownerId', viewerId))
    .orderBy(sql`search_name = ${` ${words.join(' ')}`}`, 'desc')
    .orderBy(
      sql`point((search_lng - ${lng}) * ${Math.cos(lat * RADIANS_PER_DEGREE)}, search_lat - ${lat}) <-> point(0, 0)`,
    )
    .limit(limit);
  const rows = await database
    .selectFrom(matches.as('matches'))
    .select(selectBusinessSummary('matches.id').as('summary'))
    .execute();
  return rows.map(row => row.summary);
}

export async function listFollowedBusinesses(
  database: Database,
  followerId: string,
  cursor: TimeCursor | null,
  rowCount: number,
): Promise<(BusinessSummary & { followedAt: Date })[]> {
  const rows = await database
    .selectFrom('follows')
    .innerJoin('businesses', 'businesses.id', 'follows.targetId')
    .select([
      'follows.createdAt',
      selectBusinessSummary('businesses.id').as('summary'),
    ])
    .where('followerId', '=', followerId)
    .where(isUserVisible('businesses.ownerId', followerId))
    .where(isAfterCursor(cursor, 'follows.createdAt', 'follows.targetId'))
    .orderBy('follows.createdAt', 'desc')
    .orderBy('follows.targetId', 'desc')
    .limit(rowCount)
    .execute();
  return rows.map(row => ({ ...row.summary, followedAt: row.createdAt }));
}

export async function listMarketingRecipientIds(
  database: Database,
  businessId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('follows')
    .innerJoin('consents', 'consents.userId', 'follows.followerId')
    .select('followerId')
    .where('targetId', '=', businessId)
    .where('consents.kind', '=', 'marketing')
    .where('consents.granted', '=', true)
    .execute();
  return rows.map(row => row.followerId);
}

export async function isPlaceActive(
  database: Database,
  placeId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('places')
    .select('retiredAt')
    .where('id', '=', placeId)
    .executeTakeFirst();
  return row?.retiredAt === null;
}

export function listAllBusinesses(
  database: Database,
  ownerId: string,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('businesses')
    .select([
      'id',
      'name',
      'category',
      'description',
      'weeklyHours',
      'timeZone',
      'phone',
      'email',
      'website',
      'placeId',
      'acceptsPoints',
      'isHotel',
      'createdAt',
    ])
    .select(selectAttachedMedia('business', 'businesses.id').as('photos'))
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}

export async function listNewsIds(
  database: Database,
  businessId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('posts')
    .select('id')
    .where('businessId', '=', businessId)
    .execute();
  return rows.map(row => row.id);
}
