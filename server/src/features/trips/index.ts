import type { Feature } from '../../feature';
import { tripRoutes } from './routes';
import { exportTrips } from './service';

export const tripsFeature: Feature = {
  routes: tripRoutes,
  userData: [{ name: 'trips', tables: ['trips'], exportRecords: exportTrips }],
};
