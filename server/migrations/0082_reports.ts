import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type report_reason as enum ('spam', 'abuse', 'explicit', 'fraud', 'incorrect', 'other');

    -- A resolved report stays, so that the same users cannot hide a restored item again.
    create table reports (
      target_id uuid not null,
      target_kind text not null,
      reporter_id uuid not null references users on delete cascade,
      reason report_reason not null,
      comment text not null,
      created_at timestamptz(3) not null,
      resolved_at timestamptz(3),
      primary key (target_id, target_kind, reporter_id)
    );
    create index on reports (reporter_id);
    create index on reports (target_id) where resolved_at is null;

    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      actor_id uuid references users on delete set null,
      action text not null,
      target_kind text not null,
      target_id text not null,
      note text not null,
      created_at timestamptz(3) not null
    );
    create index on audit_entries (created_at desc, id desc);
    create index on audit_entries (actor_id);
  `.execute(database);
}
