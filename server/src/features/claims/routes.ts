import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { businessParamsSchema } from '../businesses/summarySchema';
import { placeParamsSchema } from '../places/schemas';
import {
  findLatestClaim,
  getPlaceOwnership,
  listClaimQueue,
} from './readService';
import {
  claimSchema,
  decisionSchema,
  newClaimSchema,
  placeOwnershipSchema,
} from './schemas';
import { decideClaim, submitClaim, withdrawClaim } from './service';

const claimParamsSchema = z.object({ claimId: z.uuid() });

export const claimRoutes: Route[] = [
  defineRoute({
    operationId: 'getPlaceOwnership',
    summary: 'Returns the business that owns a place',
    method: 'get',
    path: '/places/{placeId}/ownership',
    access: 'optional',
    params: placeParamsSchema,
    response: placeOwnershipSchema,
    handle: ({ context, userId, params }) =>
      getPlaceOwnership(context, userId, params.placeId),
  }),
  defineRoute({
    operationId: 'submitClaim',
    summary:
      'Claims an unowned place. Only the caller and staff can read the evidence',
    method: 'post',
    path: '/claims',
    access: 'user',
    body: newClaimSchema,
    response: claimSchema,
    errors: {
      409: ['place_owned', 'claim_exists', 'business_limit'],
      422: ['media_unavailable'],
    },
    handle: ({ context, userId, body }) => submitClaim(context, userId, body),
  }),
  defineRoute({
    operationId: 'withdrawClaim',
    summary: "Deletes the caller's pending claim with its evidence",
    method: 'delete',
    path: '/claims/{claimId}',
    access: 'user',
    params: claimParamsSchema,
    errors: { 409: ['claim_decided'] },
    handle: ({ context, userId, params }) =>
      withdrawClaim(context, userId, params.claimId),
  }),
  defineRoute({
    operationId: 'getLatestClaim',
    summary: "Returns the latest claim of the caller's business",
    method: 'get',
    path: '/businesses/{businessId}/claim',
    access: 'user',
    params: businessParamsSchema,
    response: z.object({ claim: claimSchema.nullable() }),
    handle: async ({ context, userId, params }) => ({
      claim: await findLatestClaim(context, userId, params.businessId),
    }),
  }),
  defineRoute({
    operationId: 'listClaimQueue',
    summary: 'Lists pending claims, oldest first',
    method: 'get',
    path: '/admin/claims',
    access: 'staff',
    query: z.object(pageQueryShape),
    response: createPageSchema(claimSchema),
    handle: ({ context, query }) => listClaimQueue(context, query),
  }),
  defineRoute({
    operationId: 'decideClaim',
    summary: "Approves or rejects another user's claim",
    method: 'post',
    path: '/admin/claims/{claimId}/decision',
    access: 'staff',
    params: claimParamsSchema,
    body: decisionSchema,
    response: claimSchema,
    errors: { 409: ['claim_decided'] },
    handle: ({ context, userId, params, body }) =>
      decideClaim(context, userId, params.claimId, body),
  }),
];
