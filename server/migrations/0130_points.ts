import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table medals (
      user_id uuid not null references users on delete cascade,
      code text not null,
      earned_at timestamptz(3) not null,
      primary key (user_id, code)
    );

    create table invitations (
      invitee_id uuid primary key references users on delete cascade,
      inviter_id uuid references users on delete set null check (inviter_id <> invitee_id),
      created_at timestamptz(3) not null
    );
    create index on invitations (inviter_id);

    -- A receipt outlives either side, so it keeps its own copy of the business name.
    create table redemptions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete set null,
      business_id uuid references businesses on delete set null,
      business_name text not null,
      points integer not null check (points > 0),
      created_at timestamptz(3) not null
    );
    create index on redemptions (user_id);
    create index on redemptions (business_id, created_at desc, id desc);
    alter table points_entries add redemption_id uuid references redemptions;

    create type suggestion_status as enum ('pending', 'approved', 'rejected');
    create sequence manual_place_numbers;

    -- place_id is null for a new place until its approval.
    create table place_suggestions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      place_id uuid references places on delete cascade,
      change jsonb not null,
      status suggestion_status not null default 'pending',
      rejection_reason text,
      created_at timestamptz(3) not null
    );
    create index on place_suggestions (user_id, created_at desc, id desc);
    create index on place_suggestions (created_at, id) where status = 'pending';
    create unique index on place_suggestions (user_id, md5(change::text)) where status = 'pending';
  `.execute(database);
}
