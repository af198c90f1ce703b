import type { Tile } from '@okolo/map-core/geo';
import type { TravelMode } from '@okolo/map-core/routing';
import type { Database } from '../../database/connection';

/** Read in one statement, so `bytes` belongs to `revision`. */
export interface VersionedBytes {
  revision: number;
  bytes: Buffer | null;
}

export async function getRevision(database: Database): Promise<number> {
  const { revision } = await database
    .selectFrom('roadNetwork')
    .select('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

export function findCell(
  database: Database,
  { x, y }: Tile,
): Promise<VersionedBytes> {
  return database
    .selectFrom('roadNetwork')
    .leftJoin('roadCells', join => join.on('x', '=', x).on('y', '=', y))
    .select(['revision', 'graph as bytes'])
    .executeTakeFirstOrThrow();
}

export function findLandmarks(
  database: Database,
  { x, y }: Tile,
  mode: TravelMode,
): Promise<VersionedBytes> {
  return database
    .selectFrom('roadNetwork')
    .leftJoin('roadLandmarks', join =>
      join.on('x', '=', x).on('y', '=', y).on('mode', '=', mode),
    )
    .select(['revision', 'landmarks as bytes'])
    .executeTakeFirstOrThrow();
}

export function listCells(
  database: Database,
  first: Tile,
  last: Tile,
): Promise<{ x: number; y: number; graph: Buffer }[]> {
  return database
    .selectFrom('roadCells')
    .select(['x', 'y', 'graph'])
    .where(({ between }) => between('x', first.x, last.x))
    .where(({ between }) => between('y', first.y, last.y))
    .orderBy('y')
    .orderBy('x')
    .execute();
}
