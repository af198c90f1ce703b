import type { LatLng } from '@okolo/map-core/geo';
import {
  createLocalRouter,
  type Route,
  type Router,
  type RouteFailure,
  type RouteRequest,
  type RouteSummaries,
} from '@okolo/map-core/routing';
import type { InstalledMaps } from './storage/types';

export type PlanningFailure =
  RouteFailure | { code: 'outside_downloads'; waypointIndex: number };

/** No route exists, for a reason that the planner can explain. */
export class RouteError extends Error {
  constructor(readonly failure: PlanningFailure) {
    super(`no route was computed: ${failure.code}`);
  }
}

/** A router caches cells, so each version of the installed maps has its own. */
const routers = new WeakMap<InstalledMaps, Router>();

function getRouter(maps: InstalledMaps): Router {
  const router = routers.get(maps) ?? createLocalRouter(maps.database);
  routers.set(maps, router);
  return router;
}

function assertCovered({ coverage }: InstalledMaps, waypoints: LatLng[]): void {
  const waypointIndex = waypoints.findIndex(
    waypoint => !coverage.containsPoint(waypoint),
  );
  if (waypointIndex >= 0) {
    throw new RouteError({ code: 'outside_downloads', waypointIndex });
  }
}

/** Rejects with a RouteError unless every waypoint lies in a downloaded area and a route connects them. */
export async function computeLocalRoutes(
  maps: InstalledMaps,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<Route[]> {
  assertCovered(maps, request.waypoints);
  const { routes, failure } = await getRouter(maps).computeRoutes(
    request,
    signal,
  );
  if (!failure) {
    return routes;
  }
  // A downloaded cell can be absent too, when the server has no roads there. Downloading again would not help.
  const isDownloaded =
    failure.code === 'missing_cells' &&
    failure.cells.every(cell => maps.coverage.containsTile(cell));
  throw new RouteError(
    isDownloaded ? { code: 'no_route', legIndex: 0 } : failure,
  );
}

export async function computeLocalSummaries(
  maps: InstalledMaps,
  request: Pick<RouteRequest, 'waypoints' | 'avoid'>,
  signal: AbortSignal,
): Promise<RouteSummaries> {
  assertCovered(maps, request.waypoints);
  return getRouter(maps).computeSummaries(request, signal);
}
