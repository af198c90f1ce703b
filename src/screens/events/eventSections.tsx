// What events add to the Explore tab and to a business's screens.
import type { LatLng } from '@okolo/map-core/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BusinessSummary } from '../../api/businesses';
import {
  useBusinessEvents,
  useNearbyEvents,
  type EventSummary,
} from '../../api/events';
import { listPagedItems } from '../../api/paging';
import { ListRow, SectionHeader } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/types';
import { useExploreCenter } from '../explore/exploreArea';
import { EventRow } from './components/EventRow';
import { resetEventFilter } from './eventFilterStore';
import { getPeriodDates } from './eventTimes';

const PREVIEW_COUNT = 3;
const DATE_CHECK_INTERVAL_MS = 60_000;

interface EventPreviewProps {
  title: string;
  events: EventSummary[];
  center?: LatLng;
  onSeeAll(): void;
}

function EventPreview({
  title,
  events,
  center,
  onSeeAll,
}: EventPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  return events.length > 0 ? (
    <View>
      <SectionHeader
        title={title}
        action={{ label: t('seeAll'), onPress: onSeeAll }}
      />
      {events.slice(0, PREVIEW_COUNT).map(event => (
        <EventRow key={event.id} event={event} center={center} />
      ))}
    </View>
  ) : null;
}

export function WeekEventsSection(): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { lat, lng } = useExploreCenter();
  const dates = getPeriodDates('week', useNow(DATE_CHECK_INTERVAL_MS));
  const { data } = useNearbyEvents({
    lat,
    lng,
    ...dates,
    limit: PREVIEW_COUNT,
  });

  function openWeek(): void {
    resetEventFilter({ period: 'week' });
    navigation.navigate('Events');
  }

  return (
    <EventPreview
      title={t('thisWeek')}
      events={listPagedItems(data)}
      center={{ lat, lng }}
      onSeeAll={openWeek}
    />
  );
}

export function BusinessEventsSection({
  business,
}: {
  business: BusinessSummary;
}): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { data } = useBusinessEvents(business.id);
  return (
    <EventPreview
      title={t('title')}
      events={listPagedItems(data)}
      onSeeAll={() =>
        navigation.push('BusinessEvents', { businessId: business.id })
      }
    />
  );
}

export function BusinessEventsRow({
  business,
}: {
  business: BusinessSummary;
}): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const count = useBusinessEvents(business.id).data?.pages[0].upcomingCount;
  return (
    <ListRow
      title={t('title')}
      subtitle={
        count === 0
          ? t('business.empty')
          : count
            ? t('business.upcomingCount', { count })
            : null
      }
      icon="calendar-outline"
      onPress={() =>
        navigation.push('BusinessEvents', { businessId: business.id })
      }
    />
  );
}
