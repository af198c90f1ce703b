import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type Schema } from './httpClient';

export type BusinessSummary = Schema<'BusinessSummary'>;

export const businessesQueryKey = ['businesses'];

export function useOwnBusinesses(): UseQueryResult<BusinessSummary[]> {
  return useQuery({
    queryKey: [...businessesQueryKey, 'own'],
    queryFn: async ({ signal }) =>
      (await api.get('/account/businesses', { signal })).items,
  });
}
