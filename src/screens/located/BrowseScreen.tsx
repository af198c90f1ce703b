import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaChip } from '../explore/components/AreaChip';
import { useExploreCenter } from '../explore/exploreArea';
import type { MapLayerId } from '../map/layers/types';
import { useShowOnMap } from '../map/useShowOnMap';
import { spacing } from '../../styles';
import { ChipRow, IconButton, SearchField } from '../../components/common';
import { Screen } from '../../components/layout';

const MAXIMUM_SEARCH_LENGTH = 100;

interface BrowseScreenProps {
  title: string;
  layerId: MapLayerId;
  searchPlaceholder: string;
  searchText: string;
  onSearchTextChange(text: string): void;
  /** Chips, after the area chip. */
  filters: ReactNode;
  footer?: ReactNode;
  /** A PagedList that measures from `useExploreCenter()`. */
  children: ReactNode;
}

/** The list screen of a map layer: search, filters and a way to the same items on the map. */
export function BrowseScreen({
  title,
  layerId,
  searchPlaceholder,
  searchText,
  onSearchTextChange,
  filters,
  footer,
  children,
}: BrowseScreenProps): ReactElement {
  const { t } = useTranslation('market');
  const location = useExploreCenter();
  const showOnMap = useShowOnMap();
  return (
    <Screen
      title={title}
      footer={footer}
      actions={
        <IconButton
          icon="map-outline"
          label={t('showOnMap')}
          onPress={() => showOnMap({ kind: 'layer', layerId, location })}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={searchPlaceholder}
          maxLength={MAXIMUM_SEARCH_LENGTH}
          style={styles.search}
        />
        <ChipRow>
          <View style={styles.area}>
            <AreaChip />
          </View>
          {filters}
        </ChipRow>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  search: { marginHorizontal: spacing.lg },
  // Cancels the margin that the chip has in the Explore header.
  area: { marginRight: -spacing.sm },
});
