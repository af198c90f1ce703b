import pg from 'pg';
import { assertDatabaseReachable } from '../src/database/connection';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/okolo_dev';

/** The address of another database on the server of DEV_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const maintenanceUrl = getDatabaseUrl('postgres');
  await assertDatabaseReachable(maintenanceUrl);
  const client = new pg.Client(maintenanceUrl);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery(
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const source = templateUrl
    ? pg.escapeIdentifier(getDatabaseName(templateUrl))
    : "template0 encoding 'UTF8'";
  await runMaintenanceQuery(`create database ${name} template ${source}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
