import type { LatLng } from '@okolo/map-core/geo';
import { useTranslation } from 'react-i18next';
import { useNearbyEvents, type EventSummary } from '../../../api/events';
import type { PagedQuery } from '../../../api/paging';
import type { EmptyStateProps } from '../../../components/common';
import {
  resetEventFilter,
  useEventFilter,
  useEventFilterStore,
} from '../eventFilterStore';

interface FilteredEvents {
  query: PagedQuery<EventSummary>;
  emptyState: EmptyStateProps;
}

/** The list around `center` under the current filters. `isEphemeral` is for a centre that changes with each pan. */
export function useFilteredEvents(
  { lat, lng }: LatLng,
  isEphemeral = false,
): FilteredEvents {
  const { t } = useTranslation('events');
  const filter = useEventFilter();
  const { radiusM, order } = useEventFilterStore();
  const query = useNearbyEvents(
    { ...filter, lat, lng, radiusM, order },
    isEphemeral || Boolean(filter.query),
  );
  const isFiltered = Object.values(filter).some(Boolean);
  const emptyState: EmptyStateProps = isFiltered
    ? {
        icon: 'search-outline',
        title: t('empty.filteredTitle'),
        action: {
          label: t('filters.reset'),
          onPress: () => resetEventFilter({ radiusM, order }),
        },
      }
    : {
        icon: 'calendar-outline',
        accent: 'pink',
        title: t('empty.nearbyTitle'),
        message: t('empty.nearbyMessage'),
      };
  return { query, emptyState };
}
