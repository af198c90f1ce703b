import { create } from 'zustand';
import { selectIsOffline, useConnectivityStore } from '../api/connectivity';
import type { Unsubscribe } from '../platform';

/** A change of source remounts the map. The way back is slow, so that a flapping connection causes one change. */
export const SWITCH_TO_LOCAL_DELAY_MS = 1500;
export const SWITCH_TO_SERVER_DELAY_MS = 15_000;

export const useTileSourcePreference = create(() => ({
  prefersLocalTiles: false,
}));

export function startTileSourceTracking(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  useTileSourcePreference.setState({
    prefersLocalTiles: selectIsOffline(useConnectivityStore.getState()),
  });
  const unsubscribe = useConnectivityStore.subscribe(
    (connectivity, previousConnectivity) => {
      const isOffline = selectIsOffline(connectivity);
      if (isOffline !== selectIsOffline(previousConnectivity)) {
        clearTimeout(timer);
        timer = setTimeout(
          () =>
            useTileSourcePreference.setState({ prefersLocalTiles: isOffline }),
          isOffline ? SWITCH_TO_LOCAL_DELAY_MS : SWITCH_TO_SERVER_DELAY_MS,
        );
      }
    },
  );
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
