/**
 * zustand stores that persist in the KeyValueStore.
 *
 * A scope reads all of its keys when it opens, and writes through afterwards. Hydration is
 * therefore synchronous, also for a store whose module Metro evaluates late.
 */
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';
import type { KeyValueStore } from '../platform';

export class StorageScope implements StateStorage {
  private values = new Map<string, string>();
  private target: { keyValueStore: KeyValueStore; prefix: string } | null =
    null;
  private lastWrite: Promise<void> = Promise.resolve();
  private readonly reloadCallbacks: (() => void)[] = [];

  async open(keyValueStore: KeyValueStore, prefix: string): Promise<void> {
    const keys = (await keyValueStore.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
    const entries = await Promise.all(
      keys.map(
        async key =>
          [
            key.slice(prefix.length),
            (await keyValueStore.getItem(key)) ?? 'null',
          ] as const,
      ),
    );
    this.replaceValues(new Map(entries));
    this.target = { keyValueStore, prefix };
  }

  /** Resets the stores and keeps what is stored. */
  close(): void {
    this.replaceValues(new Map());
  }

  /** Resets the stores and deletes what is stored. */
  async erase(): Promise<void> {
    [...this.values.keys()].forEach(name => this.removeItem(name));
    this.close();
    await this.flush();
  }

  /** Resolves when every change so far is stored, and rejects when the last write failed. */
  flush(): Promise<void> {
    return this.lastWrite;
  }

  onReload(callback: () => void): void {
    this.reloadCallbacks.push(callback);
  }

  getItem(name: string): string | null {
    return this.values.get(name) ?? null;
  }

  setItem(name: string, value: string): void {
    if (this.values.get(name) !== value) {
      this.values.set(name, value);
      this.enqueueWrite(name, (keyValueStore, key) =>
        keyValueStore.setItem(key, value),
      );
    }
  }

  removeItem(name: string): void {
    this.values.delete(name);
    this.enqueueWrite(name, (keyValueStore, key) =>
      keyValueStore.removeItem(key),
    );
  }

  private replaceValues(values: Map<string, string>): void {
    this.target = null;
    this.values = values;
    this.reloadCallbacks.forEach(callback => callback());
  }

  private enqueueWrite(
    name: string,
    write: (keyValueStore: KeyValueStore, key: string) => Promise<void>,
  ): void {
    const { target } = this;
    if (target) {
      const runWrite = (): Promise<void> =>
        write(target.keyValueStore, target.prefix + name);
      this.lastWrite = this.lastWrite.then(runWrite, runWrite);
    }
  }
}

/** Survives sign-out. */
export const deviceStorage = new StorageScope();
/** Belongs to the signed-in user. Sign-out erases it; an expired session leaves it for that user's return. */
export const userStorage = new StorageScope();

/** `initialState` holds data only. Pass `version` and `migrate` when a released shape changes. */
export function createPersistedStore<State extends object>(
  scope: StorageScope,
  name: string,
  initialState: State,
  options: Pick<PersistOptions<State>, 'version' | 'migrate'> = {},
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => scope),
      merge: storedState => ({
        ...initialState,
        ...(storedState as Partial<State> | undefined),
      }),
      ...options,
    }),
  );
  scope.onReload(() => store.persist.rehydrate());
  return store;
}
