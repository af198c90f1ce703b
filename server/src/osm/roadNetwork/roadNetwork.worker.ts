import {
  RoadCell,
  splitSections,
  type TravelMode,
} from '@okolo/map-core/routing';
import { buildCells } from './buildCells';
import { buildLandmarks } from './landmarks/buildLandmarks';
import { decodeSourceBatch, mergeSources } from './roadSource';

export type BytesByCellId = Map<number, Uint8Array>;

export type RoadNetworkTask =
  | { kind: 'cells'; sourceBatches: Uint8Array[] }
  | { kind: 'landmarks'; cells: BytesByCellId; mode: TravelMode };

export default function runRoadNetworkTask(
  task: RoadNetworkTask,
): BytesByCellId {
  if (task.kind === 'cells') {
    return buildCells(mergeSources(task.sourceBatches.map(decodeSourceBatch)));
  }
  const cells = [...task.cells].map(
    ([id, bytes]) => new RoadCell(id, splitSections(bytes)),
  );
  return new Map(
    buildLandmarks(cells, task.mode).map((table, index) => [
      cells[index].id,
      table,
    ]),
  );
}
