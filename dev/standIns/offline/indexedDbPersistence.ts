import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { FileEntry, FilePersistence } from './InMemoryFileStore';

/** Keeps the preview's files across a reload. */
export function createIndexedDbPersistence(): FilePersistence {
  const runInStore = createStore('okolo-files', 'entries');
  return {
    load: () => entries<string, FileEntry>(runInStore),
    save: (writtenEntries, deletedPaths) =>
      runInStore('readwrite', store => {
        deletedPaths.forEach(path => store.delete(path));
        writtenEntries.forEach(([path, entry]) => store.put(entry, path));
        return promisifyRequest(store.transaction);
      }),
  };
}
