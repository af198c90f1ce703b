// Every change of a membership holds the community's row lock, so that two admins who leave or demote
// each other at the same time cannot leave the community without one.
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { MembershipStatus } from '../../database/generated/schema';
import {
  ApiError,
  createNotFoundError,
  createValidationError,
} from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import {
  assertCommunityAdmin,
  assertCommunityContentVisible,
  listCommunityAdminIds,
  runAsCommunityAdmin,
  runWithCommunityLock,
} from './accessService';
import {
  notifyAdminsOfRequest,
  notifyMember,
  retractRequestNotifications,
} from './memberNotifications';
import * as repository from './memberRepository';
import type { MembershipKey } from './memberRepository';
import { roleSchema, type Community, type Member, type Role } from './schemas';
import { findCommunityByInvite, getCommunity } from './service';

const MAXIMUM_WORD_COUNT = 4;
const memberCursorSchema = z.tuple([roleSchema, ...timeCursorSchema.def.items]);

type MemberQuery = PageQuery & { query?: string };

async function loadMemberPage(
  context: AppContext,
  viewerId: string | null,
  communityId: string,
  status: MembershipStatus,
  { cursor, limit, query = '' }: MemberQuery,
): Promise<Page<Member>> {
  const rows = await repository.listMembers(context.database, {
    communityId,
    status,
    viewerId,
    words: query
      .toLowerCase()
      .split(/[\s@]+/)
      .filter(Boolean)
      .slice(0, MAXIMUM_WORD_COUNT),
    cursor: decodeCursor(memberCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, row => [
    row.role,
    row.createdAt,
    row.person.id,
  ]);
}

/** Blocks hide nobody from an admin, or else a member could avoid removal by blocking the admins. */
export async function listMembers(
  context: AppContext,
  viewerId: string,
  communityId: string,
  query: MemberQuery,
): Promise<Page<Member>> {
  const { isAdmin } = await assertCommunityContentVisible(
    context,
    viewerId,
    communityId,
  );
  return loadMemberPage(
    context,
    isAdmin ? null : viewerId,
    communityId,
    'active',
    query,
  );
}

export async function listRequests(
  context: AppContext,
  adminId: string,
  communityId: string,
  query: PageQuery,
): Promise<Page<Member>> {
  await assertCommunityAdmin(context, adminId, communityId);
  return loadMemberPage(context, null, communityId, 'requested', query);
}

/** Joins, or asks to join. A repeated call changes nothing. */
export function joinCommunity(
  appContext: AppContext,
  key: MembershipKey,
  inviteCode?: string,
): Promise<Community> {
  const { communityId, userId } = key;
  return runWithCommunityLock(appContext, communityId, async context => {
    const community = await getCommunity(context, userId, communityId);
    if (community.membership) {
      return community;
    }
    if (
      inviteCode &&
      (await findCommunityByInvite(context, null, inviteCode))?.id !==
        communityId
    ) {
      throw new ApiError(
        410,
        'invite_revoked',
        `inviteCode is not the current code of community ${communityId}`,
      );
    }
    await repository.insertMembership(context.database, {
      ...key,
      status: community.needsApproval ? 'requested' : 'active',
      isInvited: Boolean(inviteCode),
      createdAt: context.clock.now(),
    });
    if (community.needsApproval) {
      await notifyAdminsOfRequest(context, community, userId);
    }
    return getCommunity(context, userId, communityId);
  });
}

async function assertNotLastAdmin(
  context: AppContext,
  { communityId, userId }: MembershipKey,
): Promise<void> {
  const adminIds = await listCommunityAdminIds(context, communityId);
  if (adminIds.length === 1 && adminIds[0] === userId) {
    throw new ApiError(
      409,
      'last_admin',
      `community ${communityId} needs another admin before user ${userId} can stop being one`,
    );
  }
}

/** Leaves, or withdraws a request. */
export function leaveCommunity(
  appContext: AppContext,
  key: MembershipKey,
): Promise<Community> {
  return runWithCommunityLock(appContext, key.communityId, async context => {
    await assertNotLastAdmin(context, key);
    await repository.deleteMembership(context.database, key);
    await retractRequestNotifications(context, key);
    return getCommunity(context, key.userId, key.communityId);
  });
}

export function decideRequest(
  appContext: AppContext,
  adminId: string,
  key: MembershipKey,
  isApproved: boolean,
): Promise<void> {
  return runAsCommunityAdmin(
    appContext,
    adminId,
    key.communityId,
    async (context, community) => {
      const wasPending = isApproved
        ? await repository.updateMembership(
            context.database,
            key,
            'requested',
            { status: 'active', createdAt: context.clock.now() },
          )
        : await repository.deleteMembership(context.database, key, 'requested');
      if (!wasPending) {
        throw createNotFoundError('request of user', key.userId);
      }
      if (isApproved) {
        await repository.deleteRemoval(context.database, key);
      }
      await retractRequestNotifications(context, key);
      await notifyMember(
        context,
        community,
        key.userId,
        isApproved ? 'communityApproved' : 'communityDeclined',
      );
    },
  );
}

export function setMemberRole(
  appContext: AppContext,
  adminId: string,
  key: MembershipKey,
  role: Role,
): Promise<void> {
  return runAsCommunityAdmin(
    appContext,
    adminId,
    key.communityId,
    async (context, community) => {
      const wasAdmin = (
        await listCommunityAdminIds(context, key.communityId)
      ).includes(key.userId);
      if (role === 'member') {
        await assertNotLastAdmin(context, key);
      }
      if (
        !(await repository.updateMembership(context.database, key, 'active', {
          role,
        }))
      ) {
        throw createNotFoundError('member', key.userId);
      }
      if (role === 'admin' && !wasAdmin) {
        await notifyMember(context, community, key.userId, 'communityAdmin');
      }
    },
  );
}

export function removeMember(
  appContext: AppContext,
  adminId: string,
  key: MembershipKey,
): Promise<void> {
  return runAsCommunityAdmin(
    appContext,
    adminId,
    key.communityId,
    async (context, community) => {
      if (key.userId === adminId) {
        throw createValidationError([
          {
            path: 'userId',
            message: 'must not be the caller, who can leave instead',
          },
        ]);
      }
      if (
        !(await repository.deleteMembership(context.database, key, 'active'))
      ) {
        throw createNotFoundError('member', key.userId);
      }
      await repository.insertRemoval(
        context.database,
        key,
        context.clock.now(),
      );
      await notifyMember(context, community, key.userId, 'communityRemoved');
    },
  );
}
