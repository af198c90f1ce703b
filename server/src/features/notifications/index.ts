import type { Feature } from '../../feature';
import { closeSocketConnections, startSocketServer } from '../../realtime';
import { notificationRoutes } from './routes';
import { deleteOldNotifications, exportNotifications } from './service';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobs: [
    {
      name: 'deleteOldNotifications',
      schedule: '50 3 * * *',
      run: deleteOldNotifications,
    },
  ],
  userData: [
    {
      name: 'notifications',
      tables: ['notifications'],
      exportRecords: exportNotifications,
    },
  ],
  start: startSocketServer,
  stop: closeSocketConnections,
};
