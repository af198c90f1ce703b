import type { AppContext } from '../../../src/context';
import { getSampleUserId } from '../people';
import { getSamplePlaceId } from '../town';

export async function seedBusiness(context: AppContext): Promise<void> {
  const ownerId = await getSampleUserId(context, 'giorgi');
  for (const [name, category] of [
    ['Wave Cafe', 'cafe'],
    ['Magnolia Hotel', 'hotel'],
  ]) {
    await context.database
      .insertInto('businesses')
      .values({
        ownerId,
        name,
        category,
        placeId: await getSamplePlaceId(context, name),
        acceptsPoints: category === 'cafe',
        isHotel: category === 'hotel',
        createdAt: context.clock.now(),
      })
      .execute();
  }
}

export async function getSampleBusinessId(
  context: AppContext,
  name: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('businesses')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}
