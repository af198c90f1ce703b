import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { createPersistOptions, createQueryClient } from '../api/queryClient';
import {
  AccountContext,
  useStoredAccountStore,
  type Account,
} from '../auth/sessionStore';
import { usePlatform } from '../platform';
import { MainNavigator } from './MainNavigator';
import { SessionServices } from './SessionServices';

/** Everything that belongs to one signed-in user, the query cache included. */
export function SignedInApp({ account }: { account: Account }): ReactElement {
  const { appVersion } = usePlatform().deviceInfo;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      appVersion,
      () => useStoredAccountStore.getState().account?.id === account.id,
    ),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
      >
        <SessionServices />
        <MainNavigator />
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
