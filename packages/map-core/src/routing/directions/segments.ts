import { getLngScale } from '../cell/CellGeometry';
import { RoadField, type RoadLabel } from '../cell/format';
import { findArc, type CellGraph } from '../graph/cellGraph';
import {
  COST_PER_SECOND,
  getCostPerM,
  type CostModel,
} from '../graph/costModel';
import type { Path } from '../search/path';

/** The part of one directed edge that a route travels. */
export interface Segment {
  graph: CellGraph;
  directedEdge: number;
  roadClass: number;
  flags: number;
  label: RoadLabel;
  distanceM: number;
  /** Includes the turn at its end. */
  durationS: number;
  /** Indexes of its first and last point in the route's geometry. */
  startIndex: number;
  endIndex: number;
}

/** The part of a line of `lat, lng` pairs between two shares of its length. */
function sliceLine(
  line: number[],
  startFraction: number,
  endFraction: number,
): number[] {
  const lngScale = getLngScale(line[0]);
  const positions = [0];
  for (let offset = 2; offset < line.length; offset += 2) {
    const length = Math.hypot(
      line[offset] - line[offset - 2],
      (line[offset + 1] - line[offset - 1]) * lngScale,
    );
    positions.push(positions[positions.length - 1] + length);
  }
  const interpolatePoint = (position: number): number[] => {
    const index = Math.max(
      1,
      positions.findIndex(candidate => candidate >= position),
    );
    const share =
      (position - positions[index - 1]) /
      (positions[index] - positions[index - 1] || 1);
    return [2 * index - 2, 2 * index - 1].map(offset =>
      Math.round(line[offset] + share * (line[offset + 2] - line[offset])),
    );
  };
  const start = startFraction * positions[positions.length - 1];
  const end = endFraction * positions[positions.length - 1];
  const between = line.filter(
    (_, offset) =>
      positions[offset >> 1] > start && positions[offset >> 1] < end,
  );
  return [...interpolatePoint(start), ...between, ...interpolatePoint(end)];
}

/** Appends the points of `line` that differ from the last point of `coordinates`. */
function appendLine(coordinates: number[], line: number[]): void {
  for (let offset = 0; offset < line.length; offset += 2) {
    const end = coordinates.length;
    if (
      end === 0 ||
      coordinates[end - 2] !== line[offset] ||
      coordinates[end - 1] !== line[offset + 1]
    ) {
      coordinates.push(line[offset], line[offset + 1]);
    }
  }
}

/** Lists the segments of `path`, and appends their points to `coordinates`. */
export function listSegments(
  { vertices, departure, arrival }: Path,
  model: CostModel,
  coordinates: number[],
): Segment[] {
  const segments = vertices.map(({ graph, vertex }, index): Segment => {
    const { cell } = graph;
    const directedEdge = graph.directedEdges[vertex];
    const next = index + 1 < vertices.length ? vertices[index + 1] : null;
    const startFraction = index === 0 ? departure.fraction : 0;
    const endFraction = next ? 1 : arrival.fraction;
    const startIndex = Math.max(0, coordinates.length / 2 - 1);
    const line = cell.geometry.getCoordinates(directedEdge);
    appendLine(
      coordinates,
      endFraction - startFraction < 1
        ? sliceLine(line, startFraction, endFraction)
        : line,
    );

    const distanceM =
      (cell.lengthsDm[directedEdge >> 1] / 10) * (endFraction - startFraction);
    const speedKmh = cell.getRoadField(
      directedEdge,
      RoadField.Speed + model.modeIndex,
    );
    const turnDelay =
      next?.graph === graph
        ? graph.arcDelays[findArc(graph, vertex, next.vertex)]
        : 0;
    return {
      graph,
      directedEdge,
      roadClass: cell.getRoadField(directedEdge, RoadField.RoadClass),
      flags: cell.getFlags(directedEdge),
      label: cell.getLabel(directedEdge),
      distanceM,
      durationS:
        (distanceM * getCostPerM(speedKmh) + turnDelay) / COST_PER_SECOND,
      startIndex,
      endIndex: coordinates.length / 2 - 1,
    };
  });
  // A path that starts or ends exactly at a node touches an edge that it does not travel.
  for (const index of [-1, 0]) {
    const { startIndex, endIndex } = segments.at(index)!;
    if (startIndex === endIndex && segments.length > 1) {
      segments.splice(index, 1);
    }
  }
  return segments;
}

export function sumSegments(
  segments: Segment[],
  quantity: 'distanceM' | 'durationS',
): number {
  return segments.reduce((sum, segment) => sum + segment[quantity], 0);
}
