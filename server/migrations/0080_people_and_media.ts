import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create index on users (id) where not is_active;
    create index on users using gin (username gin_trgm_ops, display_name gin_trgm_ops);

    -- Each target kind has a generated column that carries its foreign key.
    create table follows (
      follower_id uuid not null references users on delete cascade,
      target_kind text not null,
      target_id uuid not null check (target_id <> follower_id),
      target_user_id uuid generated always as (case when target_kind = 'user' then target_id end) stored
        references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (follower_id, target_id)
    );
    create index on follows (target_id, created_at desc, follower_id desc);
    create index on follows (target_user_id);

    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade check (blocked_id <> blocker_id),
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id, blocker_id);

    create type media_kind as enum ('image', 'video');

    -- The owner is the row that the file is attached to, and is null until then.
    create table media (
      id uuid primary key,
      uploader_id uuid not null references users on delete cascade,
      kind media_kind not null,
      width integer not null,
      height integer not null,
      duration_s real,
      dominant_color text,
      size_bytes integer not null,
      owner_kind text,
      owner_id uuid check ((owner_id is null) = (owner_kind is null)),
      position smallint not null default 0,
      created_at timestamptz(3) not null
    );
    create index on media (owner_id, owner_kind, position);
    create index on media (uploader_id);
  `.execute(database);
}
