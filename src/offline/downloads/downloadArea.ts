import type { ChunkDescriptor } from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import type { FileStore } from '../../platform/offline';
import { runWithChildController } from '../abort';
import {
  getRequiredSpaceBytes,
  planInstall,
  sumSizeBytes,
} from '../storage/installPlan';
import { getAreaStagingDirectory, pruneDirectory } from '../storage/mapFiles';
import type { MapLibrary } from '../storage/MapLibrary';
import type { OfflineArea } from '../storage/types';
import { DownloadFailure } from './errors';
import { stageChunk } from './stageChunk';

const PARALLEL_TRANSFER_COUNT = 4;

export interface DownloadDependencies {
  library: MapLibrary;
  fileStore: FileStore;
  /** Rejects with a DownloadFailure when the area is refused, and otherwise with a TransferInterruption. */
  fetchChunks(bboxes: Bbox[], signal: AbortSignal): Promise<ChunkDescriptor[]>;
  getTimeMs(): number;
}

export interface TransferProgress {
  downloadedBytes: number;
  totalBytes: number;
  isInstalling: boolean;
}

interface AreaTransfer {
  area: OfflineArea;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** The first failure stops the other transfers, and is thrown once they have all settled. */
function stageChunks(
  fileStore: FileStore,
  { area, signal, onProgress }: AreaTransfer,
  chunks: ChunkDescriptor[],
  stagedChunks: Set<ChunkDescriptor>,
): Promise<void> {
  const directory = getAreaStagingDirectory(fileStore, area.id);
  const queue = chunks.filter(chunk => !stagedChunks.has(chunk));
  const totalBytes = sumSizeBytes(chunks);
  const partialBytes = new Map<ChunkDescriptor, number>();
  let stagedBytes = sumSizeBytes([...stagedChunks]);
  const reportProgress = (): void => {
    const downloadedBytes = [...partialBytes.values()].reduce(
      (sum, bytes) => sum + bytes,
      stagedBytes,
    );
    onProgress({ downloadedBytes, totalBytes, isInstalling: false });
  };

  return runWithChildController(signal, async controller => {
    const errors: unknown[] = [];
    const runWorker = async (): Promise<void> => {
      for (let chunk = queue.shift(); chunk; chunk = queue.shift()) {
        const currentChunk = chunk;
        const reportChunkProgress = (receivedBytes: number): void => {
          partialBytes.set(currentChunk, receivedBytes);
          reportProgress();
        };
        try {
          await stageChunk(
            {
              fileStore,
              chunk,
              signal: controller.signal,
              onProgress: reportChunkProgress,
            },
            `${directory}/${chunk.sha256}`,
          );
          stagedChunks.add(chunk);
          stagedBytes += chunk.sizeBytes;
        } catch (error) {
          errors.push(error);
          controller.abort();
          return;
        } finally {
          partialBytes.delete(chunk);
          reportProgress();
        }
      }
    };
    reportProgress();
    await Promise.all(
      Array.from({ length: PARALLEL_TRANSFER_COUNT }, runWorker),
    );
    if (errors.length > 0) {
      throw errors[0];
    }
  });
}

/** Brings `area` to the server's current version. It transfers only chunks that are neither installed nor staged. */
export async function downloadArea(
  { library, fileStore, fetchChunks, getTimeMs }: DownloadDependencies,
  transfer: AreaTransfer,
): Promise<void> {
  const { area, signal, onProgress } = transfer;
  const manifestChunks = await fetchChunks(area.bboxes, signal);
  await library.cleanUp();
  const plan = planInstall(
    library.store.getState().chunks,
    area.bboxes,
    manifestChunks,
  );
  const { addedChunks } = plan;

  const directory = getAreaStagingDirectory(fileStore, area.id);
  await fileStore.makeDirectory(directory);
  const stagedHashes = await pruneDirectory(
    fileStore,
    directory,
    new Set(addedChunks.map(chunk => chunk.sha256)),
  );
  const stagedChunks = new Set(
    addedChunks.filter(chunk => stagedHashes.has(chunk.sha256)),
  );

  const assertFreeSpace = async (): Promise<void> => {
    const requiredBytes = getRequiredSpaceBytes(plan, [...stagedChunks]);
    const freeBytes = await fileStore.getFreeSpaceBytes();
    if (freeBytes < requiredBytes) {
      throw new DownloadFailure(
        'storage_full',
        `free space must be at least ${requiredBytes} bytes, found ${freeBytes}`,
      );
    }
  };
  await assertFreeSpace();
  try {
    await stageChunks(fileStore, transfer, addedChunks, stagedChunks);
    const totalBytes = sumSizeBytes(addedChunks);
    onProgress({ downloadedBytes: totalBytes, totalBytes, isInstalling: true });
    await library.installArea(area.id, plan, getTimeMs(), signal);
  } catch (error) {
    // The platforms report a full disk in different, localized messages.
    await assertFreeSpace();
    throw error;
  }
}
