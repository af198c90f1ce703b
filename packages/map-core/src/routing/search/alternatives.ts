/**
 * Alternatives by the penalty method. Each round makes the edges of the paths found so far dearer
 * and searches again. The result usually leaves the best path several times; only its long
 * deviations are kept. It is accepted if it differs enough and costs little more than the best.
 */
import {
  getVertexKey,
  type CellVertex,
  type RoadGraph,
} from '../graph/RoadGraph';
import type { Surcharges } from './AStarSearch';
import {
  computePathCost,
  findPath,
  type Departure,
  type EdgePosition,
  type Path,
} from './path';

const ROUND_COUNT = 4;
const SURCHARGE_SHARE = 0.35;
/** Shares of the path's length. */
const MINIMUM_DEVIATION_SHARE = 0.15;
const MAXIMUM_OVERLAP_SHARE = 0.7;
/** Relative to the best path. */
const MAXIMUM_COST_RATIO = 1.3;

function sumLengthsDm(vertices: CellVertex[]): number {
  return vertices.reduce(
    (sum, { graph, vertex }) =>
      sum + graph.cell.lengthsDm[graph.directedEdges[vertex] >> 1],
    0,
  );
}

function addSurcharges(surcharges: Surcharges, { vertices }: Path): void {
  for (let index = 1; index < vertices.length; index++) {
    const { graph, vertex } = vertices[index];
    const cellSurcharges =
      surcharges.get(graph.cell.id) ?? new Map<number, number>();
    const surcharge = Math.round(graph.edgeCosts[vertex] * SURCHARGE_SHARE);
    surcharges.set(
      graph.cell.id,
      cellSurcharges.set(vertex, (cellSurcharges.get(vertex) ?? 0) + surcharge),
    );
  }
}

/** Replaces each short deviation of `path` by the part of `best` that it bypasses. */
function removeShortDeviations(path: Path, best: Path): Path {
  const bestIndexes = new Map(
    best.vertices.map((vertex, index) => [getVertexKey(vertex), index]),
  );
  const minimumLengthDm = sumLengthsDm(path.vertices) * MINIMUM_DEVIATION_SHARE;
  const parts: CellVertex[][] = [];
  let { departure, arrival } = path;
  let deviation: CellVertex[] = [];
  let lastSharedIndex = -1;
  for (const vertex of path.vertices) {
    const sharedIndex = bestIndexes.get(getVertexKey(vertex)) ?? -1;
    if (sharedIndex <= lastSharedIndex) {
      deviation.push(vertex);
      continue;
    }
    const isShort = sumLengthsDm(deviation) < minimumLengthDm;
    parts.push(
      isShort
        ? best.vertices.slice(lastSharedIndex + 1, sharedIndex)
        : deviation,
      [vertex],
    );
    departure = isShort && lastSharedIndex < 0 ? best.departure : departure;
    deviation = [];
    lastSharedIndex = sharedIndex;
  }
  if (sumLengthsDm(deviation) < minimumLengthDm) {
    deviation = best.vertices.slice(lastSharedIndex + 1);
    arrival = best.arrival;
  }
  return { departure, arrival, vertices: [...parts, deviation].flat() };
}

function computeOverlapShare(path: Path, other: Path): number {
  const otherKeys = new Set(other.vertices.map(getVertexKey));
  const shared = path.vertices.filter(vertex =>
    otherKeys.has(getVertexKey(vertex)),
  );
  return (
    sumLengthsDm(shared) /
    Math.min(sumLengthsDm(path.vertices), sumLengthsDm(other.vertices))
  );
}

/** Returns up to `count` paths, the cheapest first. */
export async function findAlternatives(
  roadGraph: RoadGraph,
  departures: Departure[],
  arrivals: EdgePosition[],
  best: Path,
  count: number,
): Promise<Path[]> {
  const costLimit = computePathCost(best) * MAXIMUM_COST_RATIO;
  const surcharges: Surcharges = new Map();
  const alternatives: Path[] = [];
  let latest = best;
  for (
    let round = 0;
    round < ROUND_COUNT && alternatives.length < count;
    round++
  ) {
    addSurcharges(surcharges, latest);
    latest = (await findPath(roadGraph, departures, arrivals, surcharges))!;
    const candidate = removeShortDeviations(latest, best);
    if (computePathCost(candidate) > costLimit) {
      break;
    }
    if (
      [best, ...alternatives].every(
        path => computeOverlapShare(candidate, path) <= MAXIMUM_OVERLAP_SHARE,
      )
    ) {
      alternatives.push(candidate);
    }
  }
  return alternatives.sort(
    (first, second) => computePathCost(first) - computePathCost(second),
  );
}
