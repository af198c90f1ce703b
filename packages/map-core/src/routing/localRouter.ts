import type { ChunkTable, SqliteDatabase } from '../chunks';
import { getCellId } from './cellGrid';
import { Router } from './Router';

export const ROAD_CELLS_TABLE: ChunkTable = {
  name: 'road_cells',
  columns: { cell_id: 'INTEGER NOT NULL', graph: 'BLOB NOT NULL' },
  deviceSchema: [
    'CREATE UNIQUE INDEX road_cells_cell_id ON road_cells (cell_id)',
  ],
};

/** Routes on downloaded maps. The router caches cells, so create a new one when the downloads change. */
export function createLocalRouter(database: SqliteDatabase): Router {
  return new Router({
    async loadCell(cell) {
      const rows = await database.execute<{ graph: Uint8Array }>(
        'SELECT graph FROM road_cells WHERE cell_id = ?',
        [getCellId(cell)],
      );
      return rows[0]?.graph ?? null;
    },
  });
}
