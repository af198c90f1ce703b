import { createStore } from 'zustand';
import type { TripAdapters, TripNotice } from '../../../src/platform/trip';

interface TripDeviceState {
  notice: TripNotice | null;
  isScreenAwake: boolean;
}

/** What the trip has asked of the phone, for the dev panel. */
export const tripDevice = createStore<TripDeviceState>(() => ({
  notice: null,
  isScreenAwake: false,
}));

export function createTripStandIns(): TripAdapters {
  return {
    tripBackgroundService: {
      show: async notice => tripDevice.setState({ notice }),
      stop: async () => tripDevice.setState({ notice: null }),
    },
    screenWakeLock: {
      acquire: () => tripDevice.setState({ isScreenAwake: true }),
      release: () => tripDevice.setState({ isScreenAwake: false }),
    },
  };
}
