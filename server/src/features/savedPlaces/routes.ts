import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { savedPlaceInputSchema, savedPlaceSchema } from './schemas';
import { listSavedPlaces, removeSavedPlace, savePlace } from './service';

export const savedPlaceRoutes: Route[] = [
  defineRoute({
    operationId: 'listSavedPlaces',
    summary: 'Lists Home, Work and every favorite',
    method: 'get',
    path: '/saved-places',
    access: 'user',
    response: z.object({ items: z.array(savedPlaceSchema) }),
    handle: async ({ context, userId }) => ({
      items: await listSavedPlaces(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'savePlace',
    summary: 'Saves a place or a point as Home, Work or a favorite',
    method: 'put',
    path: '/saved-places',
    access: 'user',
    body: savedPlaceInputSchema,
    errors: { 404: ['not_found'], 409: ['saved_place_limit'] },
    handle: ({ context, userId, body }) => savePlace(context, userId, body),
  }),
  defineRoute({
    operationId: 'removeSavedPlace',
    summary: 'Removes a saved place, if it exists',
    method: 'delete',
    path: '/saved-places/{savedPlaceId}',
    access: 'user',
    params: z.object({ savedPlaceId: z.string().max(40) }),
    handle: ({ context, userId, params }) =>
      removeSavedPlace(context, userId, params.savedPlaceId),
  }),
];
