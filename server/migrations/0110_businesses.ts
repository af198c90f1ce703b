import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain money_amount as numeric(14, 2) check (value > 0);

    create table businesses (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      name text not null,
      category text not null,
      description text not null default '',
      -- Seven entries from Monday, each {opensAt, closesAt} or null for a closed day.
      weekly_hours jsonb,
      phone text,
      email text,
      website text,
      -- Set by an approved claim. This is the only record of a place's owner, so deleting the row frees the place.
      place_id uuid unique references places on delete set null,
      accepts_points boolean not null default false,
      is_hotel boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on businesses (owner_id, created_at);
  `.execute(database);
}
