import { getCellId, type CellSource } from '@okolo/map-core/routing';
import { buildRoadNetwork } from '../../src/osm/roadNetwork/buildRoadNetwork';
import {
  encodeSourceBatches,
  type RoadSource,
} from '../../src/osm/roadNetwork/roadSource';

/** What a phone and the server would load, without a database. */
export async function createCellSources(
  source: RoadSource,
): Promise<{ offline: CellSource; online: CellSource }> {
  const { cells, landmarksByMode } = await buildRoadNetwork([
    ...encodeSourceBatches(source),
  ]);
  const offline: CellSource = {
    loadCell: async tile => cells.get(getCellId(tile)) ?? null,
  };
  return {
    offline,
    online: {
      ...offline,
      loadLandmarks: async (tile, mode) =>
        landmarksByMode.get(mode)!.get(getCellId(tile))!,
    },
  };
}
