import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Identities, Sessions } from '../../database/generated/schema';

interface SessionOwnerRow {
  id: string;
  identityId: string;
  lastUsedAt: Date;
  userId: string | null;
  isStaff: boolean | null;
}

export type SessionRow = Pick<
  Selectable<Sessions>,
  'id' | 'deviceName' | 'createdAt' | 'lastUsedAt'
>;

export function upsertIdentity(
  database: Database,
  identity: Insertable<Identities>,
): Promise<Selectable<Identities>> {
  return database
    .insertInto('identities')
    .values(identity)
    .onConflict(conflict =>
      conflict.column('address').doUpdateSet({ channel: identity.channel }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setIdentityUser(
  database: Database,
  identityId: string,
  userId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('identities')
    .set({ userId })
    .where('id', '=', identityId)
    .where('userId', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export function listIdentities(
  database: Database,
  userId: string,
): Promise<
  Pick<Selectable<Identities>, 'channel' | 'address' | 'createdAt'>[]
> {
  return database
    .selectFrom('identities')
    .select(['channel', 'address', 'createdAt'])
    .where('userId', '=', userId)
    .execute();
}

export async function deleteUnlinkedIdentities(
  database: Database,
  lastUsedBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('identities')
    .where('userId', 'is', null)
    .where('createdAt', '<', lastUsedBefore)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions')
            .select('sessions.id')
            .whereRef('identityId', '=', 'identities.id')
            .where('lastUsedAt', '>=', lastUsedBefore),
        ),
      ),
    )
    .execute();
}

export async function insertSession(
  database: Database,
  session: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

/** `userId` is null when the identity has no user, or a deleted or suspended one. */
export function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionOwnerRow | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('identities', 'identities.id', 'sessions.identityId')
    .leftJoin('users', join =>
      join
        .onRef('users.id', '=', 'identities.userId')
        .on('users.isActive', '=', true),
    )
    .select([
      'sessions.id',
      'sessions.identityId',
      'sessions.lastUsedAt',
      'users.id as userId',
      'users.isStaff',
    ])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export function listSessions(
  database: Database,
  userId: string,
): Promise<SessionRow[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('identities', 'identities.id', 'sessions.identityId')
    .select(['sessions.id', 'deviceName', 'sessions.createdAt', 'lastUsedAt'])
    .where('identities.userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .execute();
}

export async function updateSessionLastUse(
  database: Database,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteIdleSessions(
  database: Database,
  lastUsedBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', lastUsedBefore)
    .execute();
}
