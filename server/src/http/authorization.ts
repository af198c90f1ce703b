import type { Request } from 'express';
import type { AppContext } from '../context';
import { findSessionByToken } from '../features/auth/sessionService';
import { ApiError, createForbiddenError } from './apiError';
import { requiresAccount, type Route, type Session } from './route';

/** Returns the caller's session, or throws when `route.access` excludes the caller. */
export async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<Session | null> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  if (route.access === 'public' || (route.access === 'optional' && !token)) {
    return null;
  }
  const session = token ? await findSessionByToken(context, token) : null;
  if (!session) {
    throw new ApiError(
      401,
      'unauthenticated',
      'Authorization must hold a valid session token',
    );
  }
  if (requiresAccount(route) && !session.userId) {
    throw new ApiError(
      403,
      'account_required',
      'the session has no active account',
    );
  }
  if (route.access === 'staff' && !session.isStaff) {
    throw createForbiddenError(`${route.operationId} requires the staff role`);
  }
  return session;
}
