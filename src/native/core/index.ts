import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import Config from 'react-native-config';
import Share from 'react-native-share';
import type {
  AppConfig,
  CoreAdapters,
  Links,
  NetworkMonitor,
  ShareSheet,
} from '../../platform';
import { readDeviceInfo } from './deviceInfo';
import { createNativeLocationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { keychainSecureStore } from './secureStore';
import { createNativeSpeechSynthesizer } from './speechSynthesizer';

function readConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL must be set in .env before the native build');
  }
  return { apiUrl: Config.API_URL.replace(/\/+$/, '') };
}

const networkMonitor: NetworkMonitor = {
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected, type }) =>
      // `isConnected` is null while the state is unknown.
      listener({
        isConnected: isConnected !== false,
        isWifi: type === 'wifi' || type === 'ethernet',
      }),
    ),
};

const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ path, mimeType }) {
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};

const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

export function createNativeCoreAdapters(): CoreAdapters {
  // NetInfo's own reachability test polls a Google address. The app tracks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    DatePicker: NativeDatePicker,
    config: readConfig(),
    secureStore: keychainSecureStore,
    keyValueStore: createAsyncStorage('okolo'),
    clock: { now: () => Date.now() },
    locationProvider: createNativeLocationProvider(),
    speechSynthesizer: createNativeSpeechSynthesizer(),
    networkMonitor,
    clipboard: { setText: text => Clipboard.setString(text) },
    shareSheet,
    links,
    deviceInfo: readDeviceInfo(),
  };
}
