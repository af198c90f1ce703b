import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  updateStoredAccount,
  useAccount,
  type Account,
} from '../auth/sessionStore';
import { useIsForeground } from '../hooks/useIsForeground';
import { createPersistedStore, userStorage } from '../storage/persistedStore';
import { useConnectivityStore } from './connectivity';
import { api, type RequestBody, type Schema } from './httpClient';

export type ConsentKind = Schema<'ConsentKind'>;

/** Invalidate this key after a change to the account on the server, such as earned points. */
export const accountQueryKey = ['account'];

/** Choices that the server has not confirmed yet. They take effect at once, offline too. */
const usePendingConsentStore = createPersistedStore<
  Partial<Record<ConsentKind, boolean>>
>(userStorage, 'pendingConsents', {});

async function sendPendingConsents(): Promise<void> {
  for (const [kind, granted] of Object.entries(
    usePendingConsentStore.getState(),
  ) as [ConsentKind, boolean?][]) {
    if (granted !== undefined) {
      updateStoredAccount(
        await api.put('/account/consents/{kind}', {
          params: { kind },
          body: { granted },
        }),
      );
      usePendingConsentStore.setState(pending =>
        pending[kind] === granted ? { [kind]: undefined } : pending,
      );
    }
  }
}

export function useHasConsent(kind: ConsentKind): boolean {
  const { consents } = useAccount();
  return (
    usePendingConsentStore(pending => pending[kind]) ??
    consents.some(consent => consent.kind === kind && consent.granted)
  );
}

export function useSetConsent(): (kind: ConsentKind, granted: boolean) => void {
  const queryClient = useQueryClient();
  return (kind, granted) => {
    usePendingConsentStore.setState({ [kind]: granted });
    void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  };
}

export function useUpdateAccount(): UseMutationResult<
  Account,
  Error,
  RequestBody<'updateAccount'>
> {
  return useMutation({
    mutationFn: body => api.patch('/account', { body }),
    onSuccess: updateStoredAccount,
  });
}

/** Keeps the stored account current, and claims the day's sign-in points. Mounted once. */
export function useAccountSynchronization(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isConnected = useConnectivityStore(state => state.isConnected);

  useQuery({
    queryKey: accountQueryKey,
    meta: { isEphemeral: true },
    staleTime: 0,
    async queryFn({ signal }) {
      await sendPendingConsents();
      const account = await api.get('/account', { signal });
      updateStoredAccount(account);
      return account;
    },
  });

  const { mutate: checkIn } = useMutation({
    // A failed check-in is repeated at the next foreground or reconnection.
    meta: { isErrorShownInline: true },
    mutationFn: () => api.post('/points/check-in'),
    onSuccess: ({ awardedPoints }) =>
      awardedPoints > 0 &&
      queryClient.invalidateQueries({ queryKey: accountQueryKey }),
  });
  useEffect(() => {
    if (isForeground && isConnected) {
      checkIn();
    }
  }, [checkIn, isForeground, isConnected]);
}
