import { useQuery } from '@tanstack/react-query';
import { api, type Schema } from './httpClient';

const STALE_TIME_MS = 3_600_000;

/** Undefined while loading, and empty when the operator has imported none. */
export function useExchangeRates():
  Schema<'ExchangeRates'>['rates'] | undefined {
  return useQuery({
    queryKey: ['exchangeRates'],
    queryFn: ({ signal }) => api.get('/exchange-rates', { signal }),
    staleTime: STALE_TIME_MS,
  }).data?.rates;
}
