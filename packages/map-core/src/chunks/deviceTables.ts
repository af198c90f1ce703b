import { formatColumnDefinitions, type ChunkTable } from './format';
import {
  createPlaceholders,
  type SqliteDatabase,
  type SqlValue,
} from './sqlite';

/** Bounds the time for which one batch occupies the JavaScript thread. */
const COPY_BATCH_ROW_COUNT = 500;

/** Statements that create `tables` on the phone, where each row records the chunk that supplied it. */
export function listDeviceSchemaStatements(tables: ChunkTable[]): string[] {
  return tables.flatMap(table => [
    `CREATE TABLE ${table.name} (${formatColumnDefinitions(table)}, chunk_number INTEGER)`,
    `CREATE INDEX ${table.name}_chunk_number ON ${table.name} (chunk_number)`,
    ...table.deviceSchema,
  ]);
}

/**
 * Copies the rows of a chunk's database. A row that has moved from a chunk of an older version
 * replaces its old copy, so `target` needs `PRAGMA recursive_triggers` for its delete triggers.
 */
export async function copyChunkRows(
  source: SqliteDatabase,
  target: SqliteDatabase,
  tables: ChunkTable[],
  chunkNumber: number,
): Promise<void> {
  const sourceTables = await source.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const table of tables) {
    if (sourceTables.some(({ name }) => name === table.name)) {
      await copyTableRows(source, target, table, chunkNumber);
    }
  }
}

async function copyTableRows(
  source: SqliteDatabase,
  target: SqliteDatabase,
  table: ChunkTable,
  chunkNumber: number,
): Promise<void> {
  const columns = Object.keys(table.columns);
  const rowPlaceholders = `(${createPlaceholders(columns.length)}, ${chunkNumber})`;
  for (let offset = 0; ; offset += COPY_BATCH_ROW_COUNT) {
    // The rowids of a chunk's table are consecutive from 1.
    const rows = await source.execute<Record<string, SqlValue>>(
      `SELECT ${columns.join(', ')} FROM ${table.name} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [offset, COPY_BATCH_ROW_COUNT],
    );
    if (rows.length === 0) {
      return;
    }
    await target.execute(
      `INSERT OR REPLACE INTO ${table.name} (${columns.join(', ')}, chunk_number)
       VALUES ${rows.map(() => rowPlaceholders).join(', ')}`,
      rows.flatMap(row => columns.map(column => row[column])),
    );
  }
}

export async function deleteChunkRows(
  database: SqliteDatabase,
  tables: ChunkTable[],
  chunkNumber: number,
): Promise<void> {
  for (const { name } of tables) {
    await database.execute(`DELETE FROM ${name} WHERE chunk_number = ?`, [
      chunkNumber,
    ]);
  }
}
