import type { ListingFilter, ListingKind } from '../../api/listings';
import type { VacancyFilter } from '../../api/vacancies';
import type { EmptyStateProps } from '../../components/common';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { i18n } from '../../i18n';
import {
  createPersistedStore,
  userStorage,
} from '../../storage/persistedStore';

export const SEARCH_DELAY_MS = 250;

type Filters = Record<ListingKind, Omit<ListingFilter, 'kind'>> & {
  vacancy: VacancyFilter;
};
type FilterKind = keyof Filters;

/** A kind's list screen and its map layer share one filter. */
const useFilterStore = createPersistedStore<Filters>(
  userStorage,
  'marketFilters',
  { home: {}, item: {}, vacancy: {} },
);

export function useFilter<Kind extends FilterKind>(kind: Kind): Filters[Kind] {
  return useFilterStore(filters => filters[kind]);
}

/** The filter to send: its search text follows typing with a delay. */
export function useRequestFilter<Kind extends FilterKind>(
  kind: Kind,
): Filters[Kind] {
  const filter = useFilter(kind);
  const query = useDebouncedValue(
    filter.query?.trim() || undefined,
    SEARCH_DELAY_MS,
  );
  return { ...filter, query };
}

export function updateFilter<Kind extends FilterKind>(
  kind: Kind,
  changes: Filters[Kind],
): void {
  useFilterStore.setState(filters => ({
    [kind]: { ...filters[kind], ...changes },
  }));
}

/** `unfilteredState`, or an offer to clear the filter when one is set. */
export function useEmptyState(
  kind: FilterKind,
  unfilteredState: EmptyStateProps,
): EmptyStateProps {
  const isFiltered = Object.values(useFilter(kind)).some(Boolean);
  return isFiltered
    ? {
        icon: 'search-outline',
        title: i18n.t('market:filters.noMatches'),
        action: {
          label: i18n.t('market:filters.clear'),
          onPress: () => useFilterStore.setState({ [kind]: {} }),
        },
      }
    : unfilteredState;
}
