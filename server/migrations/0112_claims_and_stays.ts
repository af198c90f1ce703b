import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type claim_status as enum ('pending', 'approved', 'rejected');

    create table claims (
      id uuid primary key default gen_random_uuid(),
      place_id uuid not null references places on delete cascade,
      business_id uuid not null references businesses on delete cascade,
      evidence text not null,
      status claim_status not null default 'pending',
      -- Null in a rejected claim when another claim for the place was approved.
      reason text,
      created_at timestamptz(3) not null,
      decided_at timestamptz(3)
    );
    create unique index on claims (place_id) where status = 'approved';
    create unique index on claims (business_id) where status <> 'rejected';
    create index on claims (place_id);
    create index on claims (business_id, created_at);
    create index on claims (created_at, id) where status = 'pending';

    create type stay_status as enum ('new', 'accepted', 'declined', 'cancelled');

    create table stay_requests (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      guest_id uuid not null references users on delete cascade,
      check_in date not null,
      check_out date not null check (check_out > check_in),
      guest_count smallint not null check (guest_count between 1 and 20),
      note text not null,
      status stay_status not null default 'new',
      created_at timestamptz(3) not null
    );
    create index on stay_requests (business_id, created_at desc, id desc);
    create index on stay_requests (business_id, created_at desc, id desc) include (guest_id) where status = 'new';
    create index on stay_requests (guest_id, created_at desc, id desc);
  `.execute(database);
}
