import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { getTileAt, projectToMercator, type LatLng } from '@okolo/map-core/geo';
import type { TileLayer } from '@okolo/map-core/tiles';
import { PbfReader } from 'pbf';
import type { StorageContext } from '../../src/context';
import { renderTiles } from '../../src/features/tiles/service';
import { isInsideRing } from '../../src/osm/geometry/measure';

export function decodeLayer(
  data: Uint8Array,
  layerName: TileLayer,
): VectorTileFeature[] {
  const layer = new VectorTile(new PbfReader(data)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index),
  );
}

/** The features of one layer in the tile that holds `point`. */
export async function readTileLayer(
  context: StorageContext,
  point: LatLng,
  layerName: TileLayer,
  zoom = 14,
) {
  const [rendered] = await renderTiles(context, [getTileAt(point, zoom)]);
  return decodeLayer(rendered?.data ?? new Uint8Array(), layerName);
}

/** The classes of the polygons that are drawn at `point`. */
export async function listClassesAt(
  context: StorageContext,
  point: LatLng,
  layerName: TileLayer,
  zoom = 14,
) {
  const { x, y } = projectToMercator(point);
  const features = await readTileLayer(context, point, layerName, zoom);
  return features
    .filter(feature => {
      const toUnits = (coordinate: number) =>
        ((coordinate * 2 ** zoom) % 1) * feature.extent;
      const enclosingRings = feature.loadGeometry().filter(ring =>
        isInsideRing(
          [toUnits(x), toUnits(y)],
          ring.map(vertex => [vertex.x, vertex.y]),
        ),
      );
      return enclosingRings.length % 2 === 1;
    })
    .map(feature => feature.properties.class);
}

export async function isOcean(
  context: StorageContext,
  point: LatLng,
  zoom = 14,
) {
  return (await listClassesAt(context, point, 'water', zoom)).includes('ocean');
}
