import initializeSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm?url';
import type { OfflineAdapters } from '../../../src/platform/offline';
import type { SimulatedDevice } from '../../simulatedDevice';
import { createIndexedDbPersistence } from './indexedDbPersistence';
import { InMemoryFileStore } from './InMemoryFileStore';
import { createWasmSqlite } from './wasmSqlite';

// The package's types omit the Emscripten options, which locate the binary once Vite has moved the module.
const initializeWithOptions = initializeSqlite as (options: {
  locateFile(): string;
}) => Promise<Sqlite3Static>;

export function createOfflineStandIns(
  device: SimulatedDevice,
): OfflineAdapters & { fileStore: InMemoryFileStore } {
  const fileStore = new InMemoryFileStore({
    persistence: createIndexedDbPersistence(),
  });
  fileStore.capacityBytes = device.getState().storageCapacityBytes;
  device.subscribe(({ storageCapacityBytes }) => {
    fileStore.capacityBytes = storageCapacityBytes;
  });
  const sqlite = initializeWithOptions({ locateFile: () => wasmUrl });
  return { fileStore, sqlite: createWasmSqlite(fileStore, () => sqlite) };
}
