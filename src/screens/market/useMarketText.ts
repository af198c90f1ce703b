import { formatMoneyRange } from '@okolo/map-core/money';
import { useTranslation } from 'react-i18next';
import type { ListingSummary } from '../../api/listings';
import type { VacancySummary } from '../../api/vacancies';
import { useFormatEstimate, useFormatMoney } from '../../components/money';
import { useLanguage } from '../../config/settings';

interface AmountRange {
  minimum?: string | null;
  maximum?: string | null;
  currency: string;
}

interface MarketText {
  /** "€650 / month" */
  formatPrice(listing: ListingSummary): string;
  /** "€500–700", "from €500" or "up to €700". Null without bounds. */
  formatRange(range: AmountRange): string | null;
  formatSalary(vacancy: VacancySummary): string;
  formatSalaryEstimate(vacancy: VacancySummary): string | null;
  listHomeFacts(listing: ListingSummary): (string | false)[];
}

export function useMarketText(): MarketText {
  const { t } = useTranslation('market');
  const language = useLanguage();
  const formatMoney = useFormatMoney();
  const formatEstimate = useFormatEstimate();

  function formatRange({
    minimum,
    maximum,
    currency,
  }: AmountRange): string | null {
    const formatAmount = (amount: string): string =>
      formatMoney({ amount, currency });
    if (minimum && maximum) {
      return formatMoneyRange(
        [minimum, maximum].map(amount => ({ amount, currency })),
        language,
      );
    }
    if (minimum) {
      return t('range.from', { amount: formatAmount(minimum) });
    }
    return maximum ? t('range.upTo', { amount: formatAmount(maximum) }) : null;
  }

  return {
    formatRange,
    formatPrice({ price, rentPeriod }) {
      const amount = formatMoney(price);
      return rentPeriod ? t(`per.${rentPeriod}`, { amount }) : amount;
    },
    formatSalary({ salary }) {
      const amount = formatRange(salary);
      return amount
        ? t(`per.${salary.period}`, { amount })
        : t('vacancy.noSalary');
    },
    formatSalaryEstimate: ({ salary: { minimum, maximum, currency } }) =>
      formatEstimate(
        ...[minimum, maximum].flatMap(amount =>
          amount ? { amount, currency } : [],
        ),
      ),
    listHomeFacts: ({ roomCount, areaM2 }) => [
      roomCount !== null && t('listing.roomCount', { count: roomCount }),
      areaM2 !== null && t('listing.area', { value: areaM2 }),
    ],
  };
}
