import type { LatLng } from '@okolo/map-core/geo';
import { createStore, type StoreApi } from 'zustand';
import { TOWN_CENTER } from '../server/dev/seed/sampleTown';
import type { LocationFix, PermissionStatus } from '../src/platform';

export interface DeviceEvent {
  kind: 'speech' | 'notification' | 'clipboard' | 'share' | 'link';
  text: string;
  /** The deep link of a notification. */
  url?: string;
}

/** What the dev panel and the end-to-end tests control. It survives a reload of the preview. */
export interface DeviceSettings {
  /** Null while there is no signal. Each new value is delivered to the location watchers. */
  location: (LatLng & Partial<LocationFix>) | null;
  locationPermission: PermissionStatus;
  isAirplaneMode: boolean;
  isWifi: boolean;
  storageCapacityBytes: number;
  clockOffsetMs: number;
  voiceLanguages: string[];
}

export interface DeviceState extends DeviceSettings {
  /** What the app has asked of the phone, oldest first. */
  events: DeviceEvent[];
  locationWatchers: { continuesInBackground: boolean }[];
  /** Set a new object to open a deep link. */
  incomingLink: { url: string } | null;
}

export type SimulatedDevice = StoreApi<DeviceState>;

export function createSimulatedDevice(
  settings: Partial<DeviceSettings> = {},
): SimulatedDevice {
  return createStore<DeviceState>(() => ({
    location: TOWN_CENTER,
    locationPermission: 'granted',
    isAirplaneMode: false,
    isWifi: true,
    storageCapacityBytes: 8_000_000_000,
    clockOffsetMs: 0,
    voiceLanguages: ['en', 'ru', 'ka'],
    ...settings,
    events: [],
    locationWatchers: [],
    incomingLink: null,
  }));
}

export function recordDeviceEvent(
  device: SimulatedDevice,
  event: DeviceEvent,
): void {
  device.setState(({ events }) => ({ events: [...events, event] }));
}

export function getDeviceTime(device: SimulatedDevice): number {
  return Date.now() + device.getState().clockOffsetMs;
}
