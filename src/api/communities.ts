import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, type Schema } from './httpClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { postListsQueryKey, removeCachedPosts, type Post } from './postCache';
import { useSocketEvent } from './socket';

export type CommunitySummary = Schema<'CommunitySummary'>;
export type CommunityListItem = Schema<'CommunityListItem'>;
export type Community = Schema<'Community'>;
export type CommunityKind = Schema<'CommunityKind'>;

export const communitiesQueryKey = ['communities'];

function getCommunityQueryKey(communityId: string): QueryKey {
  return [...communitiesQueryKey, 'detail', communityId];
}

function getFeedQueryKey(communityId: string): QueryKey {
  return [...postListsQueryKey, 'community', communityId];
}

export function isCommunityMember({ membership }: CommunityListItem): boolean {
  return membership === 'admin' || membership === 'member';
}

export function canViewCommunityContent(community: CommunityListItem): boolean {
  return community.joinMode === 'open' || isCommunityMember(community);
}

function refreshCommunity(queryClient: QueryClient, communityId: string): void {
  void queryClient.invalidateQueries({ queryKey: communitiesQueryKey });
  void queryClient.invalidateQueries({
    queryKey: getFeedQueryKey(communityId),
  });
}

/** Also drops the cached members-only posts of a community that the user is no longer in. */
function storeCommunity(queryClient: QueryClient, community: Community): void {
  queryClient.setQueryData(getCommunityQueryKey(community.id), community);
  if (!isCommunityMember(community)) {
    removeCachedPosts(
      queryClient,
      post =>
        post.community?.id === community.id && post.community.isMembersOnly,
    );
  }
}

/** Follows requests, decisions and role changes as their notifications arrive. */
export function useLiveCommunities(): void {
  const queryClient = useQueryClient();
  useSocketEvent('notification:new', ({ subject }) => {
    if (subject.kind === 'community' || subject.kind === 'communityRequests') {
      refreshCommunity(queryClient, subject.id);
    }
  });
}

export function useAdministeredCommunities(): UseQueryResult<
  CommunitySummary[]
> {
  return useQuery({
    queryKey: [...communitiesQueryKey, 'administered'],
    queryFn: async ({ signal }) =>
      (await api.get('/account/administered-communities', { signal })).items,
  });
}

export function useCommunitySearch(
  query: string,
  kind?: CommunityKind,
): PagedQuery<CommunityListItem> {
  return usePagedQuery({
    queryKey: [...communitiesQueryKey, 'search', query, kind],
    meta: { isEphemeral: query !== '' },
    fetchPage: (cursor, signal) =>
      api.get('/communities', { query: { query, kind, cursor }, signal }),
  });
}

export function useOwnCommunities(): PagedQuery<CommunityListItem> {
  return usePagedQuery({
    queryKey: [...communitiesQueryKey, 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/account/communities', { query: { cursor }, signal }),
  });
}

export function useCommunity(communityId: string): UseQueryResult<Community> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getCommunityQueryKey(communityId),
    async queryFn({ signal }) {
      const community = await api.get('/communities/{communityId}', {
        params: { communityId },
        signal,
      });
      storeCommunity(queryClient, community);
      return community;
    },
  });
}

/** Resolves a link once per visit, so that revoking it does not close the open screen. */
export function useInvitedCommunityId(
  inviteCode: string,
): UseQueryResult<string> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['communityInvite', inviteCode],
    meta: { isEphemeral: true },
    staleTime: 'static',
    gcTime: 0,
    async queryFn({ signal }) {
      const community = await api.get('/community-invites/{inviteCode}', {
        params: { inviteCode },
        signal,
      });
      storeCommunity(queryClient, community);
      return community.id;
    },
  });
}

export function useCommunityPosts(communityId: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: getFeedQueryKey(communityId),
    fetchPage: (cursor, signal) =>
      api.get('/communities/{communityId}/posts', {
        params: { communityId },
        query: { cursor },
        signal,
      }),
  });
}

function useCommunityMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Community>,
  isErrorShownInline = false,
): UseMutationResult<Community, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorShownInline },
    mutationFn,
    onSuccess(community) {
      storeCommunity(queryClient, community);
      refreshCommunity(queryClient, community.id);
    },
  });
}

/** Creates a community when `communityId` is undefined. */
export function useSaveCommunity(
  communityId: string | undefined,
  idempotencyKey: string,
): UseMutationResult<Community, Error, Schema<'CommunityInput'>> {
  return useCommunityMutation(
    body =>
      communityId
        ? api.put('/communities/{communityId}', {
            params: { communityId },
            body,
          })
        : api.post('/communities', { body, idempotencyKey }),
    true,
  );
}

export function useJoinCommunity(
  communityId: string,
): UseMutationResult<Community, Error, { inviteCode?: string }> {
  return useCommunityMutation(body =>
    api.put('/communities/{communityId}/membership', {
      params: { communityId },
      body,
    }),
  );
}

/** Also withdraws a request. With `successorId`, that member becomes an admin first. */
export function useLeaveCommunity(
  communityId: string,
): UseMutationResult<Community, Error, { successorId?: string }> {
  return useCommunityMutation(async ({ successorId }) => {
    if (successorId) {
      await api.put('/communities/{communityId}/members/{userId}/role', {
        params: { communityId, userId: successorId },
        body: { role: 'admin' },
      });
    }
    return api.delete('/communities/{communityId}/membership', {
      params: { communityId },
    });
  });
}

export function useResetInvite(
  communityId: string,
): UseMutationResult<Community, Error, { isEnabled: boolean }> {
  return useCommunityMutation(body =>
    api.post('/communities/{communityId}/invite', {
      params: { communityId },
      body,
    }),
  );
}

export function useDeleteCommunity(
  communityId: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/communities/{communityId}', { params: { communityId } }),
    onSuccess() {
      removeCachedPosts(
        queryClient,
        post => post.community?.id === communityId,
      );
      refreshCommunity(queryClient, communityId);
    },
  });
}
