import {
  CELL_ZOOM,
  formatChunkId,
  getAncestorTile,
  getTileFileName,
  listDescendantTiles,
  type ChunkKey,
  type ChunkTable,
} from '@okolo/map-core/chunks';
import { getTileAt, type Tile } from '@okolo/map-core/geo';
import type { ChunkRow, ChunkRowSource } from './chunkRowSource';

/** A places chunk with more rows is split into quarters, which keeps an edit's update near 100 KB. */
const MAXIMUM_PLACES_ROW_COUNT = 2000;
const MAXIMUM_PLACES_ZOOM = 16;

export interface ChunkContents {
  key: ChunkKey;
  /** The id of the chunk before any split. Chunks with the same group are rebuilt together. */
  groupId: string;
  /** Uncompressed vector tiles by file name. */
  tileFiles: Map<string, Uint8Array>;
  rowsByTable: Map<ChunkTable, ChunkRow[]>;
}

function countRows({ rowsByTable }: ChunkContents): number {
  return [...rowsByTable.values()].reduce(
    (count, rows) => count + rows.length,
    0,
  );
}

function selectRowsInTile(contents: ChunkContents, tile: Tile): ChunkContents {
  const rowsByTable = new Map<ChunkTable, ChunkRow[]>();
  for (const [table, allRows] of contents.rowsByTable) {
    const rows = allRows.filter(row => {
      const { x, y } = getTileAt(row, tile.z);
      return x === tile.x && y === tile.y;
    });
    if (rows.length > 0) {
      rowsByTable.set(table, rows);
    }
  }
  return { ...contents, key: { ...contents.key, tile }, rowsByTable };
}

function splitDenseChunk(contents: ChunkContents): ChunkContents[] {
  const { layer, tile } = contents.key;
  if (
    layer !== 'places' ||
    tile.z === MAXIMUM_PLACES_ZOOM ||
    countRows(contents) <= MAXIMUM_PLACES_ROW_COUNT
  ) {
    return [contents];
  }
  return listDescendantTiles(tile, tile.z + 1).flatMap(quarter =>
    splitDenseChunk(selectRowsInTile(contents, quarter)),
  );
}

/** Distributes tiles and rows among the chunks `keys`, and ignores what belongs to other chunks. */
export class ChunkContentsCollector {
  private readonly contentsById = new Map<string, ChunkContents>();

  constructor(keys: ChunkKey[]) {
    for (const key of keys) {
      const groupId = formatChunkId(key);
      this.contentsById.set(groupId, {
        key,
        groupId,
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
      const tile = getTileAt(row, CELL_ZOOM);
      const rowsByTable = this.contentsById.get(
        formatChunkId({ layer, tile }),
      )?.rowsByTable;
      if (rowsByTable) {
        const tableRows = rowsByTable.get(table) ?? [];
        tableRows.push(row);
        rowsByTable.set(table, tableRows);
      }
    }
  }

  listNonEmptyContents(): ChunkContents[] {
    return [...this.contentsById.values()]
      .flatMap(splitDenseChunk)
      .filter(
        ({ tileFiles, rowsByTable }) => tileFiles.size + rowsByTable.size > 0,
      );
  }
}
