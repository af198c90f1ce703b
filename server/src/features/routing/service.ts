import { getTileAt, type Bbox, type Tile } from '@okolo/map-core/geo';
import {
  collectSummaries,
  ROUTING_CELL_ZOOM,
  type RouteFailure,
  type RouteRequest,
  type RouteSummaries,
} from '@okolo/map-core/routing';
import type { StorageContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { listCells } from './repository';
import { runOnWorker } from './workerPool';

function createWaypointError(
  code: string,
  index: number,
  message: string,
): ApiError {
  const path = `waypoints.${index}`;
  return new ApiError(422, code, `${path} ${message}`, {
    fields: [{ path, message }],
  });
}

function createFailureError(
  failure: RouteFailure,
  { mode }: RouteRequest,
): ApiError {
  switch (failure.code) {
    case 'waypoint_far_from_road':
      return createWaypointError(
        failure.code,
        failure.waypointIndex,
        `has no road nearby for mode ${mode}`,
      );
    case 'no_route':
      return createWaypointError(
        failure.code,
        failure.legIndex,
        `has no connection to the next waypoint for mode ${mode}`,
      );
    case 'route_too_long':
      return new ApiError(
        422,
        failure.code,
        'the search exceeded its memory limit',
      );
    case 'missing_cells':
      return new ApiError(
        422,
        'no_route',
        'the road network ends before the destination',
      );
  }
}

/** The body of `POST /routes`, with the best route first. Throws a 422 when there is none. */
export async function computeRoutesJson(
  context: StorageContext,
  request: RouteRequest,
  language: string,
): Promise<string> {
  const { responseJson, failure } = await runOnWorker(
    context,
    request,
    language,
  );
  if (failure) {
    throw createFailureError(failure, request);
  }
  return responseJson;
}

export function computeSummaries(
  context: StorageContext,
  request: Pick<RouteRequest, 'waypoints' | 'avoid'>,
): Promise<RouteSummaries> {
  return collectSummaries(mode =>
    runOnWorker(context, { ...request, mode }, 'en'),
  );
}

/** The cells that `bbox` touches, in a stable order. It must not cross the antimeridian. */
export async function listRoadCells(
  { database }: StorageContext,
  [west, south, east, north]: Bbox,
): Promise<{ tile: Tile; graph: Buffer }[]> {
  const rows = await listCells(
    database,
    getTileAt({ lat: north, lng: west }, ROUTING_CELL_ZOOM),
    getTileAt({ lat: south, lng: east }, ROUTING_CELL_ZOOM),
  );
  return rows.map(({ x, y, graph }) => ({
    tile: { z: ROUTING_CELL_ZOOM, x, y },
    graph,
  }));
}
