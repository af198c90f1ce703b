import { findArc } from '../graph/cellGraph';
import {
  listAdjacent,
  predecessors,
  type CellVertex,
  type RoadGraph,
} from '../graph/RoadGraph';
import { AStarSearch, type Surcharges } from './AStarSearch';
import {
  createLandmarkHeuristic,
  createStraightLineHeuristic,
  type Goal,
} from './heuristics';

/** A point on a directed edge. */
export interface EdgePosition extends CellVertex {
  /** Share of the edge's length that lies before the point. */
  fraction: number;
}

export interface Departure extends EdgePosition {
  /** Whether the traveller must turn around to leave in this direction. */
  isReversal: boolean;
  penalty: number;
}

export interface Path {
  departure: Departure;
  arrival: EdgePosition;
  /** From the departure's vertex to the arrival's. */
  vertices: CellVertex[];
}

interface ArrivalGoal extends Goal {
  arrival: EdgePosition;
}

// An idle search keeps its arrays, so that the next one allocates nothing.
let idleSearch: AStarSearch | null = null;

function getCostToEdgeEnd({ graph, vertex, fraction }: EdgePosition): number {
  return Math.round(graph.edgeCosts[vertex] * (1 - fraction));
}

function getArcCost(from: CellVertex, to: CellVertex): number {
  return from.graph === to.graph
    ? from.graph.arcCosts[findArc(from.graph, from.vertex, to.vertex)]
    : to.graph.edgeCosts[to.vertex];
}

export function computePathCost({
  departure,
  arrival,
  vertices,
}: Path): number {
  let cost =
    departure.penalty + getCostToEdgeEnd(departure) - getCostToEdgeEnd(arrival);
  for (let index = 1; index < vertices.length; index++) {
    cost += getArcCost(vertices[index - 1], vertices[index]);
  }
  return cost;
}

/** The cheapest path that stays on one edge. */
function findDirectPath(
  departures: Departure[],
  arrivals: EdgePosition[],
): Path | null {
  const paths = departures.flatMap(departure =>
    arrivals
      .filter(
        ({ graph, vertex, fraction }) =>
          graph === departure.graph &&
          vertex === departure.vertex &&
          fraction >= departure.fraction,
      )
      .map(arrival => ({ departure, arrival, vertices: [departure] })),
  );
  return (
    paths.sort(
      (first, second) => computePathCost(first) - computePathCost(second),
    )[0] ?? null
  );
}

/** The search ends on the edge before an arrival, so that a path may leave an edge and return to an earlier point of it. */
async function listGoals(
  roadGraph: RoadGraph,
  arrivals: EdgePosition[],
): Promise<ArrivalGoal[]> {
  const goals: ArrivalGoal[] = [];
  for (const arrival of arrivals) {
    for (const { graph, vertex, arcCost } of await listAdjacent(
      roadGraph,
      predecessors,
      arrival,
    )) {
      goals.push({
        graph,
        vertex,
        remainingCost: arcCost - getCostToEdgeEnd(arrival),
        arrival,
      });
    }
  }
  return goals;
}

function getComponent({ graph, vertex }: CellVertex): number | undefined {
  return graph.landmarks?.components[vertex];
}

/** The cheapest path from any of `departures` to any of `arrivals`, or null. */
export async function findPath(
  roadGraph: RoadGraph,
  departures: Departure[],
  arrivals: EdgePosition[],
  surcharges?: Surcharges,
): Promise<Path | null> {
  const directPath = findDirectPath(departures, arrivals);
  const components = departures.map(getComponent);
  const goals = (await listGoals(roadGraph, arrivals)).filter(goal =>
    components.includes(getComponent(goal)),
  );
  if (goals.length === 0) {
    return directPath;
  }
  const search = idleSearch ?? new AStarSearch();
  idleSearch = null;
  const result = await search.run(roadGraph, {
    sources: departures.map(departure => ({
      graph: departure.graph,
      vertex: departure.vertex,
      cost: departure.penalty + getCostToEdgeEnd(departure),
    })),
    goals,
    heuristic: goals[0].graph.landmarks
      ? createLandmarkHeuristic(departures[0], goals)
      : createStraightLineHeuristic(goals, roadGraph.model),
    costLimit: directPath ? computePathCost(directPath) : undefined,
    surcharges,
  });
  idleSearch = search;
  if (!result) {
    return directPath;
  }
  const [first] = result.vertices;
  const { arrival } = goals[result.goalIndex];
  return {
    departure: departures.find(
      ({ graph, vertex }) => graph === first.graph && vertex === first.vertex,
    )!,
    arrival,
    vertices: [...result.vertices, arrival],
  };
}
