import { useEffect } from 'react';
import { useSignOutCleanup } from '../../auth/session';
import { useIsOffline } from '../useIsOffline';
import { outboxHandlers } from './handlers';
import { useOutbox } from './useOutbox';

/** Sends the signed-in user's items whenever the server is reachable. Mounted once. */
export function useOutboxDelivery(): void {
  const outbox = useOutbox();
  const isOffline = useIsOffline();

  useEffect(() => {
    outbox.registerHandlers(outboxHandlers);
    outbox.setSendingAllowed(!isOffline);
    return () => outbox.setSendingAllowed(false);
  }, [outbox, isOffline]);

  useSignOutCleanup(() => outbox.discardAll());
}
