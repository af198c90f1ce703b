import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import type { TripAdapters, TripBackgroundService } from '../../platform/trip';
import { createForegroundService } from './foregroundService';

/** On iOS the background location watch itself keeps the app running. */
const iosBackgroundService: TripBackgroundService = {
  show: async () => {},
  stop: async () => {},
};

export function createNativeTripAdapters(): TripAdapters {
  return {
    tripBackgroundService:
      Platform.OS === 'android'
        ? createForegroundService()
        : iosBackgroundService,
    screenWakeLock: {
      acquire: activateKeepAwake,
      release: deactivateKeepAwake,
    },
  };
}
