import {
  BucketQueue,
  findEntryVertex,
  findExitBorder,
  groupIndexesByValue,
  NO_VERTEX,
  type CellGraph,
} from '@okolo/map-core/routing';

export const UNREACHED = 2 ** 30 - 1;

export interface Arcs {
  tails: Int32Array;
  heads: Int32Array;
  costs: Int32Array;
}

/** The arcs of vertex `v` are `firstArcs[v]` to `firstArcs[v + 1] - 1`. */
export interface FlatGraph {
  firstArcs: Int32Array;
  heads: Int32Array;
  costs: Int32Array;
}

/** Lists the arcs within and between cells. Vertices are numbered through all `graphs` in order. */
export function listArcs(graphs: CellGraph[]): Arcs {
  const cells = new Map<number, { graph: CellGraph; firstVertex: number }>();
  let vertexCount = 0;
  let capacity = 0;
  for (const graph of graphs) {
    cells.set(graph.cell.id, { graph, firstVertex: vertexCount });
    vertexCount += graph.vertexCount;
    capacity += graph.arcTargets.length + graph.cell.bordersByNode.size;
  }
  const [tails, heads, costs] = [0, 1, 2].map(() => new Int32Array(capacity));
  let arcCount = 0;
  const addArc = (tail: number, head: number, cost: number): void => {
    tails[arcCount] = tail;
    heads[arcCount] = head;
    costs[arcCount++] = cost;
  };
  for (const { graph, firstVertex } of cells.values()) {
    for (let vertex = 0; vertex < graph.vertexCount; vertex++) {
      for (
        let arc = graph.firstArcs[vertex];
        arc < graph.firstArcs[vertex + 1];
        arc++
      ) {
        addArc(
          firstVertex + vertex,
          firstVertex + graph.arcTargets[arc],
          graph.arcCosts[arc],
        );
      }
      const border = findExitBorder(graph, vertex);
      const neighbour = border && cells.get(border.neighbourId);
      const entry = neighbour
        ? findEntryVertex(neighbour.graph, border)
        : NO_VERTEX;
      if (neighbour && entry !== NO_VERTEX) {
        addArc(
          firstVertex + vertex,
          neighbour.firstVertex + entry,
          neighbour.graph.edgeCosts[entry],
        );
      }
    }
  }
  return {
    tails: tails.subarray(0, arcCount),
    heads: heads.subarray(0, arcCount),
    costs: costs.subarray(0, arcCount),
  };
}

export function createFlatGraph(
  { tails, heads, costs }: Arcs,
  vertexCount: number,
): FlatGraph {
  const [firstArcs, arcs] = groupIndexesByValue(tails, vertexCount);
  return {
    firstArcs,
    heads: arcs.map(arc => heads[arc]),
    costs: arcs.map(arc => costs[arc]),
  };
}

/** By vertex, the lowest vertex that is connected with it when directions are ignored (union-find). */
export function findComponentRoots(
  { tails, heads }: Arcs,
  vertexCount: number,
): Int32Array {
  const parents = new Int32Array(vertexCount).map((_, vertex) => vertex);
  const findRoot = (start: number): number => {
    let vertex = start;
    while (parents[vertex] !== vertex) {
      parents[vertex] = parents[parents[vertex]];
      vertex = parents[vertex];
    }
    return vertex;
  };
  tails.forEach((tail, arc) => {
    const tailRoot = findRoot(tail);
    const headRoot = findRoot(heads[arc]);
    parents[Math.max(tailRoot, headRoot)] = Math.min(tailRoot, headRoot);
  });
  return parents.map((_, vertex) => findRoot(vertex));
}

/** By vertex, the cost from the nearest of `sources`, or UNREACHED. */
export function computeCosts(
  { firstArcs, heads, costs: arcCosts }: FlatGraph,
  sources: number[],
): Int32Array {
  const costs = new Int32Array(firstArcs.length - 1).fill(UNREACHED);
  const queue = new BucketQueue();
  for (const source of sources) {
    costs[source] = 0;
    queue.push(source, 0, 0);
  }
  for (let vertex = queue.pop(); vertex >= 0; vertex = queue.pop()) {
    if (queue.poppedCost !== costs[vertex]) {
      continue;
    }
    for (let arc = firstArcs[vertex]; arc < firstArcs[vertex + 1]; arc++) {
      const cost = costs[vertex] + arcCosts[arc];
      if (cost < costs[heads[arc]]) {
        costs[heads[arc]] = cost;
        queue.push(heads[arc], cost, cost);
      }
    }
  }
  return costs;
}
