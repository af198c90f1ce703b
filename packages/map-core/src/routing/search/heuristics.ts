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

/** Every graph must have landmarks, and the goals must be in one component. */
export function createLandmarkHeuristic(goals: Goal[]): Heuristic {
  const { columnCount, costPerUnit } = goals[0].graph.landmarks!;
  // Subtracting 1 covers the rounding of the potentials.
  const goalPotentials = new Int32Array(columnCount).map((_, column) =>
    goals.reduce(
      (minimum, { graph, vertex, remainingCost }) =>
        Math.min(
          minimum,
          graph.landmarks!.potentials[vertex * columnCount + column] +
            Math.floor(remainingCost / costPerUnit) -
            1,
        ),
      Infinity,
    ),
  );
  return graph => {
    const { potentials } = graph.landmarks!;
    return vertex => {
      const rowStart = vertex * columnCount;
      let bound = 0;
      for (let column = 0; column < columnCount; column++) {
        const difference =
          goalPotentials[column] - potentials[rowStart + column];
        bound = difference > bound ? difference : bound;
      }
      return bound * costPerUnit;
    };
  };
}
