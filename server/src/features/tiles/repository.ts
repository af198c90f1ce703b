// Renders vector tiles in PostGIS. Features with equal properties are merged into one, and lines are
// joined end to end, which makes a tile smaller and gives labels longer lines to follow. Every
// aggregate is ordered, so that equal data gives equal bytes.
import type { Tile } from '@okolo/map-core/geo';
import { MAXIMUM_TILE_ZOOM } from '@okolo/map-core/tiles';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { DETAILED_BORDER_MIN_ZOOM } from '../../osm/mapFeatures/lineRules';

/** Units across a tile. Only the last level is overzoomed far enough to need more than half a pixel. */
const DETAILED_EXTENT = 4096;
const GENERALIZED_EXTENT = 1024;
const BUFFER_RATIO = 1 / 64;
/** Natural outlines are surveyed less exactly than roads, and simplified more. */
const ROAD_TOLERANCE_UNITS = 1;
const NATURAL_TOLERANCE_UNITS = { detailed: 3, generalized: 1.2 };
const MAXIMUM_TOLERANCE_RATIO = 0.03;
/** Below this zoom level the error of the overview's coast is under a pixel. */
const SEA_PATCH_MIN_ZOOM = 7;
/** Exceeds the error of the overview's borders. */
const REGION_MARGIN_DEGREES = 0.06;

// The fragments below refer to `tile`: a row of `tiles` in renderTileBatch. Its bounds include the buffer.

const selectStoredFeatures = sql`
  select layer, sort_key, source_ref,
    case when detail_zoom <= tile.z then properties || details else properties end as properties,
    case when layer = 'boundary' and region_id is null and tile.z >= ${sql.lit(DETAILED_BORDER_MIN_ZOOM)}
      then coalesce(st_difference(st_clipbybox2d(geometry, tile.bounds), (
        select st_transform(st_union(st_expand(coverage, ${sql.lit(REGION_MARGIN_DEGREES)})), 3857) from regions
        where coverage && st_expand(st_transform(tile.bounds, 4326), ${sql.lit(REGION_MARGIN_DEGREES)})
      )), geometry)
      else geometry
    end as geometry
  from map_features
  where min_zoom <= tile.z and max_zoom >= tile.z and geometry && tile.bounds and not is_superseded
`;

const selectHouseNumbers = sql`
  select 'housenumber', 0, source_ref, jsonb_build_object('number', house_number), st_transform(location, 3857)
  from addresses
  where tile.z = ${sql.lit(MAXIMUM_TILE_ZOOM)} and location && st_transform(tile.envelope, 4326)
`;

const selectOcean = sql`
  select 'water', -1, '', '{"class": "ocean"}'::jsonb, st_collectionextract(st_union(part order by part_index), 3)
  from (
    select 0 as part_index, coalesce(st_difference(tile.bounds, st_union(st_intersection(geometry, tile.bounds) order by geometry)), tile.bounds) as part
    from (
      select geometry from world_land where tile.z between min_zoom and max_zoom and geometry && tile.bounds
      union all
      select area from sea_patches where tile.z >= ${sql.lit(SEA_PATCH_MIN_ZOOM)} and area && tile.bounds
    ) as excluded
    union all
    select 1, st_union(st_intersection(geometry, tile.bounds) order by geometry)
    from sea_polygons where tile.z >= ${sql.lit(SEA_PATCH_MIN_ZOOM)} and geometry && tile.bounds
  ) as parts
`;

/** In tile units. Polygons are simplified before clipping, which repairs them, and lines after joining. */
const selectMergedFeatures = sql`
  select layer, sort_key, properties,
    case st_dimension(geometries)
      when 1 then st_simplify(st_linemerge(geometries, properties ? 'oneway'), case layer when 'road' then ${sql.lit(ROAD_TOLERANCE_UNITS)} else tile.natural_tolerance end)
      else geometries
    end as geometry
  from (
    select layer, sort_key, properties, st_collectionextract(st_collect(geometry order by geometry)) as geometries
    from (
      select layer, sort_key, properties,
        st_asmvtgeom(
          case when layer in ('landcover', 'water')
            then st_simplify(geometry, tile.unit_size * least(
              case layer when 'landcover' then tile.natural_tolerance else ${sql.lit(ROAD_TOLERANCE_UNITS)} end,
              -- A small area keeps its shape.
              (st_xmax(geometry) - st_xmin(geometry)) / tile.unit_size * ${sql.lit(MAXIMUM_TOLERANCE_RATIO)}
            ))
            else geometry
          end,
          tile.envelope, tile.extent,
          case when layer in ('label', 'housenumber') then 0 else (tile.extent * ${sql.lit(BUFFER_RATIO)})::integer end
        ) as geometry
      from (${selectStoredFeatures} union all ${selectHouseNumbers} union all ${selectOcean}) as features
      offset 0
    ) as clipped
    where geometry is not null
    group by layer, sort_key, properties
  ) as grouped
`;

/** Returns the tiles that have content, in the order of `tiles`. */
export async function renderTileBatch(
  database: Database,
  tiles: Tile[],
): Promise<{ tile: Tile; data: Buffer }[]> {
  const { rows } = await sql<Tile & { data: Buffer | null }>`
    with tiles as materialized (
      select z, x, y, tile_index, envelope, extent, natural_tolerance, width / extent as unit_size,
        st_expand(envelope, width * ${sql.lit(BUFFER_RATIO)}) as bounds
      from unnest(${tiles.map(({ z }) => z)}::integer[], ${tiles.map(({ x }) => x)}::integer[], ${tiles.map(({ y }) => y)}::integer[])
          with ordinality as requested (z, x, y, tile_index)
        join (values
          (true, ${sql.lit(DETAILED_EXTENT)}, ${sql.lit(NATURAL_TOLERANCE_UNITS.detailed)}),
          (false, ${sql.lit(GENERALIZED_EXTENT)}, ${sql.lit(NATURAL_TOLERANCE_UNITS.generalized)})
        ) as levels (is_detailed, extent, natural_tolerance) on is_detailed = (z = ${sql.lit(MAXIMUM_TILE_ZOOM)}),
        st_tileenvelope(z, x, y) as envelope,
        lateral (select st_xmax(envelope) - st_xmin(envelope) as width) as size
    )
    select z, x, y, (
      select string_agg(data, '' order by layer)
      from (
        select layer, st_asmvt(
          (select feature from (select merged.geometry, merged.properties) as feature),
          layer, tile.extent, 'geometry' order by sort_key, properties::text collate "C"
        ) as data
        from (${selectMergedFeatures} offset 0) as merged
        where not st_isempty(geometry)
        group by layer
      ) as layers
    ) as data
    from tiles as tile
    order by tile_index
  `.execute(database);
  return rows.flatMap(({ z, x, y, data }) =>
    data?.length ? [{ tile: { z, x, y }, data }] : [],
  );
}
