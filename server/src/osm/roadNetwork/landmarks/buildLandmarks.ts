/**
 * Computes the landmark tables of one mode; see `landmarkTable.ts` in map-core.
 *
 * Every sizeable component of the network gets its own landmarks, spread around its rim. A landmark
 * is a group of vertices, so that it stays useful when some of them lie on a one-way stub. No path
 * joins two components, so one search serves the n-th landmark of all of them.
 */
import {
  buildCellGraph,
  encodeLandmarkTable,
  getCostModel,
  getLngScale,
  groupIndexesByValue,
  type CellGraph,
  type RoadCell,
  type TravelMode,
} from '@okolo/map-core/routing';
import {
  computeCosts,
  createFlatGraph,
  findComponentRoots,
  listArcs,
  UNREACHED,
} from './flatGraph';

const LANDMARK_COUNTS: Record<TravelMode, number> = {
  car: 12,
  motorbike: 12,
  bicycle: 8,
  foot: 8,
};
const VERTICES_PER_LANDMARK = 60;
/** A search exhausts a smaller component quickly without landmarks. */
const MINIMUM_COMPONENT_SIZE = 100;
const MAXIMUM_VALUE = 0xffff;
/** Leaves room for landmarks that lie further out than the first. Larger costs saturate, which only weakens the bound. */
const RANGE_FACTOR = 2;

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

/** Divides a component into equal sectors around its centre, and takes the outermost vertices of each. */
function selectLandmarks(
  vertices: Int32Array,
  coordinates: Int32Array,
  landmarkCount: number,
): number[][] {
  const [centreLat, centreLng] = [0, 1].map(
    axis =>
      vertices.reduce(
        (sum, vertex) => sum + coordinates[2 * vertex + axis],
        0,
      ) / vertices.length,
  );
  const lngScale = getLngScale(centreLat);
  const sectors = Array.from(
    { length: landmarkCount },
    () => [] as { vertex: number; radius: number }[],
  );
  for (const vertex of vertices) {
    const north = coordinates[2 * vertex] - centreLat;
    const east = (coordinates[2 * vertex + 1] - centreLng) * lngScale;
    const sector =
      Math.floor(
        (Math.atan2(east, north) / (2 * Math.PI) + 0.5) * landmarkCount,
      ) % landmarkCount;
    sectors[sector].push({
      vertex,
      radius: Math.round(Math.sqrt(east * east + north * north)),
    });
  }
  return sectors.map(sector => {
    const radii = Int32Array.from(sector, ({ radius }) => radius).sort();
    const minimumRadius =
      radii[
        radii.length -
          Math.min(VERTICES_PER_LANDMARK, Math.ceil(radii.length / 20))
      ];
    return sector
      .filter(({ radius }) => radius >= minimumRadius)
      .map(({ vertex }) => vertex);
  });
}

/** Returns the encoded table of each of `cells`, in their order. */
export function buildLandmarks(
  cells: RoadCell[],
  mode: TravelMode,
): Uint8Array[] {
  const graphs = cells.map(cell => buildCellGraph(cell, getCostModel(mode)));
  const vertexCount = graphs.reduce(
    (count, graph) => count + graph.vertexCount,
    0,
  );
  const arcs = listArcs(graphs);
  const coordinates = listVertexCoordinates(graphs, vertexCount);

  const landmarks = Array.from(
    { length: LANDMARK_COUNTS[mode] },
    () => [] as number[],
  );
  // Small components share the value 0.
  const components = new Uint16Array(vertexCount);
  const [starts, members] = groupIndexesByValue(
    findComponentRoots(arcs, vertexCount),
    vertexCount,
  );
  for (let root = 0, componentCount = 0; root < vertexCount; root++) {
    if (starts[root + 1] - starts[root] >= MINIMUM_COMPONENT_SIZE) {
      const vertices = members.subarray(starts[root], starts[root + 1]);
      const component = 1 + (componentCount++ % MAXIMUM_VALUE);
      vertices.forEach(vertex => (components[vertex] = component));
      selectLandmarks(vertices, coordinates, landmarks.length).forEach(
        (group, index) => landmarks[index].push(...group),
      );
    }
  }

  const forward = createFlatGraph(arcs, vertexCount);
  const backward = createFlatGraph(
    { ...arcs, tails: arcs.heads, heads: arcs.tails },
    vertexCount,
  );
  const rimCosts = computeCosts(
    forward,
    landmarks.slice(0, landmarks.length / 2).flat(),
  );
  const range =
    RANGE_FACTOR *
    rimCosts.reduce(
      (maximum, cost) => (cost < UNREACHED ? Math.max(maximum, cost) : maximum),
      1,
    );
  const costPerUnit = Math.ceil(range / MAXIMUM_VALUE);
  const columnCount = 2 * landmarks.length;
  const potentials = new Uint16Array(vertexCount * columnCount);
  landmarks.forEach((group, index) => {
    const costsFrom = computeCosts(forward, group);
    const costsTo = computeCosts(backward, group);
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
  });

  let end = 0;
  return graphs.map(graph => {
    const start = end;
    end += graph.vertexCount;
    return encodeLandmarkTable({
      columnCount,
      costPerUnit,
      components: components.subarray(start, end),
      potentials: potentials.subarray(start * columnCount, end * columnCount),
    });
  });
}
