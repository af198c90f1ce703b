// Geometry passes between these queries as hexadecimal EWKB. Lengths are in Web Mercator metres.
import type { Bbox } from '@okolo/map-core/geo';
import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { createEnvelope } from '../regionRepository';
import type { Point } from './coastIndex';
import {
  OVERVIEW_EXCLUSION_RADIUS,
  type Face,
  type SeaEvidence,
} from './seaField';

/** A patch extends this far beyond the data, so that its edge follows the overview again. */
const PATCH_MARGIN = OVERVIEW_EXCLUSION_RADIUS + 1500;
const OVERVIEW_GRID_SPACING = 500;
const ROAD_SAMPLE_SPACING = 150;
const GRID_SIZE = 0.01;
const CONTACT_DISTANCE = 1;
const PIECE_VERTEX_COUNT = 256;
/** Sea is removed within FOOTPRINT_MARGIN of built features, and between those up to twice FOOTPRINT_CLOSING apart. */
const FOOTPRINT_MARGIN = 70;
const FOOTPRINT_CLOSING = 600;
const FOOTPRINT_SAMPLE_SPACING = 50;
/** Fewer points are a single structure, such as a beacon, which really stands in the sea. */
const FOOTPRINT_MINIMUM_POINT_COUNT = 12;
/** Features this near the coastline, such as quays and boathouses, may stand in the sea. */
const WATERFRONT_WIDTH = 400;

/** A river large enough to be drawn at this zoom level replaces the overview's water within ESTUARY_RADIUS. */
const ESTUARY_MAX_ZOOM = 7;
const ESTUARY_RADIUS = 3000;
const BUFFER_TOLERANCE = 100;

const isLandRoad = sql`
  layer = 'road' and properties ->> 'class' in ('motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'minor', 'service')
    and details ->> 'structure' is null
`;

/** Without a coastline, paths and land use are the best evidence of where the shore is. */
const isLandFeature = sql`
  layer in ('road', 'landcover') and properties ->> 'class' not in ('ferry', 'pier', 'aerialway', 'wetland')
    and details ->> 'structure' is null
`;

export interface Patch {
  area: string;
  /** The overview's land in and just around the area. */
  overviewLand: string;
  /** Null when the extracts have none in the area. */
  coastlines: string | null;
}

function createRoughBuffer(
  geometry: RawBuilder<unknown>,
  width: number,
): RawBuilder<unknown> {
  return sql`st_buffer(st_simplify(${geometry}, ${BUFFER_TOLERANCE}, true), ${width}, 2)`;
}

function selectCoordinates(geometry: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`coalesce(st_asgeojson(st_multi(${geometry}), 3, 0)::json -> 'coordinates', '[]')`;
}

/** Deletes the patches that an import in `bbox` affects, and lists the coastal ones that replace them. */
export async function resetPatches(
  database: Database,
  bbox: Bbox,
): Promise<Patch[]> {
  const changedArea = sql`st_expand(st_transform(${createEnvelope(bbox)}, 3857), ${PATCH_MARGIN})`;
  const { rows } = await sql<Patch>`
    with deleted as (
      delete from sea_patches where st_intersects(area, ${changedArea}) returning area
    ), areas as (
      select (st_dump(st_union(st_buffer(st_transform(coverage, 3857), ${PATCH_MARGIN}, 'join=mitre')))).geom as area
      from regions
    )
    select area, land.geometry as overview_land, coast.geometry as coastlines
    from areas,
      lateral (
        select coalesce(st_union(st_intersection(geometry, st_expand(area, ${OVERVIEW_GRID_SPACING}))), 'SRID=3857;POLYGON EMPTY') as geometry
        from world_land where max_zoom = ${MAXIMUM_TILE_ZOOM} and geometry && area
      ) as land,
      lateral (
        select st_linemerge(st_collectionextract(st_collect(geometry order by source_ref), 2), true) as geometry
        from coastlines where st_intersects(geometry, area)
      ) as coast
    where (st_intersects(area, ${changedArea}) or exists (select from deleted where st_intersects(deleted.area, areas.area)))
      and (coast.geometry is not null or not st_covers(land.geometry, area))
  `.execute(database);
  return rows;
}

export async function readSeaEvidence(
  database: Database,
  patch: Patch,
): Promise<SeaEvidence> {
  const { rows } = await sql<SeaEvidence>`
    with patch as materialized (
      -- The overview draws estuaries as sea, and the extract's own rivers replace them.
      select area, ${patch.coastlines}::geometry as coast, st_collectionextract(st_union(array[
        ${patch.overviewLand}::geometry,
        (
          select st_union(${createRoughBuffer(sql`geometry`, ESTUARY_RADIUS)} order by source_ref) from map_features
          where min_zoom <= ${ESTUARY_MAX_ZOOM} and layer = 'water' and properties ->> 'class' = 'river' and geometry && area
        )
      ]), 3) as land
      from (select ${patch.area}::geometry as area) as source
    ), overview as (
      -- Clipping can reverse a line, so the segments are selected whole.
      select st_collect(segment.geom order by segment.path) as coast
      from patch, st_dumpsegments(st_segmentize(st_forcepolygonccw(land), ${OVERVIEW_GRID_SPACING})) as segment
      where st_intersects(area, st_centroid(segment.geom))
    ), grid as (
      select point, st_intersects(land, point) as is_land
      from patch, lateral (
        select geom as point from st_dumppoints(st_segmentize(area, ${OVERVIEW_GRID_SPACING}))
        union
        select st_centroid(cell.geom)
        from st_dump(st_boundary(coast)) as open_end,
          st_squaregrid(${OVERVIEW_GRID_SPACING}, st_expand(open_end.geom, ${OVERVIEW_EXCLUSION_RADIUS})) as cell
      ) as points
      where not st_dwithin((select coast from overview), point, ${OVERVIEW_GRID_SPACING / 2}) is true
    ), end_zones as materialized (
      select st_expand(open_end.geom, ${OVERVIEW_EXCLUSION_RADIUS}) as zone
      from patch, st_dump(st_boundary(coast)) as open_end
    ), roads as (
      select distinct st_snaptogrid(vertex.geom, ${ROAD_SAMPLE_SPACING}) as point
      from end_zones, map_features, st_dumppoints(geometry) as vertex
      where st_intersects(zone, geometry) and ${isLandRoad}
    )
    select ${selectCoordinates(sql`coast`)} as coastlines,
      (select ${selectCoordinates(sql`overview.coast`)} from overview) as overview_coast,
      (select ${selectCoordinates(sql`st_collect(point order by point)`)} from grid where is_land) as overview_land_points,
      (select ${selectCoordinates(sql`st_collect(point order by point)`)} from grid where not is_land) as overview_sea_points,
      (select ${selectCoordinates(sql`st_collect(point order by point)`)} from roads) as road_points
    from patch
  `.execute(database);
  return rows[0];
}

/** Cuts the patch along its coastlines and `dividers`. */
export async function splitPatch(
  database: Database,
  patch: Patch,
  dividers: Point[][],
): Promise<(Face & { geometry: string })[]> {
  const { rows } = await sql<Face & { geometry: string }>`
    with faces as (
      select (st_dump(st_polygonize(array[st_unaryunion(st_collect(array[
        st_boundary(${patch.area}::geometry),
        ${patch.coastlines}::geometry,
        st_setsrid(st_geomfromgeojson(${JSON.stringify({ type: 'MultiLineString', coordinates: dividers })}), 3857)
      ]), ${GRID_SIZE})]))).geom as geometry
    )
    select geometry, array[st_x(point), st_y(point)] as point,
      st_dwithin(st_boundary(${patch.area}::geometry), geometry, ${CONTACT_DISTANCE}) as touches_edge
    from faces, st_pointonsurface(geometry) as point
    where st_intersects(${patch.area}::geometry, point)
  `.execute(database);
  return rows;
}

/**
 * Saves the patch with the sea of `seaFaces`, or with the overview's sea when that is null. Sea
 * that would cover roads or buildings away from the coastline is removed.
 */
export async function savePatch(
  database: Database,
  patch: Patch,
  seaFaces: string[] | null,
): Promise<void> {
  const area = sql`${patch.area}::geometry`;
  const coast = sql`coalesce(${patch.coastlines}::geometry, 'SRID=3857;LINESTRING EMPTY')`;
  const sea = seaFaces
    ? sql`(select st_union(face::geometry) from unnest(${seaFaces}::text[]) as face)`
    : sql`st_difference(${area}, ${patch.overviewLand}::geometry)`;
  await sql`
    with patch as (
      insert into sea_patches (area) values (${area}) returning id
    ), sea as materialized (
      -- Water that reaches neither the coastline nor the patch's edge is an error of the overview.
      select st_collect(part.geom order by part.path) as geometry from st_dump(${sea}) as part
      where st_dwithin(part.geom, ${coast}, ${CONTACT_DISTANCE}) or st_dwithin(part.geom, st_boundary(${area}), ${CONTACT_DISTANCE})
    ), offshore as materialized (
      select st_subdivide(st_difference(geometry, ${createRoughBuffer(coast, WATERFRONT_WIDTH)})) as zone
      from sea
    ), flooded as materialized (
      select distinct st_snaptogrid(vertex.geom, ${FOOTPRINT_SAMPLE_SPACING}) as point
      from offshore, map_features, st_dumppoints(st_segmentize(geometry, ${FOOTPRINT_SAMPLE_SPACING})) as vertex
      where st_intersects(zone, geometry) and st_intersects(zone, vertex.geom)
        and (layer = 'building' or ${seaFaces ? isLandRoad : isLandFeature})
    ), footprint as (
      -- The adjoining land takes part in the closing, so that no lagoon remains behind the features.
      select st_buffer(st_buffer(st_union(
        built, st_difference(st_buffer(built, ${2 * FOOTPRINT_CLOSING}), sea.geometry)
      ), ${FOOTPRINT_CLOSING}), ${-FOOTPRINT_CLOSING}) as geometry
      from sea, (
        select st_union(st_buffer(point, ${FOOTPRINT_MARGIN}, 2) order by point) as built
        from (select point, st_clusterdbscan(point, ${FOOTPRINT_CLOSING}, ${FOOTPRINT_MINIMUM_POINT_COUNT}) over () as cluster from flooded) as points
        where cluster is not null
      ) as features
    )
    insert into sea_polygons (patch_id, geometry)
    select patch.id, st_subdivide(coalesce(st_difference(sea.geometry, footprint.geometry), sea.geometry), ${PIECE_VERTEX_COUNT}, ${GRID_SIZE})
    from patch, sea, footprint
  `.execute(database);
}
