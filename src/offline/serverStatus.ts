import { ApiError, isConnectionError } from '../api/apiError';
import { selectIsOffline, useConnectivityStore } from '../api/connectivity';
import { httpClient } from '../api/httpClient';
import type { Unsubscribe } from '../platform';
import type { ServerStatus } from './MapDataSource';

const OUTAGE_CHECK_TIMEOUT_MS = 2000;
/** Longer than the outage check, so that a slow connection can still recover. */
const RECOVERY_CHECK_TIMEOUT_MS = 8000;
const RECOVERY_CHECK_INTERVAL_MS = 5000;

/** The HTTP client records the outcome as the server's reachability. */
function requestHealth(timeoutMs: number): void {
  httpClient.get('/health', { timeout: timeoutMs }).catch(() => undefined);
}

export const serverStatus: ServerStatus = {
  isOffline: () => selectIsOffline(useConnectivityStore.getState()),
  checkServer: () => requestHealth(OUTAGE_CHECK_TIMEOUT_MS),
  isOutage: error =>
    isConnectionError(error) ||
    (error instanceof ApiError && error.status >= 500),
  createOutageError: () =>
    new ApiError(
      0,
      'network_error',
      'server is unreachable and no installed area covers the request',
    ),
};

/** While installed data answers, no other request would notice that the server is back. */
export function startRecoveryChecks(): Unsubscribe {
  const interval = setInterval(
    () => requestHealth(RECOVERY_CHECK_TIMEOUT_MS),
    RECOVERY_CHECK_INTERVAL_MS,
  );
  return () => clearInterval(interval);
}
