import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import { useCoarseLocation } from '../../../hooks/useUserLocation';

/** In metres from the user, or undefined without a location. */
export function useDistanceTo(target: LatLng): number | undefined {
  const location = useCoarseLocation();
  return location ? computeDistanceM(location, target) : undefined;
}
