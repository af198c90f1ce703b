import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { listPagedItems, type PagedQuery } from '../../api/paging';
import { spacing, useTheme } from '../../styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { SkeletonList } from './Skeleton';
import {
  EmptyState,
  ErrorState,
  isAccessError,
  StaleDataNotice,
  type EmptyStateProps,
} from './StateViews';

/** A shorter list ends visibly without a note. */
const END_NOTE_MINIMUM_ITEM_COUNT = 10;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'getItemType'
  | 'extraData'
  | 'ItemSeparatorComponent'
  | 'numColumns'
  | 'renderScrollComponent'
  | 'refreshControl'
  | 'maintainVisibleContentPosition'
> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  /** Rows are recycled, so they must not keep state that belongs to one item. */
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
  /** Scrolls with the list, and is shown in every state. It has no screen margin. */
  header?: ReactElement;
  skeleton?: ReactElement;
  /** Rows get the screen margin unless this is set. */
  isFullWidth?: boolean;
  /** The empty and error states stand at the top, for a list in a half-open sheet. */
  isCompact?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function ListFooter<Item>({
  query,
  itemCount,
}: {
  query: PagedQuery<Item>;
  itemCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator color={colors.primary} aria-label={t('loading')} />
      )}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Button
          label={t('retry')}
          icon="refresh"
          variant="tonal"
          isCompact
          onPress={query.fetchNextPage}
        />
      )}
      {!query.hasNextPage && itemCount >= END_NOTE_MINIMUM_ITEM_COUNT && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('listEnd')}
        </AppText>
      )}
    </View>
  );
}

/** A virtualised list with pull to refresh, paging, an end, and the loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  skeleton = <SkeletonList />,
  isFullWidth,
  isCompact,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const data = isAccessError(query.error) ? undefined : query.data;
  const items = useMemo(() => listPagedItems(data), [data]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  const unloadedState =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      skeleton
    );
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={!isFullWidth && styles.row}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {data && <StaleDataNotice error={query.error} />}
        </>
      }
      ListEmptyComponent={
        <View style={!isCompact && styles.state}>
          {data ? <EmptyState {...emptyState} /> : unloadedState}
        </View>
      }
      ListFooterComponent={
        <ListFooter query={query} itemCount={items.length} />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      // Keeps the reading position when rows are added above it, except at the top of the list.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  state: { minHeight: 380 },
  footer: { minHeight: 88, alignItems: 'center', padding: spacing.xl },
});
