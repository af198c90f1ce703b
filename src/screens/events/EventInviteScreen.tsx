import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEventDetail, useInviteeIds } from '../../api/events';
import { useInviteToEvent } from '../../api/eventsMutations';
import { useRecipients } from '../../api/recipients';
import { Badge, Button, PagedList, SearchField } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
import { EventShareSheet } from './components/EventActions';

const SEARCH_DELAY_MS = 200;

export function EventInviteScreen({
  route,
}: ScreenProps<'EventInvite'>): ReactElement {
  const { t } = useTranslation('events');
  const { eventId } = route.params;
  const [searchText, setSearchText] = useState('');
  const [isSharing, setIsSharing] = useState(false);
  const recipients = useRecipients(
    useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS),
  );
  const { data: event } = useEventDetail(eventId);
  const { data: inviteeIds } = useInviteeIds(eventId);
  const invite = useInviteToEvent(eventId);

  function renderAction(userId: string): ReactElement {
    return inviteeIds?.includes(userId) ? (
      <Badge label={t('invite.sent')} tone="success" icon="checkmark" />
    ) : (
      <Button
        label={t('invite.action')}
        variant="tonal"
        isCompact
        onPress={() => invite.mutate(userId)}
      />
    );
  }

  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          label={t('invite.shareLink')}
          icon="link"
          variant="secondary"
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('invite.search')}
        autoCapitalize="none"
        style={styles.search}
      />
      <PagedList
        query={recipients}
        extraData={inviteeIds}
        getKey={person => person.id}
        renderItem={person => (
          <PersonRow person={person} trailing={renderAction(person.id)} />
        )}
        emptyState={{
          icon: 'people-outline',
          title: t(searchText ? 'invite.notFound' : 'invite.empty'),
          message: t('invite.emptyMessage'),
        }}
      />
      {isSharing && event && (
        <EventShareSheet event={event} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { margin: spacing.lg, marginBottom: spacing.sm },
});
