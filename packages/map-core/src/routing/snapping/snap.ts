import { createBboxAround, listTilesInBbox, wrapDegrees } from '../../geo';
import type { EdgeProjection } from '../cell/CellGeometry';
import { RoadFlag } from '../cell/format';
import { getCellId, ROUTING_CELL_ZOOM } from '../cellGrid';
import { NO_VERTEX, type CellGraph } from '../graph/cellGraph';
import { COST_PER_SECOND, type CostModel } from '../graph/costModel';
import type { RoadGraph } from '../graph/RoadGraph';
import { UNITS_PER_DEGREE } from '../polyline';
import type { Departure, EdgePosition } from '../search/path';
import type { RouteWaypoint } from '../types';

/** The grid ends here. Nearer to a pole, a small radius would span thousands of cells. */
const MAXIMUM_LAT = 85;
/** Within this distance of a junction, a waypoint is on all of its roads. */
const JUNCTION_RADIUS_M = 5;
/** Added to the distance of roads that pass by a point without serving it. */
const INDIRECT_ROAD_OFFSETS_M = [
  [RoadFlag.Tunnel, 40],
  [RoadFlag.Motorway, 20],
  [RoadFlag.Ferry, 40],
];
/** Added to the distance of a road for each 90 degrees between it and the heading. */
const HEADING_OFFSET_M = 25;

/** A waypoint's projection onto one edge. */
export interface Snap extends EdgeProjection {
  graph: CellGraph;
  /** The distance, plus offsets for unlikely roads. */
  scoreM: number;
}

function listUsableDirections({ vertices }: CellGraph, edge: number): number[] {
  return [2 * edge, 2 * edge + 1].filter(
    directedEdge => vertices[directedEdge] !== NO_VERTEX,
  );
}

function getHeadingError(
  projection: EdgeProjection,
  directedEdge: number,
  heading: number,
): number {
  return Math.abs(
    wrapDegrees(projection.bearing + 180 * (directedEdge & 1) - heading),
  );
}

function computeOffsetM(
  graph: CellGraph,
  projection: EdgeProjection,
  heading: number | undefined,
): number {
  if (heading === undefined) {
    const flags = graph.cell.getFlags(2 * projection.edge);
    return INDIRECT_ROAD_OFFSETS_M.reduce(
      (sum, [flag, offsetM]) => sum + (flags & flag ? offsetM : 0),
      0,
    );
  }
  const errors = listUsableDirections(graph, projection.edge).map(
    directedEdge => getHeadingError(projection, directedEdge, heading),
  );
  return (Math.min(...errors) / 90) * HEADING_OFFSET_M;
}

/** The usable edges whose score is at most `radiusM`, the best first. */
export async function findSnaps(
  roadGraph: RoadGraph,
  waypoint: RouteWaypoint,
  radiusM: number,
): Promise<Snap[]> {
  if (Math.abs(waypoint.lat) > MAXIMUM_LAT) {
    return [];
  }
  const snaps: Snap[] = [];
  for (const tile of listTilesInBbox(
    createBboxAround(waypoint, radiusM),
    ROUTING_CELL_ZOOM,
  )) {
    const graph = await roadGraph.loadCellGraph(getCellId(tile));
    if (!graph) {
      continue;
    }
    const { geometry, originalsByCopy } = graph.cell;
    for (const projection of geometry.findEdgesNear(
      waypoint.lat * UNITS_PER_DEGREE,
      waypoint.lng * UNITS_PER_DEGREE,
      radiusM,
    )) {
      const { edge, distanceM, fraction, bearing, isLeft } = projection;
      if (
        listUsableDirections(graph, edge).length > 0 &&
        !originalsByCopy.has(edge)
      ) {
        const scoreM =
          distanceM + computeOffsetM(graph, projection, waypoint.heading);
        snaps.push({
          graph,
          edge,
          distanceM,
          fraction,
          bearing,
          isLeft,
          scoreM,
        });
      }
    }
  }
  return snaps
    .filter(snap => snap.scoreM <= radiusM)
    .sort((first, second) => first.scoreM - second.scoreM);
}

/** The other directed edges that leave the junction at which `snap` lies. Empty between junctions. */
function listJunctionExits({
  graph: { cell },
  edge,
  fraction,
}: Snap): number[] {
  if (
    (Math.min(fraction, 1 - fraction) * cell.lengthsDm[edge]) / 10 >
    JUNCTION_RADIUS_M
  ) {
    return [];
  }
  const node = cell.startNodes[2 * edge + Math.round(fraction)];
  const exits = Array.from(
    cell.exits.subarray(cell.firstExits[node], cell.firstExits[node + 1]),
  );
  return exits.length > 2
    ? exits.filter(exit => cell.getOriginal(exit) >> 1 !== edge)
    : [];
}

function listPositions(
  graph: CellGraph,
  directedEdges: number[],
  getFraction: (directedEdge: number) => number,
): EdgePosition[] {
  return directedEdges
    .map(directedEdge => ({
      graph,
      vertex: graph.vertices[directedEdge],
      fraction: getFraction(directedEdge),
    }))
    .filter(({ vertex }) => vertex !== NO_VERTEX);
}

function listPositionsAlong(
  { graph, fraction }: Snap,
  edges: number[],
): EdgePosition[] {
  return listPositions(
    graph,
    edges.flatMap(edge => [2 * edge, 2 * edge + 1]),
    directedEdge => (directedEdge & 1 ? 1 - fraction : fraction),
  );
}

function createDeparture(
  { graph, vertex, fraction }: EdgePosition,
  isReversal: boolean,
  model: CostModel,
): Departure {
  return {
    graph,
    vertex,
    fraction,
    isReversal,
    penalty: isReversal ? model.reversalPenaltyS * COST_PER_SECOND : 0,
  };
}

export function listDepartures(
  snap: Snap,
  heading: number | undefined,
  model: CostModel,
): Departure[] {
  const { graph } = snap;
  // With a heading the traveller is on one road, and the turn restrictions from that road apply.
  const exits =
    heading === undefined
      ? listJunctionExits(snap).filter(
          exit => exit === graph.cell.getOriginal(exit),
        )
      : [];
  return [
    ...listPositionsAlong(snap, [snap.edge]),
    ...listPositions(graph, exits, () => 0),
  ].map(position =>
    createDeparture(
      position,
      heading !== undefined &&
        getHeadingError(snap, graph.directedEdges[position.vertex], heading) >
          90,
      model,
    ),
  );
}

export function listArrivals(snap: Snap): EdgePosition[] {
  const edges = [snap.edge];
  snap.graph.cell.originalsByCopy.forEach((original, copy) => {
    if (original === snap.edge) {
      edges.push(copy);
    }
  });
  const entries = listJunctionExits(snap).map(exit => exit ^ 1);
  return [
    ...listPositionsAlong(snap, edges),
    ...listPositions(snap.graph, entries, () => 1),
  ];
}

/** The ways to leave a stop: onwards, or back along the same road. */
export function listDeparturesAfter(
  arrival: EdgePosition,
  model: CostModel,
): Departure[] {
  const { graph, vertex, fraction } = arrival;
  const reversals = listPositions(
    graph,
    [graph.cell.getOriginal(graph.directedEdges[vertex]) ^ 1],
    () => 1 - fraction,
  );
  return [
    createDeparture(arrival, false, model),
    ...reversals.map(position => createDeparture(position, true, model)),
  ];
}
