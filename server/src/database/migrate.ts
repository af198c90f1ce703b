import {
  Logger as JobLogger,
  runMigrations as migrateJobQueue,
} from 'graphile-worker';
import { FileMigrationProvider, Migrator, sql } from 'kysely';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';
import { OperatorError } from '../operatorError';
import { getBuildPath } from '../paths';
import type { Database } from './connection';

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({
      fs,
      path,
      migrationFolder: getBuildPath('migrations'),
    }),
  });
}

async function enablePostgis(database: Database): Promise<void> {
  try {
    await sql`create extension if not exists postgis`.execute(database);
  } catch (error) {
    throw new OperatorError(
      `Cannot enable PostGIS: ${(error as Error).message}.\n` +
        'Install PostGIS 3 on the database server, and run "CREATE EXTENSION postgis" in this database as a superuser.',
    );
  }
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(
  database: Database,
  pool: Pool,
): Promise<string[]> {
  await enablePostgis(database);
  await migrateJobQueue({
    pgPool: pool,
    logger: new JobLogger(() => () => {}),
  });
  const { error, results = [] } =
    await createMigrator(database).migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}

export async function assertDatabaseMigrated(
  database: Database,
): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations
    .filter(migration => !migration.executedAt)
    .map(migration => migration.name);
  if (pendingNames.length > 0) {
    throw new OperatorError(
      `Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`,
    );
  }
}
