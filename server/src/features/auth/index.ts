import type { Feature } from '../../feature';
import { authRoutes } from './routes';
import {
  deleteExpiredCredentials,
  exportIdentities,
  exportSessions,
} from './sessionService';

export const authFeature: Feature = {
  routes: authRoutes,
  jobs: [
    {
      name: 'deleteExpiredCredentials',
      schedule: '10 * * * *',
      run: deleteExpiredCredentials,
    },
  ],
  userData: [
    {
      name: 'signInAddresses',
      tables: ['identities'],
      exportRecords: exportIdentities,
    },
    { name: 'sessions', tables: ['sessions'], exportRecords: exportSessions },
  ],
};
