import {
  findLocalNearbyPlaces,
  findLocalPins,
  findLocalPlace,
  type NearbyPlace,
  type NearbyQuery,
  type PinQuery,
  type PlaceDetail,
  type PlaceSummary,
} from '@okolo/map-core/places';
import { createBboxAround } from '@okolo/map-core/geo';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { MapDataResult } from '../offline/MapDataSource';
import { useMapData, useMapDataQuery } from '../offline/useMapDataQuery';
import { ApiError } from './apiError';
import { api } from './httpClient';
import type { Page } from './paging';

// No request carries the name language: every response has all names, so a change relabels the cache.

const NEARBY_PAGE_SIZE = 30;
const VIEWPORT_CACHE_TIME_MS = 120_000;
/** Marks a page that continues in the installed maps, where pages are addressed by offset. */
const LOCAL_CURSOR = 'local';

export interface NearbyPage extends Page<NearbyPlace> {
  isOffline: boolean;
}

interface NearbyPageParam {
  cursor?: string;
  offset: number;
}

export function usePlace(
  placeId: string | null,
): UseQueryResult<MapDataResult<PlaceDetail>> {
  const id = placeId ?? '';
  return useMapDataQuery<PlaceDetail>({
    queryKey: ['places', 'detail', id],
    enabled: placeId !== null,
    remote: signal =>
      api.get('/places/{placeId}', { params: { placeId: id }, signal }),
    async local({ database }) {
      const place = await findLocalPlace(database, id);
      if (!place) {
        throw new ApiError(
          0,
          'network_error',
          `place ${id} is outside the installed maps`,
        );
      }
      return place;
    },
  });
}

/** The previous pins stay until those of the new viewport arrive. */
export function usePlacePins(
  query: PinQuery | null,
): UseQueryResult<MapDataResult<PlaceSummary[]>> {
  const { bbox = [0, 0, 0, 0], zoom = 0, filter } = query ?? {};
  return useMapDataQuery<PlaceSummary[]>({
    queryKey: ['places', 'pins', query],
    enabled: query !== null,
    meta: { isEphemeral: true },
    gcTime: VIEWPORT_CACHE_TIME_MS,
    placeholderData: query ? keepPreviousData : undefined,
    remote: async signal =>
      (
        await api.get('/places/pins', {
          query: { bbox: bbox.join(), zoom, category: filter },
          signal,
        })
      ).items,
    local: ({ database }) => findLocalPins(database, { bbox, zoom, filter }),
    isCovered: ({ coverage }) => coverage.intersectsBbox(bbox),
  });
}

async function fetchNearbyPage(
  { center, radiusM, filter }: NearbyQuery,
  { cursor, offset }: NearbyPageParam,
  signal: AbortSignal,
): Promise<Page<NearbyPlace>> {
  const query = {
    lat: center.lat,
    lng: center.lng,
    radiusM,
    category: filter,
    limit: NEARBY_PAGE_SIZE,
  };
  if (cursor !== LOCAL_CURSOR) {
    return api.get('/places/nearby', { query: { ...query, cursor }, signal });
  }
  // The connection returned in the middle of the list: follow the server's cursors to the same offset.
  let page = await api.get('/places/nearby', { query, signal });
  for (
    let skippedCount = 0;
    skippedCount < offset;
    skippedCount += NEARBY_PAGE_SIZE
  ) {
    if (page.nextCursor === null) {
      return { items: [], nextCursor: null };
    }
    page = await api.get('/places/nearby', {
      query: { ...query, cursor: page.nextCursor },
      signal,
    });
  }
  return page;
}

/** Nearest first, for `PagedList`. */
export function useNearbyPlaces(
  query: NearbyQuery | null,
): UseInfiniteQueryResult<InfiniteData<NearbyPage>> {
  const mapData = useMapData();

  async function loadPage(
    nearbyQuery: NearbyQuery,
    pageParam: NearbyPageParam,
    signal: AbortSignal,
  ): Promise<NearbyPage> {
    const { value, isOffline } = await mapData.load<Page<NearbyPlace>>(
      {
        remote: remoteSignal =>
          fetchNearbyPage(nearbyQuery, pageParam, remoteSignal),
        async local({ database }) {
          const items = await findLocalNearbyPlaces(database, nearbyQuery, {
            offset: pageParam.offset,
            limit: NEARBY_PAGE_SIZE + 1,
          });
          return {
            items: items.slice(0, NEARBY_PAGE_SIZE),
            nextCursor: items.length > NEARBY_PAGE_SIZE ? LOCAL_CURSOR : null,
          };
        },
        isCovered: ({ coverage }) =>
          coverage.intersectsBbox(
            createBboxAround(nearbyQuery.center, nearbyQuery.radiusM),
          ),
      },
      signal,
    );
    return { ...value, isOffline };
  }

  return useInfiniteQuery({
    queryKey: ['places', 'nearby', query],
    meta: { isEphemeral: true },
    gcTime: VIEWPORT_CACHE_TIME_MS,
    queryFn: query
      ? ({ pageParam, signal }) => loadPage(query, pageParam, signal)
      : skipToken,
    initialPageParam: { offset: 0 } as NearbyPageParam,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor === null
        ? null
        : { cursor: nextCursor, offset: pages.length * NEARBY_PAGE_SIZE },
  });
}
