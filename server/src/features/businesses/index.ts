import type { Feature } from '../../feature';
import { catalogRoutes } from './catalogRoutes';
import { exportBusinesses } from './exportService';
import { followerRoutes } from './followerRoutes';
import { notifyFollowersJob } from './followerService';
import { businessPageRoute } from './pageRoute';
import { businessRoutes } from './routes';
import { deleteExpiredVisits } from './statisticsService';

export const businessesFeature: Feature = {
  routes: [
    ...businessRoutes,
    ...catalogRoutes,
    ...followerRoutes,
    businessPageRoute,
  ],
  jobs: [
    notifyFollowersJob,
    {
      name: 'deleteExpiredVisits',
      schedule: '*/15 * * * *',
      run: deleteExpiredVisits,
    },
  ],
  userData: [
    {
      name: 'businesses',
      tables: ['businesses', 'catalogItems'],
      exportRecords: exportBusinesses,
    },
  ],
};
