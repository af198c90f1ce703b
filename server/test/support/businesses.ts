import type { Insertable } from 'kysely';
import type { Businesses } from '../../src/database/generated/schema';
import type { TestServer, TestUser } from './testServer';

/** Returns the id. `fields.placeId` stands for an approved claim. */
export async function insertBusiness(
  server: TestServer,
  owner: TestUser,
  fields: Partial<Insertable<Businesses>> = {},
) {
  const { id } = await server.context.database
    .insertInto('businesses')
    .values({
      ownerId: owner.id,
      name: 'Apricot Coffee',
      category: 'cafe',
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
