import type { Border } from '../cell/RoadCell';
import { RouteFailureError } from '../routeFailure';
import { getGraphSizeBytes, type CellCache } from './CellCache';
import {
  findArc,
  findEntryVertex,
  findExitBorder,
  NO_VERTEX,
  type CellGraph,
} from './cellGraph';
import type { CostModel } from './costModel';

/** The longest time for which a request keeps the JavaScript thread. */
const TIME_SLICE_MS = 25;
/** A decoded cell and the search's labels take about as much memory again as the cell's graph. */
const BYTES_PER_GRAPH_BYTE = 2;

export interface CellVertex {
  graph: CellGraph;
  vertex: number;
}

/** A vertex next to another, and the cost of the arc between them. */
export interface AdjacentVertex extends CellVertex {
  arcCost: number;
}

/** The part of AbortSignal that the router reads. */
export interface CancellationSignal {
  readonly aborted: boolean;
}

/** Unique across cells. */
export function getVertexKey({ graph, vertex }: CellVertex): number {
  return graph.cell.id * 2 ** 24 + vertex;
}

/** The whole road graph as one request sees it. It loads cells on demand, and holds them until the request ends. */
export class RoadGraph {
  /** Cells into which a road led, and which the source lacks. */
  readonly missingCellIds = new Set<number>();
  private readonly graphsByCellId = new Map<number, CellGraph | null>();
  private sizeBytes = 0;
  private sliceStartMs = Date.now();

  constructor(
    readonly cache: CellCache,
    readonly model: CostModel,
    private readonly capacityBytes: number,
    private readonly signal?: CancellationSignal,
  ) {}

  /** Lets other work run once the time slice is used up, and throws if the request was cancelled. */
  async yieldIfDue(): Promise<void> {
    if (Date.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      this.sliceStartMs = Date.now();
    }
    if (this.signal?.aborted) {
      throw Object.assign(new Error('the route request was cancelled'), {
        name: 'AbortError',
      });
    }
  }

  async loadCellGraph(cellId: number): Promise<CellGraph | null> {
    let graph = this.graphsByCellId.get(cellId);
    if (graph === undefined) {
      await this.yieldIfDue();
      graph = await this.cache.loadGraph(cellId, this.model, () =>
        this.yieldIfDue(),
      );
      this.graphsByCellId.set(cellId, graph);
      this.sizeBytes += graph
        ? getGraphSizeBytes(graph) * BYTES_PER_GRAPH_BYTE
        : 0;
      if (this.sizeBytes > this.capacityBytes) {
        throw new RouteFailureError({ code: 'route_too_long' });
      }
    }
    return graph;
  }

  async loadNeighbour({ neighbourId }: Border): Promise<CellGraph | null> {
    const neighbour = await this.loadCellGraph(neighbourId);
    if (!neighbour) {
      this.missingCellIds.add(neighbourId);
    }
    return neighbour;
  }
}

/** One direction in which to walk the graph, vertex by vertex. The shortest-path search reads the arrays directly. */
export interface Traversal {
  findBorder(from: CellVertex): Border | undefined;
  listWithinCell(from: CellVertex): AdjacentVertex[];
  listAcrossBorder(
    from: CellVertex,
    border: Border,
    neighbour: CellGraph,
  ): AdjacentVertex[];
}

export const successors: Traversal = {
  findBorder: ({ graph, vertex }) => findExitBorder(graph, vertex),
  listWithinCell({ graph, vertex }) {
    const adjacent: AdjacentVertex[] = [];
    for (
      let arc = graph.firstArcs[vertex];
      arc < graph.firstArcs[vertex + 1];
      arc++
    ) {
      adjacent.push({
        graph,
        vertex: graph.arcTargets[arc],
        arcCost: graph.arcCosts[arc],
      });
    }
    return adjacent;
  },
  listAcrossBorder(_from, border, graph) {
    const vertex = findEntryVertex(graph, border);
    return vertex === NO_VERTEX
      ? []
      : [{ graph, vertex, arcCost: graph.edgeCosts[vertex] }];
  },
};

export const predecessors: Traversal = {
  findBorder: ({ graph: { cell, directedEdges }, vertex }) =>
    cell.bordersByNode.get(cell.startNodes[directedEdges[vertex]]),
  listWithinCell({ graph, vertex: target }) {
    const { startNodes, firstExits, exits } = graph.cell;
    const node = startNodes[graph.directedEdges[target]];
    const adjacent: AdjacentVertex[] = [];
    for (let index = firstExits[node]; index < firstExits[node + 1]; index++) {
      const vertex = graph.vertices[exits[index] ^ 1];
      const arc = vertex === NO_VERTEX ? -1 : findArc(graph, vertex, target);
      if (arc >= 0) {
        adjacent.push({ graph, vertex, arcCost: graph.arcCosts[arc] });
      }
    }
    return adjacent;
  },
  listAcrossBorder(from, border, graph) {
    const counterpart = graph.cell.bordersByKey.get(border.key);
    const vertex = counterpart
      ? graph.vertices[counterpart.directedEdge]
      : NO_VERTEX;
    return vertex === NO_VERTEX
      ? []
      : [{ graph, vertex, arcCost: from.graph.edgeCosts[from.vertex] }];
  },
};

export async function listAdjacent(
  roadGraph: RoadGraph,
  traversal: Traversal,
  from: CellVertex,
): Promise<AdjacentVertex[]> {
  const border = traversal.findBorder(from);
  if (!border) {
    return traversal.listWithinCell(from);
  }
  const neighbour = await roadGraph.loadNeighbour(border);
  return neighbour ? traversal.listAcrossBorder(from, border, neighbour) : [];
}
