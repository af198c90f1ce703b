import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common';
import { useGetDisplayName } from '../../../components/place';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { useLocationPicker } from '../../search/useLocationPicker';
import { useExploreAreaStore } from '../exploreArea';

/** Shows and changes the area of all Explore lists. */
export function AreaChip(): ReactElement {
  const { t } = useTranslation('explore');
  const pickLocation = useLocationPicker();
  const getDisplayName = useGetDisplayName();
  const pickedLocation = useExploreAreaStore(state => state.pickedLocation);
  const defaultLabel = t(useCoarseLocation() ? 'nearMe' : 'mapArea');

  async function changeArea(): Promise<void> {
    const location = await pickLocation({ title: t('chooseArea') });
    if (location) {
      useExploreAreaStore.setState({
        pickedLocation: location.source === 'myLocation' ? null : location,
      });
    }
  }

  return (
    <View style={styles.chip}>
      <Chip
        icon="location-outline"
        label={
          pickedLocation ? getDisplayName(pickedLocation).primary : defaultLabel
        }
        onPress={changeArea}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 190, marginRight: 8 } });
