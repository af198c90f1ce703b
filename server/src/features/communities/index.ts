import type { Feature } from '../../feature';
import { listAdministeredCommunities } from './accessService';
import { communityRoutes } from './routes';

export const communitiesFeature: Feature = {
  routes: communityRoutes,
  userData: [
    {
      name: 'memberships',
      tables: ['memberships', 'communityRemovals'],
      exportRecords: listAdministeredCommunities,
    },
  ],
};
