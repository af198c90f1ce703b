import type { Bbox } from '@okolo/map-core/geo';
import { LOCALITY_KINDS } from '@okolo/map-core/tiles';
import { sql, type Insertable } from 'kysely';
import type { StorageContext } from '../../context';
import type { MapFeatures } from '../../database/generated/schema';
import { insertRows, updateStatistics } from '../bulkWrite';
import type { ImportStage } from '../importStage';
import { createEnvelope } from '../regionRepository';
import { createAreaFeature } from './areaRules';
import { createHouseNumberFeature, createLabelFeature } from './labelRules';
import { createBoundaryFeature, createWaterwayFeature } from './lineRules';
import { createMapFeatureRow } from './mapFeature';
import { createRoadFeature } from './roadRules';

const FEATURE_RULES = [
  createAreaFeature,
  createRoadFeature,
  createWaterwayFeature,
  createBoundaryFeature,
  createLabelFeature,
  createHouseNumberFeature,
];

/** A label is drawn only for a locality that was not merged into another one or superseded. */
async function synchronizeLocalityLabels(
  { database }: StorageContext,
  regionId: number,
): Promise<void> {
  await sql`
    delete from map_features as label
    where region_id = ${regionId} and layer = 'label' and properties ->> 'class' = any(${LOCALITY_KINDS})
      and not exists (select from localities where source_ref = label.source_ref)
  `.execute(database);
  await sql`
    update map_features as label set is_superseded = localities.is_superseded
    from localities
    where label.region_id is null and label.source_ref = localities.source_ref
      and label.is_superseded <> localities.is_superseded
  `.execute(database);
}

/**
 * Where regions overlap, one copy of each element is drawn: the newest complete one. When every
 * copy is clipped, all are drawn, because each region may have another part.
 */
async function updateSupersededFeatures(
  { database }: StorageContext,
  regionId: number,
  bbox: Bbox,
): Promise<void> {
  const { rows } = await sql<{ id: number }>`
    select id from regions where id <> ${regionId} and coverage && ${createEnvelope(bbox)}
  `.execute(database);
  if (rows.length === 0) {
    return;
  }
  await sql`
    with copies as (
      select feature.tableoid, feature.ctid, feature.is_superseded as was_superseded,
        rank() over (
          partition by feature.source_ref, feature.layer
          order by feature.is_clipped,
            case when not feature.is_clipped then row(region.id = ${regionId}, region.imported_at, region.id) end desc
        ) > 1 as is_superseded
      from map_features as feature join regions as region on region.id = feature.region_id
      where feature.geometry && st_transform(${createEnvelope(bbox)}, 3857)
    )
    update map_features as feature set is_superseded = copies.is_superseded
    from copies
    where feature.tableoid = copies.tableoid and feature.ctid = copies.ctid
      and copies.is_superseded <> copies.was_superseded
  `.execute(database);
}

export function createMapFeatureStage(): ImportStage {
  let pendingRows: Insertable<MapFeatures>[] = [];
  let isRegionCleared = false;

  return {
    name: 'map geometry',
    addShape(shape) {
      for (const createFeature of FEATURE_RULES) {
        const feature = createFeature(shape);
        if (feature) {
          pendingRows.push(createMapFeatureRow(feature, shape));
        }
      }
    },
    async flush({ database }, regionId) {
      if (!isRegionCleared) {
        await database
          .deleteFrom('mapFeatures')
          .where('regionId', '=', regionId)
          .execute();
        isRegionCleared = true;
      }
      const rows = pendingRows.map(row => ({ ...row, regionId }));
      pendingRows = [];
      await insertRows(database, 'mapFeatures', rows);
    },
    async write(context, region) {
      await updateStatistics(context, 'mapFeatures');
      await synchronizeLocalityLabels(context, region.id);
      await updateSupersededFeatures(context, region.id, region.bbox);
    },
  };
}
