import { sql, type Kysely } from 'kysely';

// Triggers maintain the counters, so that they also follow the cascade from a purged user.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type post_kind as enum ('post', 'pulse');

    create table posts (
      id uuid primary key default gen_random_uuid(),
      author_id uuid not null references users on delete cascade,
      kind post_kind not null,
      text text not null,
      place_id uuid references places on delete set null,
      -- The tagged place's location, or else the centre of the author's location grid cell.
      lat double precision,
      lng double precision check ((lat is null) = (lng is null)),
      -- Number of the 0.1 degree square that holds the location. nearbyRepository.ts has the inverse.
      area_number integer generated always as (floor(lat * 10) * 10000 + floor(lng * 10)) stored,
      poll_options text[] check (cardinality(poll_options) between 2 and 6),
      poll_vote_counts integer[],
      like_count integer not null default 0,
      comment_count integer not null default 0,
      created_at timestamptz(3) not null,
      edited_at timestamptz(3),
      expires_at timestamptz(3),
      hidden_at timestamptz(3),
      check (kind <> 'pulse' or (lat is not null and expires_at is not null))
    );
    create index on posts (author_id, created_at desc, id desc) include (expires_at, hidden_at);
    create index on posts (area_number, created_at desc, id desc, lat, lng) where area_number is not null;
    create index on posts (place_id, created_at desc, id desc) where place_id is not null;
    create index on posts (created_at);
    create index on posts (lat, lng) where kind = 'pulse';

    create table post_likes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (post_id, user_id)
    );
    create index on post_likes (user_id);

    create table poll_votes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      option_index smallint not null,
      created_at timestamptz(3) not null,
      primary key (post_id, user_id)
    );
    create index on poll_votes (user_id);

    create table comments (
      id uuid primary key default gen_random_uuid(),
      post_id uuid not null references posts on delete cascade,
      author_id uuid not null references users on delete cascade,
      parent_id uuid references comments on delete set null,
      text text not null,
      created_at timestamptz(3) not null
    );
    create index on comments (post_id, created_at, id);
    create index on comments (author_id);
    create index on comments (parent_id) where parent_id is not null;

    create function update_post_counter() returns trigger language plpgsql as $$
    declare
      changed_row record := case tg_op when 'INSERT' then new else old end;
      delta integer := case tg_op when 'INSERT' then 1 else -1 end;
    begin
      case tg_table_name
        when 'post_likes' then
          update posts set like_count = like_count + delta where id = changed_row.post_id;
        when 'comments' then
          update posts set comment_count = comment_count + delta where id = changed_row.post_id;
        when 'poll_votes' then
          update posts
          set poll_vote_counts[changed_row.option_index + 1] = poll_vote_counts[changed_row.option_index + 1] + delta
          where id = changed_row.post_id;
      end case;
      return null;
    end $$;

    create trigger update_post_counter after insert or delete on post_likes
      for each row execute function update_post_counter();
    create trigger update_post_counter after insert or delete on comments
      for each row execute function update_post_counter();
    create trigger update_post_counter after insert or delete on poll_votes
      for each row execute function update_post_counter();

    create table hot_rankings (
      id uuid primary key default gen_random_uuid(),
      post_ids uuid[] not null,
      created_at timestamptz(3) not null
    );
    create index on hot_rankings (created_at);
  `.execute(database);
}
