import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { awardSignInPoints } from './ledgerService';

export const pointsRoutes: Route[] = [
  defineRoute({
    operationId: 'checkIn',
    summary:
      "Awards the day's sign-in points to a user whose session is still open",
    method: 'post',
    path: '/points/check-in',
    access: 'user',
    response: z.object({ awardedPoints: z.int() }),
    handle: async ({ context, userId }) => ({
      awardedPoints: await awardSignInPoints(context, userId),
    }),
  }),
];
