import { useEffect, useEffectEvent } from 'react';
import { api } from '../api/httpClient';
import { useSettingsStore } from '../config/settings';
import type { PlatformAdapters } from '../platform';
import { userStorage } from '../storage/persistedStore';
import {
  useSessionStore,
  useStoredAccountStore,
  type Account,
} from './sessionStore';

const TOKEN_KEY = 'app.okolo.sessionToken';

type SessionPlatform = Pick<PlatformAdapters, 'secureStore' | 'keyValueStore'>;

const signOutListeners = new Set<() => unknown>();

function openUserStorage(
  { keyValueStore }: SessionPlatform,
  userId: string,
): Promise<void> {
  return userStorage.open(keyValueStore, `user/${userId}/`);
}

/**
 * Resumes the stored session. The iOS keystore outlives a reinstall, so a token counts only
 * together with a stored account. A keystore failure signs the user out and erases nothing.
 */
export async function restoreSession(platform: SessionPlatform): Promise<void> {
  const { account } = useStoredAccountStore.getState();
  if (account) {
    await openUserStorage(platform, account.id);
    useSessionStore.setState({
      token: await platform.secureStore.getItem(TOKEN_KEY).catch(() => null),
    });
  }
}

export async function enterAccount(
  platform: SessionPlatform,
  account: Account,
): Promise<void> {
  await openUserStorage(platform, account.id);
  useSettingsStore.setState({ language: account.language });
  useStoredAccountStore.setState({ account });
}

/** `account` is null when the address has not completed sign-up. */
export async function beginSession(
  platform: SessionPlatform,
  token: string,
  account: Account | null,
): Promise<void> {
  useStoredAccountStore.setState({ account: null });
  await platform.secureStore.setItem(TOKEN_KEY, token);
  if (account) {
    await enterAccount(platform, account);
  }
  useSessionStore.setState({ token, hasExpired: false });
}

/** Ends the session and erases the user's private data from the phone. Works offline. */
export async function signOut(platform: SessionPlatform): Promise<void> {
  await Promise.allSettled(
    [...signOutListeners].map(async listener => listener()),
  );
  // Offline, the server session stays until it expires or is ended from another phone.
  api.delete('/auth/session').catch(() => {});
  useSessionStore.setState({ token: null, hasExpired: false });
  useStoredAccountStore.setState({ account: null });
  await Promise.all([
    userStorage.erase(),
    platform.secureStore.removeItem(TOKEN_KEY),
  ]);
}

/** Runs `cleanUp` when the user signs out, for private data outside `userStorage`: files, reminders. */
export function useSignOutCleanup(cleanUp: () => unknown): void {
  const runCleanup = useEffectEvent(cleanUp);
  useEffect(() => {
    const listener = (): unknown => runCleanup();
    signOutListeners.add(listener);
    return () => {
      signOutListeners.delete(listener);
    };
  }, []);
}
