import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError } from '../../http/apiError';
import {
  createPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination';
import * as repository from './ledgerRepository';
import { awardMedals, listMedals } from './medalService';
import {
  getRanks,
  POINTS_BY_REASON,
  type AwardReason,
  type EntryReason,
} from './rules';
import type { PointsEntry, PointsSummary } from './schemas';

interface NewEntry {
  userId: string;
  delta: number;
  reason: EntryReason;
  deduplicationKey: string;
  redemptionId?: string;
}

/** The only change to a balance. Returns false for a repeated `deduplicationKey`, and throws when the balance is too low. */
export function recordEntry(
  appContext: AppContext,
  entry: NewEntry,
): Promise<boolean> {
  return runInTransaction(appContext, async context => {
    if (
      !(await repository.insertEntry(context.database, {
        ...entry,
        createdAt: context.clock.now(),
      }))
    ) {
      return false;
    }
    if (
      !(await repository.addToBalance(
        context.database,
        entry.userId,
        entry.delta,
      ))
    ) {
      throw new ApiError(
        409,
        'insufficient_points',
        `the balance is below ${-entry.delta} points`,
      );
    }
    await awardMedals(context, entry.userId);
    return true;
  });
}

/** Awards the points of `reason` once per `deduplicationKey`. Returns them, or 0 for a repeat. */
export async function awardPoints(
  context: AppContext,
  award: { userId: string; reason: AwardReason; deduplicationKey: string },
): Promise<number> {
  const delta = POINTS_BY_REASON[award.reason];
  return (await recordEntry(context, { ...award, delta })) ? delta : 0;
}

/** The user's awards for `reason` in the last 24 hours. */
export function countRecentAwards(
  context: AppContext,
  userId: string,
  reason: AwardReason,
): Promise<number> {
  return repository.countEntriesSince(
    context.database,
    userId,
    reason,
    addMilliseconds(context.clock.now(), -DAY_MS),
  );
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

export async function getPointsSummary(
  context: AppContext,
  userId: string,
): Promise<PointsSummary> {
  const totals = await repository.getTotals(context.database, userId);
  return {
    ...totals,
    ...getRanks(totals.lifetimePoints),
    medals: await listMedals(context, userId),
  };
}

export async function listPointsEntries(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PointsEntry>> {
  const rows = await repository.listEntries(
    context.database,
    userId,
    decodeCursor(timeCursorSchema, cursor),
    limit + 1,
  );
  return createPage(rows, limit, row => [row.createdAt, row.id]);
}

export function exportPointsEntries(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return repository.listEntries(context.database, userId, null, null);
}
