import { MAXIMUM_TILE_ZOOM, type WaterwayClass } from '@okolo/map-core/tiles';
import { encodeLines, MERCATOR_SRID } from '../geometry/ewkb';
import { toLatLng } from '../geometry/measure';
import type { OsmShape } from '../geometry/shape';
import { createValueLookup } from '../tagValues';
import {
  createNameProperties,
  isUnderground,
  type MapFeature,
} from './mapFeature';

const CLASSES_BY_WATERWAY = createValueLookup<WaterwayClass>({
  river: ['river'],
  canal: ['canal'],
  stream: ['stream', 'drain', 'ditch'],
});
const WATERWAY_ZOOMS: Record<WaterwayClass, { line: number; name: number }> = {
  river: { line: 8, name: 12 },
  canal: { line: 11, name: 13 },
  stream: { line: 13, name: MAXIMUM_TILE_ZOOM },
};

export function createWaterwayFeature({
  tags,
  lines,
  position,
}: OsmShape): MapFeature | null {
  const waterwayClass = CLASSES_BY_WATERWAY.get(tags.waterway);
  if (!waterwayClass || lines.length === 0 || isUnderground(tags)) {
    return null;
  }
  const zooms = WATERWAY_ZOOMS[waterwayClass];
  return {
    layer: 'waterway',
    properties: { class: waterwayClass },
    minZoom:
      waterwayClass === 'stream' && tags.waterway !== 'stream'
        ? MAXIMUM_TILE_ZOOM
        : zooms.line,
    details: {
      minZoom: zooms.name,
      properties: createNameProperties(tags, toLatLng(position)),
    },
    geometry: encodeLines(lines, MERCATOR_SRID),
  };
}

/** From this zoom level on, a region's own borders replace those of the world overview. */
export const DETAILED_BORDER_MIN_ZOOM = 11;

export function createBoundaryFeature({
  tags,
  lines,
}: OsmShape): MapFeature | null {
  const isLandBorder =
    tags.boundary === 'administrative' &&
    tags.admin_level === '2' &&
    tags.maritime !== 'yes' &&
    tags.natural !== 'coastline';
  if (!isLandBorder || lines.length === 0) {
    return null;
  }
  return {
    layer: 'boundary',
    properties: {},
    minZoom: DETAILED_BORDER_MIN_ZOOM,
    geometry: encodeLines(lines, MERCATOR_SRID),
  };
}
