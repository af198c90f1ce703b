import { z } from 'zod';
import {
  createQueryNumberSchema,
  queryBboxSchema,
  queryLatLngShape,
} from '../../http/commonSchemas';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import {
  listFollowingFeed,
  listNearbyFeed,
  listPersonPosts,
  listPlacePhotos,
  listPulses,
} from './feedService';
import { listHotPosts } from './hotService';
import { placePhotoSchema, postPageSchema } from './schemas';

const pageQuerySchema = z.object(pageQueryShape);

export const feedRoutes: Route[] = [
  defineRoute({
    operationId: 'listFollowingFeed',
    summary:
      'Lists the posts of the caller and of those whom the caller follows, newest first',
    method: 'get',
    path: '/feeds/following',
    access: 'user',
    query: pageQuerySchema,
    response: postPageSchema,
    handle: ({ context, userId, query }) =>
      listFollowingFeed(context, userId, query),
  }),
  defineRoute({
    operationId: 'listNearbyFeed',
    summary: 'Lists the posts within a radius, newest first',
    method: 'get',
    path: '/feeds/nearby',
    access: 'user',
    query: pageQuerySchema.extend({
      ...queryLatLngShape,
      radiusM: createQueryNumberSchema(
        z.number().min(1000).max(50_000),
      ).default(10_000),
    }),
    response: postPageSchema,
    handle: ({ context, userId, query }) =>
      listNearbyFeed(context, userId, query),
  }),
  defineRoute({
    operationId: 'listHotFeed',
    summary: 'Lists the posts of the last 48 hours by likes + 2 × comments',
    method: 'get',
    path: '/feeds/hot',
    access: 'user',
    query: pageQuerySchema,
    response: postPageSchema,
    handle: ({ context, userId, query }) =>
      listHotPosts(context, userId, query),
  }),
  defineRoute({
    operationId: 'listPersonPosts',
    summary: "Lists a person's posts, newest first",
    method: 'get',
    path: '/users/{userId}/posts',
    // Posts and pulse notes carry an approximate location, which needs an account to list.
    access: 'user',
    params: z.object({ userId: z.uuid() }),
    query: pageQuerySchema,
    response: postPageSchema,
    handle: ({ context, userId, params, query }) =>
      listPersonPosts(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'listPulses',
    summary: 'Lists the current pulse notes in a map area, newest first',
    method: 'get',
    path: '/pulses',
    access: 'user',
    query: pageQuerySchema.extend({ bbox: queryBboxSchema }),
    response: postPageSchema,
    handle: ({ context, userId, query }) => listPulses(context, userId, query),
  }),
  defineRoute({
    operationId: 'listPlacePhotos',
    summary:
      'Lists the photos of posts that tag a place, newest first. limit counts posts',
    method: 'get',
    path: '/places/{placeId}/photos',
    access: 'optional',
    params: z.object({ placeId: z.uuid() }),
    query: pageQuerySchema,
    response: createPageSchema(placePhotoSchema),
    handle: ({ context, userId, params, query }) =>
      listPlacePhotos(context, userId, params.placeId, query),
  }),
];
