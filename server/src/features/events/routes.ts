import { z } from 'zod';
import { queryBboxSchema } from '../../http/commonSchemas';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { businessParamsSchema } from '../businesses/summarySchema';
import { getEventDetail } from './accessService';
import { cancelEvent, createEvent, updateEvent } from './hostService';
import {
  listBusinessEvents,
  listEventPins,
  listNearbyEvents,
  listOwnEvents,
} from './listService';
import {
  eventFilterSchema,
  eventInputSchema,
  eventParamsSchema,
  eventSchema,
  eventSummarySchema,
  nearbyQuerySchema,
  newEventSchema,
  ownEventListSchema,
} from './schemas';

const INPUT_ERROR_CODES = [
  'event_start_passed',
  'event_time_skipped',
  'media_unavailable',
];

export const eventRoutes: Route[] = [
  defineRoute({
    operationId: 'listEvents',
    summary: 'Lists current and upcoming events around a point',
    method: 'get',
    path: '/events',
    access: 'optional',
    query: nearbyQuerySchema,
    response: createPageSchema(eventSummarySchema),
    handle: ({ context, userId, query }) =>
      listNearbyEvents(context, userId, query),
  }),
  defineRoute({
    operationId: 'listEventPins',
    summary: 'Lists the next 100 events in a viewport',
    method: 'get',
    path: '/events/pins',
    access: 'optional',
    query: eventFilterSchema.extend({ bbox: queryBboxSchema }),
    response: z.object({ items: z.array(eventSummarySchema) }),
    handle: async ({ context, userId, query }) => ({
      items: await listEventPins(context, userId, query),
    }),
  }),
  defineRoute({
    operationId: 'listOwnEvents',
    summary: 'Lists events that the caller attends, is invited to or hosts',
    method: 'get',
    path: '/account/events',
    access: 'user',
    query: z.object({ ...pageQueryShape, list: ownEventListSchema }),
    response: createPageSchema(eventSummarySchema),
    handle: ({ context, userId, query }) =>
      listOwnEvents(context, userId, query),
  }),
  defineRoute({
    operationId: 'listBusinessEvents',
    summary: "Lists a business's current and upcoming events",
    method: 'get',
    path: '/businesses/{businessId}/events',
    access: 'optional',
    params: businessParamsSchema,
    query: z.object(pageQueryShape),
    response: createPageSchema(eventSummarySchema).extend({
      upcomingCount: z.int(),
    }),
    handle: ({ context, userId, params, query }) =>
      listBusinessEvents(context, userId, params.businessId, query),
  }),
  defineRoute({
    operationId: 'createEvent',
    summary: 'Publishes an event of the caller, or of their business',
    method: 'post',
    path: '/events',
    access: 'user',
    body: newEventSchema,
    response: eventSchema,
    errors: { 403: ['forbidden'], 422: INPUT_ERROR_CODES },
    handle: ({ context, userId, body }) => createEvent(context, userId, body),
  }),
  defineRoute({
    operationId: 'getEvent',
    summary: 'Returns one event',
    method: 'get',
    path: '/events/{eventId}',
    access: 'optional',
    params: eventParamsSchema,
    response: eventSchema,
    handle: ({ context, userId, params }) =>
      getEventDetail(context, userId, params.eventId),
  }),
  defineRoute({
    operationId: 'updateEvent',
    summary:
      "Replaces the content of the caller's event, and notifies guests of a new time or location",
    method: 'put',
    path: '/events/{eventId}',
    access: 'user',
    params: eventParamsSchema,
    body: eventInputSchema,
    response: eventSchema,
    errors: {
      403: ['forbidden'],
      409: ['event_closed'],
      422: INPUT_ERROR_CODES,
    },
    handle: ({ context, userId, params, body }) =>
      updateEvent(context, userId, params.eventId, body),
  }),
  defineRoute({
    operationId: 'cancelEvent',
    summary: "Cancels the caller's event and notifies its guests",
    method: 'post',
    path: '/events/{eventId}/cancellation',
    access: 'user',
    params: eventParamsSchema,
    response: eventSchema,
    errors: { 403: ['forbidden'], 409: ['event_closed'] },
    handle: ({ context, userId, params }) =>
      cancelEvent(context, userId, params.eventId),
  }),
];
