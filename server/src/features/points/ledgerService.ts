import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { addToBalance, insertEntry, listAllEntries } from './ledgerRepository';

const POINTS_BY_REASON = { signIn: 5, trip: 10 } as const;

export type AwardReason = keyof typeof POINTS_BY_REASON;

/** Awards the points of `reason` once per `deduplicationKey`. Returns them, or 0 for a repeat. */
export function awardPoints(
  appContext: AppContext,
  award: { userId: string; reason: AwardReason; deduplicationKey: string },
): Promise<number> {
  const delta = POINTS_BY_REASON[award.reason];
  return runInTransaction(appContext, async ({ database, clock }) => {
    if (
      !(await insertEntry(database, {
        ...award,
        delta,
        createdAt: clock.now(),
      }))
    ) {
      return 0;
    }
    await addToBalance(database, award.userId, delta);
    return delta;
  });
}

/** Days are UTC days, so that changing the phone's time zone earns nothing. */
export function awardSignInPoints(
  context: AppContext,
  userId: string,
): Promise<number> {
  const utcDate = context.clock.now().toISOString().slice(0, 10);
  return awardPoints(context, {
    userId,
    reason: 'signIn',
    deduplicationKey: utcDate,
  });
}

export function exportPointsEntries(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listAllEntries(context.database, userId);
}
