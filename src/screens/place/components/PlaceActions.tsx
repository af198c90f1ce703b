import type { PlaceDetail } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';

export function PlaceActions({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="language-outline"
        label={t('showLocal.title')}
        onPress={() => navigation.navigate('ShowLocal', { placeId: place.id })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when their labels do not fit side by side.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
