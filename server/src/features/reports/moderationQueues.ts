import { z } from 'zod';
import type { AppContext } from '../../context';
import { countClaimQueue } from '../claims/readService';
import { countPendingSuggestions } from '../suggestions/service';
import { countReportQueue } from './service';

const queueKindSchema = z
  .enum(['claims', 'reports', 'suggestions'])
  .meta({ id: 'ModerationQueueKind' });

export const queueSummarySchema = z.object({
  kind: queueKindSchema,
  waitingCount: z.int(),
});

const QUEUE_COUNTERS: Record<
  z.infer<typeof queueKindSchema>,
  (context: AppContext) => Promise<number>
> = {
  claims: countClaimQueue,
  reports: countReportQueue,
  suggestions: countPendingSuggestions,
};

export function listModerationQueues(
  context: AppContext,
): Promise<z.infer<typeof queueSummarySchema>[]> {
  return Promise.all(
    queueKindSchema.options.map(async kind => ({
      kind,
      waitingCount: await QUEUE_COUNTERS[kind](context),
    })),
  );
}
