import {
  CATEGORIES,
  findCategory,
  type Category,
} from '@okolo/map-core/categories';
import type { OsmTags } from '@okolo/map-core/osm';

const RESTRICTED_ACCESS_VALUES = [
  'private',
  'no',
  'customers',
  'permit',
  'employees',
  'residents',
];
const KERBSIDE_PARKING_VALUES = [
  'street_side',
  'lane',
  'on_kerb',
  'half_on_kerb',
  'shoulder',
  'layby',
  'garage_boxes',
  'carports',
];
const SIGNPOST_VALUES = ['board', 'guidepost', 'map', 'terminal'];
/** A trail repeats its name on every mark, which would fill the search results. */
const TRAIL_MARK_VALUES = ['route_marker', 'trail_blaze'];

const FACT_KEY_PATTERN =
  /^(wikidata|wikipedia|(description|inscription|wikipedia)(:[a-z-]+)?|start_date|opening_date|architect|artist_name|artwork_type|building:architecture|heritage|historic|historic:civilization|memorial|castle_type|ruins|museum|subject|material|height|ele|religion|denomination|sport|surface|operator|stars|rooms|capacity|fee|wheelchair|internet_access|outdoor_seating|takeaway|delivery|drive_through|smoking|diet:(vegan|vegetarian|halal|kosher|gluten_free)|iata|image|wikimedia_commons|contact:(webcam|facebook|instagram|telegram|whatsapp|vk))$/;

const IMPORTANCE_BONUS = {
  wikipedia: 0.15,
  heritage: 0.05,
  detail: 0.015,
  translation: 0.01,
  large: 0.05,
};
const MAXIMUM_COUNTED_TRANSLATIONS = 8;
const LARGE_AREA_M2 = 20_000;
const UNNAMED_IMPORTANCE_RATIO = 0.5;
/** An airfield without scheduled flights ranks with ordinary places. */
const AIRFIELD_IMPORTANCE = 0.4;

/** Null for an element that is no place, or one that nobody would look for. */
export function findPlaceCategory(tags: OsmTags): Category | null {
  if (TRAIL_MARK_VALUES.includes(tags.information ?? '')) {
    return null;
  }
  const category = findCategory(tags);
  if (
    category === 'tourist_information' &&
    SIGNPOST_VALUES.includes(tags.information ?? '')
  ) {
    return tags.name ? 'other' : null;
  }
  return category;
}

export function isUnnamedPlaceUseful(
  category: Category,
  tags: OsmTags,
): boolean {
  return (
    CATEGORIES[category].allowsUnnamed &&
    !RESTRICTED_ACCESS_VALUES.includes(tags.access ?? '') &&
    !KERBSIDE_PARKING_VALUES.includes(tags.parking ?? '')
  );
}

export function selectFacts(tags: OsmTags): OsmTags {
  return Object.fromEntries(
    Object.entries(tags).filter(([key]) => FACT_KEY_PATTERN.test(key)),
  );
}

/** The category's importance, raised by the signs of a well-known place. In (0, 1]. */
export function computePlaceImportance(
  category: Category,
  tags: OsmTags,
  {
    isNamed,
    translationCount,
    areaM2,
  }: { isNamed: boolean; translationCount: number; areaM2: number },
): number {
  const base =
    category === 'airport' && !tags.iata
      ? AIRFIELD_IMPORTANCE
      : CATEGORIES[category].importance;
  if (!isNamed) {
    return base * UNNAMED_IMPORTANCE_RATIO;
  }
  const details = [
    tags.opening_hours,
    tags.website ?? tags['contact:website'],
    tags.phone ?? tags['contact:phone'],
  ];
  const importance =
    base +
    (tags.wikipedia || tags.wikidata ? IMPORTANCE_BONUS.wikipedia : 0) +
    (tags.heritage ||
    (tags.tourism === 'attraction' && category !== 'attraction')
      ? IMPORTANCE_BONUS.heritage
      : 0) +
    (areaM2 >= LARGE_AREA_M2 ? IMPORTANCE_BONUS.large : 0) +
    details.filter(Boolean).length * IMPORTANCE_BONUS.detail +
    Math.min(translationCount, MAXIMUM_COUNTED_TRANSLATIONS) *
      IMPORTANCE_BONUS.translation;
  return Math.min(1, Math.round(importance * 1000) / 1000);
}
