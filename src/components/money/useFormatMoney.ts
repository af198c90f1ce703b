import { formatMoney, type Money } from '@okolo/map-core/money';
import { useCallback } from 'react';
import { useLanguage } from '../../config/settings';

export function useFormatMoney(): (money: Money) => string {
  const language = useLanguage();
  return useCallback(money => formatMoney(money, language), [language]);
}
