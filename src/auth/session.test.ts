import { httpClient } from '../api/httpClient';
import { createPersistedStore, userStorage } from '../storage/persistedStore';
import { createInMemoryStore } from '../test/inMemoryStore';
import { beginSession, restoreSession, signOut } from './session';
import { expireSession, useSessionStore } from './sessionStore';

const ana = { id: 'ana', language: 'en' };
const boris = { id: 'boris', language: 'en' };
const useDraftStore = createPersistedStore(userStorage, 'draft', { text: '' });

httpClient.defaults.adapter = async config => ({ status: 204, config });

async function signInWithDraft() {
  const platform = {
    secureStore: createInMemoryStore(),
    keyValueStore: createInMemoryStore(),
  };
  await beginSession(platform, 'token', ana);
  useDraftStore.setState({ text: 'Hello' });
  await userStorage.flush();
  return platform;
}

it('keeps a draft for the same user after the session expires', async () => {
  const platform = await signInWithDraft();
  expireSession();
  await beginSession(platform, 'second-token', boris);
  await beginSession(platform, 'third-token', ana);
  expect(useDraftStore.getState().text).toBe('Hello');
});

it('hides a draft from the next user', async () => {
  const platform = await signInWithDraft();
  expireSession();
  await beginSession(platform, 'second-token', boris);
  expect(useDraftStore.getState().text).toBe('');
});

it('leaves no token or user data after sign-out', async () => {
  const platform = await signInWithDraft();
  await signOut(platform);
  expect([
    await platform.secureStore.getAllKeys(),
    await platform.keyValueStore.getAllKeys(),
  ]).toEqual([[], []]);
});

it('starts signed out and erases nothing when the keystore fails', async () => {
  const platform = await signInWithDraft();
  platform.secureStore.getItem = () =>
    Promise.reject(new Error('decryption failed'));
  await restoreSession(platform);
  expect(useSessionStore.getState().token).toBeNull();
  expect(await platform.keyValueStore.getAllKeys()).toEqual(['user/ana/draft']);
});

it('hydrates a store that is created after its scope opened', async () => {
  await signInWithDraft();
  expect(
    createPersistedStore(userStorage, 'draft', { text: '' }).getState().text,
  ).toBe('Hello');
});
