import { createPlaceId } from '@okolo/map-core/osm';
import { expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { runInTransaction } from '../../src/database/transaction';
import { startTestServer } from '../support/testServer';

const REQUEST_TIMEOUT_MS = 15_000;

const server = await startTestServer();
const location = { lat: 41.9, lng: 41.78 };

function createExtract(name: string) {
  return { nodes: [{ id: 1, ...location, tags: { amenity: 'cafe', name } }] };
}

it('saves a place that an uncommitted import has updated', async () => {
  const user = await server.createTestUser();
  await importElements(server.context, createExtract('Wave'));

  const response = await runInTransaction(server.context, async context => {
    await importElements(context, createExtract('Tide'));
    return user.api
      .put('/saved-places')
      .send({ kind: 'home', placeId: createPlaceId('node/1'), ...location })
      .timeout(REQUEST_TIMEOUT_MS);
  });

  expect(response.status).toBe(204);
});
