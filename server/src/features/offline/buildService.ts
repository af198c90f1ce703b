import {
  CELL_ZOOM,
  Coverage,
  formatChunkId,
  formatTileKey,
  PLACES_CHUNK_ZOOM,
  type ChunkKey,
} from '@okolo/map-core/chunks';
import {
  getTileAt,
  getTileBbox,
  listTilesInBbox,
  type Bbox,
  type LatLng,
  type Tile,
} from '@okolo/map-core/geo';
import type { StorageContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { enqueueJob, type Job } from '../../jobs';
import { createChunkArchive } from './chunkArchive';
import { ChunkContentsCollector, listDescendantTiles } from './chunkContents';
import {
  findCurrentHashes,
  insertCurrentChunk,
  lockChunks,
  retireChunks,
} from './repository';
import { chunkRowSources } from './rowSources';

/** Chunks are built one tile of this zoom at a time, which bounds memory for any size of region. */
const BLOCK_ZOOM = 10;
/** Covers rounding, so that a row on a tile's edge is read for the tile that it is assigned to. */
const READ_MARGIN_DEGREES = 1e-6;

function getReadBbox(tile: Tile): Bbox {
  const [west, south, east, north] = getTileBbox(tile);
  return [
    Math.max(west - READ_MARGIN_DEGREES, -180),
    south - READ_MARGIN_DEGREES,
    Math.min(east + READ_MARGIN_DEGREES, 180),
    north + READ_MARGIN_DEGREES,
  ];
}

/** Rebuilds the chunks `keys`, which all lie within `block`. A chunk without data is retired. */
async function rebuildChunks(
  context: StorageContext,
  block: Tile,
  keys: ChunkKey[],
): Promise<void> {
  const { database, clock } = context;
  const collector = new ChunkContentsCollector(keys);
  for (const source of chunkRowSources) {
    if (keys.some(key => key.layer === source.layer)) {
      const rows = await source.readRows(context, getReadBbox(block));
      collector.addRows(source, rows);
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

function listCellKeys(cell: Tile): ChunkKey[] {
  return [
    { layer: 'base', tile: cell },
    ...listDescendantTiles(cell, PLACES_CHUNK_ZOOM).map<ChunkKey>(tile => ({
      layer: 'places',
      tile,
    })),
  ];
}

/** Rebuilds every chunk that `bbox` touches, from the data of all regions. */
export function rebuildChunksInBbox(
  storageContext: StorageContext,
  bbox: Bbox,
): Promise<void> {
  const coverage = new Coverage([bbox]);
  return runInTransaction(storageContext, async context => {
    await lockChunks(context.database);
    for (const block of listTilesInBbox(bbox, BLOCK_ZOOM)) {
      const cells = listDescendantTiles(block, CELL_ZOOM).filter(cell =>
        coverage.containsTile(cell),
      );
      await rebuildChunks(context, block, cells.flatMap(listCellKeys));
    }
  });
}

export const rebuildPlacesChunkJob: Job<Tile> = {
  name: 'rebuildPlacesChunk',
  run: (appContext, tile) =>
    runInTransaction(appContext, async context => {
      await lockChunks(context.database);
      await rebuildChunks(context, tile, [{ layer: 'places', tile }]);
    }),
};

/** Call it in the transaction that changes a place or a story at `point`. For a move, call it for both points. */
export function enqueueChunkRebuild(
  context: StorageContext,
  point: LatLng,
): Promise<void> {
  const tile = getTileAt(point, PLACES_CHUNK_ZOOM);
  const jobKey = `${rebuildPlacesChunkJob.name}-${formatTileKey(tile)}`;
  return enqueueJob(context, rebuildPlacesChunkJob, tile, jobKey);
}
