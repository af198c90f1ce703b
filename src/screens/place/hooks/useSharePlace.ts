import { formatDisplayName } from '@okolo/map-core/names';
import type { PlaceDetail } from '@okolo/map-core/places';
import { useDisplayName } from '../../../components/place';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { usePlaceAddress } from './usePlaceAddress';

/** Shares both names, the address and the link to the place's web page. */
export function useSharePlace(place: PlaceDetail): () => void {
  const { shareText, getPublicUrl } = useSystemActions();
  const name = useDisplayName(place);
  const address = usePlaceAddress(place);
  return () =>
    shareText(
      [
        formatDisplayName(name),
        address && formatDisplayName(address),
        getPublicUrl(`/p/${place.id}`),
      ]
        .filter(Boolean)
        .join('\n'),
    );
}
