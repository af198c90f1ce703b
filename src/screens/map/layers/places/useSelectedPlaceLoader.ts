import { useEffect } from 'react';
import { usePlace } from '../../../../api/places';
import { useGetDisplayName } from '../../../../components/place';
import { useMapStore } from '../../mapStore';
import { createPlacePin } from './placePin';

/** Turns a selection that has only a place id into a pin, or into a plain point when the place fails to load. */
export function useSelectedPlaceLoader(): void {
  const request = useMapStore(({ selection }) =>
    selection?.kind === 'place' ? selection : null,
  );
  const { data, isError } = usePlace(request?.placeId ?? null);
  const getDisplayName = useGetDisplayName();

  useEffect(() => {
    if (request && data) {
      const pin = createPlacePin(data.value, getDisplayName(data.value));
      useMapStore.setState({
        selection: { kind: 'pin', pin, siblings: [pin] },
      });
    } else if (request && isError) {
      useMapStore.setState({
        selection: { kind: 'point', location: request.location },
      });
    }
  }, [request, data, isError, getDisplayName]);
}
