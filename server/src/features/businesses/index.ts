import type { Feature } from '../../feature';
import { listOwnBusinesses } from './accessService';
import { businessRoutes } from './routes';

export const businessesFeature: Feature = {
  routes: businessRoutes,
  userData: [
    {
      name: 'businesses',
      tables: ['businesses'],
      exportRecords: listOwnBusinesses,
    },
  ],
};
