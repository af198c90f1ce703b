import type { Money } from './formatMoney';

const SIGNIFICANT_DIGIT_COUNT = 3;

/**
 * A rounded equivalent of `money` in `currency`, for display only. `rates` are units per one common
 * base. Null for the same currency, without a rate, and for a result below 0.01.
 */
export function estimateAmount(
  money: Money,
  currency: string,
  rates: Partial<Record<string, number>>,
): Money | null {
  const sourceRate = rates[money.currency];
  const targetRate = rates[currency];
  if (currency === money.currency || !sourceRate || !targetRate) {
    return null;
  }
  const value = (Number(money.amount) * targetRate) / sourceRate;
  const roundedValue =
    value < 10
      ? value
      : Math.round(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return value < 0.01 ? null : { amount: roundedValue.toFixed(2), currency };
}
