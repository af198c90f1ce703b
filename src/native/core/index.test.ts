import NetInfo from '@react-native-community/netinfo';
import Config from 'react-native-config';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { createNativeCoreAdapters } from '.';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-date-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./deviceInfo', () => ({ readDeviceInfo: jest.fn() }));
jest.mock('./locationProvider', () => ({
  createNativeLocationProvider: jest.fn(),
}));
jest.mock('./speechSynthesizer', () => ({
  createNativeSpeechSynthesizer: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Config.API_URL = 'https://okolo.example/';
});

it('removes the trailing slash of API_URL', () => {
  expect(createNativeCoreAdapters().config).toEqual({
    apiUrl: 'https://okolo.example',
  });
});

it('throws without API_URL', () => {
  Config.API_URL = undefined;
  expect(createNativeCoreAdapters).toThrow('API_URL must be set');
});

it.each([
  [
    { isConnected: null, type: 'unknown' },
    { isConnected: true, isWifi: false },
  ],
  [
    { isConnected: false, type: 'none' },
    { isConnected: false, isWifi: false },
  ],
  [
    { isConnected: true, type: 'cellular' },
    { isConnected: true, isWifi: false },
  ],
  [
    { isConnected: true, type: 'wifi' },
    { isConnected: true, isWifi: true },
  ],
])('converts the network state %j', (state, expected) => {
  const listener = jest.fn();
  createNativeCoreAdapters().networkMonitor.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0](state as never);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('shares a file by URI without failing on cancel', async () => {
  await createNativeCoreAdapters().shareSheet.shareFile({
    path: '/cache/export.zip',
    mimeType: 'application/zip',
  });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/export.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

it('reads a missing keychain entry as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(
    await createNativeCoreAdapters().secureStore.getItem('token'),
  ).toBeNull();
});

it('stores a keychain entry for this device only', async () => {
  await createNativeCoreAdapters().secureStore.setItem('token', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'thisDeviceOnly',
  });
});
