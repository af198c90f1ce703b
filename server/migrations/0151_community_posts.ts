import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table posts
      add community_id uuid references communities on delete cascade,
      -- Set while the community is by request and never cleared, so opening a community publishes no earlier post.
      add is_members_only boolean not null default false,
      add check (community_id is not null or not is_members_only);
    create index on posts (community_id, created_at desc, id desc) where community_id is not null;

    -- Following reads this index alone, which it can do only when the index implies the new condition.
    drop index posts_publisher_id_created_at_id_author_id_expires_at_hidde_idx;
    create index on posts (publisher_id, created_at desc, id desc) include (author_id, expires_at, hidden_at)
      where not is_members_only;
  `.execute(database);
}
