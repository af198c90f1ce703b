import type { SavedPlace, SavedPlaceKind } from '@okolo/map-core/places';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedPlaceActions, useSavedPlaces } from '../../api/savedPlaces';
import {
  Button,
  EmptyState,
  ListRow,
  QueryView,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { spacing } from '../../styles';
import { useLocationPicker } from '../search/useLocationPicker';
import { SavedPlaceMenu } from './components/SavedPlaceMenu';
import { SAVED_PLACE_ICONS, SavedPlaceRow } from './components/SavedPlaceRow';

const FIXED_KINDS = ['home', 'work'] as const;

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation('place');
  const query = useSavedPlaces();
  const { savePlace } = useSavedPlaceActions();
  const pickLocation = useLocationPicker();
  const [menu, setMenu] = useState<{
    savedPlace: SavedPlace;
    isVisible: boolean;
  } | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function pickAndSave(kind: SavedPlaceKind): Promise<void> {
    const location = await pickLocation({
      title: t(kind === 'favorite' ? 'saved.addFavorite' : `saved.${kind}`),
      allowsMyLocation: true,
    });
    if (location) {
      savePlace(kind, location);
    }
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderRow(savedPlace: SavedPlace): ReactElement {
    return (
      <SavedPlaceRow
        key={savedPlace.id}
        savedPlace={savedPlace}
        onOpenMenu={() => setMenu({ savedPlace, isVisible: true })}
      />
    );
  }

  function renderHeader(savedPlaces: SavedPlace[]): ReactElement {
    return (
      <View>
        {FIXED_KINDS.map(kind => {
          const savedPlace = savedPlaces.find(
            candidate => candidate.kind === kind,
          );
          return savedPlace ? (
            renderRow(savedPlace)
          ) : (
            <ListRow
              key={kind}
              {...SAVED_PLACE_ICONS[kind]}
              title={t(`saved.${kind}`)}
              subtitle={t(`saved.set.${kind}`)}
              trailingIcon="add"
              onPress={() => pickAndSave(kind)}
            />
          );
        })}
        <SectionHeader
          title={t('saved.favorites')}
          style={styles.sectionHeader}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('saved.title')}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('saved.addFavorite')}
            onPress={() => pickAndSave('favorite')}
          />
        )
      }
    >
      <QueryView query={query}>
        {savedPlaces => (
          <FlashList
            data={savedPlaces.filter(({ kind }) => kind === 'favorite')}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderRow(item)}
            ListHeaderComponent={renderHeader(savedPlaces)}
            ListEmptyComponent={
              <EmptyState
                icon="bookmark-outline"
                title={t('saved.emptyTitle')}
                message={t('saved.emptyMessage')}
              />
            }
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isRefreshing}
            onRefresh={refreshList}
          />
        )}
      </QueryView>
      {menu && (
        <SavedPlaceMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          onChangeAddress={() => pickAndSave(menu.savedPlace.kind)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sectionHeader: { marginTop: spacing.lg },
});
