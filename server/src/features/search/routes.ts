import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import {
  reverseGeocodeQuerySchema,
  searchQuerySchema,
  searchResultSchema,
} from './schemas';
import { reverseGeocode, searchMap } from './service';

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: 'search',
    summary:
      'Finds places, streets, addresses, localities and coordinates, best first',
    method: 'get',
    path: '/search',
    access: 'public',
    query: searchQuerySchema,
    response: z.object({ items: z.array(searchResultSchema) }),
    handle: async ({
      context,
      query: { lat, lng, isOpenNow, ...request },
    }) => ({
      items: await searchMap(context, {
        ...request,
        center: { lat, lng },
        openAtMs: isOpenNow ? context.clock.now().getTime() : undefined,
      }),
    }),
  }),
  defineRoute({
    operationId: 'reverseGeocode',
    summary: 'Names a point by the place, address or street at it',
    method: 'get',
    path: '/reverse-geocode',
    access: 'public',
    query: reverseGeocodeQuerySchema,
    response: searchResultSchema,
    handle: ({ context, query: { lat, lng, language } }) =>
      reverseGeocode(context, { lat, lng }, language),
  }),
];
