import { RoadFlag } from '../cell/format';
import type { Lane, TurnDirection } from '../types';
import type { PlannedManeuver } from './maneuvers';
import type { Segment } from './segments';

/** How far before a junction lane markings may end and still apply to it. */
const MAXIMUM_MARKING_GAP_M = 30;

/** For each maneuver, the markings that can lead into it, the closest match first. */
const MATCHING_MARKINGS: Record<TurnDirection, TurnDirection[]> = {
  straight: ['straight'],
  slightRight: ['slightRight', 'right', 'straight'],
  right: ['right', 'slightRight', 'sharpRight'],
  sharpRight: ['sharpRight', 'right'],
  uturn: ['uturn'],
  sharpLeft: ['sharpLeft', 'left'],
  left: ['left', 'slightLeft', 'sharpLeft'],
  slightLeft: ['slightLeft', 'left', 'straight'],
};

function findMarkings(
  segments: Segment[],
  maneuverIndex: number,
  firstIndex: number,
): TurnDirection[][] {
  let gapM = 0;
  for (
    let index = maneuverIndex - 1;
    index >= firstIndex && gapM <= MAXIMUM_MARKING_GAP_M;
    index--
  ) {
    const { graph, directedEdge, distanceM } = segments[index];
    const markings = graph.cell.getSigns(directedEdge)?.lanes;
    if (markings) {
      return markings;
    }
    gapM += distanceM;
  }
  return [];
}

/** The lanes of the approach, which starts at `firstIndex`. Empty when none is marked for the maneuver. */
export function listLanes(
  segments: Segment[],
  maneuver: PlannedManeuver,
  firstIndex: number,
): Lane[] {
  const markings = findMarkings(segments, maneuver.segmentIndex, firstIndex);
  if (
    markings.length === 0 ||
    maneuver.type === 'merge' ||
    maneuver.type === 'exitRoundabout'
  ) {
    return [];
  }
  const farSide =
    segments[maneuver.segmentIndex].flags & RoadFlag.LeftHandTraffic
      ? 'right'
      : 'left';
  const candidates: TurnDirection[] =
    maneuver.direction === 'uturn'
      ? ['uturn', farSide]
      : MATCHING_MARKINGS[maneuver.direction];
  const active = candidates.find(candidate =>
    markings.some(directions => directions.includes(candidate)),
  );
  return active
    ? markings.map(directions => ({
        directions,
        activeDirection: directions.includes(active) ? active : null,
      }))
    : [];
}
