import type { Bbox } from '@okolo/map-core/geo';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { getGlyphBundle } from '../../src/features/mapAssets/service';
import { importOsm } from '../../src/osm/importOsm';
import { openOfflineDevice } from '../support/offlineDevice';
import {
  createRouteWorkload,
  listRouteDifferences,
  listSearchDifferences,
} from '../support/offlineParity';
import { createSearchWorkload } from '../support/searchWorkload';
import { startTestServer } from '../support/testServer';

const { context, url } = await startTestServer();
const device = await openOfflineDevice(context.config.DATA_DIRECTORY);
const { database } = device.library.store.getState().maps;
const source = path.join(
  process.env.REAL_DATA_DIRECTORY!,
  'osm/andorra.osm.pbf',
);

// Two adjoining areas, so that routes and searches cross their border.
const WEST_ANDORRA: Bbox = [1.3, 42.3, 1.55, 42.8];
const EAST_ANDORRA: Bbox = [1.6, 42.3, 1.9, 42.8];
let downloadedBytes = 0;

beforeAll(async () => {
  await importOsm(context, { source });
  downloadedBytes =
    (await device.downloadBbox(url, WEST_ANDORRA)) +
    (await device.downloadBbox(url, EAST_ANDORRA));
});

test('andorra downloads in at most 2.4 MB, glyphs included', async () => {
  const { content: glyphs } = await getGlyphBundle();

  expect(downloadedBytes).toBeGreaterThan(1_000_000);
  expect(downloadedBytes + glyphs.length).toBeLessThanOrEqual(2_400_000);
});

test('200 routes per mode have the same cost offline as online', async () => {
  const { differences, connectedRequests } = await listRouteDifferences(
    url,
    database,
    await createRouteWorkload(context.database, 200),
  );

  expect(differences).toEqual([]);
  expect(connectedRequests.length).toBeGreaterThan(700);
});

test('at least 98% of searches have the same first result offline as online', async () => {
  const requests = await createSearchWorkload(context.database, 30);

  const differences = await listSearchDifferences(url, database, requests);

  expect(requests).toHaveLength(210);
  expect(differences.length, JSON.stringify(differences)).toBeLessThanOrEqual(
    4,
  );
});

test('importing the same file again leaves nothing to update', async () => {
  await importOsm(context, { source });

  expect([
    await device.downloadBbox(url, WEST_ANDORRA),
    await device.downloadBbox(url, EAST_ANDORRA),
  ]).toEqual([0, 0]);
});
