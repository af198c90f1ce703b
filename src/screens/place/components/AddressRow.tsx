import { formatDisplayName } from '@okolo/map-core/names';
import { formatLocalAddress, type PlaceDetail } from '@okolo/map-core/places';
import { formatCoordinates } from '@okolo/map-core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common';
import { ContentRow, DisplayNameText } from '../../../components/place';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { usePlaceAddress } from '../hooks/usePlaceAddress';

/** Copies the local form of the address, which is what a taxi app or a courier needs. */
export function AddressRow({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation('place');
  const { copyText } = useSystemActions();
  const displayName = usePlaceAddress(place);
  const localAddress = formatLocalAddress(place.address, place.countryCode);
  const coordinates = formatCoordinates(place);
  const name = displayName ?? {
    primary: t('coordinates'),
    secondary: coordinates,
  };
  return (
    <ContentRow
      label={`${t('copyAddress')}: ${formatDisplayName(name)}`}
      leading={<IconTile name="location-outline" />}
      trailingIcon="copy-outline"
      onPress={() => copyText(localAddress ?? coordinates)}
    >
      <DisplayNameText name={name} />
    </ContentRow>
  );
}
