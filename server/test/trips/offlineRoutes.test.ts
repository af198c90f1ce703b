import { createBboxAround, offsetPoint } from '@okolo/map-core/geo';
import { expect, it } from 'vitest';
import { computeLocalRoutes } from '../../../src/offline/localRoutes';
import { importElements } from '../../dev/osm/importElements';
import { openOfflineDevice } from '../support/offlineDevice';
import { startTestServer } from '../support/testServer';

const { context, url } = await startTestServer();

it('reports missing map data between two downloaded ends, and routes once it is downloaded', async () => {
  const nodes = Array.from({ length: 16 }, (_, index) => ({
    id: index + 1,
    ...offsetPoint({ lat: 42, lng: 43 }, index * 1000, 0),
  }));
  await importElements(context, {
    nodes,
    ways: [
      {
        id: 1,
        nodeIds: nodes.map(node => node.id),
        tags: { highway: 'primary' },
      },
    ],
    relations: [],
  });
  const device = await openOfflineDevice(context.config.DATA_DIRECTORY);
  const waypoints = [nodes[0], nodes[15]];
  const computeRoutes = () =>
    computeLocalRoutes(
      device.library.store.getState().maps,
      { mode: 'car', waypoints },
      new AbortController().signal,
    );

  for (const waypoint of waypoints) {
    await device.downloadBbox(url, createBboxAround(waypoint, 10));
  }
  await expect(computeRoutes()).rejects.toMatchObject({
    failure: { code: 'missing_cells' },
  });

  await device.downloadBbox(url, createBboxAround(nodes[8], 7000));
  expect((await computeRoutes())[0].distanceM).toBeCloseTo(15_000, -2);
});
