import {
  isCurrencyCode,
  MAXIMUM_INTEGER_DIGIT_COUNT,
  type Money,
} from '@okolo/map-core/money';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

/** Stored in the `money_amount` domain, which returns it with exactly two decimals. */
export const amountSchema = z
  .string()
  .regex(
    new RegExp(`^\\d{1,${MAXIMUM_INTEGER_DIGIT_COUNT}}(\\.\\d{1,2})?$`),
    `must be a decimal string with at most ${MAXIMUM_INTEGER_DIGIT_COUNT} digits and 2 decimals, such as 120.50`,
  )
  .refine(amount => /[1-9]/.test(amount), 'must be above 0');

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine(isCurrencyCode, 'must be an ISO 4217 code such as EUR');

/** A request field. */
export const moneyInputSchema = z.object({
  amount: amountSchema,
  currency: currencySchema,
});

/** A response field. It still passes for a stored price after its currency is withdrawn. */
export const moneySchema = z
  .object({ amount: z.string(), currency: z.string() })
  .meta({ id: 'Money' });

export function selectMoney(
  amountColumn: string,
  currencyColumn: string,
): RawBuilder<Money> {
  return sql`json_build_object('amount', ${sql.ref(amountColumn)}::text, 'currency', ${sql.ref(currencyColumn)})`;
}
