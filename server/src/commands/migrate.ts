import { parseConfig, storageConfigSchema } from '../config';
import {
  assertDatabaseReachable,
  connectDatabase,
} from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { runCommand } from '../operatorError';

await runCommand(async () => {
  const config = parseConfig(
    storageConfigSchema.omit({ DATA_DIRECTORY: true }),
    process.env,
  );
  await assertDatabaseReachable(config.DATABASE_URL);
  const { database, pool } = connectDatabase(
    config.DATABASE_URL,
    createLogger(config.LOG_LEVEL),
  );
  const migrationNames = await migrateDatabase(database, pool).finally(() =>
    pool.end(),
  );
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The database is up to date.',
  );
});
