import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { accountQueryKey } from './account';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type PointsSummary = Schema<'PointsSummary'>;
export type PointsEntry = Schema<'PointsEntry'>;
export type Medal = Schema<'Medal'>;
export type Receipt = Schema<'Receipt'>;

// Under the account's key, so that whatever refreshes the balance refreshes these too.
const pointsQueryKey = [...accountQueryKey, 'points'];

export function usePointsSummary(): UseQueryResult<PointsSummary> {
  return useQuery({
    queryKey: [...pointsQueryKey, 'summary'],
    queryFn: ({ signal }) => api.get('/points', { signal }),
  });
}

export function usePointsEntries(): PagedQuery<PointsEntry> {
  return usePagedQuery({
    queryKey: [...pointsQueryKey, 'entries'],
    fetchPage: (cursor, signal) =>
      api.get('/points/entries', { query: { cursor }, signal }),
  });
}

export function useAcceptInvitation(): UseMutationResult<
  { isCredited: boolean },
  Error,
  string
> {
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: username => api.put('/points/inviter', { body: { username } }),
  });
}

export function useReceipt(redemptionId: string): UseQueryResult<Receipt> {
  return useQuery({
    queryKey: ['receipts', redemptionId],
    queryFn: ({ signal }) =>
      api.get('/redemptions/{redemptionId}', {
        params: { redemptionId },
        signal,
      }),
  });
}

export function useBusinessReceipts(businessId: string): PagedQuery<Receipt> {
  return usePagedQuery({
    queryKey: ['receipts', 'business', businessId],
    fetchPage: (cursor, signal) =>
      api.get('/businesses/{businessId}/redemptions', {
        params: { businessId },
        query: { cursor },
        signal,
      }),
  });
}

/** All attempts with one `idempotencyKey` pay at most once. */
export function useRedeemPoints(
  businessId: string,
  idempotencyKey: string,
): UseMutationResult<Receipt, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: points =>
      api.post('/businesses/{businessId}/redemptions', {
        params: { businessId },
        body: { points },
        idempotencyKey,
      }),
    onSuccess: receipt =>
      queryClient.setQueryData(['receipts', receipt.id], receipt),
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: accountQueryKey }),
  });
}
