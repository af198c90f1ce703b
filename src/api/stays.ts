import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type StayRequest = Schema<'StayRequest'>;
export type StayFilter = 'new' | 'all';
export type FinalStayStatus = RequestBody<'closeStayRequest'>['status'];

export const staysQueryKey = ['stays'];

export function useOwnStays(): PagedQuery<StayRequest> {
  return usePagedQuery({
    queryKey: [...staysQueryKey, 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/account/stay-requests', { query: { cursor }, signal }),
  });
}

export function useHotelStays(
  businessId: string,
  filter: StayFilter,
): PagedQuery<StayRequest> {
  return usePagedQuery({
    queryKey: [...staysQueryKey, 'hotel', businessId, filter],
    fetchPage: (cursor, signal) =>
      api.get('/businesses/{businessId}/stay-requests', {
        params: { businessId },
        query: { cursor, filter },
        signal,
      }),
  });
}

export function useNewStayCount(businessId: string): UseQueryResult<number> {
  return useQuery({
    queryKey: [...staysQueryKey, 'newCount', businessId],
    queryFn: async ({ signal }) =>
      (
        await api.get('/businesses/{businessId}/stay-requests/new-count', {
          params: { businessId },
          signal,
        })
      ).newCount,
  });
}

export function useRequestStay(
  businessId: string,
): UseMutationResult<StayRequest, Error, RequestBody<'requestStay'>> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      api.post('/businesses/{businessId}/stay-requests', {
        params: { businessId },
        body,
        idempotencyKey,
      }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: staysQueryKey }),
  });
}

export function useCloseStayRequest(): UseMutationResult<
  StayRequest,
  Error,
  { requestId: string; status: FinalStayStatus }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ requestId, status }) =>
      api.post('/stay-requests/{requestId}/status', {
        params: { requestId },
        body: { status },
      }),
    // A refusal means that the other side has changed the request.
    onSettled: () => queryClient.invalidateQueries({ queryKey: staysQueryKey }),
  });
}
