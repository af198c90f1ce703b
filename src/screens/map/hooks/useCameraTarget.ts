import { useMemo } from 'react';
import { useCountries } from '../../../api/countries';
import type { CameraTarget } from '../../../components/map';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { getCountryTarget, getLocationTarget } from '../countryRules';
import { useMapStore } from '../mapStore';
import { useCountry } from './useCountry';

/** Where the camera should be, or null while it is up to the user. */
export function useCameraTarget(): CameraTarget | null {
  const goal = useMapStore(state => state.cameraGoal);
  const location = useCoarseLocation();
  const { data: countries } = useCountries();
  const country = useCountry();

  const homeTarget = useMemo(
    () =>
      location
        ? getLocationTarget(location, countries)
        : country && getCountryTarget(country),
    [location, country, countries],
  );
  if (goal === 'home') {
    return homeTarget ?? null;
  }
  return goal === 'free' ? null : goal;
}
