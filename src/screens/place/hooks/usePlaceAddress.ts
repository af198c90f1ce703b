import type { DisplayName } from '@okolo/map-core/names';
import { formatLocalAddress, getAddressDisplayName, type PlaceAddress, type PlaceDetail } from '@okolo/map-core/places';
import { useTranslation } from 'react-i18next';
import { useReverseGeocode } from '../../../api/search';
import { useNameLanguage } from '../../../config/settings';

interface ResolvedAddress {
  address: PlaceAddress;
  displayName: DisplayName | null;
  localAddress: string | null;
}

/** The place's address. Many places have none mapped, and then the nearest street stands in. */
export function usePlaceAddress(place: PlaceDetail): ResolvedAddress {
  const { t } = useTranslation('place');
  const nameLanguage = useNameLanguage();
  const { data } = useReverseGeocode(place.address.street ? null : { lat: place.lat, lng: place.lng });
  const nearest = !place.address.street && data?.value;
  const isApproximate = nearest && (nearest.kind === 'street' || nearest.kind === 'address');
  const address = isApproximate ? { ...place.address, houseNumber: null, street: nearest } : place.address;
  const displayName = getAddressDisplayName(address, place.countryCode, nameLanguage);
  return {
    address,
    displayName: displayName && isApproximate ? { ...displayName, primary: t('near', { address: displayName.primary }) } : displayName,
    localAddress: formatLocalAddress(address, place.countryCode),
  };
}
