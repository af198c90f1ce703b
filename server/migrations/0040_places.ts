import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Orders places by great-circle distance. The index on degrees would stretch north-south distances.
    create index places_geography on places using gist (geography(location)) where retired_at is null;
    -- Serves a filter on a rare category, for which a spatial scan would read every other place.
    create index places_category on places (category) where retired_at is null;
    -- Serves the pins of a view that is zoomed out.
    create index places_prominent on places using gist (location) where retired_at is null and importance >= 0.5::real;

    create type saved_place_kind as enum ('home', 'work', 'favorite');

    -- The name and the point are a copy, which applies when place_id is null.
    create table saved_places (
      user_id uuid not null references users on delete cascade,
      id text not null,
      kind saved_place_kind not null,
      label text,
      place_id uuid references places on delete cascade,
      name_local text,
      names jsonb not null,
      country_code text,
      lat double precision not null,
      lng double precision not null,
      created_at timestamptz(3) not null,
      primary key (user_id, id),
      check (kind = 'favorite' or id = kind::text)
    );
    create index on saved_places (place_id);
  `.execute(database);
}
