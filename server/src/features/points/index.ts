import type { Feature } from '../../feature';
import { exportInvitations } from './invitationService';
import { exportPointsEntries } from './ledgerService';
import { exportMedals } from './medalService';
import { invitationPageRoute } from './pageRoutes';
import { exportRedemptions } from './redemptionService';
import { pointsRoutes } from './routes';

export const pointsFeature: Feature = {
  routes: [...pointsRoutes, invitationPageRoute],
  userData: [
    {
      name: 'points',
      tables: ['pointsEntries'],
      exportRecords: exportPointsEntries,
    },
    { name: 'medals', tables: ['medals'], exportRecords: exportMedals },
    {
      name: 'invitations',
      tables: ['invitations'],
      exportRecords: exportInvitations,
    },
    {
      name: 'pointsPayments',
      tables: ['redemptions'],
      exportRecords: exportRedemptions,
    },
  ],
};
