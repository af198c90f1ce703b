import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      actor_id uuid references users on delete cascade,
      kind text not null,
      subject_kind text not null,
      subject_id text not null,
      preview text,
      event_key text,
      read_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (event_key, user_id)
    );
    create index on notifications (user_id, created_at desc, id desc);
    create index on notifications (user_id) where read_at is null;
    create index on notifications (subject_id);
    create index on notifications (actor_id);

    -- The table of @socket.io/postgres-adapter, for payloads too large for NOTIFY.
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
  `.execute(database);
}
