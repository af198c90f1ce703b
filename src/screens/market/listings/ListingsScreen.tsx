import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, PagedList } from '../../../components/common';
import { BrowseScreen } from '../../located';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { useExploreCenter } from '../../explore/exploreArea';
import { LISTING_LAYER_IDS } from '../appearance';
import { ButtonRow } from '../components/ButtonRow';
import { updateFilter, useFilter } from '../filterStore';
import { ListingCard } from './components/ListingCard';
import { ListingFilters } from './components/ListingFilters';
import { useListingList } from './useListingList';

const LAYOUTS = {
  home: { columnCount: 1, aspectRatio: 16 / 9 },
  item: { columnCount: 2, aspectRatio: 1 },
};
const CELL_PADDING = 6;

export function ListingsScreen({
  route,
}: ScreenProps<'Listings'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const listProps = useListingList(kind, useExploreCenter());
  const searchText = useFilter(kind).query ?? '';
  const { columnCount, aspectRatio } = LAYOUTS[kind];
  return (
    <BrowseScreen
      title={t(`${kind}.title`)}
      layerId={LISTING_LAYER_IDS[kind]}
      searchPlaceholder={t(`${kind}.search`)}
      searchText={searchText}
      onSearchTextChange={query => updateFilter(kind, { query })}
      filters={<ListingFilters kind={kind} />}
      footer={
        <ButtonRow>
          <Button
            label={t('own.short')}
            variant="secondary"
            onPress={() => navigation.navigate('OwnListings')}
          />
          <Button
            label={t(`${kind}.create`)}
            icon="add"
            onPress={() => navigation.navigate('NewListing', { kind })}
          />
        </ButtonRow>
      }
    >
      <View style={styles.grid}>
        <PagedList
          {...listProps}
          key={kind}
          isFullWidth
          numColumns={columnCount}
          getKey={listing => listing.id}
          renderItem={listing => (
            <ListingCard
              listing={listing}
              aspectRatio={aspectRatio}
              style={styles.cell}
            />
          )}
        />
      </View>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING, paddingBottom: spacing.md },
});
