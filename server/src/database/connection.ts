import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { OperatorError } from '../operatorError';
import type { DB } from './generated/schema';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;

// Calendar dates stay strings so that no time zone shifts them. All bigint values are below 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): { database: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than the PostGIS queries whose cost estimates trigger it.
    options: '-c jit=off',
  });
  // Without these listeners a PostgreSQL restart would terminate the process.
  const logConnectionError = (err: Error): void =>
    logger.warn({ err }, 'database connection closed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}

export async function assertDatabaseReachable(
  databaseUrl: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${message || code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  }
  await client.end();
}
