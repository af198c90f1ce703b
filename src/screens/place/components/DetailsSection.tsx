import {
  listPlaceContacts,
  type PlaceContactKind,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ListRow, type IconName } from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { AddressRow } from './AddressRow';
import { HoursRow } from './HoursRow';

const CONTACT_ICONS: Record<PlaceContactKind, IconName> = {
  phone: 'call-outline',
  website: 'globe-outline',
  email: 'mail-outline',
  wikipedia: 'book-outline',
  instagram: 'logo-instagram',
  facebook: 'logo-facebook',
  telegram: 'paper-plane-outline',
  whatsapp: 'logo-whatsapp',
  vk: 'logo-vk',
};

/** Hours, address and contacts. */
export function DetailsSection({
  place,
}: {
  place: PlaceDetail;
}): ReactElement {
  const { t } = useTranslation('place');
  const { openUrl, copyText } = useSystemActions();
  return (
    <View>
      {!place.isRetired && <HoursRow place={place} />}
      <AddressRow place={place} />
      {listPlaceContacts(place).map(({ kind, text, url }) => (
        <ListRow
          key={kind + text}
          icon={CONTACT_ICONS[kind]}
          title={t(`contacts.${kind}`)}
          subtitle={text}
          onPress={() => openUrl(url)}
          trailing={
            (kind === 'phone' || kind === 'email') && (
              <IconButton
                icon="copy-outline"
                color="onSurfaceVariant"
                label={t('names.copy', { name: text })}
                onPress={() => copyText(text)}
              />
            )
          }
        />
      ))}
    </View>
  );
}
