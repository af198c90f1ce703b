import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { listOwnBusinesses } from './accessService';
import { businessSummarySchema } from './summarySchema';

export const businessRoutes: Route[] = [
  defineRoute({
    operationId: 'listOwnBusinesses',
    summary: "Lists the caller's businesses, oldest first",
    method: 'get',
    path: '/account/businesses',
    access: 'user',
    response: z.object({ items: z.array(businessSummarySchema) }),
    handle: async ({ context, userId }) => ({
      items: await listOwnBusinesses(context, userId),
    }),
  }),
];
