import { MAXIMUM_QUERY_LENGTH } from '@okolo/map-core/search';
import { z } from 'zod';
import { queryLatLngShape } from '../../http/commonSchemas';
import { defineRoute, type Route } from '../../http/route';
import { listOwnBusinesses } from './accessService';
import {
  businessSchema,
  businessUpdateSchema,
  newBusinessSchema,
  statisticsQuerySchema,
  statisticsSchema,
  visitSchema,
} from './schemas';
import {
  createBusiness,
  deleteBusiness,
  getBusiness,
  searchBusinesses,
  updateBusiness,
} from './service';
import { getStatistics, recordVisit } from './statisticsService';
import { businessParamsSchema, businessSummarySchema } from './summarySchema';

const businessListSchema = z.object({ items: z.array(businessSummarySchema) });

export const businessRoutes: Route[] = [
  defineRoute({
    operationId: 'listOwnBusinesses',
    summary: "Lists the caller's businesses, oldest first",
    method: 'get',
    path: '/account/businesses',
    access: 'user',
    response: businessListSchema,
    handle: async ({ context, userId }) => ({
      items: await listOwnBusinesses(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'searchBusinesses',
    summary: 'Finds businesses by name, nearest first',
    method: 'get',
    path: '/businesses',
    access: 'optional',
    query: z.object({
      query: z.string().max(MAXIMUM_QUERY_LENGTH),
      ...queryLatLngShape,
    }),
    response: businessListSchema,
    handle: async ({ context, userId, query }) => ({
      items: await searchBusinesses(context, userId, query.query, query),
    }),
  }),
  defineRoute({
    operationId: 'createBusiness',
    summary: 'Creates a business page',
    method: 'post',
    path: '/businesses',
    access: 'user',
    body: newBusinessSchema,
    response: businessSchema,
    errors: { 409: ['business_limit'], 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) =>
      createBusiness(context, userId, body),
  }),
  defineRoute({
    operationId: 'getBusiness',
    summary: 'Returns a business page',
    method: 'get',
    path: '/businesses/{businessId}',
    access: 'optional',
    params: businessParamsSchema,
    response: businessSchema,
    handle: ({ context, userId, params }) =>
      getBusiness(context, userId, params.businessId),
  }),
  defineRoute({
    operationId: 'updateBusiness',
    summary: "Changes the given fields of the caller's business",
    method: 'patch',
    path: '/businesses/{businessId}',
    access: 'user',
    params: businessParamsSchema,
    body: businessUpdateSchema,
    response: businessSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      updateBusiness(context, userId, params.businessId, body),
  }),
  defineRoute({
    operationId: 'deleteBusiness',
    summary:
      "Deletes the caller's business with its content, and frees its place",
    method: 'delete',
    path: '/businesses/{businessId}',
    access: 'user',
    params: businessParamsSchema,
    handle: ({ context, userId, params }) =>
      deleteBusiness(context, userId, params.businessId),
  }),
  defineRoute({
    operationId: 'recordBusinessVisit',
    summary:
      'Counts a view or a tap, unless it is a repeat, or the caller is the owner or has no analytics consent',
    // A POST would leave an idempotency record that links the caller to the visit.
    method: 'put',
    path: '/businesses/{businessId}/visit',
    access: 'user',
    params: businessParamsSchema,
    body: visitSchema,
    handle: ({ context, userId, params, body, request }) =>
      recordVisit(
        context,
        { userId, key: request.headers.authorization ?? '' },
        params.businessId,
        body,
      ),
  }),
  defineRoute({
    operationId: 'getBusinessStatistics',
    summary:
      "Returns views and taps of the caller's business by day and by source",
    method: 'get',
    path: '/businesses/{businessId}/statistics',
    access: 'user',
    params: businessParamsSchema,
    query: statisticsQuerySchema,
    response: statisticsSchema,
    handle: ({ context, userId, params, query }) =>
      getStatistics(context, userId, params.businessId, query.dayCount),
  }),
];
