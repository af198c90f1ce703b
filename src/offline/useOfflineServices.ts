import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isConnectionError } from '../api/apiError';
import { useConnectivityStore } from '../api/connectivity';
import { useIsForeground } from '../hooks/useIsForeground';
import { useMissingPrerequisite } from './downloadSettings';
import { useOfflineRuntime, useOfflineState } from './offlineRuntime';
import { useOutboxDelivery } from './outbox/useOutboxDelivery';
import { serverStatus, startRecoveryChecks } from './serverStatus';
import { startTileSourceTracking } from './tileSourcePreference';
import { useIsOffline } from './useIsOffline';

/** Whether a query shows installed data, in its result or in one of its pages, or failed for lack of it. */
function isAffectedByOutage({ state }: Query): boolean {
  const data = state.data as
    | { isOffline?: boolean; pages?: { isOffline?: boolean }[] }
    | null
    | undefined;
  return Boolean(
    data?.isOffline ||
    data?.pages?.some(page => page.isOffline) ||
    isConnectionError(state.error),
  );
}

function useDownloadScheduling(): void {
  const { openStorage } = useOfflineRuntime();
  const isOpen = useOfflineState(state => state.library !== null);
  const isAllowed = useMissingPrerequisite() === null;
  useEffect(() => {
    // The offline maps screen shows a failure to open the storage, and retries it.
    const applyPermission = (value: boolean): void => {
      openStorage().then(
        ({ queue }) => queue.setAllowed(value),
        () => undefined,
      );
    };
    applyPermission(isAllowed);
    return () => applyPermission(false);
  }, [openStorage, isOpen, isAllowed]);
}

function useServerChecks(): void {
  const isForeground = useIsForeground();
  const isConnected = useConnectivityStore(state => state.isConnected);
  const isServerReachable = useConnectivityStore(
    state => state.isServerReachable,
  );
  const hasMaps = useOfflineState(
    state => state.library?.maps.coverage.isEmpty === false,
  );

  useEffect(() => {
    if (hasMaps && isConnected && isForeground) {
      serverStatus.checkServer();
    }
  }, [hasMaps, isConnected, isForeground]);

  useEffect(
    () =>
      isConnected && !isServerReachable ? startRecoveryChecks() : undefined,
    [isConnected, isServerReachable],
  );
}

export function useOfflineServices(): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const mapsVersion = useOfflineState(state => state.library?.maps.version);

  useEffect(startTileSourceTracking, []);
  useDownloadScheduling();
  useServerChecks();
  useOutboxDelivery();

  useEffect(() => {
    void queryClient.invalidateQueries(
      { predicate: isAffectedByOutage },
      { cancelRefetch: false },
    );
  }, [queryClient, isOffline, mapsVersion]);
}
