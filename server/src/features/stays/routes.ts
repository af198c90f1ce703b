import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { businessParamsSchema } from '../businesses/summarySchema';
import {
  finalStatusSchema,
  newStayRequestSchema,
  stayFilterSchema,
  stayRequestSchema,
} from './schemas';
import {
  closeStayRequest,
  countNewStayRequests,
  listHotelStayRequests,
  listOwnStayRequests,
  requestStay,
} from './service';

const stayPageSchema = createPageSchema(stayRequestSchema);

export const stayRoutes: Route[] = [
  defineRoute({
    operationId: 'requestStay',
    summary: 'Sends a stay request to a hotel',
    method: 'post',
    path: '/businesses/{businessId}/stay-requests',
    access: 'user',
    params: businessParamsSchema,
    body: newStayRequestSchema,
    response: stayRequestSchema,
    errors: { 409: ['stays_not_accepted'], 422: ['check_in_past'] },
    handle: ({ context, userId, params, body }) =>
      requestStay(context, userId, params.businessId, body),
  }),
  defineRoute({
    operationId: 'listHotelStayRequests',
    summary:
      "Lists the requests that the caller's hotel received, newest first",
    method: 'get',
    path: '/businesses/{businessId}/stay-requests',
    access: 'user',
    params: businessParamsSchema,
    query: z.object({
      ...pageQueryShape,
      filter: stayFilterSchema.default('all'),
    }),
    response: stayPageSchema,
    handle: ({ context, userId, params, query }) =>
      listHotelStayRequests(context, userId, params.businessId, query),
  }),
  defineRoute({
    operationId: 'countNewStayRequests',
    summary: "Counts the requests that await an answer from the caller's hotel",
    method: 'get',
    path: '/businesses/{businessId}/stay-requests/new-count',
    access: 'user',
    params: businessParamsSchema,
    response: z.object({ newCount: z.int() }),
    handle: async ({ context, userId, params }) => ({
      newCount: await countNewStayRequests(context, userId, params.businessId),
    }),
  }),
  defineRoute({
    operationId: 'listOwnStayRequests',
    summary: 'Lists the requests that the caller sent, newest first',
    method: 'get',
    path: '/account/stay-requests',
    access: 'user',
    query: z.object(pageQueryShape),
    response: stayPageSchema,
    handle: ({ context, userId, query }) =>
      listOwnStayRequests(context, userId, query),
  }),
  defineRoute({
    operationId: 'closeStayRequest',
    summary:
      'Accepts or declines a new request as the hotel, or cancels it as the guest',
    method: 'post',
    path: '/stay-requests/{requestId}/status',
    access: 'user',
    params: z.object({ requestId: z.uuid() }),
    body: z.object({ status: finalStatusSchema }),
    response: stayRequestSchema,
    errors: { 409: ['stay_request_closed'] },
    handle: ({ context, userId, params, body }) =>
      closeStayRequest(context, userId, params.requestId, body.status),
  }),
];
