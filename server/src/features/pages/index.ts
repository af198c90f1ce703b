import type { Feature } from '../../feature';
import { pageRoutes } from './routes';
import { exportPageBlocks } from './service';

export const pagesFeature: Feature = {
  routes: pageRoutes,
  userData: [
    {
      name: 'page',
      tables: ['pageBlocks'],
      exportRecords: (context, userId) =>
        exportPageBlocks(context, { ownerKind: 'user', ownerId: userId }),
    },
  ],
};
