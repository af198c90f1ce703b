import {
  getCellTile,
  RoadCell,
  splitSections,
  TRAVEL_MODES,
} from '@okolo/map-core/routing';
import type { Database } from '../../database/connection';
import type { ImportStage } from '../importStage';
import { buildCells } from './buildCells';
import { buildLandmarks } from './landmarks/buildLandmarks';
import { findHighway } from './profiles/highways';
import { isRoadNode } from './profiles/nodeProfile';
import * as repository from './roadNetworkRepository';
import {
  computeCellRange,
  decodeSourceBatch,
  encodeSourceBatches,
  mergeSources,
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

async function writeCells(
  database: Database,
  source: RoadSource,
): Promise<void> {
  const cells = [...buildCells(source)];
  await repository.insertCells(
    database,
    cells.map(([id, graph]) => ({ tile: getCellTile(id), bytes: graph })),
  );
  const roadCells = cells.map(
    ([id, graph]) => new RoadCell(id, splitSections(graph)),
  );
  for (const mode of TRAVEL_MODES) {
    const tables = buildLandmarks(roadCells, mode);
    await repository.insertLandmarks(
      database,
      mode,
      cells.map(([id], index) => ({
        tile: getCellTile(id),
        bytes: tables[index],
      })),
    );
  }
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
  if (range) {
    await repository.insertRoadRegion(
      database,
      { ...range, regionId, revision },
      encodeSourceBatches(source),
    );
  }
  for (const staleRange of [...ownRanges, ...linkedRegions]) {
    await repository.deleteCells(database, staleRange);
  }
  await writeCells(database, mergeSources([...sources, source]));
}

export function createRoadNetworkStage(): ImportStage {
  const source: RoadSource = { nodes: [], ways: [], restrictions: [] };
  return {
    name: 'road network',
    addNode(node) {
      if (isRoadNode(node.tags)) {
        source.nodes.push(node);
      }
    },
    addWay(way) {
      if (findHighway(way.tags)) {
        source.ways.push(way);
      }
    },
    addRelation(relation) {
      if (relation.tags.type?.startsWith('restriction')) {
        source.restrictions.push(relation);
      }
    },
    write: ({ database }, region) =>
      replaceRegionRoads(database, region.id, source),
  };
}
