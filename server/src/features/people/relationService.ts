import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { createValidationError } from '../../http/apiError';
import { notifyUsers } from '../notifications/service';
import * as relationRepository from './relationRepository';
import type { FollowTarget } from './schemas';
import { getVisiblePerson } from './service';

function assertOtherUser(userId: string, otherUserId: string): void {
  if (userId === otherUserId.toLowerCase()) {
    throw createValidationError([
      { path: 'userId', message: 'must not be the id of the caller' },
    ]);
  }
}

/** The caller checks that the follower may see `target`. */
export function addFollow(
  { database, clock }: AppContext,
  followerId: string,
  target: FollowTarget,
): Promise<void> {
  return relationRepository.insertFollow(database, {
    followerId,
    targetKind: target.kind,
    targetId: target.id,
    createdAt: clock.now(),
  });
}

export function removeFollow(
  context: AppContext,
  followerId: string,
  targetId: string,
): Promise<void> {
  return relationRepository.deleteFollow(
    context.database,
    followerId,
    targetId,
  );
}

export function isFollowing(
  context: AppContext,
  followerId: string,
  targetId: string,
): Promise<boolean> {
  return relationRepository.hasFollow(context.database, followerId, targetId);
}

export function listFollowerIds(
  context: AppContext,
  targetId: string,
): Promise<string[]> {
  return relationRepository.listFollowerIds(context.database, targetId);
}

export async function followPerson(
  appContext: AppContext,
  followerId: string,
  userId: string,
): Promise<void> {
  assertOtherUser(followerId, userId);
  await runInTransaction(appContext, async context => {
    await relationRepository.lockUserPair(context.database, followerId, userId);
    await getVisiblePerson(context, followerId, userId);
    await addFollow(context, followerId, { kind: 'user', id: userId });
    await notifyUsers(context, [userId], {
      kind: 'follow',
      actorId: followerId,
      subject: { kind: 'person', id: followerId },
      eventKey: `follow:${followerId}`,
    });
  });
}

/** Also ends the follows in both directions. */
export async function blockPerson(
  appContext: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  assertOtherUser(blockerId, blockedId);
  await runInTransaction(appContext, async context => {
    await relationRepository.lockUserPair(
      context.database,
      blockerId,
      blockedId,
    );
    // The anonymous view lets a user block someone who has blocked them first.
    await getVisiblePerson(context, null, blockedId);
    await relationRepository.insertBlock(context.database, {
      blockerId,
      blockedId,
      createdAt: context.clock.now(),
    });
    await removeFollow(context, blockerId, blockedId);
    await removeFollow(context, blockedId, blockerId);
  });
}

export function unblockPerson(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return relationRepository.deleteBlock(context.database, blockerId, blockedId);
}

export function exportFollows(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return relationRepository.listAllFollows(context.database, userId);
}

export function exportBlocks(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return relationRepository.listAllBlocks(context.database, userId);
}
