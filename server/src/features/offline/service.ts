import {
  CHUNK_FORMAT_VERSION,
  Coverage,
  MAXIMUM_AREA_SIZE_BYTES,
  parseChunkId,
  type ChunkManifest,
} from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { ApiError, createNotFoundError } from '../../http/apiError';
import {
  deleteChunksRetiredBefore,
  findChunkContent,
  listCurrentChunks,
} from './repository';

const RETIRED_CHUNK_RETENTION_MS = 7 * DAY_MS;

/** Lists the chunks of the cells that `bboxes` touch. The list is empty where no region is imported. */
export async function getManifest(
  { database, config }: AppContext,
  bboxes: Bbox[],
): Promise<ChunkManifest> {
  const chunks = await listCurrentChunks(database, new Coverage(bboxes).ranges);
  const sizeBytes = chunks.reduce((sum, chunk) => sum + chunk.sizeBytes, 0);
  if (sizeBytes > MAXIMUM_AREA_SIZE_BYTES) {
    throw new ApiError(
      422,
      'area_too_large',
      `area size must be at most ${MAXIMUM_AREA_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  // The overview tiles of a distant region also cover these cells.
  const hasData = chunks.some(
    ({ id }) => parseChunkId(id).layer !== 'overview',
  );
  return {
    formatVersion: CHUNK_FORMAT_VERSION,
    chunks: (hasData ? chunks : []).map(chunk => ({
      ...chunk,
      url: `${config.PUBLIC_URL}/offline/chunks/${chunk.sha256}.zip`,
    })),
  };
}

export async function getChunkContent(
  { database }: AppContext,
  sha256: string,
): Promise<Buffer> {
  const content = await findChunkContent(database, sha256);
  if (!content) {
    throw createNotFoundError('chunk', sha256);
  }
  return content;
}

export function deleteExpiredChunks({
  database,
  clock,
}: AppContext): Promise<void> {
  return deleteChunksRetiredBefore(
    database,
    addMilliseconds(clock.now(), -RETIRED_CHUNK_RETENTION_MS),
  );
}
