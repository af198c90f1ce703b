import type { CoreAdapters, DeviceInfo } from '../../../src/platform';
import {
  getDeviceTime,
  recordDeviceEvent,
  type SimulatedDevice,
} from '../../simulatedDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserStore } from './browserStore';
import { createSimulatedLocationProvider } from './simulatedLocationProvider';
import { createSimulatedNetworkMonitor } from './simulatedNetwork';
import { createSimulatedSpeechSynthesizer } from './simulatedSpeechSynthesizer';

function readDeviceInfo(): DeviceInfo {
  return {
    model: 'Preview phone',
    system: 'Chromium',
    appVersion: 'dev',
    languageTags: [...navigator.languages],
    countryCode: 'GE',
    currencyCode: 'GEL',
    usesMetricSystem: true,
    uses24HourClock: true,
  };
}

export function createCoreStandIns(
  device: SimulatedDevice,
  apiUrl: string,
): CoreAdapters {
  return {
    DatePicker: BrowserDatePicker,
    config: { apiUrl },
    secureStore: createBrowserStore('secure/'),
    keyValueStore: createBrowserStore('storage/'),
    clock: { now: () => getDeviceTime(device) },
    locationProvider: createSimulatedLocationProvider(device),
    speechSynthesizer: createSimulatedSpeechSynthesizer(device),
    networkMonitor: createSimulatedNetworkMonitor(device),
    clipboard: {
      setText: text => recordDeviceEvent(device, { kind: 'clipboard', text }),
    },
    shareSheet: {
      shareText: async text =>
        recordDeviceEvent(device, { kind: 'share', text }),
      shareFile: async ({ path }) =>
        recordDeviceEvent(device, { kind: 'share', text: path }),
    },
    links: {
      getInitialUrl: async () => null,
      subscribe: listener =>
        device.subscribe(
          ({ incomingLink }, previous) =>
            incomingLink &&
            incomingLink !== previous.incomingLink &&
            listener(incomingLink.url),
        ),
      openUrl: async text => recordDeviceEvent(device, { kind: 'link', text }),
      openSystemSettings: async () =>
        recordDeviceEvent(device, { kind: 'link', text: 'System settings' }),
    },
    deviceInfo: readDeviceInfo(),
  };
}
