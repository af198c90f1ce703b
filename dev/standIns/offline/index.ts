import loadSqlite from '@sqlite.org/sqlite-wasm';
import type { OfflineAdapters } from '../../../src/platform/offline';
import type { SimulatedDevice } from '../../simulatedDevice';
import { createIndexedDbPersistence } from './indexedDbPersistence';
import { InMemoryFileStore } from './InMemoryFileStore';
import { createWasmSqlite } from './wasmSqlite';

export function createOfflineStandIns(
  _device: SimulatedDevice,
): OfflineAdapters & { fileStore: InMemoryFileStore } {
  const fileStore = new InMemoryFileStore({
    persistence: createIndexedDbPersistence(),
  });
  return { fileStore, sqlite: createWasmSqlite(fileStore, loadSqlite) };
}
