import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { MapAdapters } from '../../../src/platform/map';
import { BrowserMapView } from './BrowserMapView';
import { LOCAL_FILE_PROTOCOL } from './browserStyle';

/** `readFile` returns null for a missing file. */
export function createBrowserMapAdapters(
  readFile: (path: string) => Promise<Uint8Array | null>,
): MapAdapters {
  setWorkerUrl(workerUrl);
  addProtocol(LOCAL_FILE_PROTOCOL, async ({ url }) => {
    const bytes = await readFile(
      decodeURI(url.slice(`${LOCAL_FILE_PROTOCOL}://`.length)),
    );
    // As in MapLibre Native, a missing tile is blank.
    return { data: bytes ? bytes.slice().buffer : new ArrayBuffer(0) };
  });
  return { MapView: BrowserMapView };
}
