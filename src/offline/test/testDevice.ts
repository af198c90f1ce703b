import { strFromU8 } from 'fflate';
import { InMemoryFileStore } from '../../../dev/standIns/offline/InMemoryFileStore';
import { loadSqliteInNode } from '../../../dev/standIns/offline/nodeSqliteLoader';
import { createWasmSqlite } from '../../../dev/standIns/offline/wasmSqlite';
import type { OfflineAdapters } from '../../platform/offline';
import { DownloadQueue } from '../downloads/DownloadQueue';
import { MapLibrary } from '../storage/MapLibrary';
import {
  CAFES_TABLE,
  createCellsBbox,
  type FakeChunkServer,
} from './FakeChunkServer';

const WAIT_TIMEOUT_MS = 10_000;
const ROOT_DIRECTORY = '/documents/offline-maps';

export function createDisk(server: FakeChunkServer) {
  const fileStore = new InMemoryFileStore({ fetchFile: server.fetchFile });
  return { fileStore, sqlite: createWasmSqlite(fileStore, loadSqliteInNode) };
}

export type Disk = ReturnType<typeof createDisk>;

export function createArea(id: string, firstX: number, lastX: number) {
  return {
    id,
    name: null,
    customName: id,
    bboxes: [createCellsBbox(firstX, lastX)],
  };
}

const { setImmediate: scheduleRealImmediate } =
  jest.requireActual('node:timers');

export async function waitUntil(isSatisfied: () => boolean) {
  const deadlineMs = jest.getRealSystemTime() + WAIT_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (jest.getRealSystemTime() > deadlineMs) {
      throw new Error(
        `condition was not satisfied within ${WAIT_TIMEOUT_MS} ms`,
      );
    }
    await new Promise(resolve => scheduleRealImmediate(resolve));
  }
}

/** Starts the app's download machinery on `adapters`, without a connection. */
export async function startDevice(
  server: FakeChunkServer,
  adapters: OfflineAdapters,
  tables = [CAFES_TABLE],
) {
  const library = await MapLibrary.open({ ...adapters, tables });
  const queue = new DownloadQueue({
    library,
    fileStore: adapters.fileStore,
    fetchChunks: bboxes => server.fetchChunks(bboxes),
    getTimeMs: () => Date.now(),
  });
  const isIdle = () =>
    !queue.store.getState().active &&
    library.store
      .getState()
      .areas.every(area => area.download?.status !== 'queued');
  return {
    library,
    queue,
    isIdle,
    waitUntilIdle: () => waitUntil(isIdle),
    /** Read through the full-text index, so that a stale index entry shows too. */
    listCafeNames: () =>
      library.read(async ({ database }) => {
        const rows = await database.execute<{ name: string }>(
          'SELECT name FROM cafe_names ORDER BY name',
        );
        return rows.map(row => row.name);
      }),
  };
}

export type Device = Awaited<ReturnType<typeof startDevice>>;

/** The text of every file but the database, by its path within the maps directory. Directories within staging have a null. */
export async function readMapFiles({ fileStore }: Disk) {
  const files: Record<string, string | null> = {};
  for (const path of fileStore.listTree(ROOT_DIRECTORY)) {
    const name = path.slice(ROOT_DIRECTORY.length + 1);
    const bytes = await fileStore.readBytes(path);
    if (!['', 'maps.sqlite', 'files', 'staging'].includes(name)) {
      files[name] = bytes && strFromU8(bytes);
    }
  }
  return files;
}
