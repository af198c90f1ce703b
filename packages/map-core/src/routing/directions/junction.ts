import {
  Access,
  BEARING_STEP_COUNT,
  RoadField,
  RoadFlag,
  type RoadLabel,
} from '../cell/format';
import { NO_VERTEX } from '../graph/cellGraph';
import { getTurnDegrees, type CostModel } from '../graph/costModel';
import type { TurnDirection } from '../types';
import type { Segment } from './segments';

/** A road at a junction that the route does not use. */
export interface Branch {
  /** Relative to the approach, positive to the right. */
  degrees: number;
  roadClass: number;
  flags: number;
  label: RoadLabel;
  /** False for a one-way road that only leads into the junction. */
  isExit: boolean;
  isPrivate: boolean;
}

export interface Junction {
  from: Segment;
  to: Segment;
  /** The turn that the route makes. */
  degrees: number;
  branches: Branch[];
}

const TURN_DIRECTION_LIMITS: [
  maximumDegrees: number,
  left: TurnDirection,
  right: TurnDirection,
][] = [
  [20, 'straight', 'straight'],
  [50, 'slightLeft', 'slightRight'],
  [130, 'left', 'right'],
  [170, 'sharpLeft', 'sharpRight'],
];

export function getTurnDirection(degrees: number): TurnDirection {
  const limit = TURN_DIRECTION_LIMITS.find(
    ([maximumDegrees]) => Math.abs(degrees) <= maximumDegrees,
  );
  return limit ? limit[degrees < 0 ? 1 : 2] : 'uturn';
}

function getArrivalBearing({ graph, directedEdge }: Segment): number {
  return graph.cell.bearings[directedEdge ^ 1] + BEARING_STEP_COUNT / 2;
}

/** The change of direction from the end of `from` to the start of `to`. */
export function getDegreesBetween(from: Segment, to: Segment): number {
  return getTurnDegrees(
    to.graph.cell.bearings[to.directedEdge] - getArrivalBearing(from),
  );
}

/** Roads that the mode cannot use in either direction, such as footways for a car, are left out. */
export function describeJunction(
  from: Segment,
  to: Segment,
  model: CostModel,
): Junction {
  if (from.graph !== to.graph) {
    return { from, to, degrees: 0, branches: [] };
  }
  const { cell, vertices } = to.graph;
  const node = cell.startNodes[to.directedEdge];
  const approach = cell.getOriginal(from.directedEdge) ^ 1;
  const taken = cell.getOriginal(to.directedEdge);
  const branches: Branch[] = [];
  for (
    let index = cell.firstExits[node];
    index < cell.firstExits[node + 1];
    index++
  ) {
    const exit = cell.exits[index];
    const isExit = vertices[exit] !== NO_VERTEX;
    if (
      exit === approach ||
      exit === taken ||
      (!isExit && vertices[exit ^ 1] === NO_VERTEX)
    ) {
      continue;
    }
    const flags = cell.getFlags(exit);
    if (!(flags & RoadFlag.Copy)) {
      branches.push({
        degrees: getTurnDegrees(cell.bearings[exit] - getArrivalBearing(from)),
        roadClass: cell.getRoadField(exit, RoadField.RoadClass),
        flags,
        label: cell.getLabel(exit),
        isExit,
        isPrivate:
          cell.getRoadField(exit, RoadField.Access + model.modeIndex) ===
          Access.Private,
      });
    }
  }
  return { from, to, degrees: getDegreesBetween(from, to), branches };
}

export function isLabelled({ name, ref }: RoadLabel): boolean {
  return name !== undefined || ref !== undefined;
}

export function isSameRoad(first: RoadLabel, second: RoadLabel): boolean {
  return (
    (first.name !== undefined &&
      first.name.nameLocal === second.name?.nameLocal) ||
    (first.ref !== undefined && first.ref === second.ref)
  );
}
