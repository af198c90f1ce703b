import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Consents, Users } from '../../database/generated/schema';

/** Returns the new user's id, or undefined when the username is taken. */
export async function insertUser(
  database: Database,
  user: Insertable<Users>,
): Promise<string | undefined> {
  const row = await database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('username').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function getUser(
  database: Database,
  userId: string,
): Promise<Selectable<Users>> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function findUserIdByUsername(
  database: Database,
  username: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirst();
  return row?.id;
}

export async function updateUser(
  database: Database,
  userId: string,
  update: Updateable<Users>,
): Promise<void> {
  await database
    .updateTable('users')
    .set(update)
    .where('id', '=', userId)
    .execute();
}

export function listConsents(
  database: Database,
  userId: string,
): Promise<Omit<Selectable<Consents>, 'userId'>[]> {
  return database
    .selectFrom('consents')
    .select(['kind', 'granted', 'changedAt'])
    .where('userId', '=', userId)
    .orderBy('kind')
    .execute();
}

/** `changedAt` moves only when `granted` changes. */
export async function upsertConsents(
  database: Database,
  consents: Insertable<Consents>[],
): Promise<void> {
  await database
    .insertInto('consents')
    .values(consents)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet(({ ref }) => ({
          granted: ref('excluded.granted'),
          changedAt: ref('excluded.changedAt'),
        }))
        .whereRef('consents.granted', '<>', 'excluded.granted'),
    )
    .execute();
}
