import type { LatLng } from '@okolo/map-core/geo';
import { MAXIMUM_TILE_ZOOM, type LabelClass } from '@okolo/map-core/tiles';
import { readAddressTags } from '../gazetteer/addressStage';
import {
  computeLocalityImportance,
  computeLocalityMinZoom,
  findLocalityProfile,
  type LocalityProfile,
} from '../gazetteer/localityRules';
import { encodePoint, MERCATOR_SRID } from '../geometry/ewkb';
import {
  computeShapeAreaM2,
  computeShapePoint,
  type OsmShape,
} from '../geometry/shape';
import { findLandcoverClass, findWaterClass } from './areaRules';
import {
  clampZoom,
  computeZoomForSize,
  createNameProperties,
  type MapFeature,
} from './mapFeature';

/** The side of the smallest square that has room for a label. */
const LABELLED_AREA_SIZE_PX = 50;
const AREA_LABEL_MIN_ZOOM = 8;
const AREA_LABEL_BASE_RANK = 70;
const BAY_NODE_ZOOM = 13;
/** The last zoom level with the names of cities and towns. Closer in, districts give the orientation. */
const LARGE_SETTLEMENT_MAX_ZOOM = 13;

export function convertImportanceToRank(importance: number): number {
  return Math.round((1 - importance) * 100);
}

export function createLocalityLabel(
  profile: LocalityProfile,
  point: LatLng,
  nameProperties: Record<string, string>,
): MapFeature {
  return {
    layer: 'label',
    properties: {
      class: profile.kind,
      rank: convertImportanceToRank(computeLocalityImportance(profile)),
      capital: profile.isCapital || undefined,
      ...nameProperties,
    },
    minZoom: computeLocalityMinZoom(profile),
    maxZoom:
      profile.kind === 'city' ? LARGE_SETTLEMENT_MAX_ZOOM : MAXIMUM_TILE_ZOOM,
    geometry: encodePoint([point.lng, point.lat], MERCATOR_SRID),
  };
}

function findAreaLabelClass({ tags, polygons }: OsmShape): LabelClass | null {
  if (tags.natural === 'bay' || tags.natural === 'strait') {
    return 'water';
  }
  if (polygons.length === 0 || tags.building) {
    return null;
  }
  if (findWaterClass(tags) === 'lake') {
    return 'water';
  }
  const isPark =
    ['park', 'forest'].includes(findLandcoverClass(tags) ?? '') ||
    tags.leisure === 'nature_reserve' ||
    tags.boundary === 'national_park';
  return isPark ? 'park' : null;
}

export function createLabelFeature(shape: OsmShape): MapFeature | null {
  const profile = findLocalityProfile(shape.tags);
  const labelClass = profile?.kind ?? findAreaLabelClass(shape);
  if (!labelClass) {
    return null;
  }
  const point = computeShapePoint(shape);
  const nameProperties = createNameProperties(shape.tags, point);
  if (!nameProperties.name) {
    return null;
  }
  if (profile) {
    return createLocalityLabel(profile, point, nameProperties);
  }
  const sizeM = Math.sqrt(Math.abs(computeShapeAreaM2(shape)));
  const zoom =
    sizeM > 0
      ? computeZoomForSize(sizeM, point.lat, LABELLED_AREA_SIZE_PX)
      : BAY_NODE_ZOOM;
  // A small park has a pin, which carries its name.
  if (labelClass === 'park' && zoom > MAXIMUM_TILE_ZOOM) {
    return null;
  }
  return {
    layer: 'label',
    properties: {
      class: labelClass,
      rank: Math.min(100, AREA_LABEL_BASE_RANK + zoom),
      ...nameProperties,
    },
    minZoom: clampZoom(zoom, AREA_LABEL_MIN_ZOOM),
    geometry: encodePoint([point.lng, point.lat], MERCATOR_SRID),
  };
}

/** Only for a number without a street. Tiles take the other numbers from the `addresses` table. */
export function createHouseNumberFeature(shape: OsmShape): MapFeature | null {
  const number = shape.tags['addr:housenumber']?.trim();
  if (!number || readAddressTags(shape.tags).street !== null) {
    return null;
  }
  const { lat, lng } = computeShapePoint(shape);
  return {
    layer: 'housenumber',
    properties: { number },
    minZoom: MAXIMUM_TILE_ZOOM,
    geometry: encodePoint([lng, lat], MERCATOR_SRID),
  };
}
