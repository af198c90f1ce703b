import type { ImportStage } from '../../osm/importStage';
import { indexArea } from './indexService';

/** Must follow the stages that write places, streets and localities. */
export function createSearchIndexStage(): ImportStage {
  return {
    name: 'search index',
    write: (context, region) => indexArea(context.database, region.bbox),
  };
}
