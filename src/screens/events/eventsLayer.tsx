import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewportEvents, type EventSummary } from '../../api/events';
import { AppText } from '../../components/common';
import { LayerHeader, MetaLine, useLayerCenter } from '../located';
import type { MapPin, MapViewport } from '../../components/map';
import { useAppNavigation } from '../../navigation/types';
import { PreviewCard } from '../map/components/PreviewCard';
import { SheetList } from '../map/components/SheetList';
import { useDistanceTo } from '../map/hooks/useDistanceTo';
import { defineMapLayer, type LayerContent } from '../map/layers/types';
import { selectPin } from '../map/mapStore';
import { EventFilterChips } from './components/EventFilterChips';
import { EventRow } from './components/EventRow';
import { EVENT_MARKER } from './eventAppearance';
import { useEventFilter, useEventFilterStore } from './eventFilterStore';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { useFilteredEvents } from './hooks/useFilteredEvents';

interface EventPin extends MapPin {
  event: EventSummary;
}

function useCreatePin(): (event: EventSummary) => EventPin {
  const { formatDateTime } = useEventFormatters();
  return useCallback(
    event => ({
      ...EVENT_MARKER,
      id: event.id,
      location: event.location,
      title: event.title,
      subtitle: formatDateTime(event.localStartsAt),
      priority: event.goingCount,
      event,
    }),
    [formatDateTime],
  );
}

function useEventContent({ bbox }: MapViewport): LayerContent<EventPin> {
  const { items, retry } = useViewportEvents(bbox, useEventFilter());
  const createPin = useCreatePin();
  const pins = useMemo(() => items?.map(createPin) ?? [], [items, createPin]);
  return { pins, retry };
}

function EventPreviewCard({ pin: { event } }: { pin: EventPin }): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatLongDate, formatTimeRange } = useEventFormatters();
  const distanceM = useDistanceTo(event.location);
  return (
    <PreviewCard
      name={{ primary: event.title, secondary: null }}
      location={event.location}
      onOpen={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <AppText variant="bodyStrong" color="primary">
        {`${formatLongDate(event.localStartsAt)} · ${formatTimeRange(event)}`}
      </AppText>
      <MetaLine
        distanceM={distanceM}
        parts={[t(`categories.${event.category}`), event.address]}
      />
    </PreviewCard>
  );
}

function EventLayerHeader(): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const searchText = useEventFilterStore(state => state.searchText);
  return (
    <LayerHeader
      title={t('title')}
      searchText={searchText}
      onClearSearch={() => useEventFilterStore.setState({ searchText: '' })}
      onOpenSearch={() => navigation.navigate('Events')}
    >
      <EventFilterChips />
    </LayerHeader>
  );
}

function EventLayerList(): ReactElement {
  const center = useLayerCenter();
  const createPin = useCreatePin();
  const listProps = useFilteredEvents(center, true);
  return (
    <SheetList
      {...listProps}
      extraData={center}
      getKey={event => event.id}
      renderItem={event => (
        <EventRow
          event={event}
          center={center}
          onPress={() => selectPin(createPin(event))}
        />
      )}
    />
  );
}

export const eventsLayer = defineMapLayer<EventPin>({
  id: 'events',
  icon: 'calendar-outline',
  selectedIcon: 'calendar',
  useContent: useEventContent,
  PreviewCard: EventPreviewCard,
  browser: { Header: EventLayerHeader, List: EventLayerList },
});
