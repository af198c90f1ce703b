import type { Bbox } from '@okolo/map-core/geo';
import type { OsmNode, OsmRelation, OsmWay } from '@okolo/map-core/osm';
import type { StorageContext } from '../context';

export interface ImportedRegion {
  id: number;
  /** Covers the region's data both before and after this import. */
  bbox: Bbox;
}

/**
 * One consumer of an extract. The importer passes it the tagged nodes, then the ways, then the
 * relations. It then calls `write` of each stage in order, all within one transaction.
 */
export interface ImportStage {
  /** Shown in the progress output. */
  name: string;
  addNode?(node: OsmNode): void;
  addWay?(way: OsmWay): void;
  addRelation?(relation: OsmRelation): void;
  write(context: StorageContext, region: ImportedRegion): Promise<void>;
}
