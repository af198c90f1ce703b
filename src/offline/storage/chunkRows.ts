import {
  CHUNK_DATABASE_FILE_NAME,
  copyChunkRows,
  deleteChunkRows,
  type ChunkDescriptor,
  type ChunkTable,
  type SqliteDatabase,
} from '@okolo/map-core/chunks';
import type { OfflineAdapters } from '../../platform/offline';
import { deleteChunk, getDatabaseSizeBytes, insertChunk } from './catalog';
import { getAreaStagingDirectory, listChunkFileNames } from './mapFiles';
import type { InstalledChunk } from './types';

export interface MapStorage extends OfflineAdapters {
  tables: ChunkTable[];
}

/** Records a chunk from the staging directory of `areaId`, and copies its rows into `database`. */
export async function addStagedChunk(
  { fileStore, sqlite, tables }: MapStorage,
  database: SqliteDatabase,
  areaId: string,
  chunk: ChunkDescriptor,
): Promise<void> {
  const directory = `${getAreaStagingDirectory(fileStore, areaId)}/${chunk.sha256}`;
  const fileNames = await listChunkFileNames(fileStore, directory);
  const sourcePath = `${directory}/${CHUNK_DATABASE_FILE_NAME}`;
  if (!(await fileStore.exists(sourcePath))) {
    await insertChunk(database, chunk, {
      areaId,
      fileNames,
      databaseSizeBytes: 0,
    });
    return;
  }
  const source = await sqlite.open(sourcePath, { isReadOnly: true });
  try {
    const databaseSizeBytes = await getDatabaseSizeBytes(source);
    const chunkNumber = await insertChunk(database, chunk, {
      areaId,
      fileNames,
      databaseSizeBytes,
    });
    await copyChunkRows(source, database, tables, chunkNumber);
  } finally {
    source.close();
  }
}

export async function removeChunks(
  { tables }: MapStorage,
  database: SqliteDatabase,
  chunks: InstalledChunk[],
): Promise<void> {
  for (const { number } of chunks) {
    await deleteChunkRows(database, tables, number);
    await deleteChunk(database, number);
  }
}
