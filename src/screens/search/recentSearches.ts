import type { SearchResult } from '@okolo/map-core/search';
import {
  createPersistedStore,
  userStorage,
} from '../../storage/persistedStore';
import { getResultId } from './searchResults';

const MAXIMUM_RECENT_COUNT = 12;

/** A submitted query, or a result that the user opened. */
export type RecentSearch = { query: string } | { result: SearchResult };

/** Stays on the phone, newest first. */
export const useRecentSearchStore = createPersistedStore<{
  items: RecentSearch[];
}>(userStorage, 'recentSearches', {
  items: [],
});

export function getRecentSearchKey(item: RecentSearch): string {
  return 'query' in item
    ? `query ${item.query.trim().toLowerCase()}`
    : getResultId(item.result);
}

export function removeRecentSearch(removedItem: RecentSearch): void {
  useRecentSearchStore.setState(({ items }) => ({
    items: items.filter(
      item => getRecentSearchKey(item) !== getRecentSearchKey(removedItem),
    ),
  }));
}

export function addRecentSearch(item: RecentSearch): void {
  removeRecentSearch(item);
  useRecentSearchStore.setState(({ items }) => ({
    items: [item, ...items].slice(0, MAXIMUM_RECENT_COUNT),
  }));
}
