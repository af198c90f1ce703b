import { selectIsOffline, useConnectivityStore } from '../api/connectivity';
import { createPersistedStore, deviceStorage } from '../storage/persistedStore';

export const useDownloadSettings = createPersistedStore(
  deviceStorage,
  'offlineDownloads',
  { isWifiOnly: false },
);

export type DownloadPrerequisite = 'connection' | 'wifi';

/** What queued downloads are waiting for, or null when they may run. */
export function useMissingPrerequisite(): DownloadPrerequisite | null {
  const isWifiOnly = useDownloadSettings(settings => settings.isWifiOnly);
  return useConnectivityStore(connectivity => {
    if (selectIsOffline(connectivity)) {
      return 'connection';
    }
    return isWifiOnly && !connectivity.isWifi ? 'wifi' : null;
  });
}
