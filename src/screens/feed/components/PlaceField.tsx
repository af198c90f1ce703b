import type { LatLng } from '@okolo/map-core/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useNearbyPlaces } from '../../../api/places';
import type { PostPlace } from '../../../api/posts';
import { useSearch } from '../../../api/search';
import {
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  QueryView,
  SearchField,
  Sheet,
  type EmptyStateProps,
} from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { PlaceRow, useGetDisplayName } from '../../../components/place';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { spacing } from '../../../styles';

const SUGGESTION_RADIUS_M = 2000;
const SEARCH_DELAY_MS = 200;
/** Without a location, results are ranked by their match alone. */
const NEUTRAL_CENTER: LatLng = { lat: 0, lng: 0 };

function PlaceChoices({
  onSelect,
}: {
  onSelect(place: PostPlace): void;
}): ReactElement {
  const { t } = useTranslation('feed');
  // Fixed while the sheet is open, so that rows do not move under the finger.
  const [center] = useState(useCoarseLocation());
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const suggestions = useNearbyPlaces(
    center && { center, radiusM: SUGGESTION_RADIUS_M },
  );
  const search = useSearch({
    query,
    center: center ?? NEUTRAL_CENTER,
    kind: 'place',
  });
  const emptyState: EmptyStateProps = {
    icon: 'search-outline',
    title: t('places.emptyTitle'),
    message: t('places.emptyMessage'),
  };

  function renderChoices(): ReactElement {
    if (query) {
      return (
        <QueryView query={search}>
          {({ value: results }) => (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.results}
            >
              {results.map(({ placeId: id, category, timeZone, ...result }) =>
                id && category && timeZone ? (
                  <PlaceRow
                    key={id}
                    place={{ ...result, category, timeZone }}
                    distanceM={center && result.distanceM}
                    onPress={() => onSelect({ ...result, id, category })}
                  />
                ) : null,
              )}
              {results.length === 0 && <EmptyState {...emptyState} />}
            </ScrollView>
          )}
        </QueryView>
      );
    }
    return center ? (
      <PagedList
        query={suggestions}
        getKey={place => place.id}
        renderItem={place => (
          <PlaceRow
            place={place}
            distanceM={place.distanceM}
            onPress={() => onSelect(place)}
          />
        )}
        emptyState={emptyState}
      />
    ) : (
      <EmptyState icon="search-outline" title={t('places.search')} />
    );
  }

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('places.search')}
        style={styles.searchField}
      />
      {renderChoices()}
    </>
  );
}

interface PlaceFieldProps {
  value: PostPlace | null;
  /** The photos of such a post stay off the place's page. */
  isMembersOnly?: boolean;
  onChange(place: PostPlace | null): void;
}

export function PlaceField({
  value,
  isMembersOnly,
  onChange,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('feed');
  const getDisplayName = useGetDisplayName();
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace({
    id,
    nameLocal,
    names,
    countryCode,
    category,
  }: PostPlace): void {
    onChange({ id, nameLocal, names, countryCode, category });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="location-outline"
        leading={value && <CategoryIcon category={value.category} size={40} />}
        title={value ? getDisplayName(value).primary : t('composer.tagPlace')}
        subtitle={isMembersOnly ? null : t('composer.placeHint')}
        trailing={
          value && (
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('composer.removePlace')}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        isTall
        title={t('composer.tagPlace')}
        onClose={() => setIsOpen(false)}
      >
        <PlaceChoices onSelect={selectPlace} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  results: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
