import type { AppContext } from '../../context';
import {
  countEntriesByReason,
  insertMedals,
  listEarnedMedals,
} from './medalRepository';
import { MEDALS } from './rules';
import type { Medal } from './schemas';

/** Every medal, with the user's progress towards it. */
export async function listMedals(
  { database }: AppContext,
  userId: string,
): Promise<Medal[]> {
  const counts = await countEntriesByReason(database, userId);
  const earnedMedals = await listEarnedMedals(database, userId);
  return MEDALS.map(({ code, reason, targetCount }) => ({
    code,
    targetCount,
    count: Math.min(targetCount, counts.get(reason) ?? 0),
    earnedAt: earnedMedals.find(medal => medal.code === code)?.earnedAt ?? null,
  }));
}

export async function awardMedals(
  context: AppContext,
  userId: string,
): Promise<void> {
  const newMedals = (await listMedals(context, userId)).filter(
    medal => !medal.earnedAt && medal.count === medal.targetCount,
  );
  if (newMedals.length > 0) {
    await insertMedals(
      context.database,
      newMedals.map(({ code }) => ({
        userId,
        code,
        earnedAt: context.clock.now(),
      })),
    );
  }
}

export function exportMedals(
  context: AppContext,
  userId: string,
): Promise<object[]> {
  return listEarnedMedals(context.database, userId);
}
