import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Inserts only for an invitee who signed up after both `signedUpAfter` and the inviter, and has no inviter yet. */
export async function insertInvitation(
  database: Database,
  {
    inviteeId,
    inviterId,
    createdAt,
  }: { inviteeId: string; inviterId: string; createdAt: Date },
  signedUpAfter: Date,
): Promise<boolean> {
  const { rows } = await sql`
    insert into invitations (invitee_id, inviter_id, created_at)
    select invitee.id, inviter.id, ${createdAt} from users invitee, users inviter
    where invitee.id = ${inviteeId} and inviter.id = ${inviterId}
      and invitee.created_at > greatest(${signedUpAfter}, inviter.created_at)
    on conflict do nothing
    returning invitee_id
  `.execute(database);
  return rows.length > 0;
}

export function listInvitations(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('invitations')
    .selectAll()
    .where(expression =>
      expression('inviterId', '=', userId).or('inviteeId', '=', userId),
    )
    .execute();
}
