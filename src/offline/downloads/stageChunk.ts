import type { ChunkDescriptor } from '@okolo/map-core/chunks';
import type { FileStore } from '../../platform/offline';
import { runWithChildController } from '../abort';
import { DownloadFailure, TransferInterruption } from './errors';

export const STALL_TIMEOUT_MS = 15_000;
const MAXIMUM_CHECKSUM_ATTEMPT_COUNT = 3;

export interface ChunkTransfer {
  fileStore: FileStore;
  chunk: ChunkDescriptor;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

function downloadArchive(
  { fileStore, chunk, signal, onProgress }: ChunkTransfer,
  path: string,
): Promise<void> {
  return runWithChildController(signal, async controller => {
    const startStallTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    try {
      const { statusCode } = await fileStore.download({
        url: chunk.url,
        path,
        signal: controller.signal,
        onProgress(receivedBytes) {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          onProgress(receivedBytes);
        },
      });
      if (statusCode !== 200) {
        throw new Error(`status must be 200, received ${statusCode}`);
      }
    } catch (error) {
      throw new TransferInterruption(
        `download of chunk ${chunk.id} failed: ${error}`,
      );
    } finally {
      clearTimeout(stallTimer);
    }
  });
}

/** Downloads, verifies and unpacks a chunk. `directory` comes into existence only when it is complete. */
export async function stageChunk(
  transfer: ChunkTransfer,
  directory: string,
): Promise<void> {
  const { fileStore, chunk } = transfer;
  const archivePath = `${directory}.zip`;
  const partialDirectory = `${directory}.partial`;
  for (let attempt = 0; attempt < MAXIMUM_CHECKSUM_ATTEMPT_COUNT; attempt++) {
    await downloadArchive(transfer, archivePath);
    if ((await fileStore.computeSha256(archivePath)) === chunk.sha256) {
      await fileStore.unzip(archivePath, partialDirectory);
      await fileStore.remove(archivePath);
      await fileStore.move(partialDirectory, directory);
      return;
    }
  }
  throw new DownloadFailure(
    'corrupt_data',
    `chunk ${chunk.id} did not match SHA-256 ${chunk.sha256} in ${MAXIMUM_CHECKSUM_ATTEMPT_COUNT} attempts`,
  );
}
