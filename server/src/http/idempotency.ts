import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../clock';
import type { AppContext } from '../context';
import { runInTransaction } from '../database/transaction';
import type { Job } from '../jobs';

const KEY_RETENTION_MS = 30 * DAY_MS;

export const idempotencyHeaderSchema = z.object({
  'idempotency-key': z.string().min(8).max(100).optional(),
});

interface IdempotencyKey {
  userId: string;
  /** Request path, so that a key reused for another resource does not return this response. */
  path: string;
  key: string;
}

/**
 * Runs `operation` at most once per key, and returns the stored result to a repeated request.
 * The key and the operation's writes commit together. A concurrent repeat blocks on the insert.
 */
export function runIdempotently(
  appContext: AppContext,
  idempotencyKey: IdempotencyKey,
  operation: (context: AppContext) => Promise<unknown>,
): Promise<unknown> {
  return runInTransaction(appContext, async context => {
    const { database, clock } = context;
    const insertedRow = await database
      .insertInto('idempotencyKeys')
      .values({ ...idempotencyKey, createdAt: clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!insertedRow) {
      const { response } = await database
        .selectFrom('idempotencyKeys')
        .select('response')
        .where(expression => expression.and(idempotencyKey))
        .executeTakeFirstOrThrow();
      return response;
    }
    const result = await operation(context);
    await database
      .updateTable('idempotencyKeys')
      .set({ response: JSON.stringify(result ?? null) })
      .where(expression => expression.and(idempotencyKey))
      .execute();
    return result;
  });
}

export const deleteExpiredIdempotencyKeysJob: Job = {
  name: 'deleteExpiredIdempotencyKeys',
  schedule: '20 3 * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', addMilliseconds(clock.now(), -KEY_RETENTION_MS))
      .execute();
  },
};
