import type { LatLng } from '@okolo/map-core/geo';
import type { NamedFeature } from '@okolo/map-core/names';
import { useReverseGeocode, useSearch } from '../../../api/search';

/** The settlement at `point` with all its names, or null while it is unknown. */
export function useNearestLocality(point: LatLng | null): NamedFeature | null {
  const address = useReverseGeocode(point).data?.value;
  // An address names its settlement in one language only.
  const query = address?.kind === 'locality' ? '' : (address?.locality ?? '');
  const search = useSearch({
    query,
    center: point ?? { lat: 0, lng: 0 },
    kind: 'locality',
    limit: 1,
  });
  if (address?.kind === 'locality') {
    return address;
  }
  return (!search.isPlaceholderData && search.data?.value[0]) || null;
}
