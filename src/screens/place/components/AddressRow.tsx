import { formatDisplayName } from '@okolo/map-core/names';
import type { PlaceDetail } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common';
import { ContentRow, DisplayNameText } from '../../../components/place';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { usePlaceAddress } from '../hooks/usePlaceAddress';

const COORDINATE_DECIMAL_COUNT = 5;

/** Copies the local form of the address, which is what a taxi app or a courier needs. */
export function AddressRow({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation('place');
  const { copyText } = useSystemActions();
  const { displayName, localAddress } = usePlaceAddress(place);
  const coordinates = [place.lat, place.lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
  const name = displayName ?? { primary: t('coordinates'), secondary: coordinates };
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
