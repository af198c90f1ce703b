import pg from 'pg';
import { OperatorError } from '../src/operatorError';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
} from './databaseAdministration';

/**
 * Marks an empty database as a dev database by creating the `dev` schema. A database that
 * has tables and no mark holds real data, and is refused before anything is written.
 */
async function claimDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string }>(`
      select schemaname || '.' || relname as name from pg_stat_user_tables where relname <> 'spatial_ref_sys'
    `);
    if (
      rows.length > 0 &&
      !rows.some(table => table.name === 'dev.seed_steps')
    ) {
      throw new OperatorError(
        `Database ${client.database} holds data that the dev seed did not create, and was left unchanged.\n` +
          'Set DATABASE_URL to a new database name; the dev server creates it.',
      );
    }
    await client.query(
      'create schema if not exists dev; create table if not exists dev.seed_steps (name text primary key)',
    );
  } finally {
    await client.end();
  }
}

export async function prepareDevDatabase(
  databaseUrl: string,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    await claimDatabase(databaseUrl);
    if (!shouldReset) {
      return;
    }
    await dropDatabase(databaseUrl);
  }
  await createDatabase(databaseUrl);
  await claimDatabase(databaseUrl);
}
