import type { Feature } from '../../feature';
import { accountRoutes } from './routes';
import { exportConsents, exportProfile } from './service';

export const accountsFeature: Feature = {
  routes: accountRoutes,
  userData: [
    {
      name: 'profile',
      tables: ['users', 'idempotencyKeys'],
      exportRecords: exportProfile,
    },
    { name: 'consents', tables: ['consents'], exportRecords: exportConsents },
  ],
};
