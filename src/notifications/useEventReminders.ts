import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveEvents, useReminders } from '../api/events';
import { useSignOutCleanup } from '../auth/session';
import { showToast } from '../components/common';
import { openDeepLink } from '../navigation/deepLinks';
import { usePlatform } from '../platform';
import { useEventFormatters } from '../hooks/useEventFormatters';
import { createPersistedStore, deviceStorage } from '../storage/persistedStore';
import { ReminderSynchronizer } from './ReminderSynchronizer';
import { useNotificationPermission } from './useNotificationPermission';

const usePromptStore = createPersistedStore(deviceStorage, 'reminderPrompt', {
  hasPrompted: false,
});

/** Mirrors the user's reminders from the server into local notifications. Mounted once. */
export function useEventReminders(): void {
  const { t } = useTranslation('events');
  const { notificationScheduler, clock } = usePlatform();
  const { formatDateTime } = useEventFormatters();
  const { isGranted, requestPermission } = useNotificationPermission();
  const { data: reminders, dataUpdatedAt } = useReminders();
  const [synchronizer] = useState(
    () => new ReminderSynchronizer(notificationScheduler, clock),
  );

  useLiveEvents();
  useSignOutCleanup(() => synchronizer.stop());
  useEffect(
    () => notificationScheduler.subscribeToTaps(openDeepLink),
    [notificationScheduler],
  );

  const hasReminders = Boolean(reminders?.length);
  useEffect(() => {
    if (
      hasReminders &&
      isGranted === false &&
      !usePromptStore.getState().hasPrompted
    ) {
      usePromptStore.setState({ hasPrompted: true });
      void requestPermission();
    }
  }, [hasReminders, isGranted, requestPermission]);

  // `dataUpdatedAt` repeats this after every load, which schedules reminders that were beyond the limit.
  useEffect(() => {
    if (!reminders || isGranted === undefined) {
      return;
    }
    const notifications = reminders.map(
      ({ eventId, title, address, localStartsAt, remindsAt }) => ({
        id: `event/${eventId}/${remindsAt}`,
        title,
        body: `${formatDateTime(localStartsAt)} · ${address}`,
        url: `okolo://event/${eventId}`,
        channelName: t('reminder.channelName'),
        timeMs: Date.parse(remindsAt),
      }),
    );
    synchronizer
      .synchronize(isGranted ? notifications : [])
      .catch(() => showToast(t('reminder.failed')));
  }, [reminders, dataUpdatedAt, isGranted, synchronizer, formatDateTime, t]);
}
