import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gist;
    create type trip_mode as enum ('car', 'motorbike', 'bicycle', 'foot');
    create type trip_outcome as enum ('arrived', 'stopped');

    -- A trip has no coordinates: the track never leaves the phone.
    create table trips (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      mode trip_mode not null,
      outcome trip_outcome not null,
      distance_m integer not null check (distance_m >= 0),
      destination_name text,
      started_at timestamptz(3) not null,
      ended_at timestamptz(3) not null check (ended_at >= started_at),
      is_rewarded boolean not null,
      awarded_points integer not null default 0,
      -- A removed trip keeps its row, so that its period cannot be rewarded again.
      is_removed boolean not null default false,
      unique (user_id, started_at),
      exclude using gist (user_id with =, tstzrange(started_at, ended_at) with &&) where (is_rewarded)
    );
  `.execute(database);
}
