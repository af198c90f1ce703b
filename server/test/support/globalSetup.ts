import { randomUUID } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/databaseAdministration';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function setup(project: TestProject) {
  const templateUrl = getDatabaseUrl(
    `okolo_template_${randomUUID().slice(0, 8)}`,
  );
  await createDatabase(templateUrl);
  const { database, pool } = connectDatabase(
    templateUrl,
    createLogger('silent'),
  );
  await migrateDatabase(database, pool).finally(() => pool.end());
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
