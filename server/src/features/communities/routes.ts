import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import { listCommunityPosts } from '../posts/communityService';
import { postPageSchema } from '../posts/schemas';
import { listAdministeredCommunities } from './accessService';
import {
  communityInputSchema,
  communityListItemSchema,
  communitySchema,
  inviteCodeSchema,
} from './schemas';
import * as service from './service';
import {
  communityKindSchema,
  communityParamsSchema,
  communitySummarySchema,
} from './summarySchema';

const pageQuerySchema = z.object(pageQueryShape);
const communityPageSchema = createPageSchema(communityListItemSchema).meta({
  id: 'CommunityPage',
});

export const communityRoutes: Route[] = [
  defineRoute({
    operationId: 'searchCommunities',
    summary:
      'Lists communities by words of the name and description, largest first',
    method: 'get',
    path: '/communities',
    access: 'user',
    query: pageQuerySchema.extend({
      query: searchTextSchema,
      kind: communityKindSchema.optional(),
    }),
    response: communityPageSchema,
    handle: ({ context, userId, query }) =>
      service.searchCommunities(context, userId, query),
  }),
  defineRoute({
    operationId: 'listOwnCommunities',
    summary:
      'Lists the communities that the caller has joined or asked to join, latest first',
    method: 'get',
    path: '/account/communities',
    access: 'user',
    query: pageQuerySchema,
    response: communityPageSchema,
    handle: ({ context, userId, query }) =>
      service.listOwnCommunities(context, userId, query),
  }),
  defineRoute({
    operationId: 'listAdministeredCommunities',
    summary: 'Lists the communities of which the caller is an admin',
    method: 'get',
    path: '/account/administered-communities',
    access: 'user',
    response: z.object({ items: z.array(communitySummarySchema) }),
    handle: async ({ context, userId }) => ({
      items: await listAdministeredCommunities(context, userId),
    }),
  }),
  defineRoute({
    operationId: 'createCommunity',
    summary: 'Creates a community with the caller as its admin',
    method: 'post',
    path: '/communities',
    access: 'user',
    body: communityInputSchema,
    response: communitySchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, body }) =>
      service.createCommunity(context, userId, body),
  }),
  defineRoute({
    operationId: 'getCommunity',
    summary: "Returns a community and the caller's membership",
    method: 'get',
    path: '/communities/{communityId}',
    access: 'user',
    params: communityParamsSchema,
    response: communitySchema,
    handle: ({ context, userId, params }) =>
      service.getCommunity(context, userId, params.communityId),
  }),
  defineRoute({
    operationId: 'updateCommunity',
    summary:
      'Replaces the details of a community. A change to by request restricts its earlier posts',
    method: 'put',
    path: '/communities/{communityId}',
    access: 'user',
    params: communityParamsSchema,
    body: communityInputSchema,
    response: communitySchema,
    errors: { 422: ['media_unavailable'] },
    handle: ({ context, userId, params, body }) =>
      service.updateCommunity(context, userId, params.communityId, body),
  }),
  defineRoute({
    operationId: 'deleteCommunity',
    summary: 'Deletes a community with its posts and courses',
    method: 'delete',
    path: '/communities/{communityId}',
    access: 'user',
    params: communityParamsSchema,
    handle: ({ context, userId, params }) =>
      service.deleteCommunity(context, userId, params.communityId),
  }),
  defineRoute({
    operationId: 'listCommunityPosts',
    summary: 'Lists the posts of a community, newest first',
    method: 'get',
    path: '/communities/{communityId}/posts',
    access: 'user',
    params: communityParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
    errors: { 403: ['members_only'] },
    handle: ({ context, userId, params, query }) =>
      listCommunityPosts(context, userId, params.communityId, query),
  }),
  defineRoute({
    operationId: 'resetCommunityInvite',
    summary:
      'Revokes the invite link, and creates another when isEnabled is true',
    method: 'post',
    path: '/communities/{communityId}/invite',
    access: 'user',
    params: communityParamsSchema,
    body: z.object({ isEnabled: z.boolean() }),
    response: communitySchema,
    handle: ({ context, userId, params, body }) =>
      service.resetInvite(context, userId, params.communityId, body.isEnabled),
  }),
  defineRoute({
    operationId: 'getCommunityByInvite',
    summary: 'Returns the community of a current invite link',
    method: 'get',
    path: '/community-invites/{inviteCode}',
    access: 'user',
    params: z.object({ inviteCode: inviteCodeSchema }),
    response: communitySchema,
    handle: ({ context, userId, params }) =>
      service.getCommunityByInvite(context, userId, params.inviteCode),
  }),
];
