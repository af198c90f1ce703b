import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createNativeLocationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const geolocation = jest.mocked(Geolocation);

function receiveFixes(coords: object) {
  const listener = jest.fn();
  createNativeLocationProvider().watchLocation(listener);
  geolocation.watchPosition.mock.calls[0][0]({
    timestamp: 5000,
    coords: {
      latitude: 41.6,
      longitude: 41.7,
      accuracy: 8,
      altitude: null,
      altitudeAccuracy: null,
      heading: 90,
      speed: 12,
      ...coords,
    },
  });
  return listener.mock.calls.map(([fix]) => fix);
}

beforeEach(() => jest.clearAllMocks());

it('converts a position to a fix', () => {
  expect(receiveFixes({})).toEqual([
    {
      lat: 41.6,
      lng: 41.7,
      accuracyM: 8,
      heading: 90,
      speedMps: 12,
      timestampMs: 5000,
    },
  ]);
});

it.each([
  [
    { speed: -1, heading: -1 },
    { speedMps: null, heading: null },
  ],
  [
    { speed: 0, heading: 90 },
    { speedMps: 0, heading: null },
  ],
  [
    { speed: 3, heading: 0 },
    { speedMps: 3, heading: null },
  ],
])('has no heading for %j', (coords, expected) => {
  expect(receiveFixes(coords)).toMatchObject([expected]);
});

it('ignores a position with a negative accuracy', () => {
  expect(receiveFixes({ accuracy: -1 })).toEqual([]);
});

it('keeps one native watch until the last watcher unsubscribes', () => {
  const provider = createNativeLocationProvider();
  const unsubscribeFirst = provider.watchLocation(jest.fn());
  const unsubscribeSecond = provider.watchLocation(jest.fn());
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  unsubscribeFirst();
  expect(geolocation.clearWatch).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

it('enables background updates only while a watcher requires them', () => {
  const provider = createNativeLocationProvider();
  provider.watchLocation(jest.fn());
  const unsubscribe = provider.watchLocation(jest.fn(), {
    continuesInBackground: true,
  });
  unsubscribe();
  expect(
    geolocation.setRNConfiguration.mock.calls.map(
      ([config]) => config.enableBackgroundLocationUpdates,
    ),
  ).toEqual([false, true, false]);
});

it.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'requestable'],
  [{ fine: 'blocked', coarse: 'blocked' }, 'blocked'],
  [{ whenInUse: 'unavailable' }, 'blocked'],
])('combines the statuses %j to %s', async (statuses, expected) => {
  jest.mocked(checkMultiple).mockResolvedValue(statuses as never);
  jest.mocked(requestMultiple).mockResolvedValue(statuses as never);
  const provider = createNativeLocationProvider();
  expect(await provider.getPermission()).toBe(expected);
  expect(await provider.requestPermission()).toBe(expected);
});
