import type { Feature } from '../../feature';
import { exportPointsEntries } from './ledgerService';
import { pointsRoutes } from './routes';

export const pointsFeature: Feature = {
  routes: pointsRoutes,
  userData: [
    {
      name: 'points',
      tables: ['pointsEntries'],
      exportRecords: exportPointsEntries,
    },
  ],
};
