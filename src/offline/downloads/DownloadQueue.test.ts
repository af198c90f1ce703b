import { getAreaSizeBytes } from '../storage/installPlan';
import {
  CAFES_TABLE,
  FakeChunkServer,
  type FakeChunk,
} from '../test/FakeChunkServer';
import {
  createArea,
  createDisk,
  readMapFiles,
  startDevice,
  waitUntil,
} from '../test/testDevice';
import { DownloadFailure } from './errors';
import { STALL_TIMEOUT_MS } from './stageChunk';

function createCells(
  cellCount: number,
  createContent: (x: number) => string | Uint8Array,
) {
  const chunks: Record<string, FakeChunk> = {};
  for (let x = 0; x < cellCount; x++) {
    chunks[`base-12-${x}-0`] = {
      files: { [`12-${x}-0.pbf`]: createContent(x) },
    };
  }
  return chunks;
}

async function setUp(chunks: Record<string, FakeChunk>) {
  const server = new FakeChunkServer();
  await server.publish(chunks);
  const disk = createDisk(server);
  const device = await startDevice(server, disk);
  device.queue.setAllowed(true);
  const install = async (id: string, firstX: number, lastX: number) => {
    await device.queue.add(createArea(id, firstX, lastX));
    await device.waitUntilIdle();
  };
  const update = async (id: string) => {
    await device.queue.enqueue(id);
    await device.waitUntilIdle();
  };
  /** Requests for `stalledId` get no response until they are aborted. */
  const stallChunk = (stalledId: string) => {
    let isRequested = false;
    server.intercept = (id, signal) => {
      if (id === stalledId) {
        isRequested = true;
        return new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new Error('aborted'))),
        );
      }
    };
    return () => waitUntil(() => isRequested);
  };
  return { server, disk, install, update, stallChunk, ...device };
}

const TOWN = {
  'base-12-0-0': { files: { '12-0-0.pbf': 'old' } },
  'places-13-0-0': { cafes: { a: 'Apricot' } },
  'places-13-1-0': { cafes: { b: 'Baker' } },
};
const TOWN_UPDATE = {
  'base-12-0-0': { files: { '12-0-0.pbf': 'new' } },
  'places-13-1-0': { cafes: { b: 'Bakery' } },
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => {
  jest.useRealTimers();
});

test('starts a download that was requested without a connection on reconnect', async () => {
  const { queue, library, server, waitUntilIdle, listCafeNames } =
    await setUp(TOWN);
  queue.setAllowed(false);
  await queue.add(createArea('town', 0, 0));
  expect([
    library.findArea('town')?.download?.status,
    server.sentChunkIds,
  ]).toEqual(['queued', []]);

  queue.setAllowed(true);
  await waitUntilIdle();

  expect(await listCafeNames()).toEqual(['Apricot', 'Baker']);
});

test('resumes near 40% when the connection closes at 40%', async () => {
  const { queue, library, server, disk, waitUntilIdle } = await setUp(
    createCells(10, x => `tile ${x}`),
  );
  server.intercept = () =>
    server.sentChunkIds.length >= 4
      ? Promise.reject(new Error('ECONNRESET'))
      : undefined;
  await queue.add(createArea('town', 0, 9));
  await waitUntil(
    () =>
      library.findArea('town')!.download!.downloadedBytes > 0 &&
      !queue.store.getState().active,
  );
  const { downloadedBytes, totalBytes } = library.findArea('town')!.download!;
  expect(downloadedBytes / totalBytes!).toBe(0.4);

  server.intercept = undefined;
  server.sentChunkIds = [];
  jest.advanceTimersByTime(1000);
  await waitUntilIdle();

  expect(server.sentChunkIds).toHaveLength(6);
  expect(Object.keys(await readMapFiles(disk))).toHaveLength(10);
});

test('retries a stalled transfer', async () => {
  const { queue, server, stallChunk, waitUntilIdle, listCafeNames } =
    await setUp(TOWN);
  const waitUntilStalled = stallChunk('places-13-1-0');
  await queue.add(createArea('town', 0, 0));
  await waitUntilStalled();
  server.intercept = undefined;

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await waitUntil(() => !queue.store.getState().active);
  jest.advanceTimersByTime(1000);
  await waitUntilIdle();

  expect(await listCafeNames()).toEqual(['Apricot', 'Baker']);
});

test('keeps the verified chunks of a paused download across a restart', async () => {
  const { queue, server, disk, stallChunk } = await setUp(TOWN);
  const waitUntilStalled = stallChunk('places-13-1-0');
  await queue.add(createArea('town', 0, 0));
  await waitUntilStalled();
  await queue.pause('town');
  server.intercept = undefined;
  server.sentChunkIds = [];

  const restartedDevice = await startDevice(server, disk);
  restartedDevice.queue.setAllowed(true);
  expect(restartedDevice.library.findArea('town')?.download?.status).toBe(
    'paused',
  );
  await restartedDevice.queue.enqueue('town');
  await restartedDevice.waitUntilIdle();

  expect(server.sentChunkIds).toEqual(['places-13-1-0']);
});

test('leaves the installed version, its size and no temporary file after a cancelled update', async () => {
  const { queue, library, server, disk, install, stallChunk, listCafeNames } =
    await setUp(TOWN);
  await install('town', 0, 0);
  const getSizeBytes = () =>
    getAreaSizeBytes(library.store.getState(), library.findArea('town')!);
  const installedSizeBytes = getSizeBytes();
  await server.publish(TOWN_UPDATE);
  const waitUntilStalled = stallChunk('places-13-1-0');
  await queue.enqueue('town');
  await waitUntilStalled();

  await queue.cancel('town');

  expect(await listCafeNames()).toEqual(['Apricot', 'Baker']);
  expect(await readMapFiles(disk)).toEqual({ 'files/12-0-0.pbf': 'old' });
  expect([getSizeBytes(), installedSizeBytes]).toEqual([
    disk.fileStore.getUsedBytes(),
    disk.fileStore.getUsedBytes(),
  ]);
});

test('transfers only the chunk of a renamed cafe', async () => {
  const { server, install, update, listCafeNames } = await setUp(TOWN);
  await install('town', 0, 0);
  await server.publish({ 'places-13-1-0': { cafes: { b: 'Bakery' } } });
  server.sentChunkIds = [];

  await update('town');

  expect(server.sentChunkIds).toEqual(['places-13-1-0']);
  expect(await listCafeNames()).toEqual(['Apricot', 'Bakery']);
});

test('answers every query of a read that spans an update from the installed version', async () => {
  const { queue, library, server, install, waitUntilIdle } = await setUp(TOWN);
  await install('town', 0, 0);
  await server.publish(TOWN_UPDATE);

  const rows = await library.read(async ({ database }) => {
    await queue.enqueue('town');
    await waitUntil(() => queue.store.getState().active?.isInstalling === true);
    return database.execute("SELECT name FROM cafes WHERE id = 'b'");
  });
  await waitUntilIdle();

  expect(rows).toEqual([{ name: 'Baker' }]);
});

// A 1:100 model of three areas of 100 MB with 150 MB free, plus the fixed reserve. With its indexes,
// an area of 650 KB unpacked takes 1 MB.
test('updates three areas one after another when only one fits in the free space', async () => {
  const createVersion = (byte: number) =>
    createCells(3, () => new Uint8Array(650_000).fill(byte));
  const { queue, library, server, disk, install, waitUntilIdle } = await setUp(
    createVersion(1),
  );
  for (const x of [0, 1, 2]) {
    await install(`area${x}`, x, x);
  }
  await server.publish(createVersion(2));
  disk.fileStore.capacityBytes =
    disk.fileStore.getUsedBytes() + 1_500_000 + 5_000_000;

  await Promise.all([0, 1, 2].map(x => queue.enqueue(`area${x}`)));
  await waitUntilIdle();

  expect(library.store.getState().areas.map(area => area.download)).toEqual([
    null,
    null,
    null,
  ]);
  expect(
    (
      await disk.fileStore.readBytes('/documents/offline-maps/files/12-2-0.pbf')
    )?.[0],
  ).toBe(2);
});

test('transfers a shared chunk once, and keeps it when one of its areas is deleted', async () => {
  const { queue, server, disk, install } = await setUp(
    createCells(3, x => `tile ${x}`),
  );
  await install('west', 0, 1);
  await install('east', 1, 2);

  await queue.deleteArea('west');

  expect(server.sentChunkIds).toEqual([
    'base-12-0-0',
    'base-12-1-0',
    'base-12-2-0',
  ]);
  expect(await readMapFiles(disk)).toEqual({
    'files/12-1-0.pbf': 'tile 1',
    'files/12-2-0.pbf': 'tile 2',
  });
});

test('lists a cafe once after it moves into an adjoining area of a newer version', async () => {
  const { server, install, listCafeNames } = await setUp({
    'places-13-0-0': { cafes: { a: 'Apricot' } },
  });
  await install('west', 0, 0);
  await server.publish({
    'places-13-0-0': null,
    'places-13-2-0': { cafes: { a: 'New Apricot' } },
  });

  await install('east', 1, 1);

  expect(await listCafeNames()).toEqual(['New Apricot']);
});

test('fails with storage_full and frees the staged files when the disk fills up during a download', async () => {
  const { library, server, disk, install } = await setUp(
    createCells(8, x => `tile ${x}`),
  );
  server.intercept = id => {
    if (id === 'base-12-6-0') {
      disk.fileStore.capacityBytes = disk.fileStore.getUsedBytes();
    }
    return undefined;
  };

  await install('town', 0, 7);

  expect(library.findArea('town')?.download?.failureCode).toBe('storage_full');
  expect(await readMapFiles(disk)).toEqual({});
});

test('fails with corrupt_data and installs nothing when a checksum keeps differing', async () => {
  const { library, server, disk, install } = await setUp(TOWN);
  server.intercept = id =>
    id === 'places-13-1-0'
      ? Promise.resolve(new Response('<html>'))
      : undefined;

  await install('town', 0, 0);

  expect(library.findArea('town')?.download?.failureCode).toBe('corrupt_data');
  expect(await readMapFiles(disk)).toEqual({});
});

test('keeps the installed version when the server refuses its update', async () => {
  const { library, server, install, update, listCafeNames } = await setUp(TOWN);
  await install('town', 0, 0);
  server.fetchChunks = () =>
    Promise.reject(new DownloadFailure('no_data', 'manifest is empty'));

  await update('town');

  expect(library.findArea('town')?.download?.failureCode).toBe('no_data');
  expect(await listCafeNames()).toEqual(['Apricot', 'Baker']);
});

test('drops data of another format and queues its areas again', async () => {
  const { server, disk, install } = await setUp(TOWN);
  await install('town', 0, 0);

  const { library, listCafeNames } = await startDevice(server, disk, [
    { ...CAFES_TABLE, columns: { ...CAFES_TABLE.columns, phone: 'TEXT' } },
  ]);

  expect(library.findArea('town')).toMatchObject({
    installedAtMs: null,
    download: { status: 'queued' },
  });
  expect([await listCafeNames(), await readMapFiles(disk)]).toEqual([[], {}]);
});

test('excludes map data from cloud backup', async () => {
  const { disk } = await setUp(TOWN);

  expect([...disk.fileStore.backupExclusions]).toEqual([
    '/documents/offline-maps',
  ]);
});
