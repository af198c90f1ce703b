import type { Feature } from '../../feature';
import { listingPageRoute } from './pageRoute';
import { listingRoutes } from './routes';
import { exportListings } from './service';

export const listingsFeature: Feature = {
  routes: [...listingRoutes, listingPageRoute],
  userData: [
    { name: 'listings', tables: ['listings'], exportRecords: exportListings },
  ],
};
