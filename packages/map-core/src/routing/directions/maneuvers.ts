import { RoadClass, RoadFlag } from '../cell/format';
import type { CostModel } from '../graph/costModel';
import type { ManeuverType } from '../types';
import { getRoundaboutDegrees } from './bearings';
import { classifyJunction, type Instruction } from './classifyJunction';
import {
  describeJunction,
  getDegreesBetween,
  getTurnDirection,
  type Branch,
} from './junction';
import { sumSegments, type Segment } from './segments';

/** Two turns closer than this are given as one. */
const COMBINED_TURN_DISTANCE_M = { motorised: 15, other: 10 };
/** The widest median across which two turns to one side are a U-turn. */
const MEDIAN_WIDTH_M = 35;
/** Forks closer than this, such as the lanes of a toll plaza, are given as one. */
const COMBINED_FORK_DISTANCE_M = 30;
const UTURN_DEGREES = 150;
const JOG_DEGREES = 35;
const COMBINABLE_TYPES: ManeuverType[] = ['turn', 'endOfRoad', 'fork'];

/** An instruction at the start of a segment. */
export interface PlannedManeuver extends Instruction {
  segmentIndex: number;
  /** The first segment of the road that the instruction names. */
  targetIndex: number;
  roundaboutExit: number | null;
}

function isOnRoundabout({ flags }: { flags: number }): boolean {
  return (flags & RoadFlag.Roundabout) !== 0;
}

function isCountedExit(branch: Branch): boolean {
  return (
    branch.isExit &&
    !isOnRoundabout(branch) &&
    !branch.isPrivate &&
    branch.roadClass !== RoadClass.Driveway
  );
}

function leadsToHighway(segments: Segment[], linkIndex: number): boolean {
  const road = segments.find(
    (segment, index) => index > linkIndex && !(segment.flags & RoadFlag.Link),
  );
  return (road ?? segments[linkIndex]).roadClass <= RoadClass.Trunk;
}

/** The maneuvers for the segments from `startIndex` up to `endIndex`, which lie on one roundabout. */
function planRoundabout(
  segments: Segment[],
  startIndex: number,
  endIndex: number,
  model: CostModel,
  coordinates: number[],
): PlannedManeuver[] {
  const isEntered = startIndex > 0;
  const isLeft = endIndex < segments.length;
  let roundaboutExit: number | null = null;
  if (isEntered && isLeft) {
    roundaboutExit = 1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const { branches } = describeJunction(
        segments[index - 1],
        segments[index],
        model,
      );
      roundaboutExit += Number(branches.some(isCountedExit));
    }
  }
  const maneuvers: PlannedManeuver[] = [];
  if (isEntered) {
    const direction = isLeft
      ? getTurnDirection(
          getRoundaboutDegrees(
            coordinates,
            segments[startIndex].startIndex,
            segments[endIndex].startIndex,
          ),
        )
      : 'straight';
    maneuvers.push({
      type: 'roundabout',
      direction,
      segmentIndex: startIndex,
      targetIndex: isLeft ? endIndex : startIndex,
      roundaboutExit,
    });
  }
  if (isLeft) {
    const direction = getTurnDirection(
      getDegreesBetween(segments[endIndex - 1], segments[endIndex]),
    );
    maneuvers.push({
      type: 'exitRoundabout',
      direction,
      segmentIndex: endIndex,
      targetIndex: endIndex,
      roundaboutExit,
    });
  }
  return maneuvers;
}

/** Returns what replaces two consecutive maneuvers, or null when both are needed. */
function combineTurns(
  first: PlannedManeuver,
  second: PlannedManeuver,
  segments: Segment[],
  model: CostModel,
): PlannedManeuver[] | null {
  if (
    !COMBINABLE_TYPES.includes(first.type) ||
    !COMBINABLE_TYPES.includes(second.type) ||
    first.direction === 'uturn' ||
    second.direction === 'uturn'
  ) {
    return null;
  }
  const distanceM = sumSegments(
    segments.slice(first.segmentIndex, second.segmentIndex),
    'distanceM',
  );
  const degrees = getDegreesBetween(
    segments[first.segmentIndex - 1],
    segments[second.segmentIndex],
  );
  const combined: PlannedManeuver = {
    ...first,
    type: 'turn',
    targetIndex: second.targetIndex,
  };
  if (
    model.isMotorised &&
    distanceM <= MEDIAN_WIDTH_M &&
    Math.abs(degrees) >= UTURN_DEGREES
  ) {
    return [{ ...combined, direction: 'uturn' }];
  }
  if (
    first.type === 'fork' &&
    second.type === 'fork' &&
    distanceM <= COMBINED_FORK_DISTANCE_M
  ) {
    return [
      first.direction === second.direction
        ? { ...first, targetIndex: second.targetIndex }
        : second,
    ];
  }
  if (
    distanceM >
    COMBINED_TURN_DISTANCE_M[model.isMotorised ? 'motorised' : 'other']
  ) {
    return null;
  }
  if (Math.abs(degrees) > JOG_DEGREES) {
    return [{ ...combined, direction: getTurnDirection(degrees) }];
  }
  // A staggered crossing needs no instruction, but a choice between branches does.
  return first.type === 'fork' || second.type === 'fork' ? null : [];
}

/** The maneuvers between the departure and the arrival of one leg. */
export function planManeuvers(
  segments: Segment[],
  model: CostModel,
  coordinates: number[],
): PlannedManeuver[] {
  const maneuvers: PlannedManeuver[] = [];
  for (let index = 0; index < segments.length; index++) {
    // A pedestrian walks around a roundabout in either direction, so exits cannot be counted.
    if (isOnRoundabout(segments[index]) && model.mode !== 'foot') {
      const startIndex = index;
      while (index < segments.length && isOnRoundabout(segments[index])) {
        index++;
      }
      maneuvers.push(
        ...planRoundabout(segments, startIndex, index, model, coordinates),
      );
      continue;
    }
    const instruction =
      index > 0 &&
      classifyJunction(
        describeJunction(segments[index - 1], segments[index], model),
        model,
        () => leadsToHighway(segments, index),
      );
    if (!instruction) {
      continue;
    }
    const { type, direction } = instruction;
    const maneuver = {
      type,
      direction,
      segmentIndex: index,
      targetIndex: index,
      roundaboutExit: null,
    };
    const replacement =
      maneuvers.length > 0 &&
      combineTurns(maneuvers[maneuvers.length - 1], maneuver, segments, model);
    if (replacement) {
      maneuvers.splice(-1, 1, ...replacement);
    } else {
      maneuvers.push(maneuver);
    }
  }
  return maneuvers;
}
