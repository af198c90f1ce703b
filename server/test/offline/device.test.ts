// The app's download and storage code against the real server, with real files and a real write-ahead log.
import { CHUNK_TABLES, createCorridorBboxes } from '@okolo/map-core/chunks';
import type { Bbox } from '@okolo/map-core/geo';
import { mkdtemp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { computeLocalRoutes } from '../../../src/offline/localRoutes';
import type { InstalledMaps } from '../../../src/offline/storage/types';
import { importElements } from '../../dev/osm/importElements';
import { openOfflineDevice } from '../support/offlineDevice';
import { startTestServer } from '../support/testServer';

const { context, url } = await startTestServer();

// One road through three cells in a row.
const WEST = { lat: 40.18, lng: 44.5 };
const MIDDLE = { lat: 40.18, lng: 44.6 };
const EAST = { lat: 40.18, lng: 44.7 };
const WHOLE_ROAD: Bbox = [WEST.lng, WEST.lat, EAST.lng, EAST.lat];
const getPointBbox = ({ lat, lng }: typeof WEST): Bbox => [lng, lat, lng, lat];

function importRoad(cafeName: string, roadName: string) {
  const nodes = [
    ...[WEST, MIDDLE, EAST].map((point, index) => ({
      id: index + 1,
      ...point,
    })),
    {
      id: 4,
      lat: 40.1801,
      lng: 44.5,
      tags: { amenity: 'cafe', name: cafeName },
    },
  ];
  const ways = [
    { id: 1, nodeIds: [1, 2, 3], tags: { highway: 'primary', name: roadName } },
  ];
  return importElements(context, { nodes, ways, relations: [] });
}

async function createDevice(...bboxes: Bbox[]) {
  const directory = await mkdtemp(
    path.join(context.config.DATA_DIRECTORY, 'device-'),
  );
  const device = await openOfflineDevice(directory);
  for (const bbox of bboxes) {
    await device.downloadBbox(url, bbox);
  }
  return {
    ...device,
    filesDirectory: path.join(directory, 'offline-maps/files'),
  };
}

async function routeAlongRoad(maps: InstalledMaps) {
  const [route] = await computeLocalRoutes(
    maps,
    { mode: 'car', waypoints: [WEST, EAST] },
    new AbortController().signal,
  );
  return route;
}

async function readContents({
  library,
  filesDirectory,
}: Awaited<ReturnType<typeof createDevice>>) {
  const contents: Record<string, unknown> = {};
  for (const name of await readdir(filesDirectory)) {
    contents[name] = await readFile(path.join(filesDirectory, name), 'base64');
  }
  for (const { name, columns } of CHUNK_TABLES) {
    const columnList = Object.keys(columns).join();
    contents[name] = await library.read(({ database }) =>
      database.execute(
        `SELECT ${columnList} FROM ${name} ORDER BY ${columnList}`,
      ),
    );
  }
  return contents;
}

beforeAll(() => importRoad('Apricot', 'Old Road'));

test('routes across three adjoining areas', async () => {
  const { library } = await createDevice(
    ...[WEST, MIDDLE, EAST].map(getPointBbox),
  );

  expect((await library.read(routeAlongRoad)).distanceM / 1000).toBeCloseTo(
    17,
    1,
  );
});

test('names the end that lies outside the downloads', async () => {
  const { library } = await createDevice(getPointBbox(WEST));

  await expect(library.read(routeAlongRoad)).rejects.toMatchObject({
    failure: { code: 'outside_downloads', waypointIndex: 1 },
  });
});

test('reports missing data between two downloaded ends, which the corridor supplies', async () => {
  const { library, downloadBbox } = await createDevice(
    getPointBbox(WEST),
    getPointBbox(EAST),
  );
  await expect(library.read(routeAlongRoad)).rejects.toMatchObject({
    failure: { code: 'missing_cells' },
  });

  for (const bbox of createCorridorBboxes([WEST, EAST])) {
    await downloadBbox(url, bbox);
  }

  expect((await library.read(routeAlongRoad)).distanceM / 1000).toBeCloseTo(
    17,
    1,
  );
});

test('routes on the installed version during an update, whose result equals a fresh download', async () => {
  const device = await createDevice(WHOLE_ROAD);
  await importRoad('Peach', 'New Road');

  let update: Promise<number> | undefined;
  const route = await device.library.read(async maps => {
    await new Promise<void>(resolve => {
      update = device.downloadBbox(url, WHOLE_ROAD, resolve);
    });
    return routeAlongRoad(maps);
  });
  await update;

  expect(route.steps[0].street?.nameLocal).toBe('Old Road');
  expect(
    (await device.library.read(routeAlongRoad)).steps[0].street?.nameLocal,
  ).toBe('New Road');
  expect(await readContents(device)).toEqual(
    await readContents(await createDevice(WHOLE_ROAD)),
  );
});
