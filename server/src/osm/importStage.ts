import type { Bbox } from '@okolo/map-core/geo';
import type { OsmNode, OsmRelation, OsmWay } from '@okolo/map-core/osm';
import type { StorageContext } from '../context';
import type { OsmShape } from './geometry/shape';

export interface ImportedRegion {
  id: number;
  /** Covers the region's data both before and after this import. Ferry lines and borders can extend beyond it. */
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
  /** Receives each tagged node, way and area relation with its geometry. */
  addShape?(shape: OsmShape): void;
  /** Called after each block of the file, so that a stage can write what it need not retain. */
  flush?(context: StorageContext, regionId: number): Promise<void>;
  write(context: StorageContext, region: ImportedRegion): Promise<void>;
}
