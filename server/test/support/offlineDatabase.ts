import {
  CHUNK_DATABASE_FILE_NAME,
  CHUNK_TABLES,
  copyChunkRows,
  listDeviceSchemaStatements,
  type SqliteDatabase,
} from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import type { AppContext } from '../../src/context';
import {
  getChunkContent,
  getManifest,
} from '../../src/features/offline/service';
import { wrapSqlite } from './sqliteDatabase';

/** The database that a phone holds after it downloads `bbox`. */
export async function createChunkTestDatabase(
  context: AppContext,
  bbox: Bbox = [-180, -90, 180, 90],
): Promise<SqliteDatabase> {
  const database = wrapSqlite(new Sqlite(':memory:'));
  await database.execute('PRAGMA recursive_triggers = ON');
  for (const statement of listDeviceSchemaStatements(CHUNK_TABLES)) {
    await database.execute(statement);
  }
  const { chunks } = await getManifest(context, [bbox]);
  for (const [index, { sha256 }] of chunks.entries()) {
    const files = unzipSync(await getChunkContent(context, sha256));
    const file = files[CHUNK_DATABASE_FILE_NAME];
    if (file) {
      const source = new Sqlite(Buffer.from(file));
      await copyChunkRows(wrapSqlite(source), database, CHUNK_TABLES, index);
      source.close();
    }
  }
  return database;
}
