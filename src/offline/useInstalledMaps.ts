import { useOfflineState } from './offlineRuntime';
import type { InstalledMaps } from './storage/types';

/** For coverage tests while rendering. Queries go through `useMapDataQuery`. Null until the storage is open. */
export function useInstalledMaps(): InstalledMaps | null {
  return useOfflineState(state => state.library?.maps ?? null);
}
