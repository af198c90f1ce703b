import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { peopleListsQueryKey, type PersonListItem } from './people';

const SEARCH_RESULT_COUNT = 5;
const SEARCH_CACHE_TIME_MS = 60_000;

export type FollowRelation = 'followers' | 'following';

export function useFollowList(
  userId: string,
  relation: FollowRelation,
): PagedQuery<PersonListItem> {
  return usePagedQuery({
    queryKey: [...peopleListsQueryKey, relation, userId],
    fetchPage: (cursor, signal) =>
      api.get(`/users/{userId}/${relation}`, {
        params: { userId },
        query: { cursor },
        signal,
      }),
  });
}

export function useBlockedPeople(): PagedQuery<PersonListItem> {
  return usePagedQuery({
    queryKey: [...peopleListsQueryKey, 'blocked'],
    fetchPage: (cursor, signal) =>
      api.get('/blocks', { query: { cursor }, signal }),
  });
}

export function usePeopleSearch(
  query: string,
): UseQueryResult<{ items: PersonListItem[] }> {
  return useQuery({
    queryKey: ['people', 'search', query],
    meta: { isEphemeral: true },
    gcTime: SEARCH_CACHE_TIME_MS,
    placeholderData: keepPreviousData,
    queryFn: ({ signal }) =>
      api.get('/people', {
        query: { query, limit: SEARCH_RESULT_COUNT },
        signal,
      }),
  });
}
