import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { listAdministeredCommunities } from './accessService';
import { communitySummarySchema } from './summarySchema';

export const communityRoutes: Route[] = [
  defineRoute({
    operationId: 'listAdministeredCommunities',
    summary: 'Lists the communities of which the caller is an admin',
    method: 'get',
    path: '/account/administered-communities',
    access: 'user',
    response: z.object({ items: z.array(communitySummarySchema) }),
    handle: async ({ context, userId }) => ({
      items: await listAdministeredCommunities(context, userId),
    }),
  }),
];
