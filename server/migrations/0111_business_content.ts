import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table businesses
      add time_zone text not null default 'UTC',
      -- The normalised name after a space, so that '% word%' matches the start of any word.
      add search_name text not null default '',
      -- The place's location when it was claimed. It orders search results without a join.
      add search_lat double precision,
      add search_lng double precision;
    create index on businesses using gin (search_name gin_trgm_ops);

    alter table follows add target_business_id uuid
      generated always as (case when target_kind = 'business' then target_id end) stored
      references businesses on delete cascade;
    create index on follows (target_business_id) where target_business_id is not null;

    alter table page_blocks add owner_business_id uuid
      generated always as (case when owner_kind = 'business' then owner_id end) stored
      references businesses on delete cascade;
    create index on page_blocks (owner_business_id);

    -- News is a post of the owner with a business_id. It reaches the followers of its publisher.
    alter table posts
      add business_id uuid references businesses on delete cascade,
      add publisher_id uuid not null generated always as (coalesce(business_id, author_id)) stored;
    create index on posts (publisher_id, created_at desc, id desc) include (author_id, expires_at, hidden_at);
    create index on posts (business_id) where business_id is not null;

    create type catalog_item_kind as enum ('menu', 'good', 'service', 'price');

    create table catalog_items (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      position integer generated always as identity,
      kind catalog_item_kind not null,
      section text not null,
      title text not null,
      description text not null,
      amount money_amount not null,
      currency char(3) not null
    );
    create index on catalog_items (business_id, position);

    create type visit_source as enum ('map', 'search', 'feed', 'link');

    -- The day is in the time zone of the business.
    create table business_statistics (
      business_id uuid not null references businesses on delete cascade,
      day date not null,
      source visit_source not null,
      view_count integer not null,
      tap_count integer not null,
      primary key (business_id, day, source)
    );

    -- Suppresses repeats. See statisticsService.ts for the digest.
    create unlogged table recent_visits (
      digest bytea primary key,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
