import type { AppContext } from '../../../src/context';
import { getSampleUserId } from '../people';

export async function seedCommunities(context: AppContext): Promise<void> {
  const userId = await getSampleUserId(context, 'levan');
  const createdAt = context.clock.now();
  for (const [name, joinMode] of [
    ['Saturday Walks', 'open'],
    ['Ridge Climbers', 'request'],
  ] as const) {
    const { id } = await context.database
      .insertInto('communities')
      .values({ name, joinMode, kind: 'club', createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await context.database
      .insertInto('memberships')
      .values({
        communityId: id,
        userId,
        role: 'admin',
        status: 'active',
        createdAt,
      })
      .execute();
  }
}

export async function getSampleCommunityId(
  context: AppContext,
  name: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('communities')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}
