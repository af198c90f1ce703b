import type {
  AvoidableFeature,
  Route,
  TravelMode,
} from '@okolo/map-core/routing';
import { create } from 'zustand';
import type { FinishedTrip } from '../api/trips';
import {
  createPersistedStore,
  deviceStorage,
  userStorage,
} from '../storage/persistedStore';
import type { ActiveTrip } from './activeTrip';

export interface TripSummary {
  trip: FinishedTrip;
  finalState: ActiveTrip;
  reason: 'arrived' | 'stopped' | 'inactive' | 'locationOff';
}

interface TripState {
  trip: ActiveTrip | null;
  /** The last attempt to reroute found no route. It is repeated until the user is on a route again. */
  hasRerouteFailed: boolean;
  /** The trip that ended last. */
  summary: TripSummary | null;
}

export const useTripStore = create<TripState>(() => ({
  trip: null,
  hasRerouteFailed: false,
  summary: null,
}));

/** An active trip without the data that can be derived from its route. */
export type StoredTrip = Omit<ActiveTrip, 'route'> & { route: Route };

/** Lets a trip be resumed after a restart. It holds the last location only. */
export const useStoredTripStore = createPersistedStore<{
  trip: StoredTrip | null;
}>(userStorage, 'activeTrip', { trip: null });

interface RoutePreferences {
  mode: TravelMode;
  avoid: AvoidableFeature[];
  isMuted: boolean;
}

export const useRoutePreferencesStore = createPersistedStore<RoutePreferences>(
  deviceStorage,
  'routePreferences',
  {
    mode: 'car',
    avoid: [],
    isMuted: false,
  },
);
