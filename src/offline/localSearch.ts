import type { LatLng } from '@okolo/map-core/geo';
import {
  createSqliteSource,
  reverseGeocode,
  searchMap,
  type SearchRequest,
  type SearchResult,
  type SearchSource,
} from '@okolo/map-core/search';
import { throwIfAborted } from './abort';
import type { InstalledMaps } from './storage/types';

/** A search runs several statements on one connection, so an aborted one must stop issuing them. */
function createAbortableSource(
  { database }: InstalledMaps,
  signal: AbortSignal,
): SearchSource {
  return createSqliteSource({
    async execute(sql, params) {
      throwIfAborted(signal);
      return database.execute(sql, params);
    },
  });
}

export function searchLocally(
  maps: InstalledMaps,
  request: SearchRequest,
  signal: AbortSignal,
): Promise<SearchResult[]> {
  return searchMap(createAbortableSource(maps, signal), request);
}

export function reverseGeocodeLocally(
  maps: InstalledMaps,
  point: LatLng,
  language: string,
  signal: AbortSignal,
): Promise<SearchResult> {
  return reverseGeocode(createAbortableSource(maps, signal), point, language);
}
