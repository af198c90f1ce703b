import type { SearchResult } from '@okolo/map-core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSavedPlaces } from '../../api/savedPlaces';
import { Chip } from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { CategoryShortcuts } from './components/CategoryShortcuts';
import { FilterBar } from './components/FilterBar';
import { HomeWorkShortcuts } from './components/HomeWorkShortcuts';
import { RecentSearchList } from './components/RecentSearchList';
import { ResultList } from './components/ResultList';
import { ResultMap } from './components/ResultMap';
import { SavedPlaceList } from './components/SavedPlaceList';
import { SearchHeader } from './components/SearchHeader';
import { useIsOffline } from '../../offline/useIsOffline';
import { extraSections } from './extraSections';
import { useSearchCenter } from './hooks/useSearchCenter';
import { useSearchSession } from './hooks/useSearchSession';
import { useShowResult } from './hooks/useShowResult';
import { addRecentSearch } from './recentSearches';

/** Shortcuts while the field is empty, a list while the user types, and a map once the query is submitted. */
export function SearchScreen({
  route: { params },
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const isOffline = useIsOffline();
  const { t } = useTranslation('search');
  const session = useSearchSession(
    useSearchCenter(params?.center, 'viewport'),
    params?.query,
  );
  const [isMapShown, setIsMapShown] = useState(Boolean(params?.query));
  const { showResult, showSavedPlace } = useShowResult();
  const favorites = useSavedPlaces().data?.filter(
    ({ kind }) => kind === 'favorite',
  );

  function showMap(query: string): void {
    Keyboard.dismiss();
    session.submitText(query);
    setIsMapShown(query.trim() !== '');
  }

  function submitQuery(query: string): void {
    if (query.trim() !== '') {
      addRecentSearch({ query: query.trim() });
      showMap(query);
    }
  }

  function openResult(result: SearchResult): void {
    addRecentSearch({ result });
    // From the map a place opens above the results, so that Back returns to them.
    if (isMapShown && result.placeId) {
      navigation.navigate('Place', {
        placeId: result.placeId,
        source: 'search',
      });
    } else {
      showResult(result);
    }
  }

  function renderContent(): ReactElement {
    if (session.query === '') {
      return (
        <ScreenScroll
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.shortcuts}
        >
          <HomeWorkShortcuts onSelect={showSavedPlace} />
          <CategoryShortcuts onSelect={showMap} />
          <RecentSearchList
            onSelectQuery={submitQuery}
            onSelectResult={openResult}
          />
          <SavedPlaceList
            savedPlaces={favorites ?? []}
            onSelect={showSavedPlace}
            onSeeAll={() => navigation.navigate('SavedPlaces')}
          />
        </ScreenScroll>
      );
    }
    if (isMapShown) {
      return <ResultMap session={session} onSelectResult={openResult} />;
    }
    return (
      <>
        <FilterBar session={session}>
          {Boolean(session.results.data?.value.length) && (
            <Chip
              label={t('showOnMap')}
              icon="map-outline"
              onPress={() => submitQuery(session.text)}
            />
          )}
        </FilterBar>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <ResultList
            session={session}
            onSelectResult={openResult}
            onSelectSavedPlace={showSavedPlace}
          />
          {!isOffline &&
            extraSections.map((Section, index) => (
              <Section
                key={index}
                query={session.query}
                center={session.center}
              />
            ))}
        </ScrollView>
      </>
    );
  }

  return (
    <Screen
      header={
        <SearchHeader
          value={session.text}
          autoFocus={!params?.query}
          onChangeText={text => {
            session.setText(text);
            setIsMapShown(false);
          }}
          onFocus={() => setIsMapShown(false)}
          onSubmitEditing={() => submitQuery(session.text)}
          onBack={navigation.goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ shortcuts: { paddingTop: spacing.sm } });
