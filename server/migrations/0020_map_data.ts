import { sql, type Kysely } from 'kysely';

// A row with `region_ids` is shared by the regions whose extracts contain it.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type locality_kind as enum (
      'country', 'city', 'town', 'village', 'hamlet', 'district', 'neighbourhood', 'island'
    );

    create table regions (
      id integer primary key generated always as identity,
      name text not null unique,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null,
      -- The area that has detailed data.
      coverage geometry(MultiPolygon, 4326) not null,
      -- Incremented by every import.
      revision integer not null default 1,
      imported_at timestamptz(3) not null
    );
    create index on regions using gist (coverage);

    -- Where a region has data in a country. The centre is the densest part of that data.
    create table region_countries (
      region_id integer not null references regions on delete cascade,
      country_code text not null,
      element_count integer not null,
      lat double precision not null,
      lng double precision not null,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null,
      primary key (region_id, country_code)
    );

    create table localities (
      -- An OpenStreetMap ref, or geonames/611717 and country/GE for the world data.
      source_ref text primary key,
      kind locality_kind not null,
      name_local text not null,
      names jsonb not null default '{}',
      alternative_names text[] not null default '{}',
      importance real not null,
      population integer,
      country_code text,
      lat double precision not null,
      lng double precision not null,
      location geometry(Point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null,
      -- True for a world city that an imported region also has. Queries must exclude these rows.
      is_superseded boolean not null default false,
      region_ids integer[] not null default '{}'
    );
    create index on localities using gist (location);
    create index on localities (country_code) where kind = 'country';

    create table places (
      id uuid primary key,
      source_ref text not null unique,
      name_local text,
      names jsonb not null default '{}',
      alternative_names text[] not null default '{}',
      category text not null,
      importance real not null,
      lat double precision not null,
      lng double precision not null,
      location geometry(Point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      country_code text,
      time_zone text not null,
      hours text,
      house_number text,
      street text,
      street_names jsonb not null default '{}',
      postcode text,
      city text,
      locality_ref text,
      phone text,
      email text,
      website text,
      brand text,
      cuisines text[] not null default '{}',
      -- Descriptive OpenStreetMap tags, such as wikidata, description, start_date and wheelchair.
      facts jsonb not null default '{}',
      -- Names of the columns that a moderator has set. An import leaves them as they are.
      overridden_columns text[] not null default '{}',
      retired_at timestamptz(3),
      region_ids integer[] not null default '{}'
    );
    create index on places using gist (location) where retired_at is null;

    -- The named ways, from which streets are derived.
    create table street_segments (
      source_ref text primary key,
      name_local text not null,
      names jsonb not null,
      alternative_names text[] not null,
      importance real not null,
      geometry geometry(MultiLineString, 4326) not null,
      region_ids integer[] not null
    );
    create index on street_segments using gist (geometry);

    create table streets (
      -- The ref of the way with the lowest id.
      source_ref text primary key,
      way_refs text[] not null,
      name_local text not null,
      names jsonb not null default '{}',
      alternative_names text[] not null default '{}',
      importance real not null,
      country_code text,
      locality_ref text,
      -- A point on the street, near its middle.
      lat double precision not null,
      lng double precision not null,
      geometry geometry(MultiLineString, 4326) not null
    );
    create index on streets using gist (geometry);

    create table addresses (
      source_ref text primary key,
      house_number text not null,
      street text not null,
      street_names jsonb not null default '{}',
      postcode text,
      country_code text,
      locality_ref text,
      lat double precision not null,
      lng double precision not null,
      location geometry(Point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      region_ids integer[] not null default '{}'
    );
    create index on addresses using gist (location);

    -- Elements with a webcam URL, as candidates for moderators to review.
    create table webcam_candidates (
      source_ref text primary key,
      url text not null,
      name_local text,
      lat double precision not null,
      lng double precision not null,
      region_ids integer[] not null default '{}'
    );
  `.execute(database);
}
