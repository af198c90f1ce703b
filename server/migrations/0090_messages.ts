import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      -- A hash of the two users, so that concurrent requests open the same conversation.
      deduplication_key text not null unique,
      last_sequence integer not null default 0
    );

    -- peer_id is null once the other user has been purged.
    create table conversation_members (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null references users on delete cascade,
      peer_id uuid references users on delete set null,
      last_read_sequence integer not null default 0,
      unread_count integer not null default 0,
      last_message_at timestamptz(3),
      primary key (conversation_id, user_id)
    );
    create index on conversation_members (user_id, last_message_at desc, conversation_id desc);
    create index on conversation_members (user_id) where unread_count > 0;
    create index on conversation_members (peer_id);

    create table messages (
      id uuid primary key default gen_random_uuid(),
      conversation_id uuid not null references conversations on delete cascade,
      sequence integer not null,
      sender_id uuid not null references users on delete cascade,
      client_id text not null,
      text text not null,
      place_id uuid references places on delete set null,
      created_at timestamptz(3) not null,
      unique (conversation_id, sequence),
      unique (sender_id, conversation_id, client_id)
    );
  `.execute(database);
}
