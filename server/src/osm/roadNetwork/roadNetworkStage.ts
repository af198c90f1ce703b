import { TRAVEL_MODES } from '@okolo/map-core/routing';
import { Piscina } from 'piscina';
import { getBuildPath } from '../../paths';
import type { Database } from '../../database/connection';
import { runAfterCommit } from '../../database/transaction';
import { expireCachedRevision } from '../../features/routing/revision';
import type { ImportStage } from '../importStage';
import { buildCells } from './buildCells';
import type { LandmarkTask } from './landmarks/landmarks.worker';
import * as repository from './roadNetworkRepository';
import {
  computeCellRange,
  decodeSourceBatch,
  encodeSourceBatches,
  mergeSources,
  RoadSourceCollector,
  type CellRange,
  type RoadSource,
} from './roadSource';

/** Each thread holds the whole graph of one mode. */
const LANDMARK_THREAD_COUNT = 2;

function doRangesOverlap(first: CellRange, second: CellRange): boolean {
  return (
    first.minimumX <= second.maximumX &&
    second.minimumX <= first.maximumX &&
    first.minimumY <= second.maximumY &&
    second.minimumY <= first.maximumY
  );
}

/** The regions that overlap `ranges`, directly or through other regions, in the order of `regions`. */
function findLinkedRegions(
  regions: repository.RoadRegion[],
  ranges: CellRange[],
): repository.RoadRegion[] {
  const linked = new Set<CellRange>(ranges);
  for (const range of linked) {
    regions
      .filter(region => doRangesOverlap(region, range))
      .forEach(region => linked.add(region));
  }
  return regions.filter(region => linked.has(region));
}

/** Returns the tables by cell id, in the order of TRAVEL_MODES. */
function computeLandmarks(
  cells: Map<number, Uint8Array>,
): Promise<Map<number, Uint8Array>[]> {
  const workers = new Piscina<LandmarkTask, Map<number, Uint8Array>>({
    filename: getBuildPath('src/osm/roadNetwork/landmarks/landmarks.worker.js'),
    minThreads: LANDMARK_THREAD_COUNT,
    maxThreads: LANDMARK_THREAD_COUNT,
  });
  return Promise.all(
    TRAVEL_MODES.map(mode => workers.run({ cells, mode })),
  ).finally(() => workers.destroy());
}

/**
 * Regions that touch are merged by element id and built as one network. That leaves no seam or
 * duplicate between them, and keeps landmark tables valid for routes that cross from one to another.
 */
async function replaceRegionRoads(
  database: Database,
  regionId: number,
  source: RoadSource,
): Promise<void> {
  const revision = await repository.incrementRevision(database);
  const previousRange = await repository.deleteRoadRegion(database, regionId);
  const range = computeCellRange(source.ways);
  const ownRanges = [previousRange, range].filter(
    candidate => candidate !== null,
  );
  const linkedRegions = findLinkedRegions(
    await repository.listRoadRegions(database),
    ownRanges,
  );

  const sources: RoadSource[] = [];
  for (const region of linkedRegions) {
    sources.push(
      ...(await repository.listSourceBatches(database, region.regionId)).map(
        decodeSourceBatch,
      ),
    );
  }
  const cells = buildCells(mergeSources([...sources, source]));

  const writeRoads = async (): Promise<void> => {
    for (const staleRange of [...ownRanges, ...linkedRegions]) {
      await repository.deleteCells(database, staleRange);
    }
    await repository.insertCells(database, cells);
    if (range) {
      await repository.insertRoadRegion(
        database,
        { ...range, regionId, revision },
        encodeSourceBatches(source),
      );
    }
  };
  const [tablesByMode] = await Promise.all([
    computeLandmarks(cells),
    writeRoads(),
  ]);
  for (const [index, mode] of TRAVEL_MODES.entries()) {
    await repository.insertLandmarks(database, mode, tablesByMode[index]);
  }
}

export function createRoadNetworkStage(): ImportStage {
  const source = new RoadSourceCollector();
  return {
    name: 'road network',
    addNode: node => source.addNode(node),
    addWay: way => source.addWay(way),
    addRelation: relation => source.addRelation(relation),
    async write(context, region) {
      await replaceRegionRoads(context.database, region.id, source);
      await runAfterCommit(context, () => expireCachedRevision(context));
    },
  };
}
