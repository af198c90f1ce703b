import { sql, type Kysely } from 'kysely';

// Everything that tiles draw is stored in Web Mercator.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table map_features (
      -- Null for the world data. No foreign key, because checking one slows a bulk insert.
      region_id integer,
      source_ref text not null,
      layer text not null,
      min_zoom smallint not null,
      max_zoom smallint not null,
      -- Features with a lower value are drawn first.
      sort_key smallint not null,
      -- The extract lacks a part of this element.
      is_clipped boolean not null default false,
      -- Another region has a newer or more complete copy.
      is_superseded boolean not null default false,
      properties jsonb not null,
      -- Further properties, from detail_zoom on.
      details jsonb,
      detail_zoom smallint,
      geometry geometry(Geometry, 3857) not null
    ) partition by range (min_zoom);

    -- A low-zoom tile covers many features that it does not draw, and partitions keep them out of its scan.
    create table map_features_overview partition of map_features for values from (0) to (8);
    create table map_features_regional partition of map_features for values from (8) to (11);
    create table map_features_local partition of map_features for values from (11) to (14);
    create table map_features_detailed partition of map_features for values from (14) to (maxvalue);
    create index on map_features using gist (geometry);
    create index on map_features (region_id);

    -- Land of the world overview, in small pieces and at several scales.
    create table world_land (
      min_zoom smallint not null,
      max_zoom smallint not null,
      geometry geometry(Geometry, 3857) not null
    );
    create index on world_land using gist (geometry);

    -- Directed, with the land on the left.
    create table coastlines (
      source_ref text primary key,
      geometry geometry(MultiLineString, 3857) not null,
      region_ids integer[] not null
    );
    create index on coastlines using gist (geometry);

    -- Within the area of a patch, its sea polygons replace the coast of the world overview.
    create table sea_patches (
      id integer primary key generated always as identity,
      area geometry(Polygon, 3857) not null
    );
    create index on sea_patches using gist (area);

    create table sea_polygons (
      patch_id integer not null references sea_patches on delete cascade,
      geometry geometry(Geometry, 3857) not null
    );
    create index on sea_polygons using gist (geometry);
  `.execute(database);
}
