import {
  getCellId,
  TRAVEL_MODES,
  type CellSource,
} from '@okolo/map-core/routing';
import { buildCells } from '../../src/osm/roadNetwork/buildCells';
import runLandmarkTask from '../../src/osm/roadNetwork/landmarks/landmarks.worker';
import type { RoadSource } from '../../src/osm/roadNetwork/roadSource';

/** What a phone and the server would load, built in memory. */
export function createCellSources(source: RoadSource): {
  offline: CellSource;
  online: CellSource;
} {
  const cells = buildCells(source);
  const landmarks = new Map(
    TRAVEL_MODES.map(mode => [mode, runLandmarkTask({ cells, mode })]),
  );
  const offline: CellSource = {
    loadCell: async tile => cells.get(getCellId(tile)) ?? null,
  };
  return {
    offline,
    online: {
      ...offline,
      loadLandmarks: async (tile, mode) =>
        landmarks.get(mode)!.get(getCellId(tile))!,
    },
  };
}
