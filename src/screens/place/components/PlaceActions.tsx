import type { PlaceDetail } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { useDisplayName } from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { RouteButton } from '../../route/components/RouteButton';

export function PlaceActions({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  const displayName = useDisplayName(place);
  return (
    <View style={styles.actions}>
      <RouteButton
        destination={{ lat: place.lat, lng: place.lng, displayName }}
        style={styles.action}
      />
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
