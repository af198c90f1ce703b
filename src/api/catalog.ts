import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../utils/createId';
import { api, type RequestBody, type Schema } from './httpClient';

export type CatalogItem = Schema<'CatalogItem'>;

function getCatalogQueryKey(businessId: string): QueryKey {
  return ['catalog', businessId];
}

export function useCatalog(businessId: string): UseQueryResult<CatalogItem[]> {
  return useQuery({
    queryKey: getCatalogQueryKey(businessId),
    queryFn: async ({ signal }) =>
      (
        await api.get('/businesses/{businessId}/catalog', {
          params: { businessId },
          signal,
        })
      ).items,
  });
}

/** Adds an item when `itemId` is undefined. */
export function useSaveCatalogItem(
  businessId: string,
  itemId?: string,
): UseMutationResult<CatalogItem, Error, RequestBody<'addCatalogItem'>> {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: body =>
      itemId
        ? api.put('/catalog-items/{itemId}', { params: { itemId }, body })
        : api.post('/businesses/{businessId}/catalog', {
            params: { businessId },
            body,
            idempotencyKey,
          }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getCatalogQueryKey(businessId),
      }),
  });
}

export function useDeleteCatalogItem(
  businessId: string,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: itemId =>
      api.delete('/catalog-items/{itemId}', { params: { itemId } }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: getCatalogQueryKey(businessId),
      }),
  });
}
