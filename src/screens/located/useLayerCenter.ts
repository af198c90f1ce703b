import type { LatLng } from '@okolo/map-core/geo';
import { useExploreCenter } from '../explore/exploreArea';
import { useNearbyCenter } from '../map/hooks/useNearbyCenter';

/** What the list in a layer's sheet measures from, also before the map has reported a viewport. */
export function useLayerCenter(): LatLng {
  const exploreCenter = useExploreCenter();
  return useNearbyCenter() ?? exploreCenter;
}
