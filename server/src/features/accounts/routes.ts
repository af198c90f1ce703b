import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import {
  accountSchema,
  accountUpdateSchema,
  consentKindSchema,
  signUpSchema,
  usernameSchema,
} from './schemas';
import {
  createAccount,
  getAccount,
  isUsernameAvailable,
  setConsent,
  updateAccount,
} from './service';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'checkUsername',
    summary: 'Reports whether a username is free',
    method: 'get',
    path: '/usernames/{username}',
    access: 'session',
    params: z.object({ username: usernameSchema }),
    response: z.object({ isAvailable: z.boolean() }),
    handle: async ({ context, params }) => ({
      isAvailable: await isUsernameAvailable(context, params.username),
    }),
  }),
  defineRoute({
    operationId: 'createAccount',
    summary: "Completes sign-up for the session's verified address",
    method: 'post',
    path: '/account',
    access: 'session',
    body: signUpSchema,
    response: accountSchema,
    errors: { 409: ['username_taken', 'account_exists'] },
    // A retry after a lost response finds the account that the first request created.
    handle: ({ context, session, userId, body }) =>
      userId
        ? getAccount(context, userId)
        : createAccount(context, session.identityId, body),
  }),
  defineRoute({
    operationId: 'getAccount',
    summary: 'Returns the signed-in account',
    method: 'get',
    path: '/account',
    access: 'user',
    response: accountSchema,
    handle: ({ context, userId }) => getAccount(context, userId),
  }),
  defineRoute({
    operationId: 'updateAccount',
    summary: 'Changes the name, bio or language',
    method: 'patch',
    path: '/account',
    access: 'user',
    body: accountUpdateSchema,
    response: accountSchema,
    handle: ({ context, userId, body }) => updateAccount(context, userId, body),
  }),
  defineRoute({
    operationId: 'setConsent',
    summary: 'Grants or withdraws a consent',
    method: 'put',
    path: '/account/consents/{kind}',
    access: 'user',
    params: z.object({ kind: consentKindSchema }),
    body: z.object({ granted: z.boolean() }),
    response: accountSchema,
    handle: ({ context, userId, params, body }) =>
      setConsent(context, userId, params.kind, body.granted),
  }),
];
