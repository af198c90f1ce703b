import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, type Schema } from './httpClient';

export type CommunitySummary = Schema<'CommunitySummary'>;

export const communitiesQueryKey = ['communities'];

export function useAdministeredCommunities(): UseQueryResult<
  CommunitySummary[]
> {
  return useQuery({
    queryKey: [...communitiesQueryKey, 'administered'],
    queryFn: async ({ signal }) =>
      (await api.get('/account/administered-communities', { signal })).items,
  });
}
