import {
  estimateAmount,
  formatMoneyRange,
  type Money,
} from '@okolo/map-core/money';
import { useExchangeRates } from '../../api/exchangeRates';
import { useCurrencyCode, useLanguage } from '../../config/settings';

/** Formats a foreign price, or the ends of a range, as `≈ $133` in the user's currency. Null when there is no estimate. */
export function useFormatEstimate(): (...prices: Money[]) => string | null {
  const rates = useExchangeRates() ?? {};
  const currency = useCurrencyCode();
  const language = useLanguage();
  return (...prices) => {
    const estimates = prices.flatMap(
      price => estimateAmount(price, currency, rates) ?? [],
    );
    return estimates.length > 0
      ? `≈\u00a0${formatMoneyRange(estimates, language)}`
      : null;
  };
}
