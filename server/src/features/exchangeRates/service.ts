import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { StorageContext } from '../../context';
import type { DB } from '../../database/generated/schema';
import { runInTransaction } from '../../database/transaction';
import { createValidationError } from '../../http/apiError';
import { OperatorError } from '../../operatorError';
import { withSourceFile } from '../../osm/source';
import * as repository from './repository';
import { rateFileSchema, type ExchangeRates } from './schemas';

const MAXIMUM_AGE_DAYS = 30;
const MAXIMUM_FILE_SIZE_BYTES = 1_000_000;

type RateFile = z.infer<typeof rateFileSchema>;

export interface AmountRange {
  currency?: string;
  minimum?: string;
  maximum?: string;
}

function getOldestValidDate({ clock }: StorageContext): Date {
  return addMilliseconds(clock.now(), -MAXIMUM_AGE_DAYS * DAY_MS);
}

async function readRateFile(filePath: string): Promise<RateFile> {
  if ((await stat(filePath)).size > MAXIMUM_FILE_SIZE_BYTES) {
    throw new OperatorError(
      `The rate file exceeds ${MAXIMUM_FILE_SIZE_BYTES} bytes. Nothing was changed.`,
    );
  }
  const text = await readFile(filePath, 'utf8');
  try {
    return rateFileSchema.parse(JSON.parse(text.trim()));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(
      `Expected JSON such as {"base":"EUR","rates":{"USD":1.1}}. Nothing was changed.\n${reason}`,
    );
  }
}

/** Replaces all rates, and returns the number of currencies. */
export async function saveExchangeRates(
  appContext: StorageContext,
  { base, date, timestamp, rates }: RateFile,
): Promise<number> {
  const publishedAt = new Date(
    date ?? (timestamp ? timestamp * 1000 : appContext.clock.now()),
  );
  if (publishedAt <= getOldestValidDate(appContext)) {
    throw new OperatorError(
      `The rates of ${publishedAt.toISOString()} are more than ${MAXIMUM_AGE_DAYS} days old. Nothing was changed.`,
    );
  }
  const rows = Object.entries({ ...rates, [base]: 1 }).map(
    ([currency, rate]) => ({ currency, rate, publishedAt }),
  );
  await runInTransaction(appContext, context =>
    repository.replaceRates(context.database, rows),
  );
  return rows.length;
}

/** `source` is a file path or an HTTP(S) URL. */
export async function importExchangeRates(
  context: StorageContext,
  source: string,
): Promise<number> {
  return saveExchangeRates(
    context,
    await withSourceFile(
      source,
      context.config.DATA_DIRECTORY,
      undefined,
      readRateFile,
    ),
  );
}

export async function getExchangeRates(
  context: StorageContext,
): Promise<ExchangeRates> {
  const rows = await repository.listRates(
    context.database,
    getOldestValidDate(context),
  );
  return {
    rates: Object.fromEntries(
      rows.map(({ currency, rate }) => [currency, rate]),
    ),
  };
}

/**
 * The condition that `column` of `table` lies in the range, if it has a bound. It is exact in the
 * range's currency, converted for others, and false for a currency without a rate. The bounds are converted
 * instead of the rows, so that an index on (currency, `column`) applies.
 */
export async function createAmountCondition(
  context: StorageContext,
  table: keyof DB,
  column: string,
  { currency, minimum, maximum }: AmountRange,
): Promise<RawBuilder<SqlBool> | undefined> {
  if (!minimum && !maximum) {
    return undefined;
  }
  if (!currency) {
    throw createValidationError([
      { path: 'currency', message: 'is required with an amount filter' },
    ]);
  }
  const conversions = await repository.listConversions(
    context.database,
    table,
    currency,
    getOldestValidDate(context),
  );
  const amount = sql.ref(`${table}.${column}`);
  const conditions = [{ currency, factor: 1 }, ...conversions].map(
    target => sql`(
      ${sql.ref(`${table}.currency`)} = ${target.currency}
      and ${amount} >= ${minimum ?? 0}::numeric * ${target.factor}::numeric
      ${maximum ? sql`and ${amount} <= ${maximum}::numeric * ${target.factor}::numeric` : sql``}
    )`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}
