import type { ImportStage } from '../../osm/importStage';
import { indexArea } from './indexService';

/** An import also supersedes or restores the world cities just outside its region. */
const MARGIN_DEGREES = 0.2;

/** Must follow the stages that write places, streets and localities. */
export function createSearchIndexStage(): ImportStage {
  return {
    name: 'search index',
    write: (context, { bbox: [west, south, east, north] }) =>
      indexArea(context.database, [
        west - MARGIN_DEGREES,
        south - MARGIN_DEGREES,
        east + MARGIN_DEGREES,
        north + MARGIN_DEGREES,
      ]),
  };
}
