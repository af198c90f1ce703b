import { useShallow } from 'zustand/react/shallow';
import { useCountries } from '../../../api/countries';
import { findMissingData, type MissingData } from '../countryRules';
import { useMapStore } from '../mapStore';
import { useCountry } from './useCountry';

export function useMissingData(): MissingData | null {
  const { data: countries } = useCountries();
  const country = useCountry();
  return useMapStore(
    useShallow(({ viewport }) =>
      countries && viewport
        ? findMissingData(countries, country, viewport)
        : null,
    ),
  );
}
