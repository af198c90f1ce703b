import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The range of cells that a region's roads cover. Regions whose ranges touch are built together.
    create table road_regions (
      region_id integer primary key references regions on delete cascade,
      -- Of two regions that have the same element, the one with the higher revision wins.
      revision integer not null,
      minimum_x integer not null,
      minimum_y integer not null,
      maximum_x integer not null,
      maximum_y integer not null
    );

    -- A region's roads as they were read, in compressed batches.
    create table road_sources (
      region_id integer not null references road_regions on delete cascade,
      batch_index integer not null,
      elements bytea not null,
      primary key (region_id, batch_index)
    );

    create table road_cells (
      x integer not null,
      y integer not null,
      graph bytea not null,
      primary key (x, y)
    );

    create table road_landmarks (
      x integer not null,
      y integer not null,
      mode text not null,
      landmarks bytea not null,
      primary key (x, y, mode),
      foreign key (x, y) references road_cells on delete cascade
    );

    -- PostgreSQL's compression gains little on these columns and slows every cold route.
    alter table road_sources alter elements set storage external;
    alter table road_cells alter graph set storage external;
    alter table road_landmarks alter landmarks set storage external;

    -- One row. Every import increments it, which tells running servers to drop their cached cells.
    create table road_network (
      is_singleton boolean primary key default true check (is_singleton),
      revision integer not null
    );
    insert into road_network (revision) values (0);
  `.execute(database);
}
