import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type search_document_kind as enum ('place', 'street', 'locality');

    -- Derived from places, streets and localities by the search module of map-core.
    create table search_documents (
      kind search_document_kind not null,
      source_ref text not null,
      lat double precision not null,
      lng double precision not null,
      location geometry(Point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      prominence double precision not null,
      country_code text,
      tags text not null,
      name_keys text not null,
      -- Terms are stored verbatim: no text search configuration is applied.
      terms tsvector not null,
      primary key (source_ref, kind)
    );
    create index search_documents_terms on search_documents using gin (terms);
    create index on search_documents using gist (location);

    create index on addresses (street);
  `.execute(database);
}
