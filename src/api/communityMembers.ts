import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { communitiesQueryKey } from './communities';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';

export type CommunityMember = Schema<'CommunityMember'>;

export function useCommunityMembers(
  communityId: string,
  query = '',
): PagedQuery<CommunityMember> {
  return usePagedQuery({
    queryKey: [...communitiesQueryKey, 'members', communityId, query],
    meta: { isEphemeral: query !== '' },
    fetchPage: (cursor, signal) =>
      api.get('/communities/{communityId}/members', {
        params: { communityId },
        query: { query, cursor },
        signal,
      }),
  });
}

export function useCommunityRequests(
  communityId: string,
): PagedQuery<CommunityMember> {
  return usePagedQuery({
    queryKey: [...communitiesQueryKey, 'requests', communityId],
    fetchPage: (cursor, signal) =>
      api.get('/communities/{communityId}/requests', {
        params: { communityId },
        query: { cursor },
        signal,
      }),
  });
}

/** Refetches after a failure too, because another admin may have acted first. */
function useMemberMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: communitiesQueryKey }),
  });
}

export function useDecideRequest(
  communityId: string,
): UseMutationResult<void, Error, { userId: string; isApproved: boolean }> {
  return useMemberMutation(({ userId, isApproved }) =>
    api.post('/communities/{communityId}/requests/{userId}/decision', {
      params: { communityId, userId },
      body: { isApproved },
    }),
  );
}

export function useSetMemberRole(
  communityId: string,
): UseMutationResult<
  void,
  Error,
  { userId: string; role: CommunityMember['role'] }
> {
  return useMemberMutation(({ userId, role }) =>
    api.put('/communities/{communityId}/members/{userId}/role', {
      params: { communityId, userId },
      body: { role },
    }),
  );
}

export function useRemoveMember(
  communityId: string,
): UseMutationResult<void, Error, string> {
  return useMemberMutation(userId =>
    api.delete('/communities/{communityId}/members/{userId}', {
      params: { communityId, userId },
    }),
  );
}
