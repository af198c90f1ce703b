import { computeDistanceM } from '@okolo/map-core/geo';
import {
  AVOIDABLE_FEATURES,
  decodePolyline,
  getCostModel,
  Router,
  TRAVEL_MODES,
  type CellSource,
  type Route,
  type RouteRequest,
} from '@okolo/map-core/routing';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { CellCache } from '../../../packages/map-core/src/routing/graph/CellCache';
import {
  getVertexKey,
  listAdjacent,
  RoadGraph,
  successors,
} from '../../../packages/map-core/src/routing/graph/RoadGraph';
import {
  computePathCost,
  findPath,
  type Departure,
  type EdgePosition,
} from '../../../packages/map-core/src/routing/search/path';
import {
  findSnaps,
  listArrivals,
  listDepartures,
} from '../../../packages/map-core/src/routing/snapping/snap';
import { createCellSources } from './cellSources';
import {
  createTownWays,
  getTownNodePoint,
  getTownPoint,
  TOWN_SIZE,
  townArbitrary,
} from './randomTown';

const coordinateArbitrary = fc
  .nat(20 * (TOWN_SIZE - 1))
  .map(value => value / 20);
const requestArbitrary: fc.Arbitrary<RouteRequest> = fc.record({
  mode: fc.constantFrom(...TRAVEL_MODES),
  waypoints: fc.array(
    fc
      .tuple(coordinateArbitrary, coordinateArbitrary)
      .map(point => getTownPoint(...point)),
    { minLength: 2, maxLength: 2 },
  ),
  avoid: fc.subarray([...AVOIDABLE_FEATURES], { maxLength: 1 }),
});
const requestsArbitrary = fc.array(requestArbitrary, {
  minLength: 30,
  maxLength: 30,
});
const PROPERTY_OPTIONS = { seed: 5, numRuns: 5, endOnFailure: true };

/** Dijkstra's algorithm as in a textbook. */
async function computeReferenceCost(
  roadGraph: RoadGraph,
  departures: Departure[],
  arrivals: EdgePosition[],
) {
  const getCostToEnd = ({ graph, vertex, fraction }: EdgePosition) =>
    Math.round(graph.edgeCosts[vertex] * (1 - fraction));
  const open = departures.map(position => ({
    position: position as EdgePosition,
    cost: getCostToEnd(position),
  }));
  const settled = new Set<number>();
  let best = Infinity;
  while (open.length > 0) {
    const { position, cost } = open
      .sort((first, second) => second.cost - first.cost)
      .pop()!;
    const key = getVertexKey(position);
    for (const arrival of arrivals.filter(
      candidate =>
        getVertexKey(candidate) === key &&
        candidate.fraction >= position.fraction,
    )) {
      best = Math.min(best, cost - getCostToEnd(arrival));
    }
    if (!settled.has(key)) {
      settled.add(key);
      for (const next of await listAdjacent(roadGraph, successors, position)) {
        open.push({
          position: { ...next, fraction: 0 },
          cost: cost + next.arcCost,
        });
      }
    }
  }
  return best;
}

async function computeCosts(
  source: CellSource,
  { mode, avoid, waypoints }: RouteRequest,
) {
  const roadGraph = new RoadGraph(
    new CellCache(source, Infinity),
    getCostModel(mode, avoid),
    Infinity,
  );
  const [from] = await findSnaps(roadGraph, waypoints[0], 2000);
  const [to] = await findSnaps(roadGraph, waypoints[1], 2000);
  const departures = listDepartures(from, undefined, roadGraph.model);
  const path = await findPath(roadGraph, departures, listArrivals(to));
  return {
    actual: path ? computePathCost(path) : Infinity,
    expected: await computeReferenceCost(
      roadGraph,
      departures,
      listArrivals(to),
    ),
  };
}

/** The junctions between the route's ends. */
function listNodeIds({ polyline }: Route) {
  const nodeIds = Array.from({ length: TOWN_SIZE ** 2 }, (_, id) => id);
  return decodePolyline(polyline).flatMap(point =>
    nodeIds.filter(id => computeDistanceM(getTownNodePoint(id), point) < 2),
  );
}

describe('in a random town', () => {
  it('the search returns the cost of plain Dijkstra, with and without landmarks', async () => {
    await fc.assert(
      fc.asyncProperty(
        townArbitrary,
        requestsArbitrary,
        async ({ source }, requests) => {
          for (const cellSource of Object.values(
            await createCellSources(source),
          )) {
            for (const request of requests) {
              const { actual, expected } = await computeCosts(
                cellSource,
                request,
              );
              expect(actual).toBe(expected);
            }
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('no route or alternative breaks a restriction or a one-way', async () => {
    await fc.assert(
      fc.asyncProperty(
        townArbitrary,
        requestsArbitrary,
        async ({ source, bannedWalks }, requests) => {
          const router = new Router((await createCellSources(source)).online);
          const wrongWays = source.ways.flatMap(({ nodeIds, tags }) =>
            tags.oneway === 'yes'
              ? [nodeIds.toReversed()]
              : tags.oneway === '-1'
                ? [nodeIds]
                : [],
          );
          for (const request of requests.filter(
            ({ mode }) => mode !== 'foot',
          )) {
            for (const route of (
              await router.computeRoutes({ ...request, alternativeCount: 2 })
            ).routes) {
              const path = `,${listNodeIds(route)},`;
              expect(
                [...bannedWalks, ...wrongWays].filter(walk =>
                  path.includes(`,${walk},`),
                ),
              ).toEqual([]);
            }
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('Router', async () => {
  const { offline } = await createCellSources({
    nodes: [],
    restrictions: [],
    ways: createTownWays(() => ({ highway: 'residential' })),
  });
  const request: RouteRequest = {
    mode: 'car',
    waypoints: [getTownPoint(0, 0), getTownPoint(8, 0)],
  };

  it('lists the missing cells between two downloaded areas, the nearest first', async () => {
    const router = new Router({
      loadCell: async tile => (tile.x === 5081 ? null : offline.loadCell(tile)),
    });
    const { failure } = await router.computeRoutes(request);
    expect(failure).toMatchObject({
      code: 'missing_cells',
      cells: [{ z: 13, x: 5081, y: 3030 }, {}, {}],
    });
  });

  it('routes around a missing cell', async () => {
    const router = new Router({
      loadCell: async tile =>
        tile.x === 5081 && tile.y === 3030 ? null : offline.loadCell(tile),
    });
    expect(
      (await router.computeRoutes(request)).routes[0].distanceM,
    ).toBeCloseTo(8400, -2);
  });

  it('refuses a search beyond its memory limit', async () => {
    expect(
      (
        await new Router(offline, {
          cacheBytes: 0,
          requestBytes: 5000,
        }).computeRoutes(request)
      ).failure,
    ).toEqual({ code: 'route_too_long' });
  });

  it('evicts cells beyond its memory limit', async () => {
    const loadCell = vi.fn(offline.loadCell);
    const cache = new CellCache({ loadCell }, 300);
    for (const cellId of [1, 1, 2, 1]) {
      await cache.loadGraph(cellId, getCostModel('car'));
    }
    expect(loadCell.mock.calls.map(([tile]) => tile.x)).toEqual([1, 2, 1]);
  });

  it('yields to a timer, which can cancel it', async () => {
    const controller = new AbortController();
    const router = new Router({
      loadCell(tile) {
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 30);
        return offline.loadCell(tile);
      },
    });
    setTimeout(() => controller.abort(), 0);
    await expect(
      router.computeRoutes(request, controller.signal),
    ).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects a cell of another format version', async () => {
    const router = new Router({ loadCell: async () => Uint8Array.of(99) });
    await expect(router.computeRoutes(request)).rejects.toThrow(
      'road cell format version must be 1, received 99',
    );
  });
});
