import type { ChunkTable, SqlValue } from '@okolo/map-core/chunks';
import type { Bbox, LatLng } from '@okolo/map-core/geo';
import type { StorageContext } from '../../context';

/** The point decides which chunk holds the row. */
export interface ChunkRow extends LatLng {
  /** In the order of the table's columns. */
  values: SqlValue[];
}

/** Supplies rows of one table to one layer. Several sources may supply the same table. */
export interface ChunkRowSource {
  table: ChunkTable;
  layer: 'base' | 'places';
  /** Equal data must give equal rows in equal order. Rows outside `bbox` are ignored. */
  readRows(context: StorageContext, bbox: Bbox): Promise<ChunkRow[]>;
}
