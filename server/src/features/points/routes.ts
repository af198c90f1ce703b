import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { usernameSchema } from '../accounts/schemas';
import { acceptInvitation } from './invitationService';
import {
  awardSignInPoints,
  getPointsSummary,
  listPointsEntries,
} from './ledgerService';
import {
  getReceipt,
  listBusinessReceipts,
  redeemPoints,
} from './redemptionService';
import {
  pointsEntrySchema,
  pointsSummarySchema,
  receiptSchema,
} from './schemas';

const businessParams = z.object({ businessId: z.uuid() });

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
  defineRoute({
    operationId: 'getPointsSummary',
    summary: 'Returns the balance, rank and medals',
    method: 'get',
    path: '/points',
    access: 'user',
    response: pointsSummarySchema,
    handle: ({ context, userId }) => getPointsSummary(context, userId),
  }),
  defineRoute({
    operationId: 'listPointsEntries',
    summary: 'Lists the points history, newest first',
    method: 'get',
    path: '/points/entries',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(pointsEntrySchema),
    handle: ({ context, userId, query }) =>
      listPointsEntries(context, userId, query),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    summary:
      'Credits the person whose invite link brought the caller, within a day of sign-up',
    method: 'put',
    path: '/points/inviter',
    access: 'user',
    body: z.object({ username: usernameSchema }),
    response: z.object({ isCredited: z.boolean() }),
    handle: async ({ context, userId, body }) => ({
      isCredited: await acceptInvitation(context, userId, body.username),
    }),
  }),
  defineRoute({
    operationId: 'redeemPoints',
    summary: 'Pays a business that accepts points',
    method: 'post',
    path: '/businesses/{businessId}/redemptions',
    access: 'user',
    params: businessParams,
    body: z.object({ points: z.int32().min(1) }),
    response: receiptSchema,
    errors: { 409: ['points_not_accepted', 'insufficient_points'] },
    handle: ({ context, userId, params, body }) =>
      redeemPoints(context, userId, params.businessId, body.points),
  }),
  defineRoute({
    operationId: 'listBusinessReceipts',
    summary: "Lists the points payments to the caller's business, newest first",
    method: 'get',
    path: '/businesses/{businessId}/redemptions',
    access: 'user',
    params: businessParams,
    query: z.object(pageQueryShape),
    response: createPageSchema(receiptSchema),
    handle: ({ context, userId, params, query }) =>
      listBusinessReceipts(context, userId, params.businessId, query),
  }),
  defineRoute({
    operationId: 'getReceipt',
    summary: 'Returns a receipt to its customer or to the business owner',
    method: 'get',
    path: '/redemptions/{redemptionId}',
    access: 'user',
    params: z.object({ redemptionId: z.uuid() }),
    response: receiptSchema,
    handle: ({ context, userId, params }) =>
      getReceipt(context, userId, params.redemptionId),
  }),
];
