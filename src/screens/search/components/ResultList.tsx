import type { SavedPlace } from '@okolo/map-core/places';
import { matchesAllWords, type SearchResult } from '@okolo/map-core/search';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedPlaces } from '../../../api/savedPlaces';
import { QueryView } from '../../../components/common';
import { useSavedPlaceName } from '../../../components/place';
import { spacing } from '../../../styles';
import type { SearchSession } from '../hooks/useSearchSession';
import { getResultId } from '../searchResults';
import { EmptyResults } from './EmptyResults';
import { ResultRow } from './ResultRow';
import { SavedPlaceRow } from './SavedPlaceRow';

const MAXIMUM_SAVED_MATCH_COUNT = 3;

interface ResultListProps {
  session: SearchSession;
  /** The result that moves to the top. */
  selectedId?: string | null;
  onSelectResult(result: SearchResult): void;
  /** Without it, saved places are not offered. */
  onSelectSavedPlace?(savedPlace: SavedPlace): void;
}

/** The saved places that the index cannot know: those with the user's own name for them, and bare points. */
function useMatchingSavedPlaces(query: string): SavedPlace[] {
  const savedPlaces = useSavedPlaces().data;
  const getName = useSavedPlaceName();
  return useMemo(
    () =>
      (savedPlaces ?? [])
        .filter(
          item =>
            item.kind !== 'favorite' ||
            item.label !== null ||
            item.placeId === null,
        )
        .filter(item => matchesAllWords(getName(item).primary, query))
        .slice(0, MAXIMUM_SAVED_MATCH_COUNT),
    [savedPlaces, getName, query],
  );
}

/** The rows of a search, or its loading, empty or error state. The parent scrolls. */
export function ResultList({
  session,
  selectedId,
  onSelectResult,
  onSelectSavedPlace,
}: ResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const matchingSavedPlaces = useMatchingSavedPlaces(session.query);
  const savedPlaces = onSelectSavedPlace ? matchingSavedPlaces : [];
  const isSelected = (result: SearchResult): boolean =>
    getResultId(result) === selectedId;
  return (
    <>
      <View style={styles.rows}>
        {savedPlaces.map(savedPlace => (
          <SavedPlaceRow
            key={savedPlace.id}
            savedPlace={savedPlace}
            onPress={() => onSelectSavedPlace?.(savedPlace)}
          />
        ))}
      </View>
      <QueryView query={session.results}>
        {({ value: results }) =>
          results.length + savedPlaces.length === 0 ? (
            <EmptyResults session={session} />
          ) : (
            <View role="group" aria-label={t('results')} style={styles.rows}>
              {[
                ...results.filter(isSelected),
                ...results.filter(result => !isSelected(result)),
              ].map(result => (
                <ResultRow
                  key={getResultId(result)}
                  result={result}
                  query={session.query}
                  onPress={() => onSelectResult(result)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: spacing.lg } });
