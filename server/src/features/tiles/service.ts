import type { Tile } from '@okolo/map-core/geo';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { StorageContext } from '../../context';
import type { ResourceDefinition } from '../../resources';
import { getMapDataVersion } from '../regions/service';
import { renderTileBatch } from './repository';

const CACHE_SIZE_BYTES = 64 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD_BYTES = 300;

export interface CompressedTile {
  gzippedData: Buffer;
  /** Depends on the content only, so a tile that an import left unchanged is not sent again. */
  etag: string;
}

/** Returns the uncompressed tiles that have content. Equal data gives equal bytes. */
export function renderTiles(
  { database }: StorageContext,
  tiles: Tile[],
): Promise<{ tile: Tile; data: Buffer }[]> {
  return renderTileBatch(database, tiles);
}

async function renderCompressedTile(
  context: StorageContext,
  tile: Tile,
): Promise<CompressedTile> {
  const [rendered] = await renderTiles(context, [tile]);
  const data = rendered?.data ?? Buffer.alloc(0);
  return {
    // zlib returns a slice of a larger buffer, which the cache would retain.
    gzippedData: Buffer.from(await promisify(gzip)(data)),
    etag: `W/"${createHash('sha1').update(data).digest('base64url')}"`,
  };
}

type TileCache = LRUCache<
  string,
  CompressedTile,
  () => Promise<CompressedTile>
>;

const tileCache: ResourceDefinition<StorageContext, TileCache> = {
  create: () =>
    new LRUCache({
      maxSize: CACHE_SIZE_BYTES,
      sizeCalculation: ({ gzippedData }) =>
        gzippedData.length + CACHE_ENTRY_OVERHEAD_BYTES,
      fetchMethod: (_key, _staleTile, { context: renderTile }) => renderTile(),
      ignoreFetchAbort: true,
    }),
};

/** The cache key has the data version, so an import by any process invalidates every process's cache. */
export async function getCompressedTile(
  context: StorageContext,
  tile: Tile,
): Promise<CompressedTile> {
  const key = `${await getMapDataVersion(context)}/${tile.z}/${tile.x}/${tile.y}`;
  return context.resources
    .get(tileCache, context)
    .forceFetch(key, { context: () => renderCompressedTile(context, tile) });
}
