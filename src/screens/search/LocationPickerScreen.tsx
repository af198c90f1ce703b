import type { SavedPlace } from '@okolo/map-core/places';
import type { SearchResult } from '@okolo/map-core/search';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSavedPlaces } from '../../api/savedPlaces';
import { ListRow, OfflineBadge } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { MyLocationRow } from './components/MyLocationRow';
import { PointPicker } from './components/PointPicker';
import { RecentSearchList } from './components/RecentSearchList';
import { ResultList } from './components/ResultList';
import { SavedPlaceList } from './components/SavedPlaceList';
import { SearchHeader } from './components/SearchHeader';
import { useSearchCenter } from './hooks/useSearchCenter';
import { useSearchSession } from './hooks/useSearchSession';
import { createPickedLocation, getResultFields } from './pickedLocation';
import { addRecentSearch } from './recentSearches';
import {
  resolveLocationRequest,
  type PickedLocation,
} from './useLocationPicker';

export function LocationPickerScreen({
  route: { params },
  navigation,
}: ScreenProps<'LocationPicker'>): ReactElement {
  const { requestId, title, allowsMyLocation = true } = params;
  const { t } = useTranslation('search');
  const session = useSearchSession(useSearchCenter(params.center, 'user'));
  const savedPlaces = useSavedPlaces().data ?? [];
  const [isMapShown, setIsMapShown] = useState(false);
  const hideMap = useCallback(() => setIsMapShown(false), []);
  useBackInterceptor(isMapShown ? hideMap : null);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        resolveLocationRequest(requestId, null),
      ),
    [navigation, requestId],
  );

  function pickLocation(location: PickedLocation): void {
    resolveLocationRequest(requestId, location);
    navigation.goBack();
  }

  function pickResult(result: SearchResult): void {
    addRecentSearch({ result });
    pickLocation(createPickedLocation('search', getResultFields(result)));
  }

  function pickSavedPlace(savedPlace: SavedPlace): void {
    pickLocation(createPickedLocation('saved', savedPlace));
  }

  if (isMapShown) {
    return (
      <Screen title={title} onBack={hideMap}>
        <PointPicker initialCenter={session.center} onPick={pickLocation} />
      </Screen>
    );
  }

  return (
    <Screen title={title}>
      <SearchHeader
        autoFocus
        value={session.text}
        onChangeText={session.setText}
      />
      {session.query === '' ? (
        <ScreenScroll
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.shortcuts}
        >
          <View>
            {allowsMyLocation && <MyLocationRow onPick={pickLocation} />}
            <ListRow
              icon="map"
              accent="green"
              title={t('picker.chooseOnMap')}
              onPress={() => setIsMapShown(true)}
            />
          </View>
          <SavedPlaceList savedPlaces={savedPlaces} onSelect={pickSavedPlace} />
          <RecentSearchList
            onSelectQuery={session.submitText}
            onSelectResult={pickResult}
          />
        </ScreenScroll>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          {session.results.data?.isOffline && (
            <OfflineBadge style={styles.badge} />
          )}
          <ResultList
            session={session}
            onSelectResult={pickResult}
            onSelectSavedPlace={pickSavedPlace}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingTop: 0 },
  badge: { alignSelf: 'flex-start', marginHorizontal: spacing.lg },
});
