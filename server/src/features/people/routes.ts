import { z } from 'zod';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { usernameSchema } from '../accounts/schemas';
import {
  blockPerson,
  followPerson,
  removeFollow,
  unblockPerson,
} from './relationService';
import {
  personListItemSchema,
  personSchema,
  personSummarySchema,
} from './schemas';
import {
  getPerson,
  listBlockedPeople,
  listFollowedPeople,
  listFollowers,
  searchPeople,
  setAvatar,
} from './service';

const userParamsSchema = z.object({ userId: z.uuid() });
const pageQuerySchema = z.object(pageQueryShape);
const personPageSchema = createPageSchema(personListItemSchema).meta({
  id: 'PersonPage',
});

export const peopleRoutes: Route[] = [
  defineRoute({
    operationId: 'searchPeople',
    summary: 'Finds people by username or name',
    method: 'get',
    path: '/people',
    access: 'user',
    query: z.object({
      query: z.string().max(100),
      limit: pageQueryShape.limit,
    }),
    response: z.object({ items: z.array(personListItemSchema) }),
    handle: async ({ context, userId, query }) => ({
      items: await searchPeople(context, userId, query.query, query.limit),
    }),
  }),
  defineRoute({
    operationId: 'getPerson',
    summary: 'Returns a profile',
    method: 'get',
    path: '/people/{username}',
    access: 'optional',
    params: z.object({ username: usernameSchema }),
    response: personSchema,
    handle: ({ context, userId, params }) =>
      getPerson(context, userId, params.username),
  }),
  defineRoute({
    operationId: 'setAvatar',
    summary: "Sets or removes the caller's avatar",
    method: 'put',
    path: '/account/avatar',
    access: 'user',
    body: z.object({ mediaId: z.uuid().nullable() }),
    response: personSummarySchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) =>
      setAvatar(context, userId, body.mediaId),
  }),
  defineRoute({
    operationId: 'listFollowers',
    summary: "Lists a person's followers, newest first",
    method: 'get',
    path: '/users/{userId}/followers',
    access: 'user',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ context, userId, params, query }) =>
      listFollowers(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'listFollowedPeople',
    summary: 'Lists the people whom a person follows, newest first',
    method: 'get',
    path: '/users/{userId}/following',
    access: 'user',
    params: userParamsSchema,
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ context, userId, params, query }) =>
      listFollowedPeople(context, userId, params.userId, query),
  }),
  defineRoute({
    operationId: 'followPerson',
    summary: 'Follows a person',
    method: 'put',
    path: '/users/{userId}/follow',
    access: 'user',
    params: userParamsSchema,
    handle: ({ context, userId, params }) =>
      followPerson(context, userId, params.userId),
  }),
  defineRoute({
    operationId: 'unfollowPerson',
    summary: 'Stops following a person',
    method: 'delete',
    path: '/users/{userId}/follow',
    access: 'user',
    params: userParamsSchema,
    handle: ({ context, userId, params }) =>
      removeFollow(context, userId, params.userId),
  }),
  defineRoute({
    operationId: 'listBlockedPeople',
    summary: 'Lists the people whom the caller has blocked',
    method: 'get',
    path: '/blocks',
    access: 'user',
    query: pageQuerySchema,
    response: personPageSchema,
    handle: ({ context, userId, query }) =>
      listBlockedPeople(context, userId, query),
  }),
  defineRoute({
    operationId: 'blockPerson',
    summary: 'Blocks a person, which hides each from the other',
    method: 'put',
    path: '/blocks/{userId}',
    access: 'user',
    params: userParamsSchema,
    handle: ({ context, userId, params }) =>
      blockPerson(context, userId, params.userId),
  }),
  defineRoute({
    operationId: 'unblockPerson',
    summary: 'Unblocks a person',
    method: 'delete',
    path: '/blocks/{userId}',
    access: 'user',
    params: userParamsSchema,
    handle: ({ context, userId, params }) =>
      unblockPerson(context, userId, params.userId),
  }),
];
