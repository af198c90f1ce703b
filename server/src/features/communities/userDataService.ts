import type { AppContext } from '../../context';
import {
  listAdministeredCommunities,
  runWithCommunityLock,
} from './accessService';
import { notifyMember } from './memberNotifications';
import * as repository from './memberRepository';
import { removeCommunity } from './service';

export function exportMemberships(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listAllMemberships(context.database, userId);
}

export function exportRemovals(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listAllRemovals(context.database, userId);
}

/** Leaves each community of a purged admin with an admin, or deletes it when it has no other member. */
export async function handOverCommunities(
  appContext: AppContext,
  userId: string,
): Promise<void> {
  for (const community of await listAdministeredCommunities(
    appContext,
    userId,
  )) {
    const key = { communityId: community.id, userId };
    await runWithCommunityLock(appContext, community.id, async context => {
      const successor = await repository.findSuccessor(context.database, key);
      await repository.deleteMembership(context.database, key);
      if (!successor) {
        await removeCommunity(context, community.id);
      } else if (successor.role === 'member') {
        await repository.updateMembership(
          context.database,
          { ...key, userId: successor.userId },
          'active',
          { role: 'admin' },
        );
        await notifyMember(
          context,
          community,
          successor.userId,
          'communityAdmin',
        );
      }
    });
  }
}
