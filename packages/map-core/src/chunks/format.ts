/**
 * A chunk is a zip that holds the data of one layer in one Web Mercator tile: vector tiles named
 * `{z}-{x}-{y}.pbf`, and rows in `data.sqlite`. Equal data gives equal bytes, and the SHA-256 of
 * those bytes names the file.
 *
 * Places have a layer of their own because they change most often. The database of a chunk has no
 * indexes: the phone merges the rows of all chunks into one indexed database.
 */
import type { Tile } from '../geo';

/** Increment it when the chunk layout or the columns of a `ChunkTable` change. */
export const CHUNK_FORMAT_VERSION = 1;

/** An area consists of whole cells, which are tiles of this zoom. */
export const CELL_ZOOM = 12;

export const MAXIMUM_AREA_SIZE_BYTES = 500_000_000;
export const MAXIMUM_AREA_BBOX_COUNT = 500;

export const GLYPHS_CHUNK_ID = 'glyphs-0-0-0';
export const CHUNK_DATABASE_FILE_NAME = 'data.sqlite';
export const TILE_FILE_TEMPLATE = '{z}-{x}-{y}.pbf';

/**
 * - `overview`: one vector tile below CELL_ZOOM.
 * - `base`: the vector tiles, road graph, streets and addresses of one cell.
 * - `places`: the places of one cell, or of a smaller tile where they are dense.
 * - `glyphs`: the map's fonts. Its tile is the whole world, so every area needs it.
 */
export type ChunkLayer = 'overview' | 'base' | 'places' | 'glyphs';

export interface ChunkKey {
  layer: ChunkLayer;
  tile: Tile;
}

export interface ChunkDescriptor {
  /** Identifies the layer and the tile, and stays the same across versions. */
  id: string;
  url: string;
  sha256: string;
  sizeBytes: number;
  unpackedSizeBytes: number;
}

export interface ChunkManifest {
  formatVersion: number;
  chunks: ChunkDescriptor[];
}

/** A table that a feature ships in chunks. */
export interface ChunkTable {
  name: string;
  /** SQLite definition by column name. Uniqueness belongs in `deviceSchema`. */
  columns: Record<string, string>;
  /** Indexes, FTS5 tables and their triggers, which exist only on the phone. Rows are never updated. */
  deviceSchema: string[];
}

export function formatTileKey({ z, x, y }: Tile): string {
  return `${z}-${x}-${y}`;
}

export function getTileFileName(tile: Tile): string {
  return `${formatTileKey(tile)}.pbf`;
}

export function formatChunkId({ layer, tile }: ChunkKey): string {
  return `${layer}-${formatTileKey(tile)}`;
}

export function parseChunkId(id: string): ChunkKey {
  const match = /^(overview|base|places|glyphs)-(\d+)-(\d+)-(\d+)$/.exec(id);
  if (!match) {
    throw new Error(`chunk id must be layer-z-x-y, received ${id}`);
  }
  const [z, x, y] = match.slice(2).map(Number);
  return { layer: match[1] as ChunkLayer, tile: { z, x, y } };
}

export function formatColumnDefinitions({ columns }: ChunkTable): string {
  return Object.entries(columns)
    .map(([name, definition]) => `${name} ${definition}`)
    .join(', ');
}
