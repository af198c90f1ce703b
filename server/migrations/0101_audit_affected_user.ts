import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table audit_entries add affected_user_id uuid references users on delete set null;
    create index on audit_entries (affected_user_id);
  `.execute(database);
}
