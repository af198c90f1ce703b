import { isCategory } from '@okolo/map-core/categories';
import type { PlaceFilter } from '@okolo/map-core/places';
import { CATEGORY_GROUP_MARKERS } from '@okolo/map-core/style';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/common';
import { getCategoryMarker, MarkerIcon } from '../../../../components/map';
import { useCategoryLabels } from '../../../../components/place';
import { useMapStore } from '../../mapStore';

const ICON_SIZE = 24;

/** Applies `filter`, or removes it when it is the current one. */
export function FilterChip({
  filter,
  onPress,
}: {
  filter: PlaceFilter;
  onPress?(): void;
}): ReactElement {
  const { getCategoryLabel, getGroupLabel } = useCategoryLabels();
  const isSelected = useMapStore(state => state.placeFilter === filter);
  const marker = isCategory(filter)
    ? getCategoryMarker(filter)
    : CATEGORY_GROUP_MARKERS[filter];
  return (
    <Chip
      label={
        isCategory(filter) ? getCategoryLabel(filter) : getGroupLabel(filter)
      }
      leading={
        <View style={styles.icon}>
          <MarkerIcon {...marker} size={ICON_SIZE} />
        </View>
      }
      trailingIcon={isSelected ? 'close' : undefined}
      isSelected={isSelected}
      onPress={() => {
        useMapStore.setState({ placeFilter: isSelected ? undefined : filter });
        onPress?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Makes the disc concentric with the chip's rounded end.
  icon: { marginLeft: -9 },
});
