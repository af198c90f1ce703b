import { CHUNK_TABLES, type ChunkDescriptor } from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { createStore, useStore, type StoreApi } from 'zustand';
import { fetchAreaManifest } from '../api/offline';
import { usePlatform, type PlatformAdapters } from '../platform';
import { DownloadQueue, type ActiveDownload } from './downloads/DownloadQueue';
import { DownloadFailure, TransferInterruption } from './downloads/errors';
import { MapDataSource } from './MapDataSource';
import { serverStatus } from './serverStatus';
import { MapLibrary } from './storage/MapLibrary';
import type { MapLibraryState } from './storage/types';

interface OfflineState {
  /** Null until the storage is open. */
  library: MapLibraryState | null;
  activeDownload: ActiveDownload | null;
  openError: Error | null;
}

export interface OfflineStorage {
  library: MapLibrary;
  queue: DownloadQueue;
}

/** Downloaded maps belong to the phone, so the runtime outlives a user's session. */
interface OfflineRuntime {
  store: StoreApi<OfflineState>;
  mapData: MapDataSource;
  /** Opens the storage on first use, and again after a failure. */
  openStorage(): Promise<OfflineStorage>;
}

async function fetchChunks(
  bboxes: Bbox[],
  signal: AbortSignal,
): Promise<ChunkDescriptor[]> {
  const { chunks, refusal } = await fetchAreaManifest(bboxes, signal).catch(
    error => {
      throw new TransferInterruption(`manifest request failed: ${error}`);
    },
  );
  if (refusal) {
    throw new DownloadFailure(refusal, `manifest was refused with ${refusal}`);
  }
  return chunks;
}

async function createStorage(
  { fileStore, sqlite, clock }: PlatformAdapters,
  store: StoreApi<OfflineState>,
): Promise<OfflineStorage> {
  const library = await MapLibrary.open({
    fileStore,
    sqlite,
    tables: CHUNK_TABLES,
  });
  const queue = new DownloadQueue({
    library,
    fileStore,
    fetchChunks,
    getTimeMs: () => clock.now(),
  });
  store.setState({ library: library.store.getState(), openError: null });
  library.store.subscribe(state => store.setState({ library: state }));
  queue.store.subscribe(({ active }) =>
    store.setState({ activeDownload: active }),
  );
  return { library, queue };
}

function createRuntime(platform: PlatformAdapters): OfflineRuntime {
  const store = createStore<OfflineState>(() => ({
    library: null,
    activeDownload: null,
    openError: null,
  }));
  let storage: Promise<OfflineStorage> | null = null;
  const openStorage = (): Promise<OfflineStorage> =>
    (storage ??= createStorage(platform, store).catch(openError => {
      storage = null;
      store.setState({ openError });
      throw openError;
    }));
  const getLibrary = (): Promise<MapLibrary | null> =>
    openStorage().then(
      ({ library }) => library,
      () => null,
    );
  return {
    store,
    openStorage,
    mapData: new MapDataSource(getLibrary, serverStatus),
  };
}

const runtimes = new WeakMap<PlatformAdapters, OfflineRuntime>();

export function useOfflineRuntime(): OfflineRuntime {
  const platform = usePlatform();
  const runtime = runtimes.get(platform) ?? createRuntime(platform);
  runtimes.set(platform, runtime);
  return runtime;
}

export function useOfflineState<Selected>(
  select: (state: OfflineState) => Selected,
): Selected {
  return useStore(useOfflineRuntime().store, select);
}
