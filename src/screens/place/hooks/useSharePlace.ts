import { formatDisplayName } from '@okolo/map-core/names';
import { getAddressDisplayName, type PlaceDetail } from '@okolo/map-core/places';
import { useDisplayName, useNameLanguage } from '../../../components/place';
import { useSystemActions } from '../../../hooks/useSystemActions';

/** Shares both names, the address and the link to the place's web page. */
export function useSharePlace(place: PlaceDetail): () => void {
  const { shareText, getPublicUrl } = useSystemActions();
  const name = useDisplayName(place);
  const address = getAddressDisplayName(place.address, place.countryCode, useNameLanguage());
  return () => shareText([formatDisplayName(name), address && formatDisplayName(address), getPublicUrl(`/p/${place.id}`)].filter(Boolean).join('\n'));
}
