import type { DisplayName } from '@okolo/map-core/names';
import {
  getAddressDisplayName,
  type PlaceDetail,
} from '@okolo/map-core/places';
import { useTranslation } from 'react-i18next';
import { useNameLanguage } from '../../../config/settings';

/** The address in the name language and in its local form. The nearest street reads "Near …". */
export function usePlaceAddress({
  address,
  countryCode,
}: PlaceDetail): DisplayName | null {
  const { t } = useTranslation('place');
  const name = getAddressDisplayName(address, countryCode, useNameLanguage());
  return name && address.isApproximate
    ? { ...name, primary: t('near', { address: name.primary }) }
    : name;
}
