import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeed, type FeedKind } from '../../../api/feeds';
import { postHandler } from '../../../api/postDelivery';
import type { Post } from '../../../api/posts';
import {
  Chip,
  EmptyState,
  type EmptyStateProps,
} from '../../../components/common';
import { ScreenScroll } from '../../../components/layout';
import { PostList, PostSkeleton } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useCoarseLocation,
  useLocationAccess,
} from '../../../hooks/useUserLocation';
import { useAppNavigation } from '../../../navigation/types';
import { useOutboxItems } from '../../../offline/outbox';
import { spacing } from '../../../styles';
import { selectFeed } from '../feedStore';
import { PendingPostCard } from './PendingPostCard';

interface FeedListProps {
  kind: FeedKind;
  radiusM: number;
}

function useEmptyState({ kind, radiusM }: FeedListProps): EmptyStateProps {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const { icon, onPress } = (
    {
      following: { icon: 'people-outline', onPress: () => selectFeed('hot') },
      nearby: {
        icon: 'pulse',
        onPress: () => navigation.navigate('Composer', { kind: 'pulse' }),
      },
      hot: {
        icon: 'flame-outline',
        onPress: () => navigation.navigate('Composer', { kind: 'post' }),
      },
    } as const
  )[kind];
  return {
    icon,
    title: t(`empty.${kind}.title`),
    message: t(`empty.${kind}.message`, { radius: formatDistance(radiusM) }),
    action: { label: t(`empty.${kind}.action`), onPress },
  };
}

function MissingLocationState(): ReactElement {
  const { t } = useTranslation('feed');
  const { status, turnOnLocation } = useLocationAccess();
  if (status === 'checking') {
    return <PostSkeleton />;
  }
  return status === 'on' ? (
    <EmptyState
      icon="locate-outline"
      title={t('location.searchingTitle')}
      message={t('location.searchingMessage')}
    />
  ) : (
    <EmptyState
      icon="location-outline"
      title={t('location.offTitle')}
      message={t('location.offMessage')}
      action={{ label: t('location.turnOn'), onPress: turnOnLocation }}
    />
  );
}

export function FeedList({ kind, radiusM }: FeedListProps): ReactElement {
  const { t } = useTranslation('feed');
  const center = useCoarseLocation();
  const isLocationOff = useLocationAccess().status === 'off';
  const { query, hasNewPosts, reload } = useFeed(
    { kind, radiusM, center },
    useIsFocused(),
  );
  const emptyState = useEmptyState({ kind, radiusM });
  const pendingItems = useOutboxItems(postHandler);
  const newestPendingId = pendingItems.at(-1)?.id;
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (newestPendingId) {
      listRef.current?.scrollToTop();
    }
  }, [newestPendingId]);

  function showNewPosts(): void {
    listRef.current?.scrollToTop();
    void reload();
  }

  const pendingCards = (
    <View>
      {pendingItems.map(item => (
        <PendingPostCard key={item.id} item={item} />
      ))}
    </View>
  );
  if (kind === 'nearby' && !center && (isLocationOff || !query.data)) {
    return (
      <ScreenScroll contentContainerStyle={styles.state}>
        {pendingCards}
        <MissingLocationState />
      </ScreenScroll>
    );
  }
  return (
    <View style={styles.list}>
      <PostList
        ref={listRef}
        query={query}
        emptyState={emptyState}
        header={pendingCards}
      />
      {hasNewPosts && (
        <View style={styles.newPosts}>
          <Chip
            label={t('newPosts')}
            icon="arrow-up"
            isFloating
            onPress={showNewPosts}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  state: { padding: 0 },
  newPosts: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
