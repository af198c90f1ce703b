import type { Feature } from '../../feature';
import { exportAuditEntries } from './auditService';
import { reportRoutes } from './routes';
import { exportReports } from './service';

export const reportsFeature: Feature = {
  routes: reportRoutes,
  userData: [
    { name: 'reports', tables: ['reports'], exportRecords: exportReports },
    {
      name: 'staffActions',
      tables: ['auditEntries'],
      exportRecords: exportAuditEntries,
    },
  ],
};
