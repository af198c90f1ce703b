import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { adminQueryKey } from './admin';
import { businessesQueryKey, refreshBusinesses } from './businesses';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type Claim = Schema<'Claim'>;

export function usePlaceOwnership(
  placeId: string,
): UseQueryResult<Schema<'PlaceOwnership'>> {
  return useQuery({
    queryKey: [...businessesQueryKey, 'ownership', placeId],
    queryFn: ({ signal }) =>
      api.get('/places/{placeId}/ownership', { params: { placeId }, signal }),
  });
}

export function useLatestClaim(
  businessId: string,
): UseQueryResult<Claim | null> {
  return useQuery({
    queryKey: [...businessesQueryKey, 'claim', businessId],
    queryFn: async ({ signal }) =>
      (
        await api.get('/businesses/{businessId}/claim', {
          params: { businessId },
          signal,
        })
      ).claim,
  });
}

export function useSubmitClaim(): UseMutationResult<
  Claim,
  Error,
  RequestBody<'submitClaim'>
> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body => api.post('/claims', { body, idempotencyKey }),
    onSuccess: () => refreshBusinesses(queryClient),
  });
}

export function useWithdrawClaim(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: claimId =>
      api.delete('/claims/{claimId}', { params: { claimId } }),
    onSettled: () => refreshBusinesses(queryClient),
  });
}

export function useClaimQueue(): PagedQuery<Claim> {
  return usePagedQuery({
    queryKey: [...adminQueryKey, 'claims'],
    fetchPage: (cursor, signal) =>
      api.get('/admin/claims', { query: { cursor }, signal }),
  });
}

export function useDecideClaim(
  claimId: string,
): UseMutationResult<Claim, Error, RequestBody<'decideClaim'>> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      api.post('/admin/claims/{claimId}/decision', {
        params: { claimId },
        body,
      }),
    // A refusal means that the queue has changed too.
    onSettled() {
      refreshBusinesses(queryClient);
      return queryClient.invalidateQueries({ queryKey: adminQueryKey });
    },
  });
}
