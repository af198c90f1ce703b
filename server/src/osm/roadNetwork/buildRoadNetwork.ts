import { TRAVEL_MODES, type TravelMode } from '@okolo/map-core/routing';
import { Piscina } from 'piscina';
import { getBuildPath } from '../../paths';
import type { BytesByCellId, RoadNetworkTask } from './roadNetwork.worker';

/** Each thread holds the whole graph of one mode. */
const THREAD_COUNT = 2;

export interface RoadNetwork {
  cells: BytesByCellId;
  landmarksByMode: Map<TravelMode, BytesByCellId>;
}

/** Builds on worker threads. `sourceBatches` are ordered from the oldest import. */
export async function buildRoadNetwork(
  sourceBatches: Uint8Array[],
): Promise<RoadNetwork> {
  const workers = new Piscina<RoadNetworkTask, BytesByCellId>({
    filename: getBuildPath('src/osm/roadNetwork/roadNetwork.worker.js'),
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
  });
  try {
    const cells = await workers.run({ kind: 'cells', sourceBatches });
    const landmarks = await Promise.all(
      TRAVEL_MODES.map(
        async mode =>
          [
            mode,
            await workers.run({ kind: 'landmarks', cells, mode }),
          ] as const,
      ),
    );
    return { cells, landmarksByMode: new Map(landmarks) };
  } finally {
    await workers.destroy();
  }
}
