import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useHasConsent, useSetConsent } from '../api/account';
import { showToast } from '../components/common/overlayStore';
import {
  usePlatform,
  type LocationFix,
  type PermissionStatus,
} from '../platform';
import { useIsForeground } from './useIsForeground';

const COARSE_LOCATION_STEP_M = 50;

interface LocationState {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  fix: LocationFix | null;
  coarseLocation: LatLng | null;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  fix: null,
  coarseLocation: null,
}));

function recordFix(fix: LocationFix): void {
  useLocationStore.setState(({ coarseLocation }) => ({
    fix,
    coarseLocation:
      coarseLocation &&
      computeDistanceM(coarseLocation, fix) < COARSE_LOCATION_STEP_M
        ? coarseLocation
        : { lat: fix.lat, lng: fix.lng },
  }));
}

/** The latest fix, or null without access. It changes about once a second. */
export function useUserLocation(): LocationFix | null {
  return useLocationStore(state => state.fix);
}

/** For distances and query keys: it changes only after the user has moved 50 m. */
export function useCoarseLocation(): LatLng | null {
  return useLocationStore(state => state.coarseLocation);
}

interface LocationAccess {
  /** `on` needs both the user's consent and the system permission. */
  status: 'checking' | 'on' | 'off';
  /** Records the consent and asks for the permission, or opens the system settings. Resolves to whether location is on. */
  turnOnLocation(): Promise<boolean>;
}

export function useLocationAccess(): LocationAccess {
  const { t } = useTranslation();
  const { locationProvider, links } = usePlatform();
  const hasConsent = useHasConsent('location');
  const setConsent = useSetConsent();
  const permission = useLocationStore(state => state.permission);

  async function turnOnLocation(): Promise<boolean> {
    if (!hasConsent) {
      setConsent('location', true);
    }
    if (permission === 'blocked') {
      await links.openSystemSettings();
      return false;
    }
    const nextPermission = await locationProvider.requestPermission();
    useLocationStore.setState({ permission: nextPermission });
    // Android reveals `blocked` only as the result of a request, which then shows no dialog.
    if (nextPermission === 'blocked') {
      showToast(t('locationBlocked.message'), {
        label: t('locationBlocked.action'),
        onPress: () => links.openSystemSettings(),
      });
    }
    return nextPermission === 'granted';
  }

  const knownStatus = hasConsent && permission === 'granted' ? 'on' : 'off';
  return { status: permission ? knownStatus : 'checking', turnOnLocation };
}

/** Reads the location while the app is in the foreground and access is on. Mounted once. */
export function useForegroundLocationTracking(): void {
  const { locationProvider } = usePlatform();
  const isForeground = useIsForeground();
  const isOn = useLocationAccess().status === 'on';

  useEffect(() => {
    if (isForeground) {
      void locationProvider
        .getPermission()
        .then(permission => useLocationStore.setState({ permission }));
    }
  }, [locationProvider, isForeground]);

  useEffect(
    () =>
      isOn && isForeground
        ? locationProvider.watchLocation(recordFix)
        : undefined,
    [locationProvider, isOn, isForeground],
  );

  useEffect(
    () =>
      isOn
        ? () => useLocationStore.setState({ fix: null, coarseLocation: null })
        : undefined,
    [isOn],
  );
}
