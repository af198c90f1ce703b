import type { StorageContext } from '../context';
import type { Database } from './connection';

type CommitCallback = () => unknown;

const commitCallbacks = new WeakMap<Database, CommitCallback[]>();

/** Runs `operation` with a context whose `database` is a transaction. A nested call joins the outer transaction. */
export async function runInTransaction<Context extends StorageContext, Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) {
    return operation(context);
  }
  const callbacks: CommitCallback[] = [];
  const result = await context.database.transaction().execute(database => {
    commitCallbacks.set(database, callbacks);
    return operation({ ...context, database });
  });
  for (const callback of callbacks) {
    await runAfterCommit(context, callback);
  }
  return result;
}

/**
 * Defers an effect outside the database, such as a socket event or a file deletion, until the
 * current transaction commits. Its failure is logged, because the write has already succeeded.
 */
export async function runAfterCommit(
  context: StorageContext,
  callback: CommitCallback,
): Promise<void> {
  const callbacks = commitCallbacks.get(context.database);
  if (callbacks) {
    callbacks.push(callback);
    return;
  }
  try {
    await callback();
  } catch (err) {
    context.logger.error({ err }, 'commit callback failed');
  }
}
