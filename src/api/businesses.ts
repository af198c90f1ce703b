import type { LatLng } from '@okolo/map-core/geo';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { postListsQueryKey, refreshPostLists, type Post } from './postCache';

export type BusinessSummary = Schema<'BusinessSummary'>;
export type Business = Schema<'Business'>;
export type BusinessFields = RequestBody<'createBusiness'>;

const SEARCH_CACHE_LIFETIME_MS = 60_000;

export const businessesQueryKey = ['businesses'];

function getBusinessQueryKey(businessId: string): QueryKey {
  return [...businessesQueryKey, 'detail', businessId];
}

/** Businesses, their claims and the owners of places. */
export function refreshBusinesses(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: businessesQueryKey });
}

export function useOwnBusinesses(): UseQueryResult<BusinessSummary[]> {
  return useQuery({
    queryKey: [...businessesQueryKey, 'own'],
    queryFn: async ({ signal }) =>
      (await api.get('/account/businesses', { signal })).items,
  });
}

export function useFollowedBusinesses(): PagedQuery<BusinessSummary> {
  return usePagedQuery({
    queryKey: [...businessesQueryKey, 'followed'],
    fetchPage: (cursor, signal) =>
      api.get('/account/followed-businesses', { query: { cursor }, signal }),
  });
}

export function useBusiness(businessId: string): UseQueryResult<Business> {
  return useQuery({
    queryKey: getBusinessQueryKey(businessId),
    queryFn: ({ signal }) =>
      api.get('/businesses/{businessId}', { params: { businessId }, signal }),
  });
}

export function useBusinessSearch(
  query: string,
  { lat, lng }: LatLng,
): UseQueryResult<BusinessSummary[]> {
  return useQuery({
    queryKey: [...businessesQueryKey, 'search', query, lat, lng],
    queryFn: async ({ signal }) =>
      (await api.get('/businesses', { query: { query, lat, lng }, signal }))
        .items,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_LIFETIME_MS,
    meta: { isEphemeral: true },
  });
}

/** Creates a business when `businessId` is undefined. */
export function useSaveBusiness(
  businessId?: string,
): UseMutationResult<Business, Error, BusinessFields> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      businessId
        ? api.patch('/businesses/{businessId}', {
            params: { businessId },
            body,
          })
        : api.post('/businesses', {
            body: {
              ...body,
              timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
            },
            idempotencyKey,
          }),
    onSuccess(business) {
      queryClient.setQueryData(getBusinessQueryKey(business.id), business);
      refreshBusinesses(queryClient);
      void refreshPostLists(queryClient);
    },
  });
}

export function useDeleteBusiness(
  businessId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/businesses/{businessId}', { params: { businessId } }),
    // Its news, vacancies and other content go with it.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** A switch that responds at once and rolls back on failure. */
function useBusinessToggle(
  businessId: string,
  sendValue: (value: boolean) => Promise<unknown>,
  applyValue: (business: Business, value: boolean) => Business,
): (value: boolean) => void {
  const queryClient = useQueryClient();
  const queryKey = getBusinessQueryKey(businessId);
  const mutationKey = ['businessToggle', businessId];
  const updateCache = (value: boolean): void =>
    void queryClient.setQueryData<Business>(
      queryKey,
      business => business && applyValue(business, value),
    );
  return useMutation({
    mutationKey,
    scope: { id: businessId },
    mutationFn: sendValue,
    async onMutate(value) {
      await queryClient.cancelQueries({ queryKey });
      updateCache(value);
    },
    onError: (_error, value) => updateCache(!value),
    onSuccess() {
      // A refetch before the last queued change would show an earlier value.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        refreshBusinesses(queryClient);
        void refreshPostLists(queryClient);
      }
    },
  }).mutate;
}

export function useSetAcceptsPoints(
  businessId: string,
): (acceptsPoints: boolean) => void {
  return useBusinessToggle(
    businessId,
    acceptsPoints =>
      api.patch('/businesses/{businessId}', {
        params: { businessId },
        body: { acceptsPoints },
      }),
    (business, acceptsPoints) => ({ ...business, acceptsPoints }),
  );
}

export function useSetBusinessFollowed(
  businessId: string,
): (isFollowed: boolean) => void {
  return useBusinessToggle(
    businessId,
    isFollowed =>
      (isFollowed ? api.put : api.delete)('/businesses/{businessId}/follow', {
        params: { businessId },
      }),
    (business, isFollowed) => ({
      ...business,
      isFollowed,
      followerCount:
        business.followerCount +
        Number(isFollowed) -
        Number(business.isFollowed),
    }),
  );
}

export function useNews(businessId: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: [...postListsQueryKey, 'business', businessId],
    fetchPage: (cursor, signal) =>
      api.get('/businesses/{businessId}/news', {
        params: { businessId },
        query: { cursor },
        signal,
      }),
  });
}

export function usePublishNews(
  businessId: string,
): UseMutationResult<Post, Error, RequestBody<'publishNews'>> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      api.post('/businesses/{businessId}/news', {
        params: { businessId },
        body,
        idempotencyKey,
      }),
    onSuccess: () => void refreshPostLists(queryClient),
  });
}
