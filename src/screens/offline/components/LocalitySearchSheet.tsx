import type { LatLng } from '@okolo/map-core/geo';
import type { SearchResult } from '@okolo/map-core/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearch } from '../../../api/search';
import {
  EmptyState,
  QueryView,
  SearchField,
  Sheet,
} from '../../../components/common';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../styles';
import { ResultRow } from '../../search/components/ResultRow';

const TYPING_DELAY_MS = 150;

interface LocalitySearchSheetProps {
  center: LatLng;
  onSelect(locality: SearchResult): void;
  onClose(): void;
}

export function LocalitySearchSheet({
  center,
  onSelect,
  onClose,
}: LocalitySearchSheetProps): ReactElement {
  const { t } = useTranslation('offline');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text, TYPING_DELAY_MS).trim();
  const search = useSearch({ query, center, kind: 'locality' });

  return (
    <Sheet isVisible isTall title={t('picker.title')} onClose={onClose}>
      <SearchField
        autoFocus
        value={text}
        placeholder={t('picker.search')}
        style={styles.field}
        onChangeText={setText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {query === '' ? (
          <EmptyState
            icon="earth-outline"
            accent="teal"
            title={t('picker.searchPrompt')}
          />
        ) : (
          <QueryView query={search}>
            {({ value: localities }) =>
              localities.length === 0 ? (
                <EmptyState
                  icon="search-outline"
                  accent="slate"
                  title={t('picker.noResults')}
                />
              ) : (
                localities.map(locality => (
                  <ResultRow
                    key={locality.sourceRef}
                    result={locality}
                    query={query}
                    onPress={() => onSelect(locality)}
                  />
                ))
              )
            }
          </QueryView>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg },
  results: { paddingHorizontal: spacing.lg },
});
