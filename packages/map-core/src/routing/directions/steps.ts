import { RoadFlag, type RoadLabel, type RoadSigns } from '../cell/format';
import type { CostModel } from '../graph/costModel';
import type { Path } from '../search/path';
import type { Snap } from '../snapping/snap';
import type { RouteStep, Side, TurnDirection } from '../types';
import { getBearingAt } from './bearings';
import { isLabelled } from './junction';
import { listLanes } from './lanes';
import { planManeuvers, type PlannedManeuver } from './maneuvers';
import { sumSegments, type Segment } from './segments';

/** A waypoint nearer to the road than this is on it, and has no side. */
const MINIMUM_SIDE_DISTANCE_M = 4;
/** An unnamed connection up to this long takes the name of the street after it. */
const CONNECTION_LENGTH_M = 30;

export interface Leg {
  path: Path;
  destination: Snap;
  segments: Segment[];
}

/** Looks past slip roads and short connections for the road that a maneuver leads onto. */
function findTarget(segments: Segment[]): {
  label: RoadLabel;
  signs: RoadSigns;
} {
  const signs: RoadSigns = {};
  let distanceM = 0;
  for (const segment of segments) {
    const segmentSigns = segment.graph.cell.getSigns(segment.directedEdge);
    signs.destinations ??= segmentSigns?.destinations;
    signs.exitNumber ??= segmentSigns?.exitNumber;
    if (isLabelled(segment.label)) {
      return { label: segment.label, signs };
    }
    distanceM += segment.flags & RoadFlag.Link ? 0 : segment.distanceM;
    if (distanceM > CONNECTION_LENGTH_M) {
      break;
    }
  }
  return { label: {}, signs };
}

function getDrivingSide({ flags }: Segment): Side {
  return flags & RoadFlag.LeftHandTraffic ? 'left' : 'right';
}

function getArrivalSide(
  { graph, edge, distanceM, isLeft }: Snap,
  { directedEdge }: Segment,
): TurnDirection {
  if (
    distanceM < MINIMUM_SIDE_DISTANCE_M ||
    graph.cell.getOriginal(directedEdge) >> 1 !== edge
  ) {
    return 'straight';
  }
  return isLeft === ((directedEdge & 1) === 0) ? 'left' : 'right';
}

function createArrivalStep(
  { segments, destination }: Leg,
  isLast: boolean,
  coordinates: number[],
): RouteStep {
  const segment = segments[segments.length - 1];
  return {
    maneuver: {
      type: isLast ? 'arrive' : 'stop',
      direction: getArrivalSide(destination, segment),
      bearing: getBearingAt(coordinates, segment.endIndex - 1),
      roundaboutExit: null,
    },
    geometryIndex: segment.endIndex,
    distanceM: 0,
    durationS: 0,
    street: segment.label.name ?? null,
    ref: segment.label.ref ?? null,
    destinations: [],
    exitNumber: null,
    lanes: [],
    drivingSide: getDrivingSide(segment),
  };
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function buildSteps(
  leg: Leg,
  isLast: boolean,
  model: CostModel,
  coordinates: number[],
): RouteStep[] {
  const { segments, path } = leg;
  const departure: PlannedManeuver = {
    type: 'depart',
    direction: path.departure.isReversal ? 'uturn' : 'straight',
    segmentIndex: 0,
    targetIndex: 0,
    roundaboutExit: null,
  };
  const maneuvers = [departure, ...planManeuvers(segments, model, coordinates)];
  const getEndIndex = (index: number): number =>
    index + 1 < maneuvers.length
      ? maneuvers[index + 1].segmentIndex
      : segments.length;

  const steps = maneuvers.map((maneuver, index): RouteStep => {
    const { type, direction, roundaboutExit, segmentIndex, targetIndex } =
      maneuver;
    const stepSegments = segments.slice(segmentIndex, getEndIndex(index));
    const { label, signs } = findTarget(
      segments.slice(
        targetIndex,
        getEndIndex(type === 'roundabout' ? index + 1 : index),
      ),
    );
    const geometryIndex = segments[segmentIndex].startIndex;
    return {
      maneuver: {
        type,
        direction,
        bearing: getBearingAt(coordinates, geometryIndex),
        roundaboutExit,
      },
      geometryIndex,
      distanceM: roundToTenth(sumSegments(stepSegments, 'distanceM')),
      durationS: roundToTenth(sumSegments(stepSegments, 'durationS')),
      street: label.name ?? null,
      ref: label.ref ?? null,
      destinations: (index > 0 && signs.destinations) || [],
      exitNumber: (index > 0 && signs.exitNumber) || null,
      lanes:
        index > 0 && model.isMotorised
          ? listLanes(segments, maneuver, maneuvers[index - 1].segmentIndex)
          : [],
      drivingSide: getDrivingSide(segments[segmentIndex]),
    };
  });
  return [...steps, createArrivalStep(leg, isLast, coordinates)];
}
