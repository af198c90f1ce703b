import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventDetail, type EventDetail } from '../../api/events';
import {
  AppText,
  isAccessError,
  QueryView,
  Skeleton,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { LocationCard } from '../located';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { radius } from '../../styles';
import { EventFooter, EventHeaderActions } from './components/EventActions';
import { EventFacts } from './components/EventFacts';
import { EventHeading } from './components/EventHeading';
import { EVENT_MARKER } from './eventAppearance';
import { getEventPhase, isOpenPhase } from './eventTimes';
import { PHASE_CHECK_INTERVAL_MS, useEventPhase } from './hooks/useEventPhase';

function EventContent({ event }: { event: EventDetail }): ReactElement {
  const phase = useEventPhase(event);
  return (
    <ScreenScroll>
      <EventHeading event={event} phase={phase} />
      <EventFacts event={event} phase={phase} />
      {event.description ? (
        <AppText selectable>{event.description}</AppText>
      ) : null}
      <LocationCard
        marker={EVENT_MARKER}
        location={event.location}
        address={event.address}
        name={event.title}
      />
    </ScreenScroll>
  );
}

function EventSkeleton(): ReactElement {
  return (
    <ScreenScroll scrollEnabled={false}>
      <Skeleton height={200} borderRadius={radius.image} />
      <Skeleton width="70%" height={32} />
      <Skeleton height={52} />
      <Skeleton height={52} />
    </ScreenScroll>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation('events');
  const query = useEventDetail(route.params.eventId);
  const now = useNow(PHASE_CHECK_INTERVAL_MS);
  const event = isAccessError(query.error) ? undefined : query.data;
  const isOpen = event !== undefined && isOpenPhase(getEventPhase(event, now));
  return (
    <Screen
      title={t('event')}
      actions={event && <EventHeaderActions event={event} isOpen={isOpen} />}
      footer={isOpen && <EventFooter event={event} />}
    >
      <QueryView query={query} skeleton={<EventSkeleton />}>
        {data => <EventContent event={data} />}
      </QueryView>
    </Screen>
  );
}
