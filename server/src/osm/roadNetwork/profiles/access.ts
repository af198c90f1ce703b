import type { OsmTags } from '@okolo/map-core/osm';
import { Access, RoadClass, type TravelMode } from '@okolo/map-core/routing';
import { splitValues } from '../../tagValues';
import type { Highway } from './highways';

/** The keys that apply to each mode, from the most specific. The general `access` key follows them. */
export const MODE_KEYS: Record<TravelMode, string[]> = {
  car: ['motorcar', 'motor_vehicle', 'vehicle'],
  motorbike: ['motorcycle', 'motor_vehicle', 'vehicle'],
  bicycle: ['bicycle', 'vehicle'],
  foot: ['foot'],
};

const VALUES_BY_ACCESS: [number, string[]][] = [
  [
    Access.Allowed,
    [
      'yes',
      'designated',
      'permissive',
      'official',
      'public',
      'dismount',
      'use_sidepath',
      'optional_sidepath',
    ],
  ],
  [
    Access.Destination,
    ['destination', 'customers', 'delivery', 'residents', 'discouraged'],
  ],
  [Access.Private, ['private', 'permit']],
  [
    Access.None,
    [
      'no',
      'agricultural',
      'forestry',
      'emergency',
      'military',
      'psv',
      'bus',
      'taxi',
    ],
  ],
];
const ACCESS_BY_VALUE = new Map(
  VALUES_BY_ACCESS.flatMap(([access, values]) =>
    values.map(value => [value, access]),
  ),
);

const ONE_WAY_DIRECTIONS = new Map<string | undefined, boolean[]>(
  Object.entries({
    yes: [true, false],
    true: [true, false],
    1: [true, false],
    '-1': [false, true],
    reverse: [false, true],
    no: [true, true],
    alternating: [true, true],
    // The direction depends on the time of day.
    reversible: [false, false],
  }),
);
const BOTH_DIRECTIONS = [true, true];
const CYCLEWAY_KEYS = [
  'cycleway',
  'cycleway:both',
  'cycleway:left',
  'cycleway:right',
];
const ALPINE_SCALES = [
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

export const DIRECTION_NAMES = ['forward', 'backward'];

/** Every key of a way that this module reads. */
export const ACCESS_KEYS = [
  ...[
    'access',
    'area',
    'conveying',
    'ferry',
    'motorroad',
    'oneway',
    'sac_scale',
    'service',
    'smoothness',
  ],
  ...Object.values(MODE_KEYS)
    .flat()
    .flatMap(key => [
      key,
      `${key}:forward`,
      `${key}:backward`,
      `oneway:${key}`,
    ]),
  ...CYCLEWAY_KEYS.flatMap(key => [key, `${key}:oneway`]),
];

/** The most permissive of a tag's values, or undefined when none is known. */
export function parseAccess(value: string | undefined): number | undefined {
  if (value === undefined) {
    return undefined;
  }
  const accesses = splitValues(value).flatMap(
    part => ACCESS_BY_VALUE.get(part) ?? [],
  );
  return accesses.length > 0 ? Math.min(...accesses) : undefined;
}

/** The access stated by the most specific of the mode's own keys. */
export function findModeAccess(
  tags: OsmTags,
  mode: TravelMode,
  direction?: number,
): number | undefined {
  for (const key of MODE_KEYS[mode]) {
    const directedValue =
      direction === undefined
        ? undefined
        : tags[`${key}:${DIRECTION_NAMES[direction]}`];
    const access = parseAccess(directedValue ?? tags[key]);
    if (access !== undefined) {
      return access;
    }
  }
  return undefined;
}

function isOpenByDefault(
  tags: OsmTags,
  highway: Highway,
  mode: TravelMode,
): boolean {
  if (highway.roadClass === RoadClass.Ferry) {
    // A ferry that lists modes, or is classed as a footway, carries vehicles only if it says so.
    const isForPassengers =
      tags.foot !== undefined ||
      tags.bicycle !== undefined ||
      tags.ferry === 'footway';
    return (
      mode === 'foot' ||
      mode === 'bicycle' ||
      !isForPassengers ||
      parseAccess(tags.motorcar) === Access.Allowed
    );
  }
  if (mode === 'foot' || mode === 'bicycle') {
    if (
      tags.motorroad === 'yes' ||
      ALPINE_SCALES.includes(tags.sac_scale ?? '')
    ) {
      return false;
    }
  } else if (tags.service === 'emergency_access' || tags.area === 'yes') {
    return false;
  }
  return highway.modes.includes(mode);
}

/** Only the mode's own keys open a road that its kind closes: `access=yes` does not admit cars to a footway. */
export function getWayAccess(
  tags: OsmTags,
  highway: Highway,
  mode: TravelMode,
  direction: number,
): number {
  const isMotorised = mode === 'car' || mode === 'motorbike';
  if (tags.smoothness === 'impassable' && mode !== 'foot') {
    return Access.None;
  }
  if (
    isMotorised &&
    (tags.highway === 'steps' || tags.highway === 'elevator')
  ) {
    return Access.None;
  }
  return (
    findModeAccess(tags, mode, direction) ??
    (isOpenByDefault(tags, highway, mode)
      ? (parseAccess(tags.access) ?? Access.Allowed)
      : Access.None)
  );
}

function hasContraflowCycleway(tags: OsmTags): boolean {
  return CYCLEWAY_KEYS.some(
    key =>
      tags[key]?.startsWith('opposite') ||
      (tags[key] !== 'no' &&
        ['-1', 'no'].includes(tags[`${key}:oneway`] ?? '')),
  );
}

/** Whether the mode may travel forward and backward. */
export function getOpenDirections(tags: OsmTags, mode: TravelMode): boolean[] {
  for (const key of MODE_KEYS[mode]) {
    const directions = ONE_WAY_DIRECTIONS.get(tags[`oneway:${key}`]);
    if (directions) {
      return directions;
    }
  }
  if (mode === 'foot') {
    const escalatorDirection = DIRECTION_NAMES.indexOf(tags.conveying ?? '');
    return escalatorDirection < 0
      ? BOTH_DIRECTIONS
      : [escalatorDirection === 0, escalatorDirection === 1];
  }
  if (mode === 'bicycle' && hasContraflowCycleway(tags)) {
    return BOTH_DIRECTIONS;
  }
  const isImplied = isRoundabout(tags) || tags.highway === 'motorway';
  return (
    ONE_WAY_DIRECTIONS.get(tags.oneway ?? (isImplied ? 'yes' : 'no')) ??
    BOTH_DIRECTIONS
  );
}

export function isLink(tags: OsmTags): boolean {
  return tags.highway?.endsWith('_link') ?? false;
}

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

export function listCyclewayValues(tags: OsmTags): string[] {
  return CYCLEWAY_KEYS.flatMap(key => tags[key] ?? []);
}
