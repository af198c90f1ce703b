import { listAvailableLeads } from '@okolo/map-core/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../../api/events';
import { useSetReminder } from '../../../api/eventsMutations';
import { Banner, ListRow, OptionSheet } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNotificationPermission } from '../../../notifications/useNotificationPermission';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';

export function ReminderRow({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const { clock, links } = usePlatform();
  const { formatDuration } = useFormatters();
  const { isGranted, requestPermission } = useNotificationPermission();
  const setReminder = useSetReminder(event.id);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLead = setReminder.isPending
    ? setReminder.variables
    : event.reminderLeadMinutes;
  const availableLeads = listAvailableLeads(
    Date.parse(event.startsAt),
    clock.now(),
  );

  function formatLead(leadMinutes: number | null): string {
    return leadMinutes
      ? t('reminder.before', { duration: formatDuration(leadMinutes * 60) })
      : t('reminder.off');
  }

  async function allowNotifications(): Promise<void> {
    if (!(await requestPermission())) {
      await links.openSystemSettings();
    }
  }

  return (
    <>
      <ListRow
        icon={
          selectedLead ? 'notifications-outline' : 'notifications-off-outline'
        }
        title={t('reminder.title')}
        subtitle={
          availableLeads.length > 0
            ? formatLead(selectedLead)
            : t('reminder.startsSoon')
        }
        onPress={availableLeads.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isGranted === false && selectedLead !== null && (
        <Banner
          icon="notifications-off"
          tone="warning"
          title={t('reminder.deniedTitle')}
          message={t('reminder.deniedMessage')}
          onPress={allowNotifications}
          style={styles.banner}
        />
      )}
      <OptionSheet
        isVisible={isOpen}
        title={t('reminder.title')}
        options={[...availableLeads, null].map(leadMinutes => ({
          label: formatLead(leadMinutes),
          isSelected: leadMinutes === selectedLead,
          onSelect: () => setReminder.mutate(leadMinutes),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
