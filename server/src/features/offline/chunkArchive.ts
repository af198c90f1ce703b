import {
  CHUNK_DATABASE_FILE_NAME,
  CHUNK_FORMAT_VERSION,
  createPlaceholders,
  formatChunkId,
  formatColumnDefinitions,
  type ChunkKey,
  type ChunkTable,
  type SqlValue,
} from '@okolo/map-core/chunks';
import Sqlite from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export interface ChunkContents {
  key: ChunkKey;
  /** Uncompressed vector tiles by file name. */
  tileFiles: Map<string, Uint8Array>;
  rowsByTable: Map<ChunkTable, SqlValue[][]>;
}

export interface ChunkArchive {
  key: ChunkKey;
  sha256: string;
  content: Buffer;
  unpackedSizeBytes: number;
}

// A zip stores local time, so a date built from local fields gives the same bytes in every time zone.
const ENTRY_OPTIONS = {
  mtime: new Date(2000, 0, 1),
  forceDosTimestamp: true,
  mode: 0o100644,
  compressionLevel: 9,
};

function serializeRows(rowsByTable: ChunkContents['rowsByTable']): Buffer {
  const database = new Sqlite(':memory:');
  try {
    database.transaction(() => {
      for (const [table, rows] of rowsByTable) {
        database.exec(
          `CREATE TABLE ${table.name} (${formatColumnDefinitions(table)})`,
        );
        const insertRow = database.prepare(
          `INSERT INTO ${table.name} VALUES (${createPlaceholders(rows[0].length)})`,
        );
        for (const values of rows) {
          insertRow.run(values);
        }
      }
    })();
    return database.serialize();
  } finally {
    database.close();
  }
}

/** Equal contents give equal bytes. Compression runs on the thread pool. */
export async function createChunkArchive({
  key,
  tileFiles,
  rowsByTable,
}: ChunkContents): Promise<ChunkArchive> {
  const files = new Map(tileFiles);
  if (rowsByTable.size > 0) {
    files.set(CHUNK_DATABASE_FILE_NAME, serializeRows(rowsByTable));
  }

  const zip = new ZipFile();
  let unpackedSizeBytes = 0;
  for (const name of [...files.keys()].sort()) {
    const data = files.get(name)!;
    zip.addBuffer(Buffer.from(data), name, ENTRY_OPTIONS);
    unpackedSizeBytes += data.length;
  }
  // The comment makes the hash specific to the format and to the chunk's position.
  zip.end({
    forceZip64Format: false,
    comment: `v${CHUNK_FORMAT_VERSION} ${formatChunkId(key)}`,
  });
  const content = await buffer(zip.outputStream);
  const sha256 = createHash('sha256').update(content).digest('hex');
  return { key, sha256, content, unpackedSizeBytes };
}
