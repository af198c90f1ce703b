import type { AppContext } from '../../context';
import { exportPageBlocks } from '../pages/service';
import * as catalogRepository from './catalogRepository';
import * as repository from './repository';

export async function exportBusinesses(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  const businesses = await repository.listAllBusinesses(
    context.database,
    userId,
  );
  return Promise.all(
    businesses.map(async business => ({
      ...business,
      catalog: await catalogRepository.listItems(context.database, business.id),
      pageBlocks: await exportPageBlocks(context, {
        ownerKind: 'business',
        ownerId: business.id,
      }),
    })),
  );
}
