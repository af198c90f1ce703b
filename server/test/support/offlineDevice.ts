import { CHUNK_TABLES, type ChunkDescriptor } from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { downloadArea } from '../../../src/offline/downloads/downloadArea';
import { QUEUED_DOWNLOAD } from '../../../src/offline/storage/catalog';
import { MapLibrary } from '../../../src/offline/storage/MapLibrary';
import { createNodeOfflineAdapters } from './nodeOfflineAdapters';

/** The app's own download and storage code, on real files under `directory`. */
export async function openOfflineDevice(directory: string) {
  const adapters = createNodeOfflineAdapters(directory);
  const library = await MapLibrary.open({ ...adapters, tables: CHUNK_TABLES });

  /** Downloads or updates the area `bbox` from the server at `serverUrl`, and returns the bytes transferred. */
  async function downloadBbox(
    serverUrl: string,
    bbox: Bbox,
    onInstalling = () => {},
  ) {
    const area = {
      id: bbox.join('_'),
      name: null,
      customName: null,
      bboxes: [bbox],
      installedAtMs: null,
      download: QUEUED_DOWNLOAD,
    };
    await library.addArea({
      ...area,
      ...library.findArea(area.id),
      download: QUEUED_DOWNLOAD,
    });
    const fetchChunks = async () => {
      const response = await fetch(
        `${serverUrl}/offline/manifest?bbox=${bbox.join()}`,
      );
      const { chunks } = (await response.json()) as {
        chunks: ChunkDescriptor[];
      };
      return chunks.map(chunk => ({
        ...chunk,
        url: serverUrl + new URL(chunk.url).pathname,
      }));
    };
    let transferredBytes = 0;
    await downloadArea(
      {
        library,
        fileStore: adapters.fileStore,
        fetchChunks,
        getTimeMs: Date.now,
      },
      {
        area,
        signal: new AbortController().signal,
        onProgress({ downloadedBytes, isInstalling }) {
          transferredBytes = downloadedBytes;
          if (isInstalling) {
            onInstalling();
          }
        },
      },
    );
    return transferredBytes;
  }

  return { library, downloadBbox };
}
