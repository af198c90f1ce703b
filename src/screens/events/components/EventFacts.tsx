import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../../api/events';
import { ListRow } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { PersonRow } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { findForeignOffsetLabel, type EventPhase } from '../eventTimes';
import { useEventFormatters } from '../../../hooks/useEventFormatters';
import { ReminderRow } from './ReminderRow';

/** When, the reminder, who is going and who hosts. */
export function EventFacts({
  event,
  phase,
}: {
  event: EventDetail;
  phase: EventPhase;
}): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { formatLongDate, formatTimeRange } = useEventFormatters();
  const { creator, business, goingCount, latestAttendees } = event;
  const offset = findForeignOffsetLabel(event);
  const timeRange = formatTimeRange(event);
  const attendeeNames = latestAttendees
    .map(person => person.displayName.split(' ')[0])
    .join(', ');
  return (
    <View>
      <ListRow
        icon="calendar-outline"
        title={formatLongDate(event.localStartsAt)}
        subtitle={offset ? t('localTime', { timeRange, offset }) : timeRange}
      />
      {event.isGoing && phase === 'upcoming' && <ReminderRow event={event} />}
      {goingCount > 0 && (
        <ListRow
          icon="people-outline"
          title={t('goingCount', {
            count: goingCount,
            number: formatNumber(goingCount),
          })}
          subtitle={
            attendeeNames && goingCount > latestAttendees.length
              ? t('andOthers', { names: attendeeNames })
              : attendeeNames
          }
          onPress={() =>
            navigation.push('EventAttendees', { eventId: event.id })
          }
        />
      )}
      {creator && (
        <PersonRow
          person={creator}
          subtitle={t('host')}
          hasDivider={false}
          onPress={() =>
            navigation.push('Person', { username: creator.username })
          }
        />
      )}
      {business && (
        <ListRow
          leading={<CategoryIcon category={business.category} size={40} />}
          title={business.name}
          subtitle={t('host')}
          hasDivider={false}
          onPress={() =>
            navigation.push('Business', { businessId: business.id })
          }
        />
      )}
    </View>
  );
}
