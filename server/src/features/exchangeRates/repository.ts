import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';

export async function replaceRates(
  database: Database,
  rows: Insertable<DB['exchangeRates']>[],
): Promise<void> {
  await sql`lock table exchange_rates in exclusive mode`.execute(database);
  await database.deleteFrom('exchangeRates').execute();
  await database.insertInto('exchangeRates').values(rows).execute();
}

export function listRates(
  database: Database,
  publishedAfter: Date,
): Promise<{ currency: string; rate: number }[]> {
  return database
    .selectFrom('exchangeRates')
    .select(['currency', 'rate'])
    .where('publishedAt', '>', publishedAfter)
    .execute();
}

/** The factor from `currency` to each other currency that occurs in `table`, which needs an index that starts with `currency`. */
export async function listConversions(
  database: Database,
  table: keyof DB,
  currency: string,
  publishedAfter: Date,
): Promise<{ currency: string; factor: number }[]> {
  const { rows } = await sql<{ currency: string; factor: number }>`
    select target.currency, target.rate / source.rate as factor
    from exchange_rates source join exchange_rates target on target.currency <> source.currency
    where source.currency = ${currency} and source.published_at > ${publishedAfter}
      and target.currency = (select min(currency) from ${sql.table(table)} where currency >= target.currency)
  `.execute(database);
  return rows;
}
