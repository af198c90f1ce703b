import type { SavedPlace } from '@okolo/map-core/places';
import type { SearchResult } from '@okolo/map-core/search';
import type { DisplayName } from '@okolo/map-core/names';
import { useSavedPlaceName } from '../../../components/place';
import { useShowOnMap } from '../../map/useShowOnMap';
import { useResultName } from './useResultName';

interface ShowActions {
  showResult(result: SearchResult): void;
  showSavedPlace(savedPlace: SavedPlace): void;
}

/** Closes the search and shows a result on the Map tab. */
export function useShowResult(): ShowActions {
  const showOnMap = useShowOnMap();
  const getResultName = useResultName();
  const getSavedPlaceName = useSavedPlaceName();

  function showLocation(
    { lat, lng, placeId }: SavedPlace | SearchResult,
    name: DisplayName | null,
  ): void {
    const location = { lat, lng };
    showOnMap(
      placeId
        ? { kind: 'place', placeId, location }
        : {
            kind: 'point',
            location,
            title: name?.primary,
            subtitle: name?.secondary,
          },
    );
  }

  return {
    showResult(result) {
      if (result.bbox) {
        showOnMap({ kind: 'area', bbox: result.bbox });
      } else {
        showLocation(
          result,
          result.kind === 'point' ? null : getResultName(result),
        );
      }
    },
    showSavedPlace: savedPlace =>
      showLocation(savedPlace, getSavedPlaceName(savedPlace)),
  };
}
