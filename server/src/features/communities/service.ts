import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createNotFoundError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import {
  deleteAttachedMedia,
  setAttachedMedia,
} from '../media/attachmentService';
import { deleteNotificationsOfSubject } from '../notifications/service';
import { restrictCommunityPosts } from '../posts/communityService';
import { listCommunityAdminIds, runAsCommunityAdmin } from './accessService';
import { countRequests, insertMembership } from './memberRepository';
import * as repository from './repository';
import type { CommunityFilter, CommunityRow } from './repository';
import type { Community, CommunityInput, CommunityListItem } from './schemas';

const INVITE_CODE_SIZE_BYTES = 8;
const sizeCursorSchema = z.tuple([z.int32(), z.uuid()]);

function createInviteCode(): string {
  return randomBytes(INVITE_CODE_SIZE_BYTES).toString('hex');
}

export function getInviteUrl(
  { config }: AppContext,
  inviteCode: string,
): string {
  return `${config.PUBLIC_URL}/join/${inviteCode}`;
}

async function createCommunityDetail(
  context: AppContext,
  { media, inviteCode, wasRemoved, ...community }: CommunityRow,
): Promise<Community> {
  const isAdmin = community.membership === 'admin';
  const isMember = isAdmin || community.membership === 'member';
  return {
    ...community,
    cover: media[0] ?? null,
    needsApproval: community.joinMode === 'request' || wasRemoved,
    inviteUrl:
      isMember && inviteCode ? getInviteUrl(context, inviteCode) : null,
    requestCount: isAdmin
      ? await countRequests(context.database, community.id)
      : 0,
    isLastAdmin:
      isAdmin &&
      (await listCommunityAdminIds(context, community.id)).length === 1,
  };
}

export async function getCommunity(
  context: AppContext,
  viewerId: string,
  communityId: string,
): Promise<Community> {
  const row = await repository.findCommunity(context.database, viewerId, {
    id: communityId,
  });
  if (!row) {
    throw createNotFoundError('community', communityId);
  }
  return createCommunityDetail(context, row);
}

export async function findCommunityByInvite(
  context: AppContext,
  viewerId: string | null,
  inviteCode: string,
): Promise<Community | undefined> {
  const row = await repository.findCommunity(context.database, viewerId, {
    inviteCode,
  });
  return row && createCommunityDetail(context, row);
}

export async function getCommunityByInvite(
  context: AppContext,
  viewerId: string,
  inviteCode: string,
): Promise<Community> {
  const community = await findCommunityByInvite(context, viewerId, inviteCode);
  if (!community) {
    throw createNotFoundError('invite', inviteCode);
  }
  return community;
}

export async function searchCommunities(
  context: AppContext,
  viewerId: string,
  { cursor, limit, ...filter }: PageQuery & CommunityFilter,
): Promise<Page<CommunityListItem>> {
  const rows = await repository.searchCommunities(
    context.database,
    viewerId,
    filter,
    decodeCursor(sizeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.memberCount, row.id]);
}

export async function listOwnCommunities(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CommunityListItem>> {
  const rows = await repository.listOwnCommunities(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.joinedAt, row.id]);
}

function setCover(
  context: AppContext,
  uploaderId: string,
  communityId: string,
  coverId: string | null,
): Promise<void> {
  return setAttachedMedia(context, {
    uploaderId,
    owner: { kind: 'community', id: communityId },
    mediaIds: coverId ? [coverId] : [],
  });
}

export function createCommunity(
  appContext: AppContext,
  userId: string,
  { coverId, ...fields }: CommunityInput,
): Promise<Community> {
  return runInTransaction(appContext, async context => {
    const createdAt = context.clock.now();
    const communityId = await repository.insertCommunity(
      context.database,
      fields,
      createInviteCode(),
      createdAt,
    );
    await insertMembership(context.database, {
      communityId,
      userId,
      role: 'admin',
      status: 'active',
      createdAt,
    });
    await setCover(context, userId, communityId, coverId);
    return getCommunity(context, userId, communityId);
  });
}

export function updateCommunity(
  appContext: AppContext,
  userId: string,
  communityId: string,
  { coverId, ...fields }: CommunityInput,
): Promise<Community> {
  return runAsCommunityAdmin(
    appContext,
    userId,
    communityId,
    async (context, { joinMode }) => {
      await repository.updateCommunity(context.database, communityId, fields);
      await setCover(context, userId, communityId, coverId);
      if (joinMode === 'open' && fields.joinMode === 'request') {
        await restrictCommunityPosts(context, communityId);
      }
      return getCommunity(context, userId, communityId);
    },
  );
}

/** Invalidates the current invite link, and creates another when `isEnabled` is true. */
export function resetInvite(
  appContext: AppContext,
  userId: string,
  communityId: string,
  isEnabled: boolean,
): Promise<Community> {
  return runAsCommunityAdmin(appContext, userId, communityId, async context => {
    await repository.updateInviteCode(
      context.database,
      communityId,
      isEnabled ? createInviteCode() : null,
    );
    return getCommunity(context, userId, communityId);
  });
}

/** Has no access check. The media job deletes the files of the community's posts. */
export async function removeCommunity(
  context: AppContext,
  communityId: string,
): Promise<void> {
  await repository.deleteCommunity(context.database, communityId);
  await deleteAttachedMedia(context, { kind: 'community', id: communityId });
  await deleteNotificationsOfSubject(context, {
    kind: 'community',
    id: communityId,
  });
  await deleteNotificationsOfSubject(context, {
    kind: 'communityRequests',
    id: communityId,
  });
}

export function deleteCommunity(
  appContext: AppContext,
  userId: string,
  communityId: string,
): Promise<void> {
  return runAsCommunityAdmin(appContext, userId, communityId, context =>
    removeCommunity(context, communityId),
  );
}
