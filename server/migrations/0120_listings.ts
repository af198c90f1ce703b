import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table exchange_rates (
      currency text primary key,
      -- Units of the currency per unit of the imported file's base currency.
      rate float8 not null check (rate > 0),
      published_at timestamptz(3) not null
    );

    create type listing_kind as enum ('item', 'home');
    create type listing_status as enum ('active', 'reserved', 'closed');
    create type rent_period as enum ('day', 'month');

    create table listings (
      id uuid primary key default gen_random_uuid(),
      seller_id uuid not null references users on delete cascade,
      kind listing_kind not null,
      status listing_status not null default 'active',
      title text not null,
      description text not null,
      price money_amount not null,
      currency text not null,
      -- Null for a sale.
      rent_period rent_period,
      -- An item has no address, and its coordinates are snapped to the location grid.
      address text check ((address is not null) = (kind = 'home')),
      room_count integer,
      area_m2 integer,
      lat float8 not null,
      lng float8 not null,
      location geometry(point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      search_vector tsvector not null,
      created_at timestamptz(3) not null,
      hidden_at timestamptz(3)
    );
    create index on listings (seller_id, created_at desc, id desc);
    create index on listings (kind, created_at desc);
    create index on listings (currency, kind, price);
    create index on listings using gin (search_vector);
    create index on listings using gist (location);
    create index on listings using gist ((location::geography)) where kind = 'item' and status <> 'closed';
    create index on listings using gist ((location::geography)) where kind = 'home' and status <> 'closed';

    -- No foreign key: a conversation outlives its subject.
    create type conversation_subject_kind as enum ('listing', 'vacancy');
    alter table conversations
      add subject_kind conversation_subject_kind,
      add subject_id uuid,
      add check ((subject_kind is null) = (subject_id is null));
  `.execute(database);
}
