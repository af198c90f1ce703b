import type { AppContext } from '../../context';
import { notifyUsers, retractNotifications } from '../notifications/service';
import { listCommunityAdminIds } from './accessService';
import type { MembershipKey } from './memberRepository';
import type { CommunitySummary } from './summarySchema';

function getRequestEventKey({ communityId, userId }: MembershipKey): string {
  return `communityRequest:${communityId}:${userId}`;
}

export async function notifyAdminsOfRequest(
  context: AppContext,
  { id, name }: CommunitySummary,
  userId: string,
): Promise<void> {
  await notifyUsers(context, await listCommunityAdminIds(context, id), {
    kind: 'communityRequest',
    subject: { kind: 'communityRequests', id },
    actorId: userId,
    preview: name,
    eventKey: getRequestEventKey({ communityId: id, userId }),
  });
}

export function retractRequestNotifications(
  context: AppContext,
  key: MembershipKey,
): Promise<void> {
  return retractNotifications(context, getRequestEventKey(key));
}

/** The notice comes from the community, so it does not name the admin who decided. */
export function notifyMember(
  context: AppContext,
  { id, name }: CommunitySummary,
  userId: string,
  kind:
    | 'communityApproved'
    | 'communityDeclined'
    | 'communityRemoved'
    | 'communityAdmin',
): Promise<void> {
  return notifyUsers(context, [userId], {
    kind,
    subject: { kind: 'community', id },
    preview: name,
  });
}
