import type { Feature } from '../../feature';
import { exportClaims } from './readService';
import { claimRoutes } from './routes';

export const claimsFeature: Feature = {
  routes: claimRoutes,
  userData: [
    { name: 'claims', tables: ['claims'], exportRecords: exportClaims },
  ],
};
