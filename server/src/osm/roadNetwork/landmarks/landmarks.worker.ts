import {
  RoadCell,
  splitSections,
  type TravelMode,
} from '@okolo/map-core/routing';
import { buildLandmarks } from './buildLandmarks';

export interface LandmarkTask {
  /** Encoded cells by id. */
  cells: Map<number, Uint8Array>;
  mode: TravelMode;
}

/** Returns the encoded tables by cell id. */
export default function runLandmarkTask({
  cells,
  mode,
}: LandmarkTask): Map<number, Uint8Array> {
  const roadCells = [...cells].map(
    ([id, bytes]) => new RoadCell(id, splitSections(bytes)),
  );
  return new Map(
    buildLandmarks(roadCells, mode).map((table, index) => [
      roadCells[index].id,
      table,
    ]),
  );
}
