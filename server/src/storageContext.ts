import { systemClock } from './clock';
import { parseConfig, storageConfigSchema, type StorageConfig } from './config';
import type { StorageContext } from './context';
import {
  assertDatabaseReachable,
  connectDatabase,
} from './database/connection';
import { createLogger } from './logger';
import { runCommand } from './operatorError';
import { ResourceRegistry } from './resources';

export async function openStorageContext(
  config: StorageConfig,
): Promise<StorageContext> {
  await assertDatabaseReachable(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  return {
    ...connectDatabase(config.DATABASE_URL, logger),
    config,
    logger,
    clock: systemClock,
    resources: new ResourceRegistry(),
  };
}

export async function closeStorageContext(
  context: StorageContext,
): Promise<void> {
  await context.resources.disposeAll();
  await context.pool.end();
}

/** Runs a file of `src/commands` with a context configured from the environment. */
export function runStorageCommand(
  command: (context: StorageContext) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const context = await openStorageContext(
      parseConfig(storageConfigSchema, process.env),
    );
    await command(context).finally(() => closeStorageContext(context));
  });
}
