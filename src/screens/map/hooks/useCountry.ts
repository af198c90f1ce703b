import { useCallback } from 'react';
import { useCountries, type Country } from '../../../api/countries';
import { useGetDisplayName } from '../../../components/place';
import { usePlatform } from '../../../platform';
import { resolveCountry } from '../countryRules';
import { useMapPreferenceStore } from '../mapStore';

/** The country that the map shows without a location. Undefined until the countries have loaded. */
export function useCountry(): Country | undefined {
  const { data: countries = [] } = useCountries();
  const chosenCode = useMapPreferenceStore(
    preferences => preferences.countryCode,
  );
  return resolveCountry(
    countries,
    chosenCode,
    usePlatform().deviceInfo.countryCode,
  );
}

export function useGetCountryName(): (country: Country) => string {
  const getDisplayName = useGetDisplayName();
  return useCallback(
    country => getDisplayName(country).primary,
    [getDisplayName],
  );
}
