import type { ImportStage } from '../../osm/importStage';
import { rebuildChunksInBbox } from './buildService';

/** Must be the last stage, because it reads what the others wrote. */
export function createChunkStage(): ImportStage {
  return {
    name: 'offline chunks',
    write: (context, region) => rebuildChunksInBbox(context, region.bbox),
  };
}
