import { SEARCH_TABLES } from '../search/offline/tables';
import { PLACES_TABLE } from '../places/localTable';
import { ROAD_CELLS_TABLE } from '../routing/localRouter';
import type { ChunkTable } from './format';

/** Every table of the offline database. The server fills each from its `ChunkRowSource`. */
export const CHUNK_TABLES: ChunkTable[] = [
  PLACES_TABLE,
  ROAD_CELLS_TABLE,
  ...SEARCH_TABLES,
];
