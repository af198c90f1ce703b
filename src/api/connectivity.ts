import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { NetworkMonitor, NetworkState, Unsubscribe } from '../platform';

interface Connectivity extends NetworkState {
  /** Whether the last request got a response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  isConnected: true,
  isWifi: false,
  isServerReachable: true,
}));

export function recordServerReachability(isServerReachable: boolean): void {
  if (useConnectivityStore.getState().isServerReachable !== isServerReachable) {
    useConnectivityStore.setState({ isServerReachable });
  }
}

export function selectIsOffline({
  isConnected,
  isServerReachable,
}: Connectivity): boolean {
  return !isConnected || !isServerReachable;
}

/** Stale queries are refetched when the connection returns, and also when a silent server answers again. */
export function startConnectivityTracking(
  networkMonitor: NetworkMonitor,
): Unsubscribe {
  const subscriptions = [
    useConnectivityStore.subscribe(connectivity =>
      onlineManager.setOnline(!selectIsOffline(connectivity)),
    ),
    networkMonitor.subscribe(state =>
      useConnectivityStore.setState({
        ...state,
        isServerReachable: state.isConnected,
      }),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
