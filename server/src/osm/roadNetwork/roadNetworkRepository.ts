import { getCellTile, type TravelMode } from '@okolo/map-core/routing';
import type { Database } from '../../database/connection';
import type { BytesByCellId } from './roadNetwork.worker';
import type { CellRange } from './roadSource';

const ROWS_PER_STATEMENT = 50;

export interface RoadRegion extends CellRange {
  regionId: number;
  revision: number;
}

export async function incrementRevision(database: Database): Promise<number> {
  const { revision } = await database
    .updateTable('roadNetwork')
    .set(expression => ({ revision: expression('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Ordered from the oldest import. */
export function listRoadRegions(database: Database): Promise<RoadRegion[]> {
  return database
    .selectFrom('roadRegions')
    .selectAll()
    .orderBy('revision')
    .execute();
}

export async function deleteRoadRegion(
  database: Database,
  regionId: number,
): Promise<RoadRegion | null> {
  const region = await database
    .deleteFrom('roadRegions')
    .where('regionId', '=', regionId)
    .returningAll()
    .executeTakeFirst();
  return region ?? null;
}

export async function insertRoadRegion(
  database: Database,
  region: RoadRegion,
  batches: Buffer[],
): Promise<void> {
  await database.insertInto('roadRegions').values(region).execute();
  for (const [batchIndex, elements] of batches.entries()) {
    await database
      .insertInto('roadSources')
      .values({ regionId: region.regionId, batchIndex, elements })
      .execute();
  }
}

export async function listSourceBatches(
  database: Database,
  regionId: number,
): Promise<Buffer[]> {
  const rows = await database
    .selectFrom('roadSources')
    .select('elements')
    .where('regionId', '=', regionId)
    .execute();
  return rows.map(row => row.elements);
}

export async function deleteCells(
  database: Database,
  range: CellRange,
): Promise<void> {
  await database
    .deleteFrom('roadCells')
    .where(({ between }) => between('x', range.minimumX, range.maximumX))
    .where(({ between }) => between('y', range.minimumY, range.maximumY))
    .execute();
}

function* splitIntoBatches(
  bytesByCellId: BytesByCellId,
): Generator<{ x: number; y: number; buffer: Buffer }[]> {
  const entries = [...bytesByCellId];
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    yield entries
      .slice(start, start + ROWS_PER_STATEMENT)
      .map(([cellId, bytes]) => {
        const { x, y } = getCellTile(cellId);
        return { x, y, buffer: Buffer.from(bytes) };
      });
  }
}

export async function insertCells(
  database: Database,
  cells: BytesByCellId,
): Promise<void> {
  for (const batch of splitIntoBatches(cells)) {
    await database
      .insertInto('roadCells')
      .values(batch.map(({ x, y, buffer }) => ({ x, y, graph: buffer })))
      .execute();
  }
}

export async function insertLandmarks(
  database: Database,
  mode: TravelMode,
  tables: BytesByCellId,
): Promise<void> {
  for (const batch of splitIntoBatches(tables)) {
    await database
      .insertInto('roadLandmarks')
      .values(
        batch.map(({ x, y, buffer }) => ({ x, y, mode, landmarks: buffer })),
      )
      .execute();
  }
}
