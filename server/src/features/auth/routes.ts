import { z } from 'zod';
import { getClientKey } from '../../http/rateLimit';
import { defineRoute, type Route } from '../../http/route';
import { accountSchema } from '../accounts/schemas';
import { listChannels, sendSignInCode } from './codeService';
import {
  channelSchema,
  codeRequestSchema,
  codeVerificationSchema,
  deviceSessionSchema,
} from './schemas';
import {
  endOtherSessions,
  endSession,
  endUserSession,
  listUserSessions,
} from './sessionService';
import { signIn } from './signInService';

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'listSignInChannels',
    summary: 'Lists the channels through which this server sends codes',
    method: 'get',
    path: '/auth/channels',
    access: 'public',
    response: z.object({ items: z.array(channelSchema) }),
    handle: async ({ context }) => ({ items: listChannels(context) }),
  }),
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Sends a 6-digit code that is valid for 10 minutes and 5 attempts',
    method: 'post',
    path: '/auth/request',
    access: 'public',
    body: codeRequestSchema,
    response: z.object({
      address: z.string().describe('The normalised address'),
    }),
    errors: {
      400: ['invalid_email', 'invalid_phone', 'channel_unavailable'],
      502: ['delivery_failed'],
    },
    handle: async ({ context, body, request }) => ({
      address: await sendSignInCode(context, body, getClientKey(request)),
    }),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchanges a code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeVerificationSchema,
    response: z.object({
      token: z.string(),
      account: accountSchema
        .nullable()
        .describe('Null until sign-up is complete'),
    }),
    errors: {
      400: ['invalid_email', 'invalid_phone'],
      401: ['code_incorrect', 'code_expired'],
    },
    handle: ({ context, body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Ends the current session',
    method: 'delete',
    path: '/auth/session',
    access: 'session',
    handle: ({ context, session }) => endSession(context, session.id),
  }),
  defineRoute({
    operationId: 'listSessions',
    summary: "Lists the caller's sessions",
    method: 'get',
    path: '/sessions',
    access: 'user',
    response: z.object({ items: z.array(deviceSessionSchema) }),
    handle: async ({ context, userId, session }) => ({
      items: await listUserSessions(context, userId, session.id),
    }),
  }),
  defineRoute({
    operationId: 'endOtherSessions',
    summary: "Ends all of the caller's sessions except the current one",
    method: 'delete',
    path: '/sessions',
    access: 'user',
    handle: ({ context, userId, session }) =>
      endOtherSessions(context, userId, session.id),
  }),
  defineRoute({
    operationId: 'endSession',
    summary: "Ends one of the caller's sessions",
    method: 'delete',
    path: '/sessions/{sessionId}',
    access: 'user',
    params: z.object({ sessionId: z.uuid().toLowerCase() }),
    handle: ({ context, userId, params }) =>
      endUserSession(context, userId, params.sessionId),
  }),
];
