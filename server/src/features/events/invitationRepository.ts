import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { EventInvitations } from '../../database/generated/schema';

export async function insertInvitation(
  database: Database,
  row: Insertable<EventInvitations>,
): Promise<void> {
  await database
    .insertInto('eventInvitations')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function markInvitationsAnswered(
  database: Database,
  userId: string,
  eventId: string,
): Promise<void> {
  await database
    .updateTable('eventInvitations')
    .set({ isAnswered: true })
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();
}

export async function listInviteeIds(
  database: Database,
  inviterId: string,
  eventId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('eventInvitations')
    .select('userId')
    .where('inviterId', '=', inviterId)
    .where('eventId', '=', eventId)
    .execute();
  return rows.map(row => row.userId);
}

export function listAllInvitations(
  database: Database,
  userId: string,
): Promise<object[]> {
  return database
    .selectFrom('eventInvitations')
    .select(['eventId', 'userId', 'inviterId', 'createdAt'])
    .where(({ or, eb }) =>
      or([eb('userId', '=', userId), eb('inviterId', '=', userId)]),
    )
    .orderBy('createdAt')
    .execute();
}
