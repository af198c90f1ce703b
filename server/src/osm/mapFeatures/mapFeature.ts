import { RADIANS_PER_DEGREE, type LatLng } from '@okolo/map-core/geo';
import { createTileNameProperties, extractNames } from '@okolo/map-core/names';
import type { OsmTags } from '@okolo/map-core/osm';
import {
  MAXIMUM_TILE_ZOOM,
  type TileLayer,
  type TileLayerProperties,
} from '@okolo/map-core/tiles';
import type { Insertable } from 'kysely';
import type { MapFeatures } from '../../database/generated/schema';
import { findCountryCode } from '../countryCode';
import { MERCATOR_WORLD_SIZE_M } from '../geometry/ewkb';

const TILE_SIZE_PX = 512;

export type MapFeature = {
  [Layer in TileLayer]: {
    layer: Layer;
    properties: TileLayerProperties[Layer];
    /** EWKB in Web Mercator. */
    geometry: string;
    minZoom: number;
    maxZoom?: number;
    sortKey?: number;
    /** Properties that lower zoom levels omit, so that more lines merge there. */
    details?: {
      minZoom: number;
      properties: Record<string, string | boolean | undefined>;
    };
  };
}[TileLayer];

export function createMapFeatureRow(
  {
    layer,
    properties,
    geometry,
    minZoom,
    maxZoom,
    sortKey,
    details,
  }: MapFeature,
  source: { sourceRef: string; isClipped: boolean },
): Insertable<MapFeatures> {
  return {
    sourceRef: source.sourceRef,
    isClipped: source.isClipped,
    layer,
    minZoom,
    maxZoom: maxZoom ?? MAXIMUM_TILE_ZOOM,
    sortKey: sortKey ?? 0,
    properties,
    details: details?.properties,
    detailZoom: details?.minZoom,
    geometry,
  };
}

/** Empty for an unnamed element. The country decides how Cyrillic is transliterated. */
export function createNameProperties(
  tags: OsmTags,
  point: LatLng,
): Record<string, string> {
  const { nameLocal, names } = extractNames(tags);
  return nameLocal === null
    ? {}
    : createTileNameProperties({
        nameLocal,
        names,
        countryCode: findCountryCode(point),
      });
}

/** The first zoom level at which `sizeM` on the ground spans `sizePx`. It can exceed MAXIMUM_TILE_ZOOM. */
export function computeZoomForSize(
  sizeM: number,
  lat: number,
  sizePx: number,
): number {
  const worldSizeM = MERCATOR_WORLD_SIZE_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return Math.ceil(Math.log2((sizePx * worldSizeM) / (TILE_SIZE_PX * sizeM)));
}

export function clampZoom(zoom: number, minZoom: number): number {
  return Math.min(MAXIMUM_TILE_ZOOM, Math.max(minZoom, zoom));
}

export function isUnderground(tags: OsmTags): boolean {
  return (
    (tags.tunnel !== undefined && tags.tunnel !== 'no') ||
    tags.location === 'underground'
  );
}
