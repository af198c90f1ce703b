import type { FeedKind } from '../../api/feeds';
import {
  createPersistedStore,
  userStorage,
} from '../../storage/persistedStore';

const DEFAULT_RADIUS_M = 10_000;

interface FeedPreferences {
  kind: FeedKind;
  radiusM: number;
}

export const useFeedStore = createPersistedStore<FeedPreferences>(
  userStorage,
  'feed',
  { kind: 'nearby', radiusM: DEFAULT_RADIUS_M },
);

export function selectFeed(kind: FeedKind): void {
  useFeedStore.setState({ kind });
}
