import {
  CHUNK_DATABASE_FILE_NAME,
  CHUNK_FORMAT_VERSION,
  createPlaceholders,
  formatChunkId,
  formatColumnDefinitions,
  type ChunkKey,
} from '@okolo/map-core/chunks';
import Sqlite from 'better-sqlite3';
import { createZipArchive, type ZipArchive } from '../../zipArchive';
import type { ChunkContents } from './chunkContents';

export interface ChunkArchive extends ZipArchive {
  key: ChunkKey;
  groupId: string;
}

function serializeRows(rowsByTable: ChunkContents['rowsByTable']): Buffer {
  const database = new Sqlite(':memory:');
  try {
    database.transaction(() => {
      for (const [table, rows] of rowsByTable) {
        database.exec(
          `CREATE TABLE ${table.name} (${formatColumnDefinitions(table)})`,
        );
        const insertRow = database.prepare(
          `INSERT INTO ${table.name} VALUES (${createPlaceholders(rows[0].values.length)})`,
        );
        for (const { values } of rows) {
          insertRow.run(values);
        }
      }
    })();
    return database.serialize();
  } finally {
    database.close();
  }
}

/** Equal contents give equal bytes. */
export async function createChunkArchive({
  key,
  groupId,
  tileFiles,
  rowsByTable,
}: ChunkContents): Promise<ChunkArchive> {
  const files = new Map(tileFiles);
  if (rowsByTable.size > 0) {
    files.set(CHUNK_DATABASE_FILE_NAME, serializeRows(rowsByTable));
  }

  // The comment makes the hash specific to the format and to the chunk's position.
  const comment = `v${CHUNK_FORMAT_VERSION} ${formatChunkId(key)}`;
  return { key, groupId, ...(await createZipArchive(files, comment)) };
}
