import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { removeFollow } from '../people/relationService';
import { newsSchema, postPageSchema, postSchema } from '../posts/schemas';
import {
  followBusiness,
  listFollowedBusinesses,
  listNews,
  publishNews,
} from './followerService';
import { businessParamsSchema, businessSummarySchema } from './summarySchema';

export const followerRoutes: Route[] = [
  defineRoute({
    operationId: 'followBusiness',
    summary: 'Follows a business',
    method: 'put',
    path: '/businesses/{businessId}/follow',
    access: 'user',
    params: businessParamsSchema,
    handle: ({ context, userId, params }) =>
      followBusiness(context, userId, params.businessId),
  }),
  defineRoute({
    operationId: 'unfollowBusiness',
    summary: 'Stops following a business',
    method: 'delete',
    path: '/businesses/{businessId}/follow',
    access: 'user',
    params: businessParamsSchema,
    handle: ({ context, userId, params }) =>
      removeFollow(context, userId, params.businessId),
  }),
  defineRoute({
    operationId: 'listFollowedBusinesses',
    summary: 'Lists the businesses that the caller follows, latest first',
    method: 'get',
    path: '/account/followed-businesses',
    access: 'user',
    query: z.object(pageQueryShape),
    response: createPageSchema(businessSummarySchema),
    handle: ({ context, userId, query }) =>
      listFollowedBusinesses(context, userId, query),
  }),
  defineRoute({
    operationId: 'publishNews',
    summary: "Publishes a post as the caller's business",
    method: 'post',
    path: '/businesses/{businessId}/news',
    access: 'user',
    params: businessParamsSchema,
    body: newsSchema,
    response: postSchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      publishNews(context, userId, params.businessId, body),
  }),
  defineRoute({
    operationId: 'listNews',
    summary: 'Lists the news of a business, newest first',
    method: 'get',
    path: '/businesses/{businessId}/news',
    access: 'optional',
    params: businessParamsSchema,
    query: z.object(pageQueryShape),
    response: postPageSchema,
    handle: ({ context, userId, params, query }) =>
      listNews(context, userId, params.businessId, query),
  }),
];
