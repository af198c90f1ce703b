import type { OsmTags } from '@okolo/map-core/osm';
import {
  Access,
  RoadClass,
  TRAVEL_MODES,
  type Control,
  type TravelMode,
} from '@okolo/map-core/routing';
import { DIRECTION_NAMES, findModeAccess, parseAccess } from './access';

/** Seconds for car, motorbike, bicycle and foot. BLOCKED applies unless an access tag admits the mode. */
type Delays = [number, number, number, number];
const BLOCKED = -1;

// prettier-ignore
const BARRIER_DELAYS_S = new Map<string | undefined, Delays>(Object.entries<Delays>({
  gate:                    [20,      20,      10,      3],
  lift_gate:               [15,      15,      3,       0],
  swing_gate:              [20,      20,      5,       0],
  sliding_gate:            [20,      20,      10,      3],
  toll_booth:              [20,      20,      0,       0],
  border_control:          [180,     180,     120,     120],
  bollard:                 [BLOCKED, BLOCKED, 0,       0],
  block:                   [BLOCKED, BLOCKED, 2,       0],
  planter:                 [BLOCKED, BLOCKED, 2,       0],
  bus_trap:                [BLOCKED, BLOCKED, 0,       0],
  sump_buster:             [BLOCKED, 2,       0,       0],
  chain:                   [BLOCKED, BLOCKED, 8,       2],
  jersey_barrier:          [BLOCKED, BLOCKED, 10,      3],
  cycle_barrier:           [BLOCKED, BLOCKED, 8,       0],
  motorcycle_barrier:      [BLOCKED, BLOCKED, 8,       0],
  wicket_gate:             [BLOCKED, BLOCKED, 10,      3],
  log:                     [BLOCKED, BLOCKED, 15,      3],
  debris:                  [BLOCKED, BLOCKED, 30,      15],
  kissing_gate:            [BLOCKED, BLOCKED, BLOCKED, 5],
  stile:                   [BLOCKED, BLOCKED, BLOCKED, 8],
  turnstile:               [BLOCKED, BLOCKED, BLOCKED, 5],
  'full-height_turnstile': [BLOCKED, BLOCKED, BLOCKED, 5],
  fence:                   [BLOCKED, BLOCKED, BLOCKED, BLOCKED],
  wall:                    [BLOCKED, BLOCKED, BLOCKED, BLOCKED],
}));

// prettier-ignore
const HIGHWAY_DELAYS_S = new Map<string | undefined, Delays>(Object.entries<Delays>({
  traffic_signals: [12,      12,      12, 0],
  stop:            [5,       5,       3,  0],
  give_way:        [2,       2,       1,  0],
  mini_roundabout: [4,       4,       2,  0],
  elevator:        [BLOCKED, BLOCKED, 60, 40],
}));

/** A pedestrian signal, for those on the road and for those who cross it. */
const SIGNALLED_CROSSING_DELAYS_S: Record<'along' | 'across', Delays> = {
  along: [2, 2, 2, 0],
  across: [0, 0, 8, 8],
};
const LEVEL_CROSSING_DELAYS_S: Delays = [5, 5, 5, 2];
const NO_DELAYS: Delays = [0, 0, 0, 0];

function isSignalledCrossing(tags: OsmTags): boolean {
  return (
    tags.crossing === 'traffic_signals' || tags['crossing:signals'] === 'yes'
  );
}

/** Whether the node can affect a route or its instructions. */
export function isRoadNode(tags: OsmTags): boolean {
  return (
    tags.barrier !== undefined ||
    tags.railway === 'level_crossing' ||
    tags.highway === 'motorway_junction' ||
    HIGHWAY_DELAYS_S.has(tags.highway) ||
    isSignalledCrossing(tags)
  );
}

function findDelaysS(
  tags: OsmTags,
  roadClass: number,
  direction: number,
): Delays {
  const isOnPath =
    roadClass === RoadClass.Path || roadClass === RoadClass.Cycleway;
  if (
    isSignalledCrossing(tags) &&
    (isOnPath || tags.highway !== 'traffic_signals')
  ) {
    return SIGNALLED_CROSSING_DELAYS_S[isOnPath ? 'across' : 'along'];
  }
  const facesOtherWay =
    (tags['traffic_signals:direction'] ?? tags.direction) ===
    DIRECTION_NAMES[1 - direction];
  return (
    BARRIER_DELAYS_S.get(tags.barrier) ??
    (facesOtherWay ? undefined : HIGHWAY_DELAYS_S.get(tags.highway)) ??
    (tags.railway === 'level_crossing' ? LEVEL_CROSSING_DELAYS_S : NO_DELAYS)
  );
}

function getBarrierAccess(
  tags: OsmTags,
  mode: TravelMode,
  isBlocked: boolean,
): number {
  // A rising bollard opens for whoever the general tag admits.
  const isFixed = isBlocked && tags.bollard !== 'rising';
  const defaultAccess =
    tags.locked === 'yes' || isBlocked ? Access.Private : Access.Allowed;
  return (
    findModeAccess(tags, mode) ??
    (isFixed ? Access.None : (parseAccess(tags.access) ?? defaultAccess))
  );
}

/** The node's effect by mode on one who arrives along a road of `roadClass`, or undefined when it has none. */
export function computeControls(
  tags: OsmTags,
  roadClass: number,
  direction: number,
): Control[] | undefined {
  const controls = findDelaysS(tags, roadClass, direction).map(
    (delayS, index): Control => {
      const isBlocked = delayS === BLOCKED;
      const isBarrier = isBlocked || tags.barrier !== undefined;
      return {
        delayS: Math.max(0, delayS),
        access: isBarrier
          ? getBarrierAccess(tags, TRAVEL_MODES[index], isBlocked)
          : Access.Allowed,
      };
    },
  );
  return controls.some(
    ({ delayS, access }) => delayS > 0 || access !== Access.Allowed,
  )
    ? controls
    : undefined;
}
