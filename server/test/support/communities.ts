import type { Insertable } from 'kysely';
import type {
  Communities,
  Memberships,
} from '../../src/database/generated/schema';
import type { TestServer, TestUser } from './testServer';

export async function insertMembership(
  server: TestServer,
  communityId: string,
  user: TestUser,
  fields: Partial<Insertable<Memberships>> = {},
) {
  await server.context.database
    .insertInto('memberships')
    .values({
      communityId,
      userId: user.id,
      status: 'active',
      createdAt: server.clock.now(),
      ...fields,
    })
    .execute();
}

/** Returns the id. The community is open unless `fields.joinMode` says otherwise. */
export async function insertCommunity(
  server: TestServer,
  admin: TestUser,
  fields: Partial<Insertable<Communities>> = {},
) {
  const { id } = await server.context.database
    .insertInto('communities')
    .values({
      name: 'Saturday Walks',
      kind: 'club',
      joinMode: 'open',
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertMembership(server, id, admin, { role: 'admin' });
  return id;
}
