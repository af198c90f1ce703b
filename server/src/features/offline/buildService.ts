import {
  CELL_ZOOM,
  Coverage,
  formatChunkId,
  formatTileKey,
  getAncestorTile,
  listDescendantTiles,
  type ChunkKey,
} from '@okolo/map-core/chunks';
import {
  getTileAt,
  getTileBbox,
  type Bbox,
  type LatLng,
  type Tile,
} from '@okolo/map-core/geo';
import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import type { StorageContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { enqueueJob, type Job } from '../../jobs';
import { renderTiles } from '../tiles/service';
import { createChunkArchive } from './chunkArchive';
import { ChunkContentsCollector } from './chunkContents';
import {
  filterTilesNearRegions,
  findCurrentHashes,
  listCurrentChunks,
  insertCurrentChunk,
  lockChunks,
  retireChunks,
} from './repository';
import { chunkRowSources } from './rowSources';

/** Chunks are built one tile of this zoom at a time, which bounds memory for any size of region. */
const BLOCK_ZOOM = 10;
/** Covers rounding, so that a row on a tile's edge is read for the tile that it is assigned to. */
const READ_MARGIN_DEGREES = 1e-6;
/** Includes the sea off a coast, which a missing tile would show as land. */
const REGION_MARGIN_DEGREES = 0.02;

interface Block {
  tile: Tile;
  keys: ChunkKey[];
}

function expandBbox(
  [west, south, east, north]: Bbox,
  marginDegrees: number,
): Bbox {
  return [
    Math.max(west - marginDegrees, -180),
    south - marginDegrees,
    Math.min(east + marginDegrees, 180),
    north + marginDegrees,
  ];
}

function listChunkTiles({ layer, tile }: ChunkKey): Tile[] {
  if (layer !== 'base') {
    return layer === 'overview' ? [tile] : [];
  }
  const zoomCount = MAXIMUM_TILE_ZOOM - CELL_ZOOM + 1;
  return Array.from({ length: zoomCount }, (_, depth) =>
    listDescendantTiles(tile, CELL_ZOOM + depth),
  ).flat();
}

/** Rebuilds the chunks `keys`, which all lie within `block`. A chunk without data is retired. */
async function rebuildChunks(
  context: StorageContext,
  block: Tile,
  keys: ChunkKey[],
): Promise<void> {
  const { database, clock } = context;
  const collector = new ChunkContentsCollector(keys);
  for (const { tile, data } of await renderTiles(
    context,
    keys.flatMap(listChunkTiles),
  )) {
    collector.addTile(tile, data);
  }
  const bbox = expandBbox(getTileBbox(block), READ_MARGIN_DEGREES);
  for (const source of chunkRowSources) {
    if (keys.some(key => key.layer === source.layer)) {
      collector.addRows(source, await source.readRows(context, bbox));
    }
  }

  const archives = await Promise.all(
    collector.listNonEmptyContents().map(createChunkArchive),
  );
  const newHashes = new Set(archives.map(archive => archive.sha256));
  const oldHashes = await findCurrentHashes(database, keys.map(formatChunkId));
  await retireChunks(
    database,
    [...oldHashes].filter(hash => !newHashes.has(hash)),
    clock.now(),
  );
  for (const archive of archives) {
    if (!oldHashes.has(archive.sha256)) {
      await insertCurrentChunk(database, archive);
    }
  }
}

function listKeysOfTile(tile: Tile): ChunkKey[] {
  if (tile.z < CELL_ZOOM) {
    return [{ layer: 'overview', tile }];
  }
  return [
    { layer: 'base', tile },
    { layer: 'places', tile },
  ];
}

/** The tiles of `coverage` that are near imported data, from zoom 0 to CELL_ZOOM, grouped by the block that holds them. */
async function planBlocks(
  { database }: StorageContext,
  coverage: Coverage,
): Promise<Block[]> {
  const blocks = new Map<string, Block>();
  let candidates: Tile[] = [{ z: 0, x: 0, y: 0 }];
  for (let zoom = 0; zoom <= CELL_ZOOM; zoom++) {
    const tiles = await filterTilesNearRegions(
      database,
      candidates.filter(tile => coverage.containsTile(tile)),
      REGION_MARGIN_DEGREES,
    );
    for (const tile of tiles) {
      const blockTile = getAncestorTile(
        tile,
        zoom < BLOCK_ZOOM ? 0 : BLOCK_ZOOM,
      );
      const block = blocks.get(formatTileKey(blockTile)) ?? {
        tile: blockTile,
        keys: [],
      };
      block.keys.push(...listKeysOfTile(tile));
      blocks.set(formatTileKey(blockTile), block);
    }
    candidates = tiles.flatMap(tile => listDescendantTiles(tile, zoom + 1));
  }
  return [...blocks.values()];
}

/** Rebuilds every chunk that `bbox` touches, from the data of all regions. */
export function rebuildChunksInBbox(
  storageContext: StorageContext,
  bbox: Bbox,
): Promise<void> {
  const coverage = new Coverage([expandBbox(bbox, REGION_MARGIN_DEGREES)]);
  return runInTransaction(storageContext, async context => {
    const { database, clock } = context;
    await lockChunks(database);
    const blocks = await planBlocks(context, coverage);
    for (const { tile, keys } of blocks) {
      await rebuildChunks(context, tile, keys);
    }
    const rebuiltIds = new Set(
      blocks.flatMap(block => block.keys.map(formatChunkId)),
    );
    const chunks = await listCurrentChunks(database, coverage.ranges);
    const abandonedChunks = chunks.filter(
      chunk => !rebuiltIds.has(chunk.groupId),
    );
    await retireChunks(
      database,
      abandonedChunks.map(chunk => chunk.sha256),
      clock.now(),
    );
  });
}

export function rebuildPlacesChunks(
  storageContext: StorageContext,
  cell: Tile,
): Promise<void> {
  return runInTransaction(storageContext, async context => {
    await lockChunks(context.database);
    await rebuildChunks(context, cell, [{ layer: 'places', tile: cell }]);
  });
}

export const rebuildPlacesChunkJob: Job<Tile> = {
  name: 'rebuildPlacesChunks',
  run: rebuildPlacesChunks,
};

/** Call it in the transaction that changes a place or a story at `point`. For a move, call it for both points. */
export function enqueueChunkRebuild(
  context: StorageContext,
  point: LatLng,
): Promise<void> {
  const tile = getTileAt(point, CELL_ZOOM);
  const jobKey = `${rebuildPlacesChunkJob.name}-${formatTileKey(tile)}`;
  return enqueueJob(context, rebuildPlacesChunkJob, tile, jobKey);
}
