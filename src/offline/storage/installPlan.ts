import {
  Coverage,
  parseChunkId,
  type ChunkDescriptor,
} from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import type { InstalledChunk, MapLibraryState, OfflineArea } from './types';

// Both are fractions of the unpacked size, as measured for a city. Rural areas need less.
const INDEX_SIZE_RATIO = 0.55;
const WRITE_AHEAD_LOG_RATIO = 1.05;
const FREE_SPACE_RESERVE_BYTES = 5_000_000;

export interface InstallPlan {
  addedChunks: ChunkDescriptor[];
  /** Older versions of `addedChunks`, and chunks of the area that no longer exist. */
  removedChunks: InstalledChunk[];
}

export function listChunksInCoverage(
  chunks: InstalledChunk[],
  coverage: Coverage,
): InstalledChunk[] {
  return chunks.filter(({ id }) =>
    coverage.containsTile(parseChunkId(id).tile),
  );
}

export function getInstalledCoverage(areas: OfflineArea[]): Coverage {
  return new Coverage(
    areas.flatMap(area => (area.installedAtMs === null ? [] : area.bboxes)),
  );
}

/** The difference between what is installed within `bboxes` and the server's `manifestChunks` for them. */
export function planInstall(
  installedChunks: InstalledChunk[],
  bboxes: Bbox[],
  manifestChunks: ChunkDescriptor[],
): InstallPlan {
  const installedHashes = new Set(installedChunks.map(chunk => chunk.sha256));
  const manifestHashes = new Set(manifestChunks.map(chunk => chunk.sha256));
  return {
    addedChunks: manifestChunks.filter(
      chunk => !installedHashes.has(chunk.sha256),
    ),
    removedChunks: listChunksInCoverage(
      installedChunks,
      new Coverage(bboxes),
    ).filter(chunk => !manifestHashes.has(chunk.sha256)),
  };
}

export function sumSizeBytes(chunks: { sizeBytes: number }[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.sizeBytes, 0);
}

export function sumUnpackedBytes(
  chunks: { unpackedSizeBytes: number }[],
): number {
  return chunks.reduce((sum, chunk) => sum + chunk.unpackedSizeBytes, 0);
}

export function estimateInstalledBytes(chunks: ChunkDescriptor[]): number {
  return sumUnpackedBytes(chunks) * (1 + INDEX_SIZE_RATIO);
}

/** Free space needed at the peak of an install, for which `stagedChunks` are already unpacked. */
export function getRequiredSpaceBytes(
  { addedChunks, removedChunks }: InstallPlan,
  stagedChunks: ChunkDescriptor[] = [],
): number {
  const addedBytes = sumUnpackedBytes(addedChunks);
  const growthBytes = Math.max(0, addedBytes - sumUnpackedBytes(removedChunks));
  return (
    addedBytes * (1 + WRITE_AHEAD_LOG_RATIO) +
    growthBytes * INDEX_SIZE_RATIO -
    sumUnpackedBytes(stagedChunks) +
    FREE_SPACE_RESERVE_BYTES
  );
}

/** The area's share of the used storage. A shared chunk counts in every area that needs it. */
export function getAreaSizeBytes(
  { chunks, usedBytes }: MapLibraryState,
  area: OfflineArea,
): number {
  const areaBytes = sumUnpackedBytes(
    listChunksInCoverage(chunks, new Coverage(area.bboxes)),
  );
  return (
    areaBytes && Math.round((usedBytes * areaBytes) / sumUnpackedBytes(chunks))
  );
}
