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

export function startConnectivityTracking(
  networkMonitor: NetworkMonitor,
): Unsubscribe {
  return networkMonitor.subscribe(state => {
    useConnectivityStore.setState({
      ...state,
      isServerReachable: state.isConnected,
    });
    onlineManager.setOnline(state.isConnected);
  });
}
