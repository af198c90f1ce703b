import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import {
  getAncestorTile,
  getTileFileName,
  listDescendantTiles,
} from '@okolo/map-core/chunks';
import type { Tile } from '@okolo/map-core/geo';
import Pbf from 'pbf';
import { getMapPaths } from '../../offline/storage/mapFiles';
import type { FileStore } from '../../platform/offline';

const THUMBNAIL_ZOOM = 13;
export const THUMBNAIL_EXTENT = 256;

const GREEN_CLASSES = ['park', 'forest', 'grass', 'cemetery', 'sport', 'scrub'];
const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const STREET_CLASSES = ['tertiary', 'minor', 'pedestrian'];

/** SVG path data in a square of THUMBNAIL_EXTENT. */
export type ThumbnailPaths = Record<
  'green' | 'water' | 'waterway' | 'streets' | 'mainRoads',
  string
>;

function createPath(
  layer: VectorTileLayer | undefined,
  classes?: string[],
): string {
  let path = '';
  for (let index = 0; layer && index < layer.length; index++) {
    const feature = layer.feature(index);
    if (!classes || classes.includes(String(feature.properties.class))) {
      const scale = THUMBNAIL_EXTENT / layer.extent;
      for (const line of feature.loadGeometry()) {
        path += `M${line.map(({ x, y }) => `${Math.round(x * scale)} ${Math.round(y * scale)}`).join('L')}`;
      }
    }
  }
  return path;
}

function createThumbnailPaths(tileBytes: Uint8Array): ThumbnailPaths {
  const { layers } = new VectorTile(new Pbf(tileBytes));
  return {
    green: createPath(layers.landcover, GREEN_CLASSES),
    water: createPath(layers.water),
    waterway: createPath(layers.waterway, ['river', 'canal']),
    streets: createPath(layers.road, STREET_CLASSES),
    mainRoads: createPath(layers.road, MAIN_ROAD_CLASSES),
  };
}

/** Draws the installed tile of THUMBNAIL_ZOOM that holds `tile`, or the most detailed one within it. */
export async function loadThumbnailPaths(
  fileStore: FileStore,
  tile: Tile,
): Promise<ThumbnailPaths> {
  const candidates =
    tile.z < THUMBNAIL_ZOOM
      ? listDescendantTiles(tile, THUMBNAIL_ZOOM)
      : [getAncestorTile(tile, THUMBNAIL_ZOOM)];
  let largestBytes: Uint8Array = new Uint8Array();
  for (const candidate of candidates) {
    const bytes = await fileStore.readBytes(
      `${getMapPaths(fileStore).filesDirectory}/${getTileFileName(candidate)}`,
    );
    if (bytes && bytes.length > largestBytes.length) {
      largestBytes = bytes;
    }
  }
  return createThumbnailPaths(largestBytes);
}
