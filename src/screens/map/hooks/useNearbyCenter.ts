import { containsPoint, type LatLng } from '@okolo/map-core/geo';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { useMapStore } from '../mapStore';

/** True while the user's own position is on the map or the map is returning to it. */
export function useIsAroundUser(): boolean {
  const location = useCoarseLocation();
  return useMapStore(
    ({ listViewport, cameraGoal }) =>
      location !== null &&
      (cameraGoal === 'home' ||
        (listViewport !== null && containsPoint(listViewport.bbox, location))),
  );
}

/** What the nearby list measures from: the user, or else the middle of the map. */
export function useNearbyCenter(): LatLng | null {
  const location = useCoarseLocation();
  const isAroundUser = useIsAroundUser();
  return useMapStore(({ listViewport }) =>
    isAroundUser ? location : (listViewport?.center ?? null),
  );
}
