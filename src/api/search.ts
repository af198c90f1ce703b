import type { LatLng } from '@okolo/map-core/geo';
import type { SearchRequest, SearchResult } from '@okolo/map-core/search';
import { type UseQueryResult } from '@tanstack/react-query';
import { useNameLanguage } from '../config/settings';
import { reverseGeocodeLocally, searchLocally } from '../offline/localSearch';
import {
  useMapDataQuery,
  type MapDataResult,
} from '../offline/useMapDataQuery';
import { usePlatform } from '../platform';
import { api } from './httpClient';

const CACHE_TIME_MS = 60_000;

export interface SearchOptions extends Pick<
  SearchRequest,
  'query' | 'center' | 'kind' | 'bbox' | 'limit'
> {
  isOpenNow?: boolean;
}

/** Whether `query` is `previousQuery` with letters added or removed at its end. */
function isRefinement(
  query: string,
  previousQuery: string | undefined,
): boolean {
  if (!query || !previousQuery) {
    return false;
  }
  return query.startsWith(previousQuery) || previousQuery.startsWith(query);
}

/**
 * Idle while `query` is blank. Each set of options has its own cache entry, so a late response never
 * replaces a newer one; while the user types on, the previous results stay as placeholder data.
 */
export function useSearch({
  query: typedQuery,
  center: { lat, lng },
  kind,
  bbox,
  limit,
  isOpenNow = false,
}: SearchOptions): UseQueryResult<MapDataResult<SearchResult[]>> {
  const language = useNameLanguage();
  const { clock } = usePlatform();
  const query = typedQuery.trim();
  const parameters = {
    query,
    lat,
    lng,
    language,
    kind,
    limit,
    bbox: bbox?.join(','),
    isOpenNow: String(isOpenNow),
  };
  return useMapDataQuery({
    queryKey: ['search', query, parameters],
    enabled: query !== '',
    placeholderData: (previousData, previousQuery) =>
      isRefinement(query, previousQuery?.queryKey[1] as string | undefined)
        ? previousData
        : undefined,
    meta: { isEphemeral: true },
    gcTime: CACHE_TIME_MS,
    remote: async signal =>
      (await api.get('/search', { query: parameters, signal })).items,
    local: (maps, signal) =>
      searchLocally(
        maps,
        {
          query,
          center: { lat, lng },
          language,
          kind,
          bbox,
          limit,
          openAtMs: isOpenNow ? clock.now() : undefined,
        },
        signal,
      ),
  });
}

/** Names `point` by the place, address or street at it. Idle while `point` is null. */
export function useReverseGeocode(
  point: LatLng | null,
): UseQueryResult<MapDataResult<SearchResult>> {
  const language = useNameLanguage();
  const { lat = 0, lng = 0 } = point ?? {};
  return useMapDataQuery({
    queryKey: ['reverseGeocode', point && { lat, lng }, language],
    enabled: point !== null,
    meta: { isEphemeral: true },
    gcTime: CACHE_TIME_MS,
    remote: signal =>
      api.get('/reverse-geocode', { query: { lat, lng, language }, signal }),
    local: (maps, signal) =>
      reverseGeocodeLocally(maps, { lat, lng }, language, signal),
    isCovered: maps => maps.coverage.containsPoint({ lat, lng }),
  });
}
