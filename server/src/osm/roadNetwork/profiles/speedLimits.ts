import type { OsmTags } from '@okolo/map-core/osm';
import { DIRECTION_NAMES } from './access';

const KMH_PER_MPH = 1.609344;
const WALKING_PACE_KMH = 7;

/** Implicit limits such as `DE:urban`, by full value and then by kind. */
const IMPLICIT_LIMITS_KMH = new Map<string | undefined, number>(
  Object.entries({
    'AM:urban': 60,
    'AZ:urban': 60,
    'BY:urban': 60,
    'GE:urban': 60,
    'KZ:urban': 60,
    'RU:urban': 60,
    'AM:rural': 90,
    'BY:rural': 90,
    'GE:rural': 90,
    'IT:rural': 90,
    'PL:rural': 90,
    'RU:rural': 90,
    'UA:rural': 90,
    'CH:rural': 80,
    'FR:rural': 80,
    'AT:rural': 100,
    'DE:rural': 100,
    'RU:motorway': 110,
    'RU:living_street': 20,
    'GB:nsl_single': 97,
    'GB:nsl_dual': 113,
    urban: 50,
    zone20: 20,
    zone30: 30,
  }),
);

/** 0 when the way states no limit, or one that is not a number, such as `none` or `signals`. */
export function parseSpeedLimitKmh(tags: OsmTags, direction: number): number {
  const value = tags[`maxspeed:${DIRECTION_NAMES[direction]}`] ?? tags.maxspeed;
  if (value === undefined) {
    return 0;
  }
  const number = Number.parseFloat(value);
  if (number > 0) {
    return Math.round(number * (value.includes('mph') ? KMH_PER_MPH : 1));
  }
  if (value === 'walk') {
    return WALKING_PACE_KMH;
  }
  return (
    IMPLICIT_LIMITS_KMH.get(value) ??
    IMPLICIT_LIMITS_KMH.get(value.split(':')[1]) ??
    0
  );
}

/** Parses a ferry's `duration`, which is `mm`, `hh:mm` or `hh:mm:ss`. */
export function parseDurationS(value: string | undefined): number | null {
  if (!value || !/^\d+(:\d\d){0,2}$/.test(value)) {
    return null;
  }
  const parts = value.split(':').map(Number);
  const [hours, minutes, seconds = 0] =
    parts.length === 1 ? [0, parts[0]] : parts;
  return hours * 3600 + minutes * 60 + seconds || null;
}
