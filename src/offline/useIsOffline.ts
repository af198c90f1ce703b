import { selectIsOffline, useConnectivityStore } from '../api/connectivity';

/** True without a connection, and when the phone reports one but the server does not answer. */
export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
