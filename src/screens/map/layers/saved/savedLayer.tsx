import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { formatDisplayName } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSavedPlaces } from '../../../../api/savedPlaces';
import {
  AppText,
  Chip,
  EmptyState,
  QueryView,
} from '../../../../components/common';
import { MarkerIcon } from '../../../../components/map';
import {
  ContentRow,
  DisplayNameText,
  SaveButton,
  useCategoryLabels,
  useSavedPlaceName,
} from '../../../../components/place';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAppNavigation } from '../../../../navigation/types';
import { spacing } from '../../../../styles';
import { PreviewCard } from '../../components/PreviewCard';
import { SheetTitle } from '../../components/SheetTitle';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { selectLayer, setSelection } from '../../mapStore';
import { defineMapLayer, type LayerContent } from '../types';
import { useSavedPins, type SavedPin } from './savedPin';

const PIN_ZOOM = 15.5;

function SavedCaption({
  pin: { savedPlace, location },
}: {
  pin: SavedPin;
}): ReactElement | null {
  const { getCategoryLabel } = useCategoryLabels();
  const { formatDistance } = useFormatters();
  const distanceM = useDistanceTo(location);
  const parts = [
    savedPlace.category && getCategoryLabel(savedPlace.category),
    distanceM !== undefined && formatDistance(distanceM),
  ].filter(Boolean);
  return parts.length === 0 ? null : (
    <AppText variant="caption" color="onSurfaceVariant">
      {parts.join(' · ')}
    </AppText>
  );
}

function SavedPreviewCard({ pin }: { pin: SavedPin }): ReactElement {
  const navigation = useAppNavigation();
  const { savedPlace, location } = pin;
  const { placeId, kind } = savedPlace;
  return (
    <PreviewCard
      name={useSavedPlaceName()(savedPlace)}
      location={location}
      onOpen={
        placeId
          ? () => navigation.navigate('Place', { placeId, source: 'map' })
          : undefined
      }
      actions={kind === 'favorite' && <SaveButton target={savedPlace} />}
    >
      <SavedCaption pin={pin} />
    </PreviewCard>
  );
}

function SavedHeader(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useAppNavigation();
  return (
    <SheetTitle title={t('saved.title')}>
      <Chip
        label={t('common:edit')}
        onPress={() => navigation.navigate('SavedPlaces')}
      />
    </SheetTitle>
  );
}

function SavedRow({ pin }: { pin: SavedPin }): ReactElement {
  const name = useSavedPlaceName()(pin.savedPlace);
  return (
    <ContentRow
      label={formatDisplayName(name)}
      leading={<MarkerIcon icon={pin.icon} color={pin.color} />}
      onPress={() =>
        setSelection({ kind: 'pin', pin, siblings: [pin] }, PIN_ZOOM)
      }
    >
      <DisplayNameText name={name} numberOfLines={1} />
      <SavedCaption pin={pin} />
    </ContentRow>
  );
}

function SavedList(): ReactElement {
  const { t } = useTranslation('map');
  const pins = useSavedPins();
  return (
    <QueryView query={useSavedPlaces()}>
      {() => (
        <BottomSheetFlatList
          data={pins}
          renderItem={({ item }: { item: SavedPin }) => <SavedRow pin={item} />}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark-outline"
              title={t('saved.emptyTitle')}
              message={t('saved.emptyMessage')}
              action={{
                label: t('saved.showPlaces'),
                onPress: () => selectLayer('places'),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}

function useSavedContent(): LayerContent<SavedPin> {
  return { pins: useSavedPins() };
}

export const savedLayer = defineMapLayer<SavedPin>({
  id: 'saved',
  icon: 'bookmark-outline',
  selectedIcon: 'bookmark',
  useContent: useSavedContent,
  PreviewCard: SavedPreviewCard,
  browser: { Header: SavedHeader, List: SavedList },
});

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
