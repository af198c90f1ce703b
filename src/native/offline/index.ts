import type { OfflineAdapters } from '../../platform/offline';
import { nativeFileStore } from './nativeFileStore';
import { nativeSqlite } from './nativeSqlite';

export function createNativeOfflineAdapters(): OfflineAdapters {
  return { fileStore: nativeFileStore, sqlite: nativeSqlite };
}
