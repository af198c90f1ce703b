import { z } from 'zod';
import { createPageSchema } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  languageQuerySchema,
  nearbyPlaceSchema,
  nearbyQuerySchema,
  pinsQuerySchema,
  placeDetailSchema,
  placeParamsSchema,
  placeSummarySchema,
} from './schemas';
import {
  addDisplayName,
  getPlace,
  listNearbyPlaces,
  listPins,
} from './service';

export const placeRoutes: Route[] = [
  defineRoute({
    operationId: 'listNearbyPlaces',
    summary: 'Lists the places within a radius, nearest first',
    method: 'get',
    path: '/places/nearby',
    access: 'public',
    query: nearbyQuerySchema,
    response: createPageSchema(nearbyPlaceSchema),
    handle: async ({ context, query }) => {
      const { lat, lng, radiusM, category, language } = query;
      const page = await listNearbyPlaces(
        context,
        { center: { lat, lng }, radiusM, filter: category },
        query,
      );
      return {
        ...page,
        items: page.items.map(place => addDisplayName(place, language)),
      };
    },
  }),
  defineRoute({
    operationId: 'listPlacePins',
    summary: 'Lists the most important places of a viewport, spread over it',
    method: 'get',
    path: '/places/pins',
    access: 'public',
    query: pinsQuerySchema,
    response: z.object({ items: z.array(placeSummarySchema) }),
    handle: async ({ context, query: { bbox, zoom, category, language } }) => {
      const pins = await listPins(context, { bbox, zoom, filter: category });
      return { items: pins.map(place => addDisplayName(place, language)) };
    },
  }),
  defineRoute({
    operationId: 'getPlace',
    summary: 'Returns a place with its address, contacts and hours',
    method: 'get',
    path: '/places/{placeId}',
    access: 'public',
    params: placeParamsSchema,
    query: languageQuerySchema,
    response: placeDetailSchema,
    errors: { 404: ['not_found'] },
    handle: async ({ context, params, query }) =>
      addDisplayName(await getPlace(context, params.placeId), query.language),
  }),
];
