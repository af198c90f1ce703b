import type { Bbox, LatLng } from '@okolo/map-core/geo';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useEffect, useEffectEvent } from 'react';
import { api } from './httpClient';
import {
  listPagedItems,
  type Page,
  type PagedData,
  type PagedQuery,
} from './paging';
import { postListsQueryKey, type Post } from './postCache';

const NEW_POST_CHECK_INTERVAL_MS = 60_000;
const MAXIMUM_PULSE_PIN_COUNT = 100;

export type FeedKind = 'following' | 'nearby' | 'hot';

export interface FeedRequest {
  kind: FeedKind;
  /** For Nearby. Null while the location is unknown. */
  center: LatLng | null;
  radiusM: number;
}

const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<Post>) => page.nextCursor,
};

/** The centre is not part of the key, so that walking does not reset the list, and the stored copy is found offline. */
function getFeedQueryKey({ kind, radiusM }: FeedRequest): QueryKey {
  return kind === 'nearby'
    ? [...postListsQueryKey, kind, radiusM]
    : [...postListsQueryKey, kind];
}

function canFetchFeed({ kind, center }: FeedRequest): boolean {
  return kind !== 'nearby' || center !== null;
}

function fetchFeedPage(
  { kind, center, radiusM }: FeedRequest,
  query: { cursor?: string; limit?: number },
  signal: AbortSignal,
): Promise<Page<Post>> {
  if (kind === 'nearby' && center) {
    return api.get('/feeds/nearby', {
      query: { ...query, ...center, radiusM },
      signal,
    });
  }
  return api.get(kind === 'hot' ? '/feeds/hot' : '/feeds/following', {
    query,
    signal,
  });
}

interface Feed {
  query: PagedQuery<Post>;
  hasNewPosts: boolean;
  /** Replaces the list with a fresh first page. */
  reload(): Promise<unknown>;
}

/** An open feed does not change under its reader: newer posts only set `hasNewPosts`. */
export function useFeed(request: FeedRequest, isOnScreen: boolean): Feed {
  const queryClient = useQueryClient();
  const queryKey = getFeedQueryKey(request);
  const query: PagedQuery<Post> = useInfiniteQuery({
    ...pagingOptions,
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchFeedPage(request, { cursor: pageParam }, signal),
    enabled: canFetchFeed(request),
    staleTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.status === 'error',
  });

  // A refetch requests every loaded page in turn, so a feed that starts again keeps only its first.
  function dropLaterPages(): void {
    queryClient.setQueryData<PagedData<Post>>(
      queryKey,
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
    );
  }
  const closeFeed = useEffectEvent(dropLaterPages);
  useEffect(() => () => closeFeed(), []);

  const newestPost = useQuery({
    queryKey: ['posts', 'newest', request.kind, request.radiusM],
    queryFn: ({ signal }) => fetchFeedPage(request, { limit: 1 }, signal),
    enabled:
      isOnScreen &&
      request.kind !== 'hot' &&
      canFetchFeed(request) &&
      query.isSuccess,
    refetchInterval: NEW_POST_CHECK_INTERVAL_MS,
    meta: { isEphemeral: true },
  });
  const newestId = newestPost.data?.items[0]?.id;
  const isNewestListed = listPagedItems(query.data).some(
    post => post.id === newestId,
  );

  return {
    query,
    hasNewPosts:
      newestId !== undefined &&
      !isNewestListed &&
      !query.isRefetching &&
      newestPost.dataUpdatedAt > query.dataUpdatedAt,
    reload() {
      dropLaterPages();
      return query.refetch();
    },
  };
}

/** The newest pulse notes in `bbox`, which is null until the map has reported it. */
export function usePulses(bbox: Bbox | null): PagedQuery<Post> {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: [...postListsQueryKey, 'pulses', bbox],
    queryFn: ({ pageParam, signal }) =>
      api.get('/pulses', {
        query: {
          cursor: pageParam,
          bbox: String(bbox),
          limit: MAXIMUM_PULSE_PIN_COUNT,
        },
        signal,
      }),
    enabled: bbox !== null,
    placeholderData: keepPreviousData,
    gcTime: NEW_POST_CHECK_INTERVAL_MS,
    meta: { isEphemeral: true },
  });
}
