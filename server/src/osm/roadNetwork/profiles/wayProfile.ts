import type { OsmTags } from '@okolo/map-core/osm';
import {
  Access,
  RoadClass,
  RoadFlag,
  TRAVEL_MODES,
  type ByDirection,
  type DirectedRoad,
  type ModeTravel,
  type TravelMode,
} from '@okolo/map-core/routing';
import {
  ACCESS_KEYS,
  getOpenDirections,
  getWayAccess,
  isLink,
  isRoundabout,
  listCyclewayValues,
} from './access';
import type { Highway } from './highways';
import { parseDurationS, parseSpeedLimitKmh } from './speedLimits';
import { getSurface, type Surface } from './surfaces';

/** The share of the speed limit that traffic averages between junctions. */
const SPEED_LIMIT_SHARE = { rural: 0.9, urban: 0.8 };
/** A limit raises the speed above the road's default by at most this factor: few lanes allow the 100 km/h that the law does. */
const MAXIMUM_DEFAULT_SPEED_RATIO = 1.25;
const ROUNDABOUT_KMH = 30;
const MOTORBIKE_UNPAVED_COST_FACTOR = 1.5;

const BICYCLE_KMH = 18;
const BICYCLE_AMONG_PEDESTRIANS_KMH = 13;
const PUSHING = { speedKmh: 5, costFactor: 2.5 };
/** The share of a road's extra cost for cyclists that remains beside each kind of cycleway. */
const CYCLEWAY_RELIEF = new Map(
  Object.entries({
    track: 0.1,
    lane: 0.35,
    share_busway: 0.6,
    shared_lane: 0.75,
  }),
);
const SIDEPATH_COST_FACTOR = 2;

const WALKING_KMH = 5;
const STEPS_KMH = 3;
const MOUNTAIN_PATH_KMH = 3;
const SIDEWALK_VALUES = ['both', 'left', 'right', 'yes'];

const CLOSED: ModeTravel = { access: Access.None, speedKmh: 0, costFactor: 1 };

export interface WaySurroundings {
  isUrban: boolean;
  isLeftHandTraffic: boolean;
  /** 0 for a road. */
  ferryLengthM: number;
}

interface Way extends WaySurroundings {
  tags: OsmTags;
  highway: Highway;
  surface: Surface;
}

type Pace = Omit<ModeTravel, 'access'>;

function getMotorPace(
  { tags, highway, surface, isUrban }: Way,
  mode: TravelMode,
  speedLimitKmh: number,
): Pace {
  const limitedKmh =
    speedLimitKmh *
    SPEED_LIMIT_SHARE[
      isUrban && highway.roadClass > RoadClass.Trunk ? 'urban' : 'rural'
    ];
  const roadKmh = speedLimitKmh
    ? Math.min(limitedKmh, highway.ruralKmh * MAXIMUM_DEFAULT_SPEED_RATIO)
    : highway[isUrban ? 'urbanKmh' : 'ruralKmh'];
  return {
    speedKmh: Math.min(
      roadKmh,
      surface.motorKmh,
      isRoundabout(tags) ? ROUNDABOUT_KMH : Infinity,
    ),
    costFactor:
      highway.motor *
      (mode === 'motorbike' && surface.isUnpaved
        ? MOTORBIKE_UNPAVED_COST_FACTOR
        : 1),
  };
}

function isMountainPath(tags: OsmTags): boolean {
  return tags.sac_scale !== undefined && tags.sac_scale !== 'hiking';
}

function getPushingPace({ tags, highway }: Way): Pace {
  return tags.highway === 'steps' || isMountainPath(tags)
    ? {
        speedKmh: STEPS_KMH,
        costFactor: Math.max(highway.bicycle, PUSHING.costFactor),
      }
    : PUSHING;
}

function getBicyclePace(way: Way): Pace {
  const { tags, highway, surface } = way;
  if (
    tags.bicycle === 'dismount' ||
    tags.highway === 'steps' ||
    isMountainPath(tags)
  ) {
    return getPushingPace(way);
  }
  const isDesignated =
    tags.bicycle === 'designated' ||
    tags.bicycle_road === 'yes' ||
    tags.cyclestreet === 'yes';
  const relief = Math.min(
    isDesignated ? 0 : 1,
    ...listCyclewayValues(tags).map(value => CYCLEWAY_RELIEF.get(value) ?? 1),
  );
  const isAmongPedestrians =
    !highway.modes.includes('bicycle') && !isDesignated;
  return {
    speedKmh: Math.min(
      isAmongPedestrians ? BICYCLE_AMONG_PEDESTRIANS_KMH : BICYCLE_KMH,
      surface.bicycleKmh,
    ),
    costFactor:
      (1 + (highway.bicycle - 1) * relief) *
      (tags.bicycle === 'use_sidepath' ? SIDEPATH_COST_FACTOR : 1),
  };
}

function getFootPace({ tags, highway }: Way): Pace {
  const isProvidedFor =
    tags.foot === 'designated' ||
    SIDEWALK_VALUES.includes(tags.sidewalk ?? tags['sidewalk:both'] ?? '');
  return {
    speedKmh:
      tags.highway === 'steps'
        ? STEPS_KMH
        : isMountainPath(tags)
          ? MOUNTAIN_PATH_KMH
          : WALKING_KMH,
    costFactor:
      (isProvidedFor ? 1 : highway.foot) *
      (tags.foot === 'use_sidepath' ? SIDEPATH_COST_FACTOR : 1),
  };
}

function getPace(way: Way, mode: TravelMode, speedLimitKmh: number): Pace {
  if (way.highway.roadClass === RoadClass.Ferry) {
    const durationS = parseDurationS(way.tags.duration);
    return {
      speedKmh: durationS
        ? (3.6 * way.ferryLengthM) / durationS
        : way.highway.ruralKmh,
      costFactor: 1,
    };
  }
  if (mode === 'bicycle') {
    return getBicyclePace(way);
  }
  return mode === 'foot'
    ? getFootPace(way)
    : getMotorPace(way, mode, speedLimitKmh);
}

function getTravel(
  way: Way,
  mode: TravelMode,
  direction: number,
  speedLimitKmh: number,
): ModeTravel {
  const { tags, highway } = way;
  if (!getOpenDirections(tags, mode)[direction]) {
    return CLOSED;
  }
  const access = getWayAccess(tags, highway, mode, direction);
  if (access !== Access.None) {
    const { speedKmh, costFactor } = getPace(way, mode, speedLimitKmh);
    return { access, speedKmh, costFactor };
  }
  // A bicycle may be pushed along a footway, unless a tag excludes bicycles.
  if (
    mode === 'bicycle' &&
    highway.roadClass === RoadClass.Path &&
    !highway.modes.includes(mode) &&
    tags.bicycle === undefined
  ) {
    return {
      access: getWayAccess(tags, highway, 'foot', direction),
      ...getPushingPace(way),
    };
  }
  return CLOSED;
}

function getFlags({ tags, highway, surface, isLeftHandTraffic }: Way): number {
  return (
    (tags.toll === 'yes' || tags['toll:motorcar'] === 'yes'
      ? RoadFlag.Toll
      : 0) |
    (highway.roadClass === RoadClass.Motorway ? RoadFlag.Motorway : 0) |
    (highway.roadClass === RoadClass.Ferry ? RoadFlag.Ferry : 0) |
    (surface.isUnpaved ? RoadFlag.Unpaved : 0) |
    (tags.highway === 'steps' ? RoadFlag.Steps : 0) |
    (isRoundabout(tags) ? RoadFlag.Roundabout : 0) |
    (isLink(tags) ? RoadFlag.Link : 0) |
    (tags.tunnel === 'yes' || tags.tunnel === 'avalanche_protector'
      ? RoadFlag.Tunnel
      : 0) |
    (isLeftHandTraffic ? RoadFlag.LeftHandTraffic : 0)
  );
}

/** Applies the four profiles to a way. Null when no mode may use it. */
function computeWayRoads(
  tags: OsmTags,
  highway: Highway,
  surroundings: WaySurroundings,
): ByDirection<DirectedRoad> | null {
  const way: Way = {
    tags,
    highway,
    surface: getSurface(tags),
    ...surroundings,
  };
  const flags = getFlags(way);
  const [forward, backward] = [0, 1].map((direction): DirectedRoad => {
    const speedLimitKmh = parseSpeedLimitKmh(tags, direction);
    const travelByMode = TRAVEL_MODES.map(mode =>
      getTravel(way, mode, direction, speedLimitKmh),
    );
    return { roadClass: highway.roadClass, flags, speedLimitKmh, travelByMode };
  });
  const isUsable = [...forward.travelByMode, ...backward.travelByMode].some(
    travel => travel.access !== Access.None,
  );
  return isUsable ? [forward, backward] : null;
}

/** The same road, closed to the modes for which `isClosed` holds. */
export function closeRoad(
  road: DirectedRoad,
  isClosed: (mode: TravelMode) => boolean,
): DirectedRoad {
  return {
    ...road,
    travelByMode: road.travelByMode.map((travel, index) =>
      isClosed(TRAVEL_MODES[index]) ? CLOSED : travel,
    ),
  };
}

/** The only keys that the profiles see. Names and descriptions would make nearly every way unique. */
const PROFILE_KEYS = new Set([
  ...ACCESS_KEYS,
  ...[
    'highway',
    'route',
    'junction',
    'tunnel',
    'toll',
    'toll:motorcar',
    'duration',
  ],
  ...[
    'maxspeed',
    'maxspeed:forward',
    'maxspeed:backward',
    'surface',
    'tracktype',
  ],
  ...['bicycle_road', 'cyclestreet', 'sidewalk', 'sidewalk:both'],
]);

/** `computeWayRoads` with a cache, since a few thousand combinations of tags describe a whole city. */
export function createWayProfiler(): typeof computeWayRoads {
  const roadsByKey = new Map<string, ByDirection<DirectedRoad> | null>();
  return (tags, highway, surroundings) => {
    const profileTags: OsmTags = {};
    let key = `${surroundings.isUrban} ${surroundings.isLeftHandTraffic} ${surroundings.ferryLengthM}`;
    for (const tagKey in tags) {
      if (PROFILE_KEYS.has(tagKey)) {
        profileTags[tagKey] = tags[tagKey];
        key += `\0${tagKey}\0${tags[tagKey]}`;
      }
    }
    if (!roadsByKey.has(key)) {
      roadsByKey.set(key, computeWayRoads(profileTags, highway, surroundings));
    }
    return roadsByKey.get(key) ?? null;
  };
}
