import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenConversation } from '../../api/messages';
import { useRecipients } from '../../api/recipients';
import { PagedList, SearchField } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

const SEARCH_DELAY_MS = 200;

export function NewMessageScreen({
  navigation,
}: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation('messages');
  const [query, setQuery] = useState('');
  const recipients = useRecipients(
    useDebouncedValue(query.trim(), SEARCH_DELAY_MS),
  );
  const openConversation = useOpenConversation();

  function openThread(userId: string): void {
    openConversation.mutate(
      { userId },
      {
        onSuccess: ({ id }) =>
          navigation.replace('Thread', { conversationId: id }),
      },
    );
  }

  return (
    <Screen title={t('newMessage')}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('recipient.search')}
        autoFocus
        autoCapitalize="none"
        style={styles.search}
      />
      <PagedList
        query={recipients}
        getKey={person => person.id}
        renderItem={person => (
          <PersonRow person={person} onPress={() => openThread(person.id)} />
        )}
        emptyState={
          query
            ? {
                icon: 'people-outline',
                title: t('recipient.emptyTitle'),
                message: t('recipient.emptyMessage'),
              }
            : { icon: 'search-outline', title: t('recipient.emptyMessage') }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.lg, marginBottom: spacing.sm },
});
