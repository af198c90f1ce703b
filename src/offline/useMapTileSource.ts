import { TILE_FILE_TEMPLATE } from '@okolo/map-core/chunks';
import type { MapTileSource } from '@okolo/map-core/style';
import { useMemo } from 'react';
import { usePlatform } from '../platform';
import { useOfflineState } from './offlineRuntime';
import { getMapPaths } from './storage/mapFiles';
import { useTileSourcePreference } from './tileSourcePreference';

const GLYPH_FILE_TEMPLATE = '{fontstack}/{range}.pbf';

/** The downloaded tiles while the app is offline and has some, and otherwise the server's. */
export function useMapTileSource(): MapTileSource {
  const { config, fileStore } = usePlatform();
  const prefersLocalTiles = useTileSourcePreference(
    state => state.prefersLocalTiles,
  );
  const localVersion = useOfflineState(({ library }) =>
    prefersLocalTiles && library && !library.maps.coverage.isEmpty
      ? library.maps.version
      : null,
  );

  return useMemo(() => {
    if (localVersion === null) {
      return {
        tilesUrl: `${config.apiUrl}/tiles/{z}/{x}/{y}.pbf`,
        glyphsUrl: `${config.apiUrl}/map/glyphs/${GLYPH_FILE_TEMPLATE}`,
        isLocal: false,
        revision: 'server',
      };
    }
    const directoryUri = fileStore.getFileUri(
      getMapPaths(fileStore).filesDirectory,
    );
    return {
      tilesUrl: `${directoryUri}/${TILE_FILE_TEMPLATE}`,
      glyphsUrl: `${directoryUri}/${GLYPH_FILE_TEMPLATE}`,
      isLocal: true,
      revision: `local-${localVersion}`,
    };
  }, [config, fileStore, localVersion]);
}
