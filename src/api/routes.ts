import type {
  Route,
  RouteRequest,
  RouteSummaries,
} from '@okolo/map-core/routing';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../config/settings';
import {
  computeLocalRoutes,
  computeLocalSummaries,
  RouteError,
} from '../offline/localRoutes';
import type { MapDataRequest, MapDataResult } from '../offline/MapDataSource';
import { useMapDataQuery } from '../offline/useMapDataQuery';
import { hasErrorCode } from './apiError';
import { api } from './httpClient';

type SummariesRequest = Pick<RouteRequest, 'waypoints' | 'avoid'>;

/** Routes are large, and start at the user's location, so they are neither stored nor kept for long. */
const QUERY_OPTIONS = {
  meta: { isEphemeral: true },
  staleTime: 5 * 60_000,
  gcTime: 5 * 60_000,
};

/** The server names the waypoint of a failure in the path `waypoints.<index>`. */
function throwRouteError(error: unknown): never {
  if (
    hasErrorCode(error, 'waypoint_far_from_road', 'no_route', 'route_too_long')
  ) {
    const index = Number(error.details.fields?.[0]?.path.split('.')[1] ?? 0);
    if (error.code === 'waypoint_far_from_road') {
      throw new RouteError({ code: error.code, waypointIndex: index });
    }
    throw new RouteError(
      error.code === 'no_route'
        ? { code: error.code, legIndex: index }
        : { code: 'route_too_long' },
    );
  }
  throw error;
}

export function createRoutesRequest(
  request: RouteRequest,
  language: string,
): MapDataRequest<Route[]> {
  return {
    remote: signal =>
      api
        .post('/routes', { body: { ...request, language }, signal })
        .then(({ routes }) => routes, throwRouteError),
    local: (maps, signal) => computeLocalRoutes(maps, request, signal),
    // Without a server, the local answer also names the waypoint that is not downloaded.
    isCovered: () => true,
  };
}

/** The best route and its alternatives. The error is a RouteError when none exists. */
export function useRoutes(
  request: RouteRequest | null,
): UseQueryResult<MapDataResult<Route[]>> {
  const language = useLanguage();
  return useMapDataQuery({
    ...QUERY_OPTIONS,
    ...createRoutesRequest(request as RouteRequest, language),
    queryKey: ['routes', request],
    enabled: request !== null,
  });
}

/** The distance and duration in every mode. */
export function useRouteSummaries(
  request: SummariesRequest | null,
): UseQueryResult<MapDataResult<RouteSummaries>> {
  const body = request as SummariesRequest;
  return useMapDataQuery({
    ...QUERY_OPTIONS,
    queryKey: ['routeSummaries', request],
    enabled: request !== null,
    remote: signal => api.post('/routes/summaries', { body, signal }),
    local: (maps, signal) => computeLocalSummaries(maps, body, signal),
  });
}
