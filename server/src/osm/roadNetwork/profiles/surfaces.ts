import type { OsmTags } from '@okolo/map-core/osm';

export interface Surface {
  isUnpaved: boolean;
  /** The highest average speeds. */
  motorKmh: number;
  bicycleKmh: number;
}

const PAVED: Surface = {
  isUnpaved: false,
  motorKmh: Infinity,
  bicycleKmh: Infinity,
};
const COBBLED: Surface = { isUnpaved: false, motorKmh: 30, bicycleKmh: 13 };
const COMPACTED: Surface = { isUnpaved: true, motorKmh: 40, bicycleKmh: 15 };
const LOOSE: Surface = { isUnpaved: true, motorKmh: 25, bicycleKmh: 10 };
const SOFT: Surface = { isUnpaved: true, motorKmh: 12, bicycleKmh: 6 };

function createLookup(
  entries: [Surface, string[]][],
): Map<string | undefined, Surface> {
  return new Map(
    entries.flatMap(([surface, values]) =>
      values.map(value => [value, surface]),
    ),
  );
}

const SURFACES = createLookup([
  [
    PAVED,
    [
      'paved',
      'asphalt',
      'concrete',
      'concrete:plates',
      'concrete:lanes',
      'paving_stones',
      'chipseal',
      'bricks',
      'metal',
      'wood',
    ],
  ],
  [COBBLED, ['sett', 'cobblestone', 'unhewn_cobblestone', 'grass_paver']],
  [COMPACTED, ['compacted', 'fine_gravel']],
  [
    LOOSE,
    [
      'unpaved',
      'gravel',
      'pebblestone',
      'dirt',
      'earth',
      'ground',
      'woodchips',
    ],
  ],
  [SOFT, ['grass', 'sand', 'mud', 'rock', 'snow', 'ice']],
]);
const TRACK_TYPES = createLookup([
  [PAVED, ['grade1']],
  [COMPACTED, ['grade2']],
  [LOOSE, ['grade3', 'grade4']],
  [SOFT, ['grade5']],
]);

export function getSurface(tags: OsmTags): Surface {
  const isNatural =
    tags.highway === 'track' ||
    tags.highway === 'bridleway' ||
    (tags.highway === 'path' && tags.bicycle !== 'designated');
  return (
    SURFACES.get(tags.surface) ??
    TRACK_TYPES.get(tags.tracktype) ??
    (isNatural ? LOOSE : PAVED)
  );
}
