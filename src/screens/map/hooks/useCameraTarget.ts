import { useMemo } from 'react';
import type { CameraTarget } from '../../../components/map';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { getCountryTarget } from '../countryRules';
import { useMapStore } from '../mapStore';
import { useCountry } from './useCountry';

const HOME_ZOOM = 15.8;

/** Where the camera should be, or null while it is up to the user. */
export function useCameraTarget(): CameraTarget | null {
  const goal = useMapStore(state => state.cameraGoal);
  const location = useCoarseLocation();
  const country = useCountry();

  const homeTarget = useMemo(
    () =>
      location
        ? { center: location, zoom: HOME_ZOOM }
        : country && getCountryTarget(country),
    [location, country],
  );
  if (goal === 'home') {
    return homeTarget ?? null;
  }
  return goal === 'free' ? null : goal;
}
