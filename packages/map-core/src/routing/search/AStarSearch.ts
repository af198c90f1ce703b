/**
 * A* over the graphs of many cells. When the search first enters a cell, it reserves one label for
 * each of the cell's vertices in arrays that span all cells. `expandLabels` is the synchronous hot
 * loop; `run` calls it repeatedly, and between calls loads cells and yields to other work.
 *
 * Ties go to the lower parent and the earlier goal, so every heuristic gives the same path.
 */
import type { Border } from '../cell/RoadCell';
import {
  findEntryVertex,
  findExitBorder,
  NO_VERTEX,
  type CellGraph,
} from '../graph/cellGraph';
import type { CellVertex, RoadGraph } from '../graph/RoadGraph';
import { BucketQueue, ensureLength } from './BucketQueue';
import type { CostEstimator, Goal, Heuristic } from './heuristics';

const UNREACHED = 2 ** 30 - 1;
const NO_LABEL = -1;
const EXPANSIONS_PER_BATCH = 2000;

/** A vertex whose end is reached from the origin for `cost`. */
export interface Source extends CellVertex {
  cost: number;
}

/** Extra costs by cell id and vertex, paid on leaving the vertex. */
export type Surcharges = Map<number, Map<number, number>>;

export interface SearchQuery {
  sources: Source[];
  goals: Goal[];
  heuristic: Heuristic;
  /** Only a cheaper path is returned. */
  costLimit?: number;
  surcharges?: Surcharges;
}

export interface SearchResult {
  /** From a source to the goal. */
  vertices: CellVertex[];
  goalIndex: number;
}

interface VisitedCell {
  graph: CellGraph;
  firstLabel: number;
  estimateCost: CostEstimator;
  goalsByVertex: Map<number, Goal> | undefined;
  surchargesByVertex: Map<number, number> | undefined;
}

/** An instance runs one query at a time, and reuses its arrays for the next. */
export class AStarSearch {
  private readonly queue = new BucketQueue();
  private costs: Int32Array = new Int32Array(0);
  private parents: Int32Array = new Int32Array(0);
  /** By label: an index in `cells`. */
  private cellIndexes: Int32Array = new Int32Array(0);
  private labelCount = 0;
  private cells: VisitedCell[] = [];
  private readonly cellsById = new Map<number, VisitedCell>();
  private bestCost = UNREACHED;
  private best: { goalIndex: number; label: number } | null = null;
  private goals: Goal[] = [];
  /** Set when `expandLabels` stopped at the border of a cell that the search has not entered. */
  private pendingCrossing: {
    border: Border;
    label: number;
    cost: number;
  } | null = null;

  async run(
    roadGraph: RoadGraph,
    query: SearchQuery,
  ): Promise<SearchResult | null> {
    this.bestCost = query.costLimit ?? UNREACHED;
    this.goals = query.goals;
    for (const { graph, vertex, cost } of query.sources) {
      this.relax(this.visitCell(graph, query), vertex, cost, NO_LABEL);
    }
    while (this.expandLabels()) {
      const crossing = this.pendingCrossing;
      this.pendingCrossing = null;
      if (!crossing) {
        await roadGraph.yieldIfDue();
        continue;
      }
      const neighbour = await roadGraph.loadNeighbour(crossing.border);
      if (neighbour) {
        this.crossBorder(
          this.visitCell(neighbour, query),
          crossing.border,
          crossing.cost,
          crossing.label,
        );
      }
    }
    const result = this.best && {
      vertices: this.tracePath(this.best.label),
      goalIndex: this.best.goalIndex,
    };
    this.clear();
    return result;
  }

  private clear(): void {
    this.queue.clear();
    this.cells = [];
    this.cellsById.clear();
    this.labelCount = 0;
    this.best = null;
    this.goals = [];
  }

  private visitCell(
    graph: CellGraph,
    { goals, heuristic, surcharges }: SearchQuery,
  ): VisitedCell {
    const visited = this.cellsById.get(graph.cell.id);
    if (visited) {
      return visited;
    }
    const firstLabel = this.labelCount;
    this.labelCount += graph.vertexCount;
    this.costs = ensureLength(this.costs, this.labelCount).fill(
      UNREACHED,
      firstLabel,
      this.labelCount,
    );
    this.cellIndexes = ensureLength(this.cellIndexes, this.labelCount);
    this.parents = ensureLength(this.parents, this.labelCount);
    this.cellIndexes.fill(this.cells.length, firstLabel, this.labelCount);
    // The cheapest of several goals on one vertex comes last, and so stays in the map.
    const cellGoals = goals
      .filter(goal => goal.graph === graph)
      .sort((first, second) => second.remainingCost - first.remainingCost);
    const cell = {
      graph,
      firstLabel,
      estimateCost: heuristic(graph),
      goalsByVertex:
        cellGoals.length > 0
          ? new Map(cellGoals.map(goal => [goal.vertex, goal]))
          : undefined,
      surchargesByVertex: surcharges?.get(graph.cell.id),
    };
    this.cells.push(cell);
    this.cellsById.set(graph.cell.id, cell);
    return cell;
  }

  /** Many vertices have one arc, and are passed through without queueing. */
  private relax(
    cell: VisitedCell,
    firstVertex: number,
    firstCost: number,
    firstParent: number,
  ): void {
    const { costs, parents } = this;
    const { firstArcs, arcTargets, arcCosts } = cell.graph;
    let vertex = firstVertex;
    let cost = firstCost;
    let parent = firstParent;
    let label = cell.firstLabel + vertex;
    while (cost < costs[label]) {
      costs[label] = cost;
      parents[label] = parent;
      const arc = firstArcs[vertex];
      if (
        firstArcs[vertex + 1] !== arc + 1 ||
        cell.goalsByVertex?.has(vertex)
      ) {
        this.queue.push(label, cost, cost + cell.estimateCost(vertex));
        return;
      }
      cost += arcCosts[arc] + (cell.surchargesByVertex?.get(vertex) ?? 0);
      vertex = arcTargets[arc];
      parent = label;
      label = cell.firstLabel + vertex;
    }
    if (cost === costs[label] && parent < parents[label]) {
      parents[label] = parent;
    }
  }

  private crossBorder(
    neighbour: VisitedCell,
    border: Border,
    cost: number,
    parent: number,
  ): void {
    const vertex = findEntryVertex(neighbour.graph, border);
    if (vertex !== NO_VERTEX) {
      this.relax(
        neighbour,
        vertex,
        cost + neighbour.graph.edgeCosts[vertex],
        parent,
      );
    }
  }

  private reachGoal(goal: Goal, cost: number, label: number): void {
    const goalIndex = this.goals.indexOf(goal);
    if (
      cost < this.bestCost ||
      (cost === this.bestCost && this.best && goalIndex < this.best.goalIndex)
    ) {
      this.bestCost = cost;
      this.best = { goalIndex, label };
    }
  }

  /** Returns false when the search has finished. */
  private expandLabels(): boolean {
    const { queue, costs, cells, cellIndexes } = this;
    for (let count = 0; count < EXPANSIONS_PER_BATCH; count++) {
      const label = queue.pop();
      if (label === NO_LABEL || queue.minimumKey > this.bestCost) {
        return false;
      }
      let cost = costs[label];
      if (cost !== queue.poppedCost) {
        continue;
      }
      const cell = cells[cellIndexes[label]];
      const { graph, firstLabel, goalsByVertex, surchargesByVertex } = cell;
      const vertex = label - firstLabel;
      cost += surchargesByVertex?.get(vertex) ?? 0;
      const goal = goalsByVertex?.get(vertex);
      if (goal !== undefined) {
        this.reachGoal(goal, cost + goal.remainingCost, label);
      }

      const { firstArcs, arcTargets, arcCosts } = graph;
      const firstArc = firstArcs[vertex];
      const endArc = firstArcs[vertex + 1];
      for (let arc = firstArc; arc < endArc; arc++) {
        const target = arcTargets[arc];
        const targetCost = cost + arcCosts[arc];
        // Most arcs fail this test, so repeating it here saves most calls.
        if (targetCost <= costs[firstLabel + target]) {
          this.relax(cell, target, targetCost, label);
        }
      }

      const border = firstArc === endArc && findExitBorder(graph, vertex);
      if (border) {
        const neighbour = this.cellsById.get(border.neighbourId);
        if (!neighbour) {
          this.pendingCrossing = { border, label, cost };
          return true;
        }
        this.crossBorder(neighbour, border, cost, label);
      }
    }
    return true;
  }

  private tracePath(lastLabel: number): CellVertex[] {
    const vertices: CellVertex[] = [];
    for (
      let label = lastLabel;
      label !== NO_LABEL;
      label = this.parents[label]
    ) {
      const { graph, firstLabel } = this.cells[this.cellIndexes[label]];
      vertices.push({ graph, vertex: label - firstLabel });
    }
    return vertices.reverse();
  }
}
