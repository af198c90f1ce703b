import type { LocationProvider } from '../../../src/platform';
import { getDeviceTime, type SimulatedDevice } from '../../simulatedDevice';

export function createSimulatedLocationProvider(
  device: SimulatedDevice,
): LocationProvider {
  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      if (device.getState().locationPermission === 'requestable') {
        device.setState({ locationPermission: 'granted' });
      }
      return device.getState().locationPermission;
    },
    watchLocation(listener, { continuesInBackground = false } = {}) {
      function deliverFix(): void {
        const { location, locationPermission } = device.getState();
        if (location && locationPermission === 'granted') {
          listener({
            accuracyM: 8,
            heading: null,
            speedMps: null,
            timestampMs: getDeviceTime(device),
            ...location,
          });
        }
      }
      const watcher = { continuesInBackground };
      device.setState(({ locationWatchers }) => ({
        locationWatchers: [...locationWatchers, watcher],
      }));
      const firstFixTimeout = setTimeout(deliverFix);
      const unsubscribe = device.subscribe(
        (state, previous) =>
          state.location !== previous.location && deliverFix(),
      );
      return () => {
        clearTimeout(firstFixTimeout);
        unsubscribe();
        device.setState(({ locationWatchers }) => ({
          locationWatchers: locationWatchers.filter(other => other !== watcher),
        }));
      };
    },
  };
}
