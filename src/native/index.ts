import Config from 'react-native-config';
import type { PlatformAdapters } from '../platform';
import { createNativeCoreAdapters } from './core';
import { createMapAdapters } from './map';
import { createNativeMediaAdapters } from './media';
import { createNativeOfflineAdapters } from './offline';
import { createNativeTripAdapters } from './trip';
import { createNativeRemindersAdapters } from './reminders';

export function createNativeAdapters(): PlatformAdapters {
  return {
    ...createNativeCoreAdapters(),
    ...createMapAdapters(Boolean(Config.GOOGLE_MAPS_API_KEY)),
    ...createNativeOfflineAdapters(),
    ...createNativeTripAdapters(),
    ...createNativeMediaAdapters(),
    ...createNativeRemindersAdapters(),
  };
}
