import type { Feature } from '../../feature';
import { stayRoutes } from './routes';
import { exportStayRequests } from './service';

export const staysFeature: Feature = {
  routes: stayRoutes,
  userData: [
    {
      name: 'stayRequests',
      tables: ['stayRequests'],
      exportRecords: exportStayRequests,
    },
  ],
};
