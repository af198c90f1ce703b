import {
  formatChunkId,
  getTileCellRange,
  type CellRange,
} from '@okolo/map-core/chunks';
import type { Tile } from '@okolo/map-core/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ChunkArchive } from './chunkArchive';

export interface ChunkSummary {
  id: string;
  groupId: string;
  sha256: string;
  sizeBytes: number;
  unpackedSizeBytes: number;
}

/** Serializes rebuilds until the transaction ends, so that an older read cannot overwrite a newer one. */
export async function lockChunks(database: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('offline_chunks'))`.execute(
    database,
  );
}

export async function filterTilesNearRegions(
  database: Database,
  tiles: Tile[],
  marginDegrees: number,
): Promise<Tile[]> {
  const { rows } = await sql<Tile>`
    select z, x, y from jsonb_to_recordset(${JSON.stringify(tiles)}) as tile (z integer, x integer, y integer)
    where exists (
      select from regions
      where st_intersects(coverage, st_expand(st_transform(st_tileenvelope(z, x, y), 4326), ${marginDegrees}))
    )
    order by y, x
  `.execute(database);
  return rows;
}

export function listCurrentChunks(
  database: Database,
  ranges: CellRange[],
): Promise<ChunkSummary[]> {
  const boxes = ranges.map(
    ({ minX, minY, maxX, maxY }) => `(${minX},${minY}),(${maxX},${maxY})`,
  );
  return database
    .selectFrom('offlineChunks')
    .select(['id', 'groupId', 'sha256', 'sizeBytes', 'unpackedSizeBytes'])
    .where('retiredAt', 'is', null)
    .where(
      sql<boolean>`box(point(min_x, min_y), point(max_x, max_y)) && any(${boxes}::text[]::box[])`,
    )
    .orderBy('id')
    .execute();
}

export async function findCurrentHashes(
  database: Database,
  groupIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('offlineChunks')
    .select('sha256')
    .where('retiredAt', 'is', null)
    .where(sql<boolean>`group_id = any(${groupIds})`)
    .execute();
  return new Set(rows.map(row => row.sha256));
}

export async function retireChunks(
  database: Database,
  hashes: string[],
  retiredAt: Date,
): Promise<void> {
  await database
    .updateTable('offlineChunks')
    .set({ retiredAt })
    .where(sql<boolean>`sha256 = any(${hashes})`)
    .execute();
}

export async function insertCurrentChunk(
  database: Database,
  { key, groupId, sha256, content, unpackedSizeBytes }: ChunkArchive,
): Promise<void> {
  await database
    .insertInto('offlineChunks')
    .values({
      ...getTileCellRange(key.tile),
      id: formatChunkId(key),
      groupId,
      sha256,
      content,
      sizeBytes: content.length,
      unpackedSizeBytes,
    })
    .onConflict(conflict =>
      conflict.column('sha256').doUpdateSet({ retiredAt: null }),
    )
    .execute();
}

export async function findChunkContent(
  database: Database,
  sha256: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('offlineChunks')
    .select('content')
    .where('sha256', '=', sha256)
    .executeTakeFirst();
  return row?.content;
}

export async function deleteChunksRetiredBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('offlineChunks')
    .where('retiredAt', '<', cutoff)
    .execute();
}
