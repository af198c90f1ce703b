import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type event_category as enum ('concert', 'fair', 'children', 'sport', 'food', 'culture', 'meetup', 'other');

    create table events (
      id uuid primary key default gen_random_uuid(),
      creator_id uuid not null references users on delete cascade,
      business_id uuid references businesses on delete cascade,
      title text not null,
      description text not null,
      category event_category not null,
      starts_at timestamptz(3) not null,
      ends_at timestamptz(3) not null check (ends_at > starts_at),
      time_zone text not null,
      address text not null,
      lat float8 not null,
      lng float8 not null,
      location geometry(point, 4326) not null generated always as (st_point(lng, lat, 4326)) stored,
      search_vector tsvector not null,
      going_count integer not null default 0,
      is_cancelled boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on events (creator_id, starts_at);
    create index on events (business_id, starts_at) where business_id is not null;
    -- The trailing columns let a scan in date order skip rows without reading the table.
    create index on events (starts_at, id, ends_at, lat, lng, category) where not is_cancelled;
    create index on events using gin (search_vector);
    create index on events using gist (location) where not is_cancelled;
    create index on events using gist ((location::geography)) where not is_cancelled;

    create table event_attendances (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      -- Relative to the start, so that the reminder follows a changed time. Null for no reminder.
      reminder_lead_minutes integer check (reminder_lead_minutes > 0),
      created_at timestamptz(3) not null,
      primary key (user_id, event_id)
    );
    create index on event_attendances (event_id, created_at desc, user_id desc);

    -- A trigger also counts the rows that the deletion of a user cascades to.
    create function update_event_going_count() returns trigger language plpgsql as $$
    begin
      update events set going_count = going_count + case tg_op when 'INSERT' then 1 else -1 end
      where id = coalesce(new.event_id, old.event_id);
      return null;
    end $$;
    create trigger update_going_count after insert or delete on event_attendances
      for each row execute function update_event_going_count();

    create table event_invitations (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      inviter_id uuid not null references users on delete cascade,
      -- An answered row stays, so that the same person cannot invite again.
      is_answered boolean not null default false,
      created_at timestamptz(3) not null,
      primary key (user_id, event_id, inviter_id)
    );
    create index on event_invitations (inviter_id, event_id);
    create index on event_invitations (event_id);
  `.execute(database);
}
