import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { notifyUsers } from '../notifications/service';
import { getPerson } from '../people/service';
import { insertInvitation, listInvitations } from './invitationRepository';
import { awardPoints } from './ledgerService';

/** The friend usually installs the app first and opens the link afterwards. */
const ACCEPTANCE_PERIOD_MS = DAY_MS;

/** Returns false when the caller is not a new user, or has already credited an inviter. */
export function acceptInvitation(
  appContext: AppContext,
  inviteeId: string,
  inviterUsername: string,
): Promise<boolean> {
  return runInTransaction(appContext, async context => {
    const { id: inviterId } = await getPerson(
      context,
      inviteeId,
      inviterUsername,
    );
    const now = context.clock.now();
    if (
      !(await insertInvitation(
        context.database,
        { inviteeId, inviterId, createdAt: now },
        addMilliseconds(now, -ACCEPTANCE_PERIOD_MS),
      ))
    ) {
      return false;
    }
    await awardPoints(context, {
      userId: inviterId,
      reason: 'invitation',
      deduplicationKey: inviteeId,
    });
    await notifyUsers(context, [inviterId], {
      kind: 'invitationAccepted',
      actorId: inviteeId,
      subject: { kind: 'person', id: inviteeId },
    });
    return true;
  });
}

export function exportInvitations(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listInvitations(context.database, userId);
}
