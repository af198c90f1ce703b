import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table offline_chunks (
      sha256 text primary key,
      id text not null,
      -- The id of the chunk before it was split for its density.
      group_id text not null,
      -- The inclusive range of cells that the chunk's tile touches.
      min_x integer not null,
      min_y integer not null,
      max_x integer not null,
      max_y integer not null,
      size_bytes integer not null,
      unpacked_size_bytes integer not null,
      content bytea not null,
      -- Set when a rebuild supersedes the chunk, which stays downloadable for a grace period.
      retired_at timestamptz(3)
    );
    alter table offline_chunks alter column content set storage external;
    create unique index offline_chunks_current_id on offline_chunks (id) where retired_at is null;
    create index offline_chunks_current_group on offline_chunks (group_id) where retired_at is null;
    create index offline_chunks_current_cells on offline_chunks
      using gist (box(point(min_x, min_y), point(max_x, max_y))) where retired_at is null;
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`drop table offline_chunks`.execute(database);
}
