import type { Bbox, LatLng } from '@okolo/map-core/geo';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import {
  api,
  type RequestBody,
  type RequestQuery,
  type Schema,
} from './httpClient';
import {
  useSearchPages,
  useViewportItems,
  type ViewportItems,
} from './locatedItems';
import { conversationsQueryKey } from './messages';
import { usePagedQuery, type PagedQuery } from './paging';

export type Listing = Schema<'Listing'>;
export type ListingSummary = Schema<'ListingSummary'>;
export type NearbyListing = Schema<'NearbyListing'>;
export type ListingKind = Schema<'ListingKind'>;
export type ListingStatus = Schema<'ListingStatus'>;
export type ListingInput = RequestBody<'createListing'>;
export type ListingFilter = Omit<RequestQuery<'listListingPins'>, 'bbox'>;

const listsQueryKey = ['listings', 'lists'];

function getListingQueryKey(listingId: string): string[] {
  return ['listings', listingId];
}

function invalidateLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listsQueryKey });
  void queryClient.invalidateQueries({ queryKey: conversationsQueryKey });
}

function recordListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(getListingQueryKey(listing.id), listing);
  invalidateLists(queryClient);
}

export function useNearbyListings(
  filter: ListingFilter,
  { lat, lng }: LatLng,
): PagedQuery<NearbyListing> {
  const query = { ...filter, lat, lng };
  return useSearchPages({
    queryKey: [...listsQueryKey, 'nearby', query],
    fetchPage: (cursor, signal) =>
      api.get('/listings', { query: { ...query, cursor }, signal }),
    isEphemeral: Boolean(filter.query),
  });
}

export function useViewportListings(
  filter: ListingFilter,
  bbox: Bbox,
): ViewportItems<ListingSummary> {
  const query = { ...filter, bbox: String(bbox) };
  return useViewportItems([...listsQueryKey, 'pins', query], signal =>
    api.get('/listings/pins', { query, signal }),
  );
}

export function useOwnListings(): PagedQuery<ListingSummary> {
  return usePagedQuery({
    queryKey: [...listsQueryKey, 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/account/listings', { query: { cursor }, signal }),
  });
}

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: ({ signal }) =>
      api.get('/listings/{listingId}', { params: { listingId }, signal }),
  });
}

/** Creates a listing when `listingId` is undefined. */
export function useSaveListing(
  listingId?: string,
): UseMutationResult<Listing, Error, ListingInput> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      listingId
        ? api.put('/listings/{listingId}', { params: { listingId }, body })
        : api.post('/listings', { body, idempotencyKey }),
    onSuccess: listing => recordListing(queryClient, listing),
  });
}

export function useSetListingStatus(
  listingId: string,
): UseMutationResult<Listing, Error, ListingStatus> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: listingId },
    mutationFn: status =>
      api.put('/listings/{listingId}/status', {
        params: { listingId },
        body: { status },
      }),
    onSuccess: listing => recordListing(queryClient, listing),
  });
}

export function useDeleteListing(
  listingId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/listings/{listingId}', { params: { listingId } }),
    onSuccess() {
      queryClient.removeQueries({ queryKey: getListingQueryKey(listingId) });
      invalidateLists(queryClient);
    },
  });
}
