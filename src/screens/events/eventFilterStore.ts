import { create } from 'zustand';
import type {
  EventCategory,
  EventFilter,
  NearbyEventsQuery,
} from '../../api/events';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { getPeriodDates, type EventPeriod } from './eventTimes';

const SEARCH_DELAY_MS = 200;
const DATE_CHECK_INTERVAL_MS = 60_000;

interface EventFilterState {
  searchText: string;
  period: EventPeriod;
  category: EventCategory | undefined;
  radiusM: number;
  order: NonNullable<NearbyEventsQuery['order']>;
}

const INITIAL_STATE: EventFilterState = {
  searchText: '',
  period: 'any',
  category: undefined,
  radiusM: 10_000,
  order: 'date',
};

/** Shared by the list screen and the map layer. */
export const useEventFilterStore = create<EventFilterState>(
  () => INITIAL_STATE,
);

export function resetEventFilter(
  changes: Partial<EventFilterState> = {},
): void {
  useEventFilterStore.setState({ ...INITIAL_STATE, ...changes });
}

export function useEventFilter(): EventFilter {
  const { searchText, period, category } = useEventFilterStore();
  const query =
    useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  return {
    query,
    category,
    ...getPeriodDates(period, useNow(DATE_CHECK_INTERVAL_MS)),
  };
}
