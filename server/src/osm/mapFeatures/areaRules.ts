import type { OsmTags } from '@okolo/map-core/osm';
import {
  LANDCOVER_CLASSES,
  MAXIMUM_TILE_ZOOM,
  type LandcoverClass,
  type TileLayerProperties,
  type WaterClass,
} from '@okolo/map-core/tiles';
import { encodePolygons, MERCATOR_SRID } from '../geometry/ewkb';
import { computeShapeAreaM2, type OsmShape } from '../geometry/shape';
import { createValueLookup } from '../tagValues';
import {
  clampZoom,
  computeZoomForSize,
  isUnderground,
  type MapFeature,
} from './mapFeature';

const LANDCOVER_BY_TAG = Object.entries({
  leisure: createValueLookup<LandcoverClass>({
    park: ['park', 'garden', 'common', 'dog_park', 'golf_course'],
    sport: ['pitch', 'stadium', 'playground', 'track'],
    sand: ['beach_resort'],
  }),
  amenity: createValueLookup<LandcoverClass>({
    school: ['school', 'university', 'college', 'kindergarten'],
    hospital: ['hospital'],
    cemetery: ['grave_yard'],
    parking: ['parking'],
  }),
  natural: createValueLookup<LandcoverClass>({
    forest: ['wood'],
    grass: ['grassland', 'fell'],
    scrub: ['scrub', 'heath'],
    wetland: ['wetland', 'mud'],
    rock: ['bare_rock', 'scree', 'shingle'],
    ice: ['glacier'],
    sand: ['beach', 'sand', 'dune'],
  }),
  landuse: createValueLookup<LandcoverClass>({
    residential: ['residential'],
    commercial: ['commercial', 'retail'],
    industrial: ['industrial', 'railway', 'port', 'quarry', 'military'],
    farmland: ['farmland', 'farmyard', 'orchard', 'vineyard', 'allotments'],
    park: ['recreation_ground', 'village_green'],
    cemetery: ['cemetery'],
    grass: ['grass', 'meadow'],
    forest: ['forest'],
  }),
  aeroway: createValueLookup<LandcoverClass>({ airport: ['aerodrome'] }),
  tourism: createValueLookup<LandcoverClass>({
    park: ['zoo', 'theme_park', 'camp_site'],
  }),
});

const MIN_ZOOMS = { water: 6, landcover: 8, pavement: 13 };
/** The side of the smallest square that a zoom level draws. */
const MINIMUM_SIZES_PX = { water: 3, landcover: 6, pavement: 6 };

export function findLandcoverClass(tags: OsmTags): LandcoverClass | undefined {
  for (const [key, classesByValue] of LANDCOVER_BY_TAG) {
    const landcoverClass = classesByValue.get(tags[key]);
    if (landcoverClass) {
      return landcoverClass;
    }
  }
  return undefined;
}

export function findWaterClass(tags: OsmTags): WaterClass | undefined {
  if (tags.leisure === 'swimming_pool' || tags.amenity === 'fountain') {
    return 'pool';
  }
  if (
    tags.waterway === 'riverbank' ||
    (tags.natural === 'water' &&
      ['river', 'canal', 'stream'].includes(tags.water ?? ''))
  ) {
    return 'river';
  }
  const isLake =
    tags.natural === 'water' ||
    tags.waterway === 'dock' ||
    tags.landuse === 'reservoir' ||
    tags.landuse === 'basin';
  return isLake ? 'lake' : undefined;
}

function findPavementClass({
  tags,
  lines,
}: OsmShape): TileLayerProperties['pavement']['class'] | undefined {
  const isArea = tags.area === 'yes' || lines.length === 0;
  if (['pier', 'breakwater', 'groyne'].includes(tags.man_made ?? '')) {
    return 'pier';
  }
  if (tags.man_made === 'bridge') {
    return 'bridge';
  }
  if (
    tags.aeroway === 'apron' ||
    (isArea && (tags.aeroway === 'runway' || tags.aeroway === 'taxiway'))
  ) {
    return 'runway';
  }
  return tags.place === 'square' ||
    (isArea && ['pedestrian', 'footway'].includes(tags.highway ?? ''))
    ? 'pedestrian'
    : undefined;
}

export function createAreaFeature(shape: OsmShape): MapFeature | null {
  const { tags, polygons, position } = shape;
  if (
    polygons.length === 0 ||
    isUnderground(tags) ||
    tags.parking === 'underground'
  ) {
    return null;
  }
  if (tags.building && tags.building !== 'no') {
    return {
      layer: 'building',
      properties: {},
      minZoom: MAXIMUM_TILE_ZOOM,
      geometry: encodePolygons(polygons, MERCATOR_SRID),
    };
  }
  const createPlacement = (
    layer: keyof typeof MIN_ZOOMS,
  ): Pick<MapFeature, 'minZoom' | 'geometry'> => ({
    minZoom: clampZoom(
      computeZoomForSize(
        Math.sqrt(Math.abs(computeShapeAreaM2(shape))),
        position[1],
        MINIMUM_SIZES_PX[layer],
      ),
      MIN_ZOOMS[layer],
    ),
    geometry: encodePolygons(polygons, MERCATOR_SRID),
  });

  const waterClass = findWaterClass(tags);
  if (waterClass) {
    return {
      layer: 'water',
      properties: { class: waterClass },
      ...createPlacement('water'),
    };
  }
  const landcoverClass = findLandcoverClass(tags);
  if (landcoverClass) {
    const sortKey = LANDCOVER_CLASSES.indexOf(landcoverClass);
    return {
      layer: 'landcover',
      properties: { class: landcoverClass },
      sortKey,
      ...createPlacement('landcover'),
    };
  }
  const pavementClass = findPavementClass(shape);
  return pavementClass
    ? {
        layer: 'pavement',
        properties: { class: pavementClass },
        ...createPlacement('pavement'),
      }
    : null;
}
