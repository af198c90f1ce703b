import {
  CELL_ZOOM,
  formatChunkId,
  getTileFileName,
  PLACES_CHUNK_ZOOM,
  type ChunkKey,
} from '@okolo/map-core/chunks';
import { getTileAt, type Tile } from '@okolo/map-core/geo';
import type { ChunkContents } from './chunkArchive';
import type { ChunkRow, ChunkRowSource } from './chunkRowSource';

const ZOOM_BY_LAYER = { base: CELL_ZOOM, places: PLACES_CHUNK_ZOOM };

export function getAncestorTile({ z, x, y }: Tile, zoom: number): Tile {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

export function listDescendantTiles({ z, x, y }: Tile, zoom: number): Tile[] {
  const side = 2 ** (zoom - z);
  return Array.from({ length: side * side }, (_, index) => ({
    z: zoom,
    x: x * side + (index % side),
    y: y * side + Math.floor(index / side),
  }));
}

/** Distributes tiles and rows among the chunks `keys`, and ignores what belongs to other chunks. */
export class ChunkContentsCollector {
  private readonly contentsById = new Map<string, ChunkContents>();

  constructor(keys: ChunkKey[]) {
    for (const key of keys) {
      this.contentsById.set(formatChunkId(key), {
        key,
        tileFiles: new Map(),
        rowsByTable: new Map(),
      });
    }
  }

  addTile(tile: Tile, data: Uint8Array): void {
    const key: ChunkKey =
      tile.z < CELL_ZOOM
        ? { layer: 'overview', tile }
        : { layer: 'base', tile: getAncestorTile(tile, CELL_ZOOM) };
    this.contentsById
      .get(formatChunkId(key))
      ?.tileFiles.set(getTileFileName(tile), data);
  }

  addRows({ table, layer }: ChunkRowSource, rows: ChunkRow[]): void {
    for (const row of rows) {
      const tile = getTileAt(row, ZOOM_BY_LAYER[layer]);
      const rowsByTable = this.contentsById.get(
        formatChunkId({ layer, tile }),
      )?.rowsByTable;
      if (rowsByTable) {
        const tableRows = rowsByTable.get(table) ?? [];
        tableRows.push(row.values);
        rowsByTable.set(table, tableRows);
      }
    }
  }

  listNonEmptyContents(): ChunkContents[] {
    return [...this.contentsById.values()].filter(
      ({ tileFiles, rowsByTable }) => tileFiles.size + rowsByTable.size > 0,
    );
  }
}
