import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { decisionSchema, placeChangeSchema, suggestionSchema } from './schemas';
import {
  createSuggestion,
  decideSuggestion,
  listOwnSuggestions,
  listPendingSuggestions,
} from './service';

export const suggestionRoutes: Route[] = [
  defineRoute({
    operationId: 'createSuggestion',
    summary: 'Suggests a place, a correction or a translated name',
    method: 'post',
    path: '/suggestions',
    access: 'user',
    body: placeChangeSchema,
    handle: ({ context, userId, body }) =>
      createSuggestion(context, userId, body),
  }),
  defineRoute({
    operationId: 'listOwnSuggestions',
    summary: "Lists the caller's suggestions, newest first",
    method: 'get',
    path: '/suggestions',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(suggestionSchema),
    handle: ({ context, userId, query }) =>
      listOwnSuggestions(context, userId, query),
  }),
  defineRoute({
    operationId: 'listPendingSuggestions',
    summary: 'Lists the suggestions that await a decision, oldest first',
    method: 'get',
    path: '/admin/suggestions',
    access: 'staff',
    query: z.object(pageQueryShape),
    response: createPageSchema(suggestionSchema),
    handle: ({ context, query }) => listPendingSuggestions(context, query),
  }),
  defineRoute({
    operationId: 'decideSuggestion',
    summary:
      'Applies a suggestion to the map and awards its points, or rejects it',
    method: 'post',
    path: '/admin/suggestions/{suggestionId}/decision',
    access: 'staff',
    params: z.object({ suggestionId: z.uuid().toLowerCase() }),
    body: decisionSchema,
    errors: { 409: ['suggestion_decided'] },
    handle: ({ context, userId, params, body }) =>
      decideSuggestion(context, userId, params.suggestionId, body),
  }),
];
