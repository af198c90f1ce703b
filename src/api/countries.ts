import type { Bbox } from '@okolo/map-core/geo';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useNameLanguage } from '../config/settings';
import { api, type Schema } from './httpClient';

/** The list changes only when the operator imports a region. */
const STALE_TIME_MS = 10 * 60 * 1000;

export interface Country extends Omit<Schema<'Country'>, 'bbox' | 'regions'> {
  bbox: Bbox;
  /** The imported areas, the largest first. */
  regions: { center: Schema<'Country'>['center']; bbox: Bbox }[];
}

export function useCountries(): UseQueryResult<Country[]> {
  const language = useNameLanguage();
  return useQuery({
    queryKey: ['countries', language],
    staleTime: STALE_TIME_MS,
    placeholderData: previous => previous,
    async queryFn({ signal }) {
      const { items } = await api.get('/countries', {
        query: { language },
        signal,
      });
      // OpenAPI types a bbox as an array of any length.
      return items as Country[];
    },
  });
}
