import type { LatLng } from '@okolo/map-core/geo';
import { useState } from 'react';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { useMapStore } from '../../map/mapStore';

/** Only reached when neither the map nor the user has a position. */
const WORLD_CENTER = { lat: 30, lng: 20 };

/** Fixed when the screen opens, so that results do not reorder while the user moves. */
export function useSearchCenter(
  requestedCenter: LatLng | undefined,
  preference: 'viewport' | 'user',
): LatLng {
  const userLocation = useCoarseLocation();
  const [center] = useState(() => {
    const viewportCenter = useMapStore.getState().viewport?.center;
    const preferredCenter =
      preference === 'user' ? userLocation : viewportCenter;
    return (
      requestedCenter ??
      preferredCenter ??
      userLocation ??
      viewportCenter ??
      WORLD_CENTER
    );
  });
  return center;
}
