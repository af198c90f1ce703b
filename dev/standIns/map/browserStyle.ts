import {
  createMapStyle,
  createSceneData,
  createSceneLayerGroups,
  FIRST_LABEL_LAYER_ID,
  RASTER_TILE_SIZE,
} from '@okolo/map-core/style';
import type { StyleSpecification } from 'maplibre-gl';
import type { MapViewProps } from '../../../src/platform/map';

/** Stands for `file`, which maplibre-gl hands to the browser instead of to a registered protocol. */
export const LOCAL_FILE_PROTOCOL = 'local-file';

function toBrowserUrl(url: string): string {
  return url.replace(/^file:/, `${LOCAL_FILE_PROTOCOL}:`);
}

/** The base style with the scene's sources and layers, which the native map adds as children. */
export function createBrowserStyle({
  colorScheme,
  nameLanguage,
  tileSource,
  scene,
}: MapViewProps): StyleSpecification {
  const style = createMapStyle({
    colorScheme,
    nameLanguage,
    tileSource: {
      tilesUrl: toBrowserUrl(tileSource.tilesUrl),
      glyphsUrl: toBrowserUrl(tileSource.glyphsUrl),
    },
  });
  const findFirstLabelIndex = (): number =>
    style.layers.findIndex(layer => layer.id === FIRST_LABEL_LAYER_ID);

  if (scene.rasterOverlay) {
    style.sources.overlay = {
      type: 'raster',
      tiles: [scene.rasterOverlay.urlTemplate],
      tileSize: RASTER_TILE_SIZE,
    };
    style.layers.splice(findFirstLabelIndex(), 0, {
      id: 'overlay',
      type: 'raster',
      source: 'overlay',
    });
  }
  for (const { sourceId, isBelowLabels, layers } of createSceneLayerGroups(
    colorScheme,
  )) {
    style.sources[sourceId] = {
      type: 'geojson',
      data: createSceneData(sourceId, scene),
    };
    style.layers.splice(
      isBelowLabels ? findFirstLabelIndex() : style.layers.length,
      0,
      ...layers,
    );
  }
  return style;
}
