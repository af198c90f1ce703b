import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { finishedTripSchema, tripSchema, tripTotalsSchema } from './schemas';
import { getTripTotals, listTrips, removeTrip, saveTrip } from './service';

export const tripRoutes: Route[] = [
  defineRoute({
    operationId: 'saveTrip',
    summary: 'Saves a finished trip and awards its points',
    method: 'post',
    path: '/trips',
    access: 'user',
    body: finishedTripSchema,
    response: tripSchema,
    handle: ({ context, userId, body }) => saveTrip(context, userId, body),
  }),
  defineRoute({
    operationId: 'listTrips',
    summary: "Lists the user's trips, newest first",
    method: 'get',
    path: '/trips',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(tripSchema),
    handle: ({ context, userId, query }) => listTrips(context, userId, query),
  }),
  defineRoute({
    operationId: 'getTripTotals',
    summary: "Returns the count, distance and points of the user's trips",
    method: 'get',
    path: '/trips/totals',
    access: 'user',
    response: tripTotalsSchema,
    handle: ({ context, userId }) => getTripTotals(context, userId),
  }),
  defineRoute({
    operationId: 'removeTrip',
    summary: 'Removes a trip from the history and erases its destination',
    method: 'delete',
    path: '/trips/{tripId}',
    access: 'user',
    params: z.object({ tripId: z.uuid() }),
    handle: ({ context, userId, params }) =>
      removeTrip(context, userId, params.tripId),
  }),
];
