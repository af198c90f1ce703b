import {
  listPlaceContacts,
  type PlaceContactKind,
  type PlaceDetail,
} from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Touchable,
  ListRow,
  type IconName,
} from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { MINIMUM_TOUCH_SIZE } from '../../../styles';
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
              <Touchable
                label={t('names.copy', { name: text })}
                onPress={() => copyText(text)}
                style={styles.copyButton}
              >
                <Icon name="copy-outline" size={18} color="onSurfaceVariant" />
              </Touchable>
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon lines up with those at the end of the other rows.
  copyButton: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
