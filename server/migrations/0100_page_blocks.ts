import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each owner kind has a generated column that carries its foreign key.
    create table page_blocks (
      id uuid primary key default gen_random_uuid(),
      owner_kind text not null,
      owner_id uuid not null,
      owner_user_id uuid generated always as (case when owner_kind = 'user' then owner_id end) stored
        references users on delete cascade,
      kind text not null,
      position integer not null,
      content jsonb not null
    );
    create index on page_blocks (owner_id, position);
    create index on page_blocks (owner_user_id);
  `.execute(database);
}
