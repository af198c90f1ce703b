import {
  sql,
  type Expression,
  type Insertable,
  type SqlBool,
  type UpdateObject,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { isAfterCursor } from '../../database/timeOrder';
import type { TimeCursor } from '../../http/pagination';
import { selectAttachedMedia } from '../media/mediaSql';
import { selectPersonSummary } from '../people/personSql';
import { hasOpenReport } from '../reports/reportSql';
import { isListingVisible, listingSummaryJson } from './listingSql';
import type { Listing } from './schemas';

export type ListingRow = Omit<Insertable<DB['listings']>, 'searchVector'> & {
  searchVector: Expression<string>;
};

async function listListings(
  database: Database,
  condition: Expression<SqlBool>,
  limit?: number,
): Promise<Listing[]> {
  const rows = await database
    .selectFrom('listings')
    .select([
      'description',
      'createdAt',
      listingSummaryJson.as('summary'),
      selectAttachedMedia('listing', 'listings.id').as('media'),
      selectPersonSummary('listings.sellerId').as('seller'),
    ])
    .where(condition)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit ?? null)
    .execute();
  return rows.map(({ summary, ...details }) => ({ ...summary, ...details }));
}

export async function findListing(
  database: Database,
  viewerId: string | null,
  listingId: string,
): Promise<Listing | undefined> {
  const [listing] = await listListings(
    database,
    sql`id = ${listingId} and ${isListingVisible(viewerId)}`,
  );
  return listing;
}

/** Includes hidden listings. */
export function listListingsById(
  database: Database,
  listingIds: string[],
): Promise<Listing[]> {
  return listListings(database, sql`id = any(${listingIds})`);
}

export function listListingsOfSeller(
  database: Database,
  sellerId: string,
  cursor: TimeCursor | null,
  limit?: number,
): Promise<Listing[]> {
  const condition = sql<SqlBool>`seller_id = ${sellerId} and ${isAfterCursor(cursor, 'createdAt', 'id')}`;
  return listListings(database, condition, limit);
}

/** Staff also see a listing while it has an open report. */
export async function isViewable(
  database: Database,
  viewerId: string | null,
  listingId: string,
  isStaff: boolean,
): Promise<boolean> {
  const row = await database
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingId)
    .where(
      sql<SqlBool>`(${isListingVisible(viewerId)} or (${isStaff} and ${hasOpenReport('listings.id')}))`,
    )
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertListing(
  database: Database,
  row: ListingRow,
): Promise<string> {
  const { id } = await database
    .insertInto('listings')
    .values(row)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateListing(
  database: Database,
  listingId: string,
  changes: UpdateObject<DB, 'listings'>,
): Promise<void> {
  await database
    .updateTable('listings')
    .set(changes)
    .where('id', '=', listingId)
    .execute();
}

export async function deleteListing(
  database: Database,
  listingId: string,
): Promise<void> {
  await database.deleteFrom('listings').where('id', '=', listingId).execute();
}
