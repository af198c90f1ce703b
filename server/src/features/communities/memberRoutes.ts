import { z } from 'zod';
import { searchTextSchema } from '../../database/wordSearch';
import { createPageSchema, pageQueryShape } from '../../http/pagination';
import { defineRoute, type Route } from '../../http/route';
import * as service from './memberService';
import {
  communitySchema,
  inviteCodeSchema,
  memberParamsSchema,
  memberSchema,
  roleSchema,
} from './schemas';
import { communityParamsSchema } from './summarySchema';

const pageQuerySchema = z.object(pageQueryShape);
const memberPageSchema = createPageSchema(memberSchema).meta({
  id: 'CommunityMemberPage',
});

export const memberRoutes: Route[] = [
  defineRoute({
    operationId: 'joinCommunity',
    summary: 'Joins a community, or asks its admins for approval',
    method: 'put',
    path: '/communities/{communityId}/membership',
    access: 'user',
    params: communityParamsSchema,
    body: z.object({ inviteCode: inviteCodeSchema.optional() }),
    response: communitySchema,
    errors: { 410: ['invite_revoked'] },
    handle: ({ context, userId, params, body }) =>
      service.joinCommunity(context, { ...params, userId }, body.inviteCode),
  }),
  defineRoute({
    operationId: 'leaveCommunity',
    summary: 'Leaves a community, or withdraws a request',
    method: 'delete',
    path: '/communities/{communityId}/membership',
    access: 'user',
    params: communityParamsSchema,
    response: communitySchema,
    errors: { 409: ['last_admin'] },
    handle: ({ context, userId, params }) =>
      service.leaveCommunity(context, { ...params, userId }),
  }),
  defineRoute({
    operationId: 'listCommunityMembers',
    summary: 'Lists the members, admins first and then oldest first',
    method: 'get',
    path: '/communities/{communityId}/members',
    access: 'user',
    params: communityParamsSchema,
    query: pageQuerySchema.extend({ query: searchTextSchema }),
    response: memberPageSchema,
    errors: { 403: ['members_only'] },
    handle: ({ context, userId, params, query }) =>
      service.listMembers(context, userId, params.communityId, query),
  }),
  defineRoute({
    operationId: 'setCommunityMemberRole',
    summary: 'Makes a member an admin, or an admin a member',
    method: 'put',
    path: '/communities/{communityId}/members/{userId}/role',
    access: 'user',
    params: memberParamsSchema,
    body: z.object({ role: roleSchema }),
    errors: { 409: ['last_admin'] },
    handle: ({ context, userId, params, body }) =>
      service.setMemberRole(context, userId, params, body.role),
  }),
  defineRoute({
    operationId: 'removeCommunityMember',
    summary: 'Removes a member, who then needs approval to return',
    method: 'delete',
    path: '/communities/{communityId}/members/{userId}',
    access: 'user',
    params: memberParamsSchema,
    handle: ({ context, userId, params }) =>
      service.removeMember(context, userId, params),
  }),
  defineRoute({
    operationId: 'listCommunityRequests',
    summary: 'Lists the requests to join, oldest first',
    method: 'get',
    path: '/communities/{communityId}/requests',
    access: 'user',
    params: communityParamsSchema,
    query: pageQuerySchema,
    response: memberPageSchema,
    handle: ({ context, userId, params, query }) =>
      service.listRequests(context, userId, params.communityId, query),
  }),
  defineRoute({
    operationId: 'decideCommunityRequest',
    summary: 'Approves or declines a request to join',
    method: 'post',
    path: '/communities/{communityId}/requests/{userId}/decision',
    access: 'user',
    params: memberParamsSchema,
    body: z.object({ isApproved: z.boolean() }),
    handle: ({ context, userId, params, body }) =>
      service.decideRequest(context, userId, params, body.isApproved),
  }),
];
