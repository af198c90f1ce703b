import type { Database } from '../../database/connection';
import { runAfterCommit } from '../../database/transaction';
import { expireCachedRevision } from '../../features/routing/revision';
import type { ImportStage } from '../importStage';
import { buildRoadNetwork, type RoadNetwork } from './buildRoadNetwork';
import * as repository from './roadNetworkRepository';
import {
  computeCellRange,
  encodeSourceBatches,
  RoadSourceCollector,
  type CellRange,
  type RoadSource,
} from './roadSource';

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

/**
 * Stores the region's roads, deletes the cells that they affect, and returns the source of those
 * cells. Regions that touch are built as one network. That leaves no seam or duplicate between
 * them, and keeps landmark tables valid for routes that cross from one to another.
 */
async function replaceRegionSource(
  database: Database,
  regionId: number,
  source: RoadSource,
): Promise<Buffer[]> {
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
  for (const staleRange of [...ownRanges, ...linkedRegions]) {
    await repository.deleteCells(database, staleRange);
  }

  const linkedBatches: Buffer[] = [];
  for (const region of linkedRegions) {
    linkedBatches.push(
      ...(await repository.listSourceBatches(database, region.regionId)),
    );
  }
  if (!range) {
    return linkedBatches;
  }
  const ownBatches = [...encodeSourceBatches(source)];
  await repository.insertRoadRegion(
    database,
    { ...range, regionId, revision },
    ownBatches,
  );
  return [...linkedBatches, ...ownBatches];
}

function createStartStage(
  onStart: (network: Promise<RoadNetwork>) => void,
): ImportStage {
  const source = new RoadSourceCollector();
  return {
    name: 'roads',
    addNode: node => source.addNode(node),
    addWay: way => source.addWay(way),
    addRelation: relation => source.addRelation(relation),
    async write({ database }, region) {
      onStart(
        buildRoadNetwork(
          await replaceRegionSource(database, region.id, source),
        ),
      );
    },
  };
}

/** The network is built on other threads while the stages between `start` and `finish` run. */
export function createRoadNetworkStages(): {
  start: ImportStage;
  finish: ImportStage;
} {
  let network: Promise<RoadNetwork>;
  return {
    start: createStartStage(promise => {
      network = promise;
      // `finish` reports a failure. Until then it must not count as unhandled.
      network.catch(() => undefined);
    }),
    finish: {
      name: 'road network',
      async write(context) {
        const { cells, landmarksByMode } = await network;
        await repository.insertCells(context.database, cells);
        for (const [mode, tables] of landmarksByMode) {
          await repository.insertLandmarks(context.database, mode, tables);
        }
        await runAfterCommit(context, () => expireCachedRevision(context));
      },
    },
  };
}
