import type { Bbox } from '@okolo/map-core/geo';
import type { AppContext } from '../../context';
import {
  createNearestPage,
  type NearestQuery,
} from '../../database/locatedRows';
import type { Page } from '../../http/pagination';
import { createAmountCondition } from '../exchangeRates/service';
import type { ListingFilter, ListingSummary, NearbyListing } from './schemas';
import * as repository from './searchRepository';

async function createSearch(
  context: AppContext,
  viewerId: string | null,
  filter: ListingFilter,
): Promise<repository.ListingSearch> {
  const priceCondition = await createAmountCondition(
    context,
    'listings',
    'price',
    {
      currency: filter.currency,
      minimum: filter.minimumPrice,
      maximum: filter.maximumPrice,
    },
  );
  return { ...filter, viewerId, priceCondition };
}

export async function listNearbyListings(
  context: AppContext,
  viewerId: string | null,
  query: ListingFilter & NearestQuery,
): Promise<Page<NearbyListing>> {
  const search = await createSearch(context, viewerId, query);
  return createNearestPage(
    await repository.listNearestListings(context.database, search, query),
    query,
  );
}

export async function listListingPins(
  context: AppContext,
  viewerId: string | null,
  query: ListingFilter & { bbox: Bbox },
): Promise<ListingSummary[]> {
  return repository.listViewportListings(
    context.database,
    await createSearch(context, viewerId, query),
    query.bbox,
  );
}
