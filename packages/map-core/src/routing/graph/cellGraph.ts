/**
 * Turns a cell into the weighted graph that one cost model searches. A vertex is a directed edge
 * that the mode may use, and an arc is a permitted turn. An arc's cost is the cost of the turn plus
 * that of the edge it leads onto. The search therefore knows nothing of roads or restrictions.
 */
import {
  Access,
  COST_FACTOR_UNIT,
  ROAD_ROW_SIZE,
  RoadField,
} from '../cell/format';
import type { Border, RoadCell } from '../cell/RoadCell';
import {
  AVOIDED_COST_FACTOR,
  getCostPerM,
  getZones,
  Zone,
  type CostModel,
} from './costModel';
import type { LandmarkTable } from './landmarkTable';
import { buildArcs, type Arcs } from './turnArcs';

export const NO_VERTEX = -1;

export interface Vertices {
  /** By directed edge, or NO_VERTEX. */
  vertices: Int32Array;
  /** By vertex. Vertices are ordered by the node at which they end. */
  directedEdges: Int32Array;
  edgeCosts: Int32Array;
}

export interface CellGraph extends Vertices, Arcs {
  cell: RoadCell;
  vertexCount: number;
  landmarks: LandmarkTable | null;
}

/** What each row of `cell.roads` means to one cost model. */
export interface RoadCosts {
  /** 0 for a direction that the mode may not use. */
  costsPerDm: Float64Array;
  zones: Uint8Array;
  roadClasses: Uint8Array;
  flags: Uint16Array;
}

function computeRoadCosts({ roads }: RoadCell, model: CostModel): RoadCosts {
  const rowCount = roads.length / ROAD_ROW_SIZE;
  const costsPerDm = new Float64Array(rowCount);
  const zones = new Uint8Array(rowCount);
  const roadClasses = new Uint8Array(rowCount);
  const flags = new Uint16Array(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const offset = row * ROAD_ROW_SIZE;
    const modeOffset = offset + model.modeIndex;
    const access = roads[modeOffset + RoadField.Access];
    roadClasses[row] = roads[offset + RoadField.RoadClass];
    flags[row] =
      roads[offset + RoadField.FlagsLow] |
      (roads[offset + RoadField.FlagsHigh] << 8);
    if (access !== Access.None) {
      zones[row] = getZones(model, roadClasses[row], flags[row], access);
      const costFactor =
        roads[modeOffset + RoadField.CostFactor] / COST_FACTOR_UNIT;
      const costPerM = Math.max(
        model.minimumCostPerM,
        getCostPerM(roads[modeOffset + RoadField.Speed]) * costFactor,
      );
      costsPerDm[row] =
        (costPerM / 10) * (zones[row] & Zone.Avoided ? AVOIDED_COST_FACTOR : 1);
    }
  }
  return { costsPerDm, zones, roadClasses, flags };
}

function numberVertices(cell: RoadCell, { costsPerDm }: RoadCosts): Vertices {
  const { exits, edgeRoads, lengthsDm } = cell;
  const directedEdgeCount = exits.length;
  const vertices = new Int32Array(directedEdgeCount).fill(NO_VERTEX);
  const directedEdges = new Int32Array(directedEdgeCount);
  const edgeCosts = new Int32Array(directedEdgeCount);
  let vertexCount = 0;
  for (let index = 0; index < directedEdgeCount; index++) {
    const directedEdge = exits[index] ^ 1;
    const costPerDm =
      costsPerDm[2 * edgeRoads[directedEdge >> 1] + (directedEdge & 1)];
    if (costPerDm > 0) {
      vertices[directedEdge] = vertexCount;
      directedEdges[vertexCount] = directedEdge;
      // The array truncates, so adding 1 rounds up.
      edgeCosts[vertexCount++] = costPerDm * lengthsDm[directedEdge >> 1] + 1;
    }
  }
  return {
    vertices,
    directedEdges: directedEdges.slice(0, vertexCount),
    edgeCosts: edgeCosts.slice(0, vertexCount),
  };
}

export function buildCellGraph(
  cell: RoadCell,
  model: CostModel,
  landmarks: LandmarkTable | null = null,
): CellGraph {
  const roadCosts = computeRoadCosts(cell, model);
  const { vertices, directedEdges, edgeCosts } = numberVertices(
    cell,
    roadCosts,
  );
  const { firstArcs, arcTargets, arcCosts, arcDelays } = buildArcs(
    cell,
    model,
    roadCosts,
    {
      vertices,
      directedEdges,
      edgeCosts,
    },
  );
  return {
    cell,
    vertexCount: directedEdges.length,
    vertices,
    directedEdges,
    edgeCosts,
    firstArcs,
    arcTargets,
    arcCosts,
    arcDelays,
    landmarks,
  };
}

/** The border at which `vertex` ends. Such a vertex has no arcs. */
export function findExitBorder(
  { cell, directedEdges }: CellGraph,
  vertex: number,
): Border | undefined {
  return cell.bordersByNode.get(cell.startNodes[directedEdges[vertex] ^ 1]);
}

/** The vertex of `neighbour` that continues from `border`. Cells from different imports may lack it. */
export function findEntryVertex(neighbour: CellGraph, border: Border): number {
  const counterpart = neighbour.cell.bordersByKey.get(border.key);
  return counterpart
    ? neighbour.vertices[counterpart.directedEdge ^ 1]
    : NO_VERTEX;
}

/** The index of the arc from `from` to `to`, or -1. */
export function findArc(
  { firstArcs, arcTargets }: CellGraph,
  from: number,
  to: number,
): number {
  for (let arc = firstArcs[from]; arc < firstArcs[from + 1]; arc++) {
    if (arcTargets[arc] === to) {
      return arc;
    }
  }
  return -1;
}
