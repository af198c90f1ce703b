import type { SavedPlace, SavedPlaceKind } from '@okolo/map-core/places';
import type { MarkerSymbol } from '@okolo/map-core/style';
import { useMemo } from 'react';
import { useSavedPlaces } from '../../../../api/savedPlaces';
import { getCategoryMarker, type MapPin } from '../../../../components/map';
import { useSavedPlaceName } from '../../../../components/place';

export interface SavedPin extends MapPin {
  savedPlace: SavedPlace;
}

const MARKERS: Record<SavedPlaceKind, MarkerSymbol> = {
  home: { icon: 'ionicons/home', color: 'coral' },
  work: { icon: 'ionicons/briefcase', color: 'navy' },
  favorite: { icon: 'ionicons/bookmark', color: 'amber' },
};

export function useSavedPins(): SavedPin[] {
  const { data: savedPlaces } = useSavedPlaces();
  const getName = useSavedPlaceName();
  return useMemo(
    () =>
      savedPlaces?.map(savedPlace => {
        const { id, kind, category, lat, lng } = savedPlace;
        const { primary, secondary } = getName(savedPlace);
        return {
          id,
          location: { lat, lng },
          ...(kind === 'favorite' && category
            ? getCategoryMarker(category)
            : MARKERS[kind]),
          title: primary,
          subtitle: secondary,
          priority: kind === 'favorite' ? 0 : 1,
          savedPlace,
        };
      }) ?? [],
    [savedPlaces, getName],
  );
}
