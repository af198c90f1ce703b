import type { SavedPlace } from '@okolo/map-core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../components/common';
import { SavedPlaceRow } from './SavedPlaceRow';

/** The others are found by typing their name. */
const MAXIMUM_ROW_COUNT = 6;

interface SavedPlaceListProps {
  savedPlaces: SavedPlace[];
  onSelect(savedPlace: SavedPlace): void;
  onSeeAll?(): void;
}

export function SavedPlaceList({
  savedPlaces,
  onSelect,
  onSeeAll,
}: SavedPlaceListProps): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  if (savedPlaces.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('saved.title')}
        action={onSeeAll && { label: t('common:seeAll'), onPress: onSeeAll }}
      />
      {savedPlaces.slice(0, MAXIMUM_ROW_COUNT).map(savedPlace => (
        <SavedPlaceRow
          key={savedPlace.id}
          savedPlace={savedPlace}
          onPress={() => onSelect(savedPlace)}
        />
      ))}
    </View>
  );
}
