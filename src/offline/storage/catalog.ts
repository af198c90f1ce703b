/** The tables that record areas and installed chunks. They share a database with the map rows, so one transaction changes both. */
import {
  CHUNK_FORMAT_VERSION,
  listDeviceSchemaStatements,
  type ChunkDescriptor,
  type ChunkTable,
  type SqliteDatabase,
} from '@okolo/map-core/chunks';
import type { InstalledChunk, OfflineArea } from './types';

const CHUNKS_SCHEMA = `CREATE TABLE installed_chunks (
  number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  sha256 TEXT NOT NULL,
  unpacked_size_bytes INTEGER NOT NULL,
  database_size_bytes INTEGER NOT NULL,
  file_names TEXT NOT NULL,
  staging_area_id TEXT
)`;

export const QUEUED_DOWNLOAD = {
  status: 'queued',
  failureCode: null,
  downloadedBytes: 0,
  totalBytes: null,
} as const;

export async function listAreas(
  database: SqliteDatabase,
): Promise<OfflineArea[]> {
  const rows = await database.execute<{ record: string }>(
    'SELECT record FROM offline_areas ORDER BY rowid',
  );
  return rows.map(row => JSON.parse(row.record));
}

export async function saveArea(
  database: SqliteDatabase,
  area: OfflineArea,
): Promise<void> {
  await database.execute(
    'INSERT INTO offline_areas VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET record = excluded.record',
    [area.id, JSON.stringify(area)],
  );
}

export async function deleteArea(
  database: SqliteDatabase,
  areaId: string,
): Promise<void> {
  await database.execute('DELETE FROM offline_areas WHERE id = ?', [areaId]);
}

export function listChunks(
  database: SqliteDatabase,
): Promise<InstalledChunk[]> {
  return database.execute(
    'SELECT number, id, sha256, unpacked_size_bytes AS unpackedSizeBytes FROM installed_chunks',
  );
}

interface StagedContents {
  areaId: string;
  fileNames: string[];
  databaseSizeBytes: number;
}

/** Returns the number that marks the chunk's rows. */
export async function insertChunk(
  database: SqliteDatabase,
  { id, sha256, unpackedSizeBytes }: ChunkDescriptor,
  { areaId, fileNames, databaseSizeBytes }: StagedContents,
): Promise<number> {
  const [{ number }] = await database.execute<{ number: number }>(
    'INSERT INTO installed_chunks VALUES (NULL, ?, ?, ?, ?, ?, ?) RETURNING number',
    [
      id,
      sha256,
      unpackedSizeBytes,
      databaseSizeBytes,
      JSON.stringify(fileNames),
      areaId,
    ],
  );
  return number;
}

export async function deleteChunk(
  database: SqliteDatabase,
  chunkNumber: number,
): Promise<void> {
  await database.execute('DELETE FROM installed_chunks WHERE number = ?', [
    chunkNumber,
  ]);
}

export async function listFileNames(
  database: SqliteDatabase,
): Promise<Set<string>> {
  const rows = await database.execute<{ names: string }>(
    'SELECT file_names AS names FROM installed_chunks',
  );
  return new Set(rows.flatMap(row => JSON.parse(row.names) as string[]));
}

/** Committed chunks whose files may still be in an area's staging directory. */
export function listUnpublishedChunks(
  database: SqliteDatabase,
): Promise<{ areaId: string; sha256: string }[]> {
  return database.execute(
    'SELECT staging_area_id AS areaId, sha256 FROM installed_chunks WHERE staging_area_id IS NOT NULL',
  );
}

export async function markChunksPublished(
  database: SqliteDatabase,
): Promise<void> {
  await database.execute('UPDATE installed_chunks SET staging_area_id = NULL');
}

export async function getDatabaseSizeBytes(
  database: SqliteDatabase,
): Promise<number> {
  const [{ sizeBytes }] = await database.execute<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return sizeBytes;
}

export async function getUsedBytes(database: SqliteDatabase): Promise<number> {
  const [{ fileBytes }] = await database.execute<{ fileBytes: number | null }>(
    'SELECT sum(unpacked_size_bytes - database_size_bytes) AS fileBytes FROM installed_chunks',
  );
  return fileBytes === null
    ? 0
    : fileBytes + (await getDatabaseSizeBytes(database));
}

async function dropMapTables(database: SqliteDatabase): Promise<void> {
  // Virtual tables come first, because dropping one also drops its shadow tables.
  const tables = await database.execute<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT IN ('offline_areas', 'offline_schema') AND name NOT GLOB 'sqlite_*'
     ORDER BY rootpage`,
  );
  for (const { name } of tables) {
    await database.execute(`DROP TABLE IF EXISTS ${name}`);
  }
}

/** Creates the tables. Data of another format is dropped, and its areas are queued for download. */
export async function migrateSchema(
  database: SqliteDatabase,
  tables: ChunkTable[],
): Promise<void> {
  await database.execute(
    'CREATE TABLE IF NOT EXISTS offline_areas (id TEXT PRIMARY KEY, record TEXT NOT NULL)',
  );
  await database.execute(
    'CREATE TABLE IF NOT EXISTS offline_schema (definition TEXT NOT NULL)',
  );
  const statements = [CHUNKS_SCHEMA, ...listDeviceSchemaStatements(tables)];
  const definition = JSON.stringify([CHUNK_FORMAT_VERSION, statements]);
  const [stored] = await database.execute<{ definition: string }>(
    'SELECT definition FROM offline_schema',
  );
  if (stored?.definition === definition) {
    return;
  }
  await dropMapTables(database);
  for (const statement of statements) {
    await database.execute(statement);
  }
  for (const area of await listAreas(database)) {
    await saveArea(database, {
      ...area,
      installedAtMs: null,
      download: QUEUED_DOWNLOAD,
    });
  }
  await database.execute('DELETE FROM offline_schema');
  await database.execute('INSERT INTO offline_schema VALUES (?)', [definition]);
}
