import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from '../../http/apiError';
import * as repository from './accessRepository';
import type { CommunityAccess } from './accessRepository';
import type { CommunitySummary } from './summarySchema';

export async function getCommunityAccess(
  context: AppContext,
  viewerId: string | null,
  communityId: string,
): Promise<CommunityAccess> {
  const access = await repository.findAccess(
    context.database,
    viewerId,
    communityId,
  );
  if (!access) {
    throw createNotFoundError('community', communityId);
  }
  return access;
}

function createMembersOnlyError(communityId: string): ApiError {
  return new ApiError(
    403,
    'members_only',
    `the caller is not a member of community ${communityId}`,
  );
}

export async function assertCommunityAdmin(
  context: AppContext,
  userId: string,
  communityId: string,
): Promise<CommunitySummary> {
  const { community, isAdmin } = await getCommunityAccess(
    context,
    userId,
    communityId,
  );
  if (!isAdmin) {
    throw createForbiddenError(
      `the caller is not an admin of community ${communityId}`,
    );
  }
  return community;
}

export async function assertCommunityMember(
  context: AppContext,
  userId: string,
  communityId: string,
): Promise<CommunitySummary> {
  const { community, isMember } = await getCommunityAccess(
    context,
    userId,
    communityId,
  );
  if (!isMember) {
    throw createMembersOnlyError(communityId);
  }
  return community;
}

export async function assertCommunityContentVisible(
  context: AppContext,
  viewerId: string | null,
  communityId: string,
): Promise<CommunityAccess> {
  const access = await getCommunityAccess(context, viewerId, communityId);
  if (!access.canViewContent) {
    throw createMembersOnlyError(communityId);
  }
  return access;
}

/** Runs `operation` in a transaction that holds the community, so that its roles and join mode cannot change meanwhile. */
export function runWithCommunityLock<Result>(
  appContext: AppContext,
  communityId: string,
  operation: (context: AppContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(appContext, async context => {
    await repository.lockCommunity(context.database, communityId);
    return operation(context);
  });
}

export function runAsCommunityAdmin<Result>(
  appContext: AppContext,
  userId: string,
  communityId: string,
  operation: (
    context: AppContext,
    community: CommunitySummary,
  ) => Promise<Result>,
): Promise<Result> {
  return runWithCommunityLock(appContext, communityId, async context =>
    operation(
      context,
      await assertCommunityAdmin(context, userId, communityId),
    ),
  );
}

export function listAdministeredCommunities(
  context: AppContext,
  userId: string,
): Promise<CommunitySummary[]> {
  return repository.listAdministeredCommunities(context.database, userId);
}

/** Omits deleted and suspended admins. */
export function listCommunityAdminIds(
  context: AppContext,
  communityId: string,
): Promise<string[]> {
  return repository.listAdminIds(context.database, communityId);
}
