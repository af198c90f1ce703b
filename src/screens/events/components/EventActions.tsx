import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../../api/events';
import { useCancelEvent, useSetGoing } from '../../../api/eventsMutations';
import {
  AppText,
  Button,
  confirmAction,
  IconButton,
  OptionSheet,
} from '../../../components/common';
import { ShareLinkSheet } from '../../../components/page';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';

export function EventShareSheet({
  event,
  onClose,
}: {
  event: EventDetail;
  onClose(): void;
}): ReactElement {
  const { getPublicUrl } = useSystemActions();
  return (
    <ShareLinkSheet
      title={event.title}
      message={event.title}
      url={getPublicUrl(`/event/${event.id}`)}
      onClose={onClose}
    />
  );
}

/** The header's buttons. The host of an open event also gets Edit and Cancel. */
export function EventHeaderActions({
  event,
  isOpen,
}: {
  event: EventDetail;
  isOpen: boolean;
}): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();
  const cancelEvent = useCancelEvent(event.id);
  const [openSheet, setOpenSheet] = useState<'share' | 'menu' | null>(null);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelEvent.mutate();
    }
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common:share')}
        onPress={() => setOpenSheet('share')}
      />
      {event.isOwn && isOpen && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:more')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'share' && (
        <EventShareSheet event={event} onClose={() => setOpenSheet(null)} />
      )}
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={event.title}
        options={[
          {
            label: t('common:edit'),
            icon: 'create-outline',
            onSelect: () =>
              navigation.navigate('EditEvent', { eventId: event.id }),
          },
          {
            label: t('cancel.action'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onSelect: confirmCancellation,
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

export function EventFooter({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const setGoing = useSetGoing();
  const { isGoing, isOwn } = event;
  const inviter = isGoing ? null : event.inviter;
  return (
    <>
      {inviter && (
        <AppText variant="captionStrong" color="onSurfaceVariant" isCentered>
          {t('invite.from', { name: inviter.displayName })}
        </AppText>
      )}
      <View style={styles.buttons}>
        {inviter && (
          <Button
            label={t('invite.decline')}
            variant="secondary"
            onPress={() => setGoing.mutate({ event, isGoing: false })}
            style={styles.button}
          />
        )}
        <Button
          label={t(isGoing ? 'youAreGoing' : 'going')}
          icon={isGoing ? 'checkmark-circle' : undefined}
          variant={isGoing || isOwn ? 'tonal' : 'primary'}
          onPress={() => setGoing.mutate({ event, isGoing: !isGoing })}
          style={styles.button}
        />
        {(isGoing || isOwn) && (
          <Button
            label={t('invite.action')}
            icon="person-add-outline"
            onPress={() =>
              navigation.navigate('EventInvite', { eventId: event.id })
            }
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
