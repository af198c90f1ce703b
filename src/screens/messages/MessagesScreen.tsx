import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversations } from '../../api/messages';
import { IconButton, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { useAppNavigation } from '../../navigation/types';
import { ConversationRow } from './components/ConversationRow';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useAppNavigation();
  const conversations = useConversations();
  const startMessage = (): void => navigation.navigate('NewMessage');

  return (
    <Screen
      isTab
      title={t('common:tabs.messages')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('newMessage')}
          onPress={startMessage}
        />
      }
    >
      <PagedList
        query={conversations}
        getKey={conversation => conversation.id}
        renderItem={conversation => (
          <ConversationRow conversation={conversation} />
        )}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: { label: t('newMessage'), onPress: startMessage },
        }}
      />
    </Screen>
  );
}
