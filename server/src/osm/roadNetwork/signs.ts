import { extractNames } from '@okolo/map-core/names';
import type { OsmTags } from '@okolo/map-core/osm';
import type {
  RoadLabel,
  RoadName,
  TurnDirection,
} from '@okolo/map-core/routing';
import { getFirstValue, splitValues } from '../tagValues';
import { DIRECTION_NAMES, isLink } from './profiles/access';

const MAXIMUM_DESTINATION_COUNT = 3;
const DESTINATION_LANGUAGE_PREFIX = 'destination:lang:';

const LANE_DIRECTIONS = new Map<string, TurnDirection>([
  ['left', 'left'],
  ['slight_left', 'slightLeft'],
  ['sharp_left', 'sharpLeft'],
  ['right', 'right'],
  ['slight_right', 'slightRight'],
  ['sharp_right', 'sharpRight'],
  ['reverse', 'uturn'],
]);

export function extractLabel(
  tags: OsmTags,
  countryCode: string | null,
): RoadLabel {
  const { nameLocal, names } = extractNames(tags);
  return {
    name: nameLocal === null ? undefined : { nameLocal, names, countryCode },
    ref: splitValues(tags.ref)[0],
  };
}

export function hasSigns(tags: OsmTags): boolean {
  return (
    isLink(tags) ||
    Object.keys(tags).some(
      key => key.startsWith('destination') || key.startsWith('turn:lanes'),
    )
  );
}

/** A key without a direction describes a way in the direction in which it is drawn. */
function getDirectedValue(
  tags: OsmTags,
  key: string,
  direction: number,
): string | undefined {
  const drawnDirection = tags.oneway === '-1' ? 1 : 0;
  return (
    tags[`${key}:${DIRECTION_NAMES[direction]}`] ??
    (direction === drawnDirection ? tags[key] : undefined)
  );
}

export function extractDestinations(
  tags: OsmTags,
  direction: number,
  countryCode: string | null,
): RoadName[] | undefined {
  const value = getFirstValue(
    ...['destination', 'destination:street', 'destination:ref'].map(key =>
      getDirectedValue(tags, key, direction),
    ),
  );
  if (value === null) {
    return undefined;
  }
  const translationKeys = Object.keys(tags).filter(key =>
    key.startsWith(DESTINATION_LANGUAGE_PREFIX),
  );
  return (
    splitValues(value)
      .slice(0, MAXIMUM_DESTINATION_COUNT)
      // A sign writes a district of the town before it as `-Centrum`.
      .map(destination => destination.replace(/^-/, ''))
      .map((nameLocal, index) => {
        const nameTags = translationKeys.map(key => [
          key.replace(DESTINATION_LANGUAGE_PREFIX, 'name:'),
          splitValues(getDirectedValue(tags, key, direction))[index],
        ]);
        return {
          nameLocal,
          names: extractNames(Object.fromEntries(nameTags)).names,
          countryCode,
        };
      })
  );
}

/** A lane without an arrow, or one that merges, leads straight on. */
export function extractLanes(
  tags: OsmTags,
  direction: number,
): TurnDirection[][] | undefined {
  return getDirectedValue(tags, 'turn:lanes', direction)
    ?.split('|')
    .map(lane => [
      ...new Set(
        lane
          .split(';')
          .map(value => LANE_DIRECTIONS.get(value.trim()) ?? 'straight'),
      ),
    ]);
}

/** `startTags` are those of the node at which the way starts. */
export function extractExitNumber(
  tags: OsmTags,
  startTags: OsmTags | undefined,
): string | undefined {
  const isExitRamp = startTags?.highway === 'motorway_junction' && isLink(tags);
  return isExitRamp ? (tags['junction:ref'] ?? startTags.ref) : undefined;
}
