import type { Feature } from '../../feature';
import { attendanceRoutes } from './attendanceRoutes';
import { exportAttendances, exportInvitations } from './attendanceService';
import { exportEvents, purgeEventNotifications } from './hostService';
import { eventPageRoute } from './pageRoute';
import { eventRoutes } from './routes';

export const eventsFeature: Feature = {
  routes: [...eventRoutes, ...attendanceRoutes, eventPageRoute],
  userData: [
    {
      name: 'events',
      tables: ['events'],
      exportRecords: exportEvents,
      purge: purgeEventNotifications,
    },
    {
      name: 'eventAttendances',
      tables: ['eventAttendances'],
      exportRecords: exportAttendances,
    },
    {
      name: 'eventInvitations',
      tables: ['eventInvitations'],
      exportRecords: exportInvitations,
    },
  ],
};
