import type { DisplayName } from '@okolo/map-core/names';
import type { PlaceSummary } from '@okolo/map-core/places';
import { getCategoryMarker, type MapPin } from '../../../../components/map';

export interface PlacePin extends MapPin {
  place: PlaceSummary;
}

export function createPlacePin(
  place: PlaceSummary,
  { primary, secondary }: DisplayName,
): PlacePin {
  return {
    id: place.id,
    location: { lat: place.lat, lng: place.lng },
    ...getCategoryMarker(place.category),
    title: primary,
    subtitle: secondary,
    priority: place.importance,
    place,
  };
}
