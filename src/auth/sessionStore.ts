import { createContext, useContext } from 'react';
import { create } from 'zustand';
import type { components } from '../api/generated/schema';
import { createPersistedStore, deviceStorage } from '../storage/persistedStore';

export type Account = components['schemas']['Account'];

interface SessionState {
  token: string | null;
  /** True when the server ended the session, rather than the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  hasExpired: false,
}));

/** The last account that the server returned, so that the app starts signed in while offline. */
export const useStoredAccountStore = createPersistedStore<{
  account: Account | null;
}>(deviceStorage, 'account', { account: null });

/** Ignores a late response for a user who is no longer signed in. */
export function updateStoredAccount(account: Account): void {
  useStoredAccountStore.setState(state =>
    state.account?.id === account.id ? { account } : state,
  );
}

/** The user's drafts and unsent items stay on the phone until the same user signs in again. */
export function expireSession(): void {
  useSessionStore.setState({ token: null, hasExpired: true });
  useStoredAccountStore.setState({ account: null });
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}
