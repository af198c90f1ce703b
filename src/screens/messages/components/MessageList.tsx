import { FlashList, type FlashListRef } from '@shopify/flash-list';
import moment from 'moment';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOutgoingMessages } from '../../../api/messageOutbox';
import type { Conversation, Message } from '../../../api/messages';
import { listPagedItems, type PagedQuery } from '../../../api/paging';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  EmptyState,
  ErrorState,
  SkeletonList,
} from '../../../components/common';
import { MediaGallery } from '../../../components/media';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';
import { buildThreadRows, type ThreadRow } from '../threadRows';
import { MessageBubble } from './MessageBubble';
import { OutgoingMessageBubble } from './OutgoingMessageBubble';

const ANCHOR_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

function MessageRow({
  row,
  peerReadSequence,
}: {
  row: ThreadRow;
  peerReadSequence: number;
}): ReactElement {
  const { t } = useTranslation('messages');
  const { clock } = usePlatform();
  const { id: userId } = useAccount();
  const { formatDate, formatTime } = useFormatters();

  if (row.kind === 'outgoing') {
    return <OutgoingMessageBubble item={row.item} />;
  }
  if (row.kind === 'date') {
    return (
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        isCentered
        style={styles.date}
      >
        {moment(row.date).isSame(clock.now(), 'day')
          ? t('thread.today')
          : formatDate(row.date)}
      </AppText>
    );
  }
  const { text, place, media, createdAt, senderId, sequence } = row.message;
  const ownStatus = sequence <= peerReadSequence ? 'read' : 'sent';
  return (
    <MessageBubble
      text={text}
      place={place}
      photos={media.length > 0 && <MediaGallery media={media} />}
      timeText={formatTime(createdAt)}
      status={senderId === userId ? ownStatus : null}
    />
  );
}

export function MessageList({
  conversation,
  query,
}: {
  conversation: Conversation;
  query: PagedQuery<Message>;
}): ReactElement {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const outgoingItems = useOutgoingMessages(conversation.id);
  const rows = buildThreadRows(listPagedItems(query.data), outgoingItems);

  const lastOutgoingId = outgoingItems[outgoingItems.length - 1]?.id;
  useEffect(() => {
    if (lastOutgoingId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastOutgoingId]);

  if (rows.length === 0 && !query.data) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonList />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('thread.emptyTitle')}
        message={t('thread.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => (
        <MessageRow
          row={item}
          peerReadSequence={conversation.peerReadSequence}
        />
      )}
      maintainVisibleContentPosition={ANCHOR_AT_BOTTOM}
      onStartReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ date: { paddingVertical: spacing.md } });
