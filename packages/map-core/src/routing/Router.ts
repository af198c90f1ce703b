import { getCellTile } from './cellGrid';
import { buildRoutes } from './directions/buildRoutes';
import { CellCache } from './graph/CellCache';
import { getCostModel } from './graph/costModel';
import { RoadGraph, type CancellationSignal } from './graph/RoadGraph';
import { RouteFailureError } from './routeFailure';
import { findAlternatives } from './search/alternatives';
import { areCellsLinked, getCellDistance } from './search/cellConnectivity';
import { findPath, type Path } from './search/path';
import { selectSnaps } from './snapping/selectSnaps';
import {
  listArrivals,
  listDepartures,
  listDeparturesAfter,
} from './snapping/snap';
import { collectSummaries } from './summaries';
import {
  type CellSource,
  type Route,
  type RouteFailure,
  type RouteRequest,
  type RouteResult,
  type RouteSummaries,
} from './types';

export interface MemoryLimits {
  /** For the cells that are kept between requests. */
  cacheBytes: number;
  /** For the cells and labels of one request. Beyond it the result is `route_too_long`. */
  requestBytes: number;
}

const PHONE_MEMORY_LIMITS: MemoryLimits = {
  cacheBytes: 32 * 2 ** 20,
  requestBytes: 100 * 2 ** 20,
};

function explainMissingPath(
  roadGraph: RoadGraph,
  legIndex: number,
  fromCellId: number,
  toCellId: number,
): RouteFailure {
  if (roadGraph.missingCellIds.size === 0) {
    return { code: 'no_route', legIndex };
  }
  const getDetour = (cellId: number): number =>
    getCellDistance(fromCellId, cellId) + getCellDistance(cellId, toCellId);
  const cellIds = [...roadGraph.missingCellIds].sort(
    (first, second) => getDetour(first) - getDetour(second),
  );
  return { code: 'missing_cells', cells: cellIds.map(getCellTile) };
}

async function findRoutes(
  roadGraph: RoadGraph,
  { waypoints, alternativeCount = 0 }: RouteRequest,
): Promise<Route[]> {
  const { model } = roadGraph;
  const snaps = await selectSnaps(roadGraph, waypoints);
  const firstDepartures = listDepartures(snaps[0], waypoints[0].heading, model);
  const paths: Path[] = [];
  for (let legIndex = 0; legIndex < snaps.length - 1; legIndex++) {
    const departures =
      legIndex === 0
        ? firstDepartures
        : listDeparturesAfter(paths[legIndex - 1].arrival, model);
    roadGraph.missingCellIds.clear();
    const { cell, landmarks } = snaps[legIndex].graph;
    const toCellId = snaps[legIndex + 1].graph.cell.id;
    const mayBeConnected =
      landmarks !== null ||
      (await areCellsLinked(roadGraph, cell.id, toCellId));
    const path =
      mayBeConnected &&
      (await findPath(
        roadGraph,
        departures,
        listArrivals(snaps[legIndex + 1]),
      ));
    if (!path) {
      throw new RouteFailureError(
        explainMissingPath(roadGraph, legIndex, cell.id, toCellId),
      );
    }
    paths.push(path);
  }
  const alternatives =
    paths.length === 1
      ? await findAlternatives(
          roadGraph,
          firstDepartures,
          listArrivals(snaps[1]),
          paths[0],
          alternativeCount,
        )
      : [];
  return buildRoutes(
    [paths, ...alternatives.map(path => [path])],
    snaps,
    model,
  );
}

/**
 * Computes routes from the cells of `source`, which must not change during the router's life.
 * Requests may overlap. They yield to other work, and reject with an AbortError when cancelled.
 */
export class Router {
  private readonly cache: CellCache;

  constructor(
    source: CellSource,
    private readonly limits = PHONE_MEMORY_LIMITS,
  ) {
    this.cache = new CellCache(source, limits.cacheBytes);
  }

  async computeRoutes(
    request: RouteRequest,
    signal?: CancellationSignal,
  ): Promise<RouteResult> {
    const model = getCostModel(request.mode, request.avoid);
    try {
      const routes = await findRoutes(
        new RoadGraph(this.cache, model, this.limits.requestBytes, signal),
        request,
      );
      return { routes, failure: null };
    } catch (error) {
      if (error instanceof RouteFailureError) {
        return { routes: [], failure: error.failure };
      }
      throw error;
    }
  }

  /** The length and duration of the best route in every mode. */
  computeSummaries(
    { waypoints, avoid }: Pick<RouteRequest, 'waypoints' | 'avoid'>,
    signal?: CancellationSignal,
  ): Promise<RouteSummaries> {
    return collectSummaries(mode =>
      this.computeRoutes({ mode, waypoints, avoid }, signal),
    );
  }
}
