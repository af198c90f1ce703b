import { getLngScale, METRES_PER_UNIT } from '../cell/CellGeometry';
import type { CellGraph } from '../graph/cellGraph';
import type { CostModel } from '../graph/costModel';
import type { CellVertex } from '../graph/RoadGraph';

/** A vertex from whose end the destination is reached for `remainingCost`. */
export interface Goal extends CellVertex {
  remainingCost: number;
}

/** Returns a lower bound of the cost from the end of `vertex` to the destination. */
export type CostEstimator = (vertex: number) => number;
export type Heuristic = (graph: CellGraph) => CostEstimator;

// Keeps the flat-earth distance below the distance on the sphere.
const DISTANCE_SAFETY_FACTOR = 0.995;
const CELL_HEIGHT_UNITS = 4400;
const ACTIVE_COLUMN_COUNT = 8;

export function createStraightLineHeuristic(
  goals: Goal[],
  model: CostModel,
): Heuristic {
  const points = goals.map(({ graph: { cell, directedEdges }, vertex }) => {
    const node = cell.startNodes[directedEdges[vertex] ^ 1];
    return cell.nodeCoordinates.subarray(2 * node, 2 * node + 2);
  });
  const [goalLat, goalLng] = points[0];
  const costPerUnit =
    model.minimumCostPerM * METRES_PER_UNIT * DISTANCE_SAFETY_FACTOR;
  // Distances are measured to the first goal, and another goal may be nearer by this much.
  const offset = Math.min(
    ...points.map(
      ([lat, lng], index) =>
        goals[index].remainingCost -
        Math.hypot(lat - goalLat, lng - goalLng) * costPerUnit,
    ),
  );
  return ({ cell: { startNodes, nodeCoordinates }, directedEdges }) => {
    const lngScale = getLngScale(
      Math.max(Math.abs(goalLat), Math.abs(nodeCoordinates[0])) +
        CELL_HEIGHT_UNITS,
    );
    const { sqrt } = Math;
    return vertex => {
      const index = 2 * startNodes[directedEdges[vertex] ^ 1];
      const north = nodeCoordinates[index] - goalLat;
      const east = (nodeCoordinates[index + 1] - goalLng) * lngScale;
      const estimate =
        (sqrt(north * north + east * east) * costPerUnit + offset) | 0;
      return estimate > 0 ? estimate : 0;
    };
  };
}

/**
 * Every graph must have landmarks. Only the columns with the highest bounds at `origin` are read,
 * since the others seldom win anywhere on the way.
 */
export function createLandmarkHeuristic(
  origin: CellVertex,
  goals: Goal[],
): Heuristic {
  const { columnCount, costPerUnit } = origin.graph.landmarks!;
  const getPotential = (
    { graph, vertex }: CellVertex,
    column: number,
  ): number => graph.landmarks!.potentials[vertex * columnCount + column];
  const rankedColumns: {
    column: number;
    goalPotential: number;
    bound: number;
  }[] = [];
  for (let column = 0; column < columnCount; column++) {
    let goalPotential = Infinity;
    for (const goal of goals) {
      // Subtracting 1 covers the rounding of the potentials.
      goalPotential = Math.min(
        goalPotential,
        getPotential(goal, column) +
          Math.floor(goal.remainingCost / costPerUnit) -
          1,
      );
    }
    rankedColumns.push({
      column,
      goalPotential,
      bound: goalPotential - getPotential(origin, column),
    });
  }
  rankedColumns.sort((first, second) => second.bound - first.bound);
  const active = rankedColumns.slice(0, ACTIVE_COLUMN_COUNT);
  const columns = new Int32Array(active.map(({ column }) => column));
  const goalPotentials = new Int32Array(
    active.map(({ goalPotential }) => goalPotential),
  );

  return graph => {
    const { potentials } = graph.landmarks!;
    return vertex => {
      const rowStart = vertex * columnCount;
      let bound = 0;
      for (let index = 0; index < columns.length; index++) {
        bound = Math.max(
          bound,
          goalPotentials[index] - potentials[rowStart + columns[index]],
        );
      }
      return bound * costPerUnit;
    };
  };
}
