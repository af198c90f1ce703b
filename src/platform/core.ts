import type { LatLng } from '@okolo/map-core/geo';

import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's address, without a trailing slash. It also serves the public web pages. */
  apiUrl: string;
}

/** The platform keystore. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  getAllKeys(): Promise<string[]>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface LocationFix extends LatLng {
  accuracyM: number;
  /** Degrees clockwise from north. */
  heading: number | null;
  speedMps: number | null;
  timestampMs: number;
}

/** `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers about one fix a second. Only a trip sets `continuesInBackground`. */
  watchLocation(
    listener: (fix: LocationFix) => void,
    options?: { continuesInBackground?: boolean },
  ): Unsubscribe;
}

export interface SpeechOptions {
  /** BCP 47 tag. */
  language: string;
  /** 1 is the voice's normal speed. */
  rate?: number;
}

export interface SpeechSynthesizer {
  hasVoice(language: string): Promise<boolean>;
  /** Ducks other audio, and settles when the utterance ends. `text` has at most 4,000 characters. */
  speak(text: string, options: SpeechOptions): Promise<'finished' | 'stopped'>;
  stop(): Promise<void>;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface Clipboard {
  setText(text: string): void;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
}

export interface Links {
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface DeviceInfo {
  model: string;
  system: string;
  appVersion: string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  languageTags: string[];
  countryCode: string;
  currencyCode: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** Read and set in the phone's time zone. */
  value: Date;
  minimum?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
}

export interface CoreAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  config: AppConfig;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  clock: Clock;
  locationProvider: LocationProvider;
  speechSynthesizer: SpeechSynthesizer;
  networkMonitor: NetworkMonitor;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  links: Links;
  deviceInfo: DeviceInfo;
}
