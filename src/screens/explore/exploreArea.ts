import type { LatLng } from '@okolo/map-core/geo';
import { create } from 'zustand';
import { useCoarseLocation } from '../../hooks/useUserLocation';
import { userStorage } from '../../storage/persistedStore';
import { useMapStore } from '../map/mapStore';
import type { PickedLocation } from '../search/useLocationPicker';

const WORLD_CENTER: LatLng = { lat: 0, lng: 0 };

export const useExploreAreaStore = create<{
  pickedLocation: PickedLocation | null;
}>(() => ({ pickedLocation: null }));

// The next user must not see this user's location.
userStorage.onReload(() =>
  useExploreAreaStore.setState({ pickedLocation: null }),
);

/** Where the Explore lists measure from: the location that the user picked, their own, or the middle of the map. */
export function useExploreCenter(): LatLng {
  const pickedLocation = useExploreAreaStore(state => state.pickedLocation);
  const ownLocation = useCoarseLocation();
  const center = pickedLocation ?? ownLocation;
  const mapCenter = useMapStore(state =>
    center ? null : state.viewport?.center,
  );
  return center ?? mapCenter ?? WORLD_CENTER;
}
