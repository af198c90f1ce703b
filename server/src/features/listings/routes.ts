import { z } from 'zod';
import { queryBboxSchema, queryLatLngShape } from '../../http/commonSchemas';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  listingFilterSchema,
  listingInputSchema,
  listingSchema,
  listingStatusSchema,
  listingSummarySchema,
  nearbyListingSchema,
} from './schemas';
import { listListingPins, listNearbyListings } from './searchService';
import {
  createListing,
  deleteListing,
  getListing,
  listOwnListings,
  setListingStatus,
  updateListing,
} from './service';

const listingParams = z.object({ listingId: z.uuid().toLowerCase() });

export const listingRoutes: Route[] = [
  defineRoute({
    operationId: 'listListings',
    summary: 'Searches active and reserved listings, nearest first',
    method: 'get',
    path: '/listings',
    access: 'optional',
    query: listingFilterSchema.extend({
      ...queryLatLngShape,
      ...pageQueryShape,
    }),
    response: createPageSchema(nearbyListingSchema),
    handle: ({ context, userId, query }) =>
      listNearbyListings(context, userId, query),
  }),
  defineRoute({
    operationId: 'listListingPins',
    summary: 'Lists the newest 100 matching listings in a viewport',
    method: 'get',
    path: '/listings/pins',
    access: 'optional',
    query: listingFilterSchema.extend({ bbox: queryBboxSchema }),
    response: z.object({ items: z.array(listingSummarySchema) }),
    handle: async ({ context, userId, query }) => ({
      items: await listListingPins(context, userId, query),
    }),
  }),
  defineRoute({
    operationId: 'listOwnListings',
    summary: "Lists the caller's listings of every status, newest first",
    method: 'get',
    path: '/account/listings',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(listingSummarySchema),
    handle: ({ context, userId, query }) =>
      listOwnListings(context, userId, query),
  }),
  defineRoute({
    operationId: 'createListing',
    summary: 'Publishes an item or a home',
    method: 'post',
    path: '/listings',
    access: 'user',
    body: listingInputSchema,
    response: listingSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) => createListing(context, userId, body),
  }),
  defineRoute({
    operationId: 'getListing',
    summary: 'Returns one listing',
    method: 'get',
    path: '/listings/{listingId}',
    access: 'optional',
    params: listingParams,
    response: listingSchema,
    handle: ({ context, userId, params }) =>
      getListing(context, userId, params.listingId),
  }),
  defineRoute({
    operationId: 'updateListing',
    summary: "Replaces the content of the caller's listing",
    method: 'put',
    path: '/listings/{listingId}',
    access: 'user',
    params: listingParams,
    body: listingInputSchema,
    response: listingSchema,
    errors: { 403: ['forbidden'], 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      updateListing(context, userId, params.listingId, body),
  }),
  defineRoute({
    operationId: 'setListingStatus',
    summary: "Marks the caller's listing as active, reserved or closed",
    method: 'put',
    path: '/listings/{listingId}/status',
    access: 'user',
    params: listingParams,
    body: z.object({ status: listingStatusSchema }),
    response: listingSchema,
    errors: { 403: ['forbidden'] },
    handle: ({ context, userId, params, body }) =>
      setListingStatus(context, userId, params.listingId, body.status),
  }),
  defineRoute({
    operationId: 'deleteListing',
    summary: "Deletes the caller's listing and its photos",
    method: 'delete',
    path: '/listings/{listingId}',
    access: 'user',
    params: listingParams,
    errors: { 403: ['forbidden'] },
    handle: ({ context, userId, params }) =>
      deleteListing(context, userId, params.listingId),
  }),
];
