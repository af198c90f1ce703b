import { expect, test } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { startTestServer } from '../support/testServer';

const { context } = await startTestServer();

test('imports a cafe', async () => {
  await importElements(context, { nodes: [{ id: 4e15, lat: 41.9, lng: 41.78, tags: { amenity: 'cafe', name: 'A' } }] });
  expect(await context.database.selectFrom('places').select('sourceRef').execute()).toEqual([{ sourceRef: 'node/4000000000000000' }]);
});
