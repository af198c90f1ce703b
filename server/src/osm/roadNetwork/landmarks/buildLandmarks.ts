/**
 * Computes the landmark tables of one mode; see `landmarkTable.ts` in map-core.
 *
 * Every sizeable component of the network gets its own landmarks, spread as far apart as possible.
 * No path joins two components, so one search serves the n-th landmark of all of them.
 */
import {
  BEARING_STEP_COUNT,
  buildCellGraph,
  encodeLandmarkTable,
  getCostModel,
  getLngScale,
  groupIndexesByValue,
  type CellGraph,
  type CostModel,
  type RoadCell,
  type TravelMode,
} from '@okolo/map-core/routing';
import {
  computeCosts,
  createFlatGraph,
  findComponentRoots,
  listArcs,
  UNREACHED,
  type Arcs,
  type FlatGraph,
} from './flatGraph';

const LANDMARK_COUNTS: Record<TravelMode, number> = {
  car: 24,
  motorbike: 24,
  bicycle: 10,
  foot: 16,
};
const HUB_POSITIONS = [0.3, 0.5, 0.7];
/** A search exhausts a smaller component quickly without landmarks. */
const MINIMUM_COMPONENT_SIZE = 100;
const MAXIMUM_VALUE = 0xffff;
/** The table's range relative to the longest round trip from a hub. Larger costs saturate, which only weakens the bound. */
const RANGE_FACTOR = 2;

/**
 * Lower costs still give lower bounds. With free U-turns the bounds are tighter, because
 * they no longer depend on whether a destination's road happens to face the landmark.
 */
function createLandmarkModel(mode: TravelMode): CostModel {
  const model = getCostModel(mode);
  return {
    ...model,
    reversesAtJunctions: true,
    turnPenalties: model.turnPenalties.with(BEARING_STEP_COUNT / 2, 0),
  };
}

/** `lat, lng` pairs by vertex. */
function listVertexCoordinates(
  graphs: CellGraph[],
  vertexCount: number,
): Int32Array {
  const coordinates = new Int32Array(2 * vertexCount);
  let offset = 0;
  for (const { cell, directedEdges } of graphs) {
    for (const directedEdge of directedEdges) {
      const node = cell.startNodes[directedEdge ^ 1];
      coordinates[offset++] = cell.nodeCoordinates[2 * node];
      coordinates[offset++] = cell.nodeCoordinates[2 * node + 1];
    }
  }
  return coordinates;
}

/** The vertices of each component that is large enough to need landmarks. */
function listLargeComponents(arcs: Arcs, vertexCount: number): Int32Array[] {
  const [starts, members] = groupIndexesByValue(
    findComponentRoots(arcs, vertexCount),
    vertexCount,
  );
  const components: Int32Array[] = [];
  for (let root = 0; root < vertexCount; root++) {
    if (starts[root + 1] - starts[root] >= MINIMUM_COMPONENT_SIZE) {
      components.push(members.subarray(starts[root], starts[root + 1]));
    }
  }
  return components;
}

/** Farthest-point sampling: each landmark is the candidate that lies furthest from those before it. */
function selectLandmarks(
  candidates: Int32Array,
  coordinates: Int32Array,
  landmarkCount: number,
): number[] {
  const lngScale = getLngScale(coordinates[2 * candidates[0]]);
  const squaredDistances = new Float64Array(candidates.length).fill(Infinity);
  const findFurthest = (latest: number): number => {
    let furthest = 0;
    for (let index = 0; index < candidates.length; index++) {
      const north =
        coordinates[2 * candidates[index]] - coordinates[2 * latest];
      const east =
        (coordinates[2 * candidates[index] + 1] - coordinates[2 * latest + 1]) *
        lngScale;
      squaredDistances[index] = Math.min(
        squaredDistances[index],
        north * north + east * east,
      );
      furthest =
        squaredDistances[index] > squaredDistances[furthest] ? index : furthest;
    }
    return candidates[furthest];
  };
  const landmarks = [findFurthest(candidates[0])];
  squaredDistances.fill(Infinity);
  while (landmarks.length < landmarkCount) {
    landmarks.push(findFurthest(landmarks[landmarks.length - 1]));
  }
  return landmarks;
}

/** By vertex, the cost of the round trip from a hub of its component, or at least UNREACHED. */
function computeRoundTripCosts(
  forward: FlatGraph,
  backward: FlatGraph,
  components: Int32Array[],
): Int32Array {
  // Several hubs, since any one vertex may lie on a one-way stub.
  const hubs = components.flatMap(vertices =>
    HUB_POSITIONS.map(
      position => vertices[Math.floor(position * vertices.length)],
    ),
  );
  const costsTo = computeCosts(backward, hubs);
  return computeCosts(forward, hubs).map(
    (costFrom, vertex) => costFrom + costsTo[vertex],
  );
}

/** Returns the encoded table of each of `cells`, in their order. */
export function buildLandmarks(
  cells: RoadCell[],
  mode: TravelMode,
): Uint8Array[] {
  const model = createLandmarkModel(mode);
  const graphs = cells.map(cell => buildCellGraph(cell, model));
  const vertexCount = graphs.reduce(
    (count, graph) => count + graph.vertexCount,
    0,
  );
  const arcs = listArcs(graphs);
  const forward = createFlatGraph(arcs, vertexCount);
  const backward = createFlatGraph(
    { ...arcs, tails: arcs.heads, heads: arcs.tails },
    vertexCount,
  );
  const components = listLargeComponents(arcs, vertexCount);

  // A landmark is useful only if it can be both reached and left.
  const roundTripCosts = computeRoundTripCosts(forward, backward, components);
  const coordinates = listVertexCoordinates(graphs, vertexCount);
  const landmarkCount = LANDMARK_COUNTS[mode];
  const landmarks = components.map(vertices =>
    selectLandmarks(
      vertices.filter(vertex => roundTripCosts[vertex] < UNREACHED),
      coordinates,
      landmarkCount,
    ),
  );

  const range =
    RANGE_FACTOR *
    roundTripCosts.reduce(
      (maximum, cost) => (cost < UNREACHED ? Math.max(maximum, cost) : maximum),
      1,
    );
  const costPerUnit = Math.ceil(range / MAXIMUM_VALUE);
  const columnCount = 2 * landmarkCount;
  const potentials = new Uint16Array(vertexCount * columnCount);
  for (let index = 0; index < landmarkCount; index++) {
    const sources = landmarks.map(
      componentLandmarks => componentLandmarks[index],
    );
    const costsFrom = computeCosts(forward, sources);
    const costsTo = computeCosts(backward, sources);
    for (
      let vertex = 0, offset = 2 * index;
      vertex < vertexCount;
      vertex++, offset += columnCount
    ) {
      potentials[offset] = Math.min(
        MAXIMUM_VALUE,
        costsFrom[vertex] / costPerUnit,
      );
      potentials[offset + 1] = Math.max(
        0,
        MAXIMUM_VALUE - costsTo[vertex] / costPerUnit,
      );
    }
  }

  // Small components share the id 0. Sharing an id costs time, but never a route.
  const componentIds = new Uint16Array(vertexCount);
  components.forEach((vertices, index) =>
    vertices.forEach(
      vertex => (componentIds[vertex] = 1 + (index % MAXIMUM_VALUE)),
    ),
  );

  let end = 0;
  return graphs.map(graph => {
    const start = end;
    end += graph.vertexCount;
    return encodeLandmarkTable({
      columnCount,
      costPerUnit,
      components: componentIds.subarray(start, end),
      potentials: potentials.subarray(start * columnCount, end * columnCount),
    });
  });
}
