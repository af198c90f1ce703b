import type { Bbox } from '@okolo/map-core/geo';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import {
  selectNearestRows,
  selectViewportRows,
  type NearestQuery,
} from '../../database/locatedRows';
import { matchesWords } from '../../database/wordSearch';
import { isUserVisible } from '../people/personSql';
import { listingSummaryJson } from './listingSql';
import type { ListingFilter, ListingSummary, NearbyListing } from './schemas';

export interface ListingSearch extends ListingFilter {
  viewerId: string | null;
  priceCondition?: Expression<SqlBool>;
}

function matchesSearch(search: ListingSearch): RawBuilder<SqlBool> {
  const { viewerId, kind, query, deal, minimumRoomCount, priceCondition } =
    search;
  const conditions = [
    sql`kind = ${kind} and status <> 'closed' and hidden_at is null`,
    isUserVisible('listings.sellerId', viewerId),
    matchesWords('listings.searchVector', query),
    deal &&
      (deal === 'sale'
        ? sql`rent_period is null`
        : sql`rent_period is not null`),
    minimumRoomCount && sql`room_count >= ${minimumRoomCount}`,
    priceCondition,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

export async function listNearestListings(
  database: Database,
  search: ListingSearch,
  query: NearestQuery,
): Promise<NearbyListing[]> {
  const rows = await database
    .selectFrom(
      selectNearestRows('listings', matchesSearch(search), query).as('nearest'),
    )
    .innerJoin('listings', 'listings.id', 'nearest.id')
    .select(['nearest.distanceM', listingSummaryJson.as('summary')])
    .orderBy('nearest.distanceM')
    .orderBy('nearest.id')
    .execute();
  return rows.map(({ summary, distanceM }) => ({ ...summary, distanceM }));
}

export async function listViewportListings(
  database: Database,
  search: ListingSearch,
  bbox: Bbox,
): Promise<ListingSummary[]> {
  const rows = await database
    .selectFrom(
      selectViewportRows('listings', matchesSearch(search), bbox).as('pins'),
    )
    .innerJoin('listings', 'listings.id', 'pins.id')
    .select(listingSummaryJson.as('summary'))
    .execute();
  return rows.map(row => row.summary);
}
