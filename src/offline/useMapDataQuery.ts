import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  MapDataRequest,
  MapDataResult,
  MapDataSource,
} from './MapDataSource';
import { useOfflineRuntime } from './offlineRuntime';

export type { MapDataRequest, MapDataResult };
export type { InstalledMaps } from './storage/types';

export function useMapData(): MapDataSource {
  return useOfflineRuntime().mapData;
}

/** A query that the server answers when it can, and the installed maps otherwise. */
export function useMapDataQuery<Value>({
  remote,
  local,
  isCovered,
  ...options
}: MapDataRequest<Value> &
  Omit<UseQueryOptions<MapDataResult<Value>>, 'queryFn'>): UseQueryResult<
  MapDataResult<Value>
> {
  const mapData = useMapData();
  return useQuery({
    ...options,
    queryFn: ({ signal }) => mapData.load({ remote, local, isCovered }, signal),
  });
}
