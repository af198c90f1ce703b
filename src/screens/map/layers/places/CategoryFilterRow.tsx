import {
  CATEGORY_GROUPS,
  listCategoriesInGroup,
} from '@okolo/map-core/categories';
import type { PlaceFilter } from '@okolo/map-core/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  SectionHeader,
  Sheet,
} from '../../../../components/common';
import { useCategoryLabels } from '../../../../components/place';
import { spacing } from '../../../../styles';
import { useMapStore } from '../../mapStore';
import { FilterChip } from './FilterChip';

const COMMON_FILTERS: PlaceFilter[] = [
  'cafe',
  'restaurant',
  'pharmacy',
  'supermarket',
  'fuel',
  'hotel',
  'sights',
  'beach',
  'viewpoint',
  'atm',
];

function AllFiltersSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('map');
  const { getGroupLabel } = useCategoryLabels();
  const sections = [
    { title: null, filters: [...CATEGORY_GROUPS] },
    ...CATEGORY_GROUPS.map(group => ({
      title: getGroupLabel(group),
      filters: listCategoriesInGroup(group),
    })),
  ];
  return (
    <Sheet isVisible title={t('filters.title')} onClose={onClose}>
      {sections.map(({ title, filters }) => (
        <View key={title}>
          {title && <SectionHeader title={title} />}
          <View style={styles.chips}>
            {filters.map(filter => (
              <FilterChip key={filter} filter={filter} onPress={onClose} />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

export function CategoryFilterRow(): ReactElement {
  const { t } = useTranslation('map');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const placeFilter = useMapStore(state => state.placeFilter);
  // The current filter comes first, and the new key scrolls the row back to it.
  const filters = placeFilter
    ? [placeFilter, ...COMMON_FILTERS.filter(filter => filter !== placeFilter)]
    : COMMON_FILTERS;
  return (
    <>
      <ChipRow key={placeFilter}>
        {filters.map(filter => (
          <FilterChip key={filter} filter={filter} />
        ))}
        <Chip
          label={t('filters.title')}
          icon="grid-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && <AllFiltersSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
