import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import {
  addCatalogItem,
  deleteCatalogItem,
  listCatalogItems,
  replaceCatalogItem,
} from './catalogService';
import { catalogItemInputSchema, catalogItemSchema } from './schemas';
import { businessParamsSchema } from './summarySchema';

const itemParamsSchema = z.object({ itemId: z.uuid() });

export const catalogRoutes: Route[] = [
  defineRoute({
    operationId: 'listCatalogItems',
    summary:
      'Lists the whole catalogue of a business, in the order of addition',
    method: 'get',
    path: '/businesses/{businessId}/catalog',
    access: 'optional',
    params: businessParamsSchema,
    response: z.object({ items: z.array(catalogItemSchema) }),
    handle: async ({ context, userId, params }) => ({
      items: await listCatalogItems(context, userId, params.businessId),
    }),
  }),
  defineRoute({
    operationId: 'addCatalogItem',
    summary: "Adds an item to the catalogue of the caller's business",
    method: 'post',
    path: '/businesses/{businessId}/catalog',
    access: 'user',
    params: businessParamsSchema,
    body: catalogItemInputSchema,
    response: catalogItemSchema,
    errors: { 409: ['catalog_limit'], 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      addCatalogItem(context, userId, params.businessId, body),
  }),
  defineRoute({
    operationId: 'replaceCatalogItem',
    summary: 'Replaces a catalogue item',
    method: 'put',
    path: '/catalog-items/{itemId}',
    access: 'user',
    params: itemParamsSchema,
    body: catalogItemInputSchema,
    response: catalogItemSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      replaceCatalogItem(context, userId, params.itemId, body),
  }),
  defineRoute({
    operationId: 'deleteCatalogItem',
    summary: 'Deletes a catalogue item',
    method: 'delete',
    path: '/catalog-items/{itemId}',
    access: 'user',
    params: itemParamsSchema,
    handle: ({ context, userId, params }) =>
      deleteCatalogItem(context, userId, params.itemId),
  }),
];
