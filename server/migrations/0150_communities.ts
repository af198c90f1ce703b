import { sql, type Kysely } from 'kysely';

// A trigger maintains member_count, so that it also follows the cascade from a purged user.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type community_kind as enum ('group', 'club', 'organisation');
    create type community_join_mode as enum ('open', 'request');
    create type membership_role as enum ('admin', 'member');
    create type membership_status as enum ('requested', 'active');

    create table communities (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      description text not null default '',
      kind community_kind not null,
      join_mode community_join_mode not null,
      -- Null while the invite link is revoked.
      invite_code text unique,
      member_count integer not null default 0,
      search_vector tsvector not null default '',
      created_at timestamptz(3) not null
    );
    create index on communities (member_count desc, id desc);
    create index on communities using gin (search_vector);

    create table memberships (
      community_id uuid not null references communities on delete cascade,
      user_id uuid not null references users on delete cascade,
      role membership_role not null default 'member',
      status membership_status not null,
      is_invited boolean not null default false,
      -- The time of the request, replaced by the time of its approval.
      created_at timestamptz(3) not null,
      primary key (community_id, user_id),
      check (role = 'member' or status = 'active')
    );
    create index on memberships (community_id, status, role, created_at, user_id);
    create index on memberships (user_id, created_at, community_id);

    -- A removed user needs approval to return, even to an open community.
    create table community_removals (
      community_id uuid not null references communities on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (community_id, user_id)
    );
    create index on community_removals (user_id);

    create function update_member_count() returns trigger language plpgsql as $$
    declare
      delta integer := coalesce((new.status = 'active')::int, 0) - coalesce((old.status = 'active')::int, 0);
    begin
      if delta <> 0 then
        update communities set member_count = member_count + delta
        where id = coalesce(new.community_id, old.community_id);
      end if;
      return null;
    end $$;

    create trigger update_member_count after insert or delete or update of status on memberships
      for each row execute function update_member_count();
  `.execute(database);
}
