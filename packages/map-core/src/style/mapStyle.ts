import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAXIMUM_TILE_ZOOM } from '../tiles';
import { TILE_SOURCE_ID } from './expressions';
import { createLabelLayers } from './labelLayers';
import type { ColorScheme } from './markerColors';
import { MAP_PALETTES } from './palette';
import { createRoadLayers } from './roadLayers';
import type { MapTileSource } from './source';
import { createTerrainLayers } from './terrainLayers';

export interface MapStyleOptions {
  colorScheme: ColorScheme;
  nameLanguage: string;
  tileSource: Pick<MapTileSource, 'tilesUrl' | 'glyphsUrl'>;
}

/** The base map. Places are not part of it: they are pins of the scene. */
export function createMapStyle({
  colorScheme,
  nameLanguage,
  tileSource,
}: MapStyleOptions): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  return {
    version: 8,
    glyphs: tileSource.glyphsUrl,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [tileSource.tilesUrl],
        maxzoom: MAXIMUM_TILE_ZOOM,
      },
    },
    layers: [
      ...createTerrainLayers(palette),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette, nameLanguage),
    ],
  };
}
