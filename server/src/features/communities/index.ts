import type { Feature } from '../../feature';
import { invitePageRoute } from './invitePageRoute';
import { memberRoutes } from './memberRoutes';
import { communityRoutes } from './routes';
import {
  exportMemberships,
  exportRemovals,
  handOverCommunities,
} from './userDataService';

export const communitiesFeature: Feature = {
  routes: [...communityRoutes, ...memberRoutes, invitePageRoute],
  userData: [
    {
      name: 'memberships',
      tables: ['memberships'],
      exportRecords: exportMemberships,
      purge: handOverCommunities,
    },
    {
      name: 'communityRemovals',
      tables: ['communityRemovals'],
      exportRecords: exportRemovals,
    },
  ],
};
