import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListRow, SectionHeader } from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';

export function CreditsSection(): ReactElement {
  const { t } = useTranslation('profile');
  const { openUrl } = useSystemActions();
  return (
    <View>
      <SectionHeader title={t('credits.title')} />
      <ListRow
        icon="map-outline"
        title="OpenStreetMap"
        subtitle={t('credits.openStreetMap')}
        trailingIcon="open-outline"
        onPress={() => openUrl('https://www.openstreetmap.org/copyright')}
      />
      <ListRow
        icon="earth-outline"
        title="GeoNames"
        subtitle={t('credits.geoNames')}
        trailingIcon="open-outline"
        hasDivider={false}
        onPress={() => openUrl('https://www.geonames.org')}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('credits.others')}
      </AppText>
    </View>
  );
}
