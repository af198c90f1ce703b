import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useConversation,
  useMarkRead,
  useThreadMessages,
} from '../../api/messages';
import { Banner, isAccessError, QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { ScreenProps } from '../../navigation/types';
import { MessageComposer } from './components/MessageComposer';
import { MessageList } from './components/MessageList';
import { SubjectHeader } from './components/SubjectHeader';
import { ThreadHeader } from './components/ThreadHeader';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation('messages');
  const { conversationId } = route.params;
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useThreadMessages(conversationId);
  const conversation = isAccessError(conversationQuery.error)
    ? undefined
    : conversationQuery.data;

  const { mutate: markRead } = useMarkRead(conversationId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldMarkRead =
    isFocused && isForeground && Boolean(conversation?.unreadCount);
  const lastSequence = messagesQuery.data?.pages[0].items[0]?.sequence;
  useEffect(() => {
    if (shouldMarkRead && lastSequence) {
      markRead(lastSequence);
    }
  }, [markRead, shouldMarkRead, lastSequence]);

  const footer = conversation?.peer ? (
    <MessageComposer conversationId={conversationId} />
  ) : (
    <Banner
      icon="person-remove-outline"
      message={t('errors.recipient_unavailable')}
    />
  );
  return (
    <Screen
      title={conversation && t('deletedAccount')}
      header={
        conversation?.peer ? (
          <ThreadHeader peer={conversation.peer} />
        ) : undefined
      }
      footer={conversation && footer}
    >
      {conversation?.subject && (
        <SubjectHeader subject={conversation.subject} />
      )}
      <QueryView query={conversationQuery}>
        {data => <MessageList conversation={data} query={messagesQuery} />}
      </QueryView>
    </Screen>
  );
}
