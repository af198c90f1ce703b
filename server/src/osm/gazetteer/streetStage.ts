import type { Bbox } from '@okolo/map-core/geo';
import { extractAlternativeNames, extractNames } from '@okolo/map-core/names';
import type { RoadClass } from '@okolo/map-core/tiles';
import { sql, type Insertable } from 'kysely';
import type { StorageContext } from '../../context';
import type { Streets } from '../../database/generated/schema';
import {
  insertRows,
  replaceRegionRows,
  updateStatistics,
  type SharedRow,
} from '../bulkWrite';
import { encodeLines, WGS84_SRID } from '../geometry/ewkb';
import type { ImportStage } from '../importStage';
import { findHighwayClass } from '../mapFeatures/roadRules';
import { createEnvelope } from '../regionRepository';
import { loadSettlementLookup } from './settlementLookup';
import type { StreetNameIndex } from './streetNameIndex';

/** About 100 m, so that both carriageways and both sides of a square form one street. */
const MERGE_DISTANCE_DEGREES = 0.001;

const IMPORTANCE_BY_CLASS: Partial<Record<RoadClass, number>> = {
  motorway: 0.5,
  trunk: 0.5,
  primary: 0.5,
  secondary: 0.45,
  tertiary: 0.4,
  pedestrian: 0.4,
  minor: 0.3,
};
const PATH_IMPORTANCE = 0.2;

/** Rebuilds the streets near `bbox` from the segments of all regions, so that a street can cross a region's edge. */
async function rebuildStreets(
  context: StorageContext,
  bbox: Bbox,
): Promise<void> {
  const area = sql`st_expand(${createEnvelope(bbox)}, ${MERGE_DISTANCE_DEGREES})`;
  const { rows } = await sql<Insertable<Streets>>`
    with deleted as (
      delete from streets where geometry && ${area} returning way_refs
    ), clustered as (
      select *,
        st_clusterdbscan(geometry, ${MERGE_DISTANCE_DEGREES}, 1) over (partition by name_local) as cluster,
        split_part(source_ref, '/', 2)::bigint as way_id
      from street_segments
      where source_ref in (
        select source_ref from street_segments where geometry && ${area}
        union select unnest(way_refs) from deleted
      )
    ), merged as (
      select name_local,
        array_agg(source_ref order by way_id) as way_refs,
        jsonb_agg(names order by way_id desc) as name_sets,
        jsonb_agg(alternative_names) as alternative_name_sets,
        max(importance) as importance,
        st_multi(st_linemerge(st_collectionextract(st_collect(geometry order by way_id), 2))) as geometry
      from clustered
      group by name_local, cluster
    )
    select way_refs[1] as source_ref, way_refs, name_local, importance, geometry,
      (
        select coalesce(jsonb_object_agg(name.key, name.value), '{}')
        from jsonb_array_elements(name_sets) as name_set, jsonb_each(name_set) as name
      ) as names,
      array(
        select distinct name
        from jsonb_array_elements(alternative_name_sets) as name_set, jsonb_array_elements_text(name_set) as name
        order by name
      ) as alternative_names,
      round(st_y(middle)::numeric, 7)::float8 as lat,
      round(st_x(middle)::numeric, 7)::float8 as lng
    from merged, st_closestpoint(geometry, st_centroid(geometry)) as middle
    where not st_isempty(geometry)
  `.execute(context.database);

  const findSettlement = await loadSettlementLookup(context, bbox);
  await insertRows(
    context.database,
    'streets',
    rows.map(row => ({ ...row, ...findSettlement(row) })),
  );
}

export function createStreetStage(streetNames: StreetNameIndex): ImportStage {
  const segments: SharedRow<'streetSegments'>[] = [];
  return {
    name: 'streets',
    addShape({ sourceRef, tags, lines, polygons }) {
      const roadClass =
        tags.place === 'square' ? 'pedestrian' : findHighwayClass(tags);
      const outlines =
        lines.length > 0 ? lines : polygons.map(([outerRing]) => outerRing);
      if (!roadClass || outlines.length === 0) {
        return;
      }
      const { nameLocal, names } = extractNames(tags);
      if (nameLocal === null) {
        return;
      }
      streetNames.addStreet(nameLocal, names);
      segments.push({
        sourceRef,
        nameLocal,
        names,
        alternativeNames: extractAlternativeNames(tags),
        importance: IMPORTANCE_BY_CLASS[roadClass] ?? PATH_IMPORTANCE,
        geometry: encodeLines(outlines, WGS84_SRID),
      });
    },
    async write(context, region) {
      await replaceRegionRows(context, 'streetSegments', region.id, segments);
      await rebuildStreets(context, region.bbox);
      await updateStatistics(context, 'streets');
    },
  };
}
