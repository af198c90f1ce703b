import { z } from 'zod';
import type { AppContext } from '../../context';
import { countReportQueue } from './service';

const queueKindSchema = z.enum(['reports']).meta({ id: 'ModerationQueueKind' });

export const queueSummarySchema = z.object({
  kind: queueKindSchema,
  waitingCount: z.int(),
});

const QUEUE_COUNTERS: Record<
  z.infer<typeof queueKindSchema>,
  (context: AppContext) => Promise<number>
> = {
  reports: countReportQueue,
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
