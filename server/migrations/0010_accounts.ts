import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type interface_language as enum ('en', 'ru');
    create type consent_kind as enum ('location', 'analytics', 'marketing');
    create type sign_in_channel as enum ('email', 'phone');

    create table users (
      id uuid primary key default gen_random_uuid(),
      username text not null unique check (username ~ '^[a-z0-9-]{3,30}$'),
      display_name text not null,
      bio text not null default '',
      language interface_language not null,
      points integer not null default 0 check (points >= 0),
      lifetime_points integer not null default 0,
      is_staff boolean not null default false,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3),
      suspended_at timestamptz(3),
      is_active boolean not null generated always as (deleted_at is null and suspended_at is null) stored
    );

    create table consents (
      user_id uuid not null references users on delete cascade,
      kind consent_kind not null,
      granted boolean not null,
      changed_at timestamptz(3) not null,
      primary key (user_id, kind)
    );

    -- A verified e-mail address or phone number. user_id is null until sign-up is complete.
    create table identities (
      id uuid primary key default gen_random_uuid(),
      channel sign_in_channel not null,
      address text not null unique,
      user_id uuid references users on delete cascade,
      created_at timestamptz(3) not null
    );
    create index on identities (user_id);

    create table sign_in_codes (
      address text primary key,
      code_salt bytea not null,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      identity_id uuid not null references identities on delete cascade,
      token_hash bytea not null unique,
      device_name text,
      created_at timestamptz(3) not null,
      last_used_at timestamptz(3) not null
    );
    create index on sessions (identity_id);

    create table points_entries (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      delta integer not null check (delta <> 0),
      reason text not null,
      deduplication_key text not null,
      created_at timestamptz(3) not null,
      unique (user_id, reason, deduplication_key)
    );
    create index on points_entries (user_id, created_at desc, id desc);

    create table idempotency_keys (
      user_id uuid not null references users on delete cascade,
      path text not null,
      key text not null,
      response json,
      created_at timestamptz(3) not null,
      primary key (user_id, path, key)
    );

    -- The column order is that of rate-limiter-flexible.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
