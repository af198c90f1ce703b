import type { SearchResult } from '@okolo/map-core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconButton,
  ListRow,
  SectionHeader,
  showToast,
} from '../../../components/common';
import { useResultName } from '../hooks/useResultName';
import {
  getRecentSearchKey,
  removeRecentSearch,
  useRecentSearchStore,
} from '../recentSearches';
import { ResultRow } from './ResultRow';

interface RecentSearchListProps {
  onSelectQuery(query: string): void;
  onSelectResult(result: SearchResult): void;
}

export function RecentSearchList({
  onSelectQuery,
  onSelectResult,
}: RecentSearchListProps): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  const getResultName = useResultName();
  const items = useRecentSearchStore(state => state.items);
  if (items.length === 0) {
    return null;
  }

  function clearItems(): void {
    useRecentSearchStore.setState({ items: [] });
    showToast(t('recent.cleared'), {
      label: t('common:undo'),
      onPress: () => useRecentSearchStore.setState({ items }),
    });
  }

  return (
    <View>
      <SectionHeader
        title={t('recent.title')}
        action={{ label: t('common:clear'), onPress: clearItems }}
      />
      {items.map(item => {
        const key = getRecentSearchKey(item);
        const removeButton = (
          <IconButton
            icon="close-outline"
            color="onSurfaceVariant"
            label={t('recent.remove', {
              name:
                'query' in item
                  ? item.query
                  : getResultName(item.result).primary,
            })}
            onPress={() => removeRecentSearch(item)}
          />
        );
        return 'query' in item ? (
          <ListRow
            key={key}
            icon="time-outline"
            title={item.query}
            trailing={removeButton}
            onPress={() => onSelectQuery(item.query)}
          />
        ) : (
          <ResultRow
            key={key}
            result={item.result}
            trailing={removeButton}
            onPress={() => onSelectResult(item.result)}
          />
        );
      })}
    </View>
  );
}
