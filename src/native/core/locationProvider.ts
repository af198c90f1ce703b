import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  LocationFix,
  LocationProvider,
  PermissionStatus,
} from '../../platform';

/** Android otherwise starts a watch with its last known location, however old. */
const MAXIMUM_FIX_AGE_MS = 60_000;

interface Watcher {
  listener: (fix: LocationFix) => void;
  continuesInBackground: boolean;
}

function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

function combineStatuses(
  statusByPermission: Record<string, string>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

function convertToFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  // iOS reports an unknown speed or heading as -1. Android reports both as 0.
  const speedMps =
    coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
  const heading =
    speedMps && coords.heading !== null && coords.heading > 0
      ? coords.heading
      : null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    heading,
    speedMps,
    timestampMs: timestamp,
  };
}

/** All watchers share one native watch, because the library ignores the options of a second one. */
export function createNativeLocationProvider(): LocationProvider {
  const watchers = new Set<Watcher>();
  let nativeWatch: { id: number; continuesInBackground: boolean } | null = null;

  function notifyWatchers(position: GeolocationResponse): void {
    // iOS marks invalid coordinates with a negative accuracy.
    if (position.coords.accuracy >= 0) {
      const fix = convertToFix(position);
      [...watchers].forEach(watcher => watcher.listener(fix));
    }
  }

  function updateNativeWatch(): void {
    const continuesInBackground = [...watchers].some(
      watcher => watcher.continuesInBackground,
    );
    if (
      nativeWatch &&
      (watchers.size === 0 ||
        nativeWatch.continuesInBackground !== continuesInBackground)
    ) {
      Geolocation.clearWatch(nativeWatch.id);
      nativeWatch = null;
    }
    if (nativeWatch || watchers.size === 0) {
      return;
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: continuesInBackground,
    });
    const id = Geolocation.watchPosition(
      notifyWatchers,
      // A lost signal is reported as an error, and the watch stays active.
      () => {},
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
        maximumAge: MAXIMUM_FIX_AGE_MS,
      },
    );
    nativeWatch = { id, continuesInBackground };
  }

  return {
    getPermission: async () =>
      combineStatuses(await checkMultiple(listPermissions())),
    requestPermission: async () =>
      combineStatuses(await requestMultiple(listPermissions())),
    watchLocation(listener, { continuesInBackground = false } = {}) {
      const watcher = { listener, continuesInBackground };
      watchers.add(watcher);
      updateNativeWatch();
      return () => {
        watchers.delete(watcher);
        updateNativeWatch();
      };
    },
  };
}
