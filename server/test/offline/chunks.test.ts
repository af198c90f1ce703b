import type { ChunkManifest } from '@okolo/map-core/chunks';
import { createHash } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { DAY_MS } from '../../src/clock';
import { enqueueChunkRebuild } from '../../src/features/offline/buildService';
import { createChunkTestDatabase } from '../support/offlineDatabase';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const WEST_CAFE = { lat: 40.18, lng: 44.5 };
const EAST_CAFE = { lat: 40.18, lng: 44.58 };
const TOWN_BBOX = '44.49,40.17,44.59,40.19';

function importTown({
  eastName = 'Baker',
  regionName = 'town',
  hasWestCafe = true,
} = {}) {
  const nodes = [
    {
      id: 1,
      ...WEST_CAFE,
      tags: hasWestCafe ? { amenity: 'cafe', name: 'Apricot' } : undefined,
    },
    { id: 2, ...EAST_CAFE, tags: { amenity: 'cafe', name: eastName } },
    { id: 3, lat: 40.1805, lng: 44.5 },
    { id: 4, lat: 40.1805, lng: 44.58 },
  ];
  const ways = [
    {
      id: 1,
      nodeIds: [3, 4],
      tags: { highway: 'primary', name: 'Abovyan Street' },
    },
  ];
  return importElements(
    server.context,
    { nodes, ways, relations: [] },
    regionName,
  );
}

async function getChunks(bbox = TOWN_BBOX) {
  const response = await server.api
    .get('/offline/manifest')
    .query({ bbox })
    .expect(200);
  return (response.body as ChunkManifest).chunks;
}

async function listChangedChunks(change: () => Promise<unknown>) {
  const oldChunks = await getChunks();
  await change();
  const newHashes = new Set((await getChunks()).map(chunk => chunk.sha256));
  return oldChunks.filter(chunk => !newHashes.has(chunk.sha256));
}

const requestChunk = ({ url }: { url: string }) =>
  server.api.get(new URL(url).pathname).responseType('blob');

describe('serving', () => {
  beforeAll(() => importTown());

  test('serves each chunk with its stated size and hash, as immutable', async () => {
    const chunks = await getChunks();

    expect(chunks.map(chunk => chunk.id)).toEqual(
      expect.arrayContaining(['places-12-2554-1547', 'places-12-2555-1547']),
    );
    for (const chunk of chunks) {
      const { body, headers } = await requestChunk(chunk).expect(200);
      expect(body).toHaveLength(chunk.sizeBytes);
      expect(createHash('sha256').update(body).digest('hex')).toBe(
        chunk.sha256,
      );
      expect(headers['cache-control']).toBe(
        'public, max-age=31536000, immutable',
      );
    }
  });

  test('serves a byte range', async () => {
    const [chunk] = await getChunks();
    const whole = await requestChunk(chunk);

    const part = await requestChunk(chunk)
      .set('Range', 'bytes=10-')
      .expect(206);

    expect(part.headers['content-range']).toBe(
      `bytes 10-${chunk.sizeBytes - 1}/${chunk.sizeBytes}`,
    );
    expect(part.body).toEqual(whole.body.subarray(10));
  });

  test('returns 416 for a range past the end', async () => {
    const [chunk] = await getChunks();

    await requestChunk(chunk)
      .set('Range', `bytes=${chunk.sizeBytes}-`)
      .expect(416);
  });

  test('lists no chunk where no region is imported', async () => {
    expect(await getChunks('10,10,11,11')).toEqual([]);
  });

  test('lists a chunk once when several boxes touch it', async () => {
    const bbox = TOWN_BBOX.split(',').map(Number);

    const response = await server.api
      .post('/offline/manifest')
      .send({ bboxes: [bbox, bbox] })
      .expect(200);

    expect(response.body.chunks).toEqual(await getChunks());
  });

  test.each(['1,2,3', '0,50,1,40', '0,0,181,1', 'a,b,c,d'])(
    'returns 400 for the bbox %s',
    async bbox => {
      await server.api.get('/offline/manifest').query({ bbox }).expect(400);
    },
  );
});

describe('rebuilding', () => {
  beforeEach(() => importTown());

  test('changes no hash when the same data is imported again', async () => {
    expect(await listChangedChunks(importTown)).toEqual([]);
  });

  test('changes only the places chunk of a renamed cafe', async () => {
    const chunks = await listChangedChunks(() =>
      importTown({ eastName: 'Bakery' }),
    );

    expect(chunks.map(chunk => chunk.id)).toEqual(['places-12-2555-1547']);
  });

  test('withdraws a chunk whose last place has vanished', async () => {
    await importTown({ hasWestCafe: false });

    expect((await getChunks()).map(chunk => chunk.id)).not.toContain(
      'places-12-2554-1547',
    );
  });

  test('serves a superseded chunk for 7 days', async () => {
    const [oldChunk] = await listChangedChunks(() =>
      importTown({ eastName: 'Bakehouse' }),
    );

    server.clock.advance(7 * DAY_MS);
    await server.runRecurringJob('deleteExpiredChunks');
    await requestChunk(oldChunk).expect(200);
    server.clock.advance(1);
    await server.runRecurringJob('deleteExpiredChunks');
    await requestChunk(oldChunk).expect(404);
  });

  test('rebuilds the chunk of a place that changes outside an import', async () => {
    const chunks = await listChangedChunks(async () => {
      await server.context.database
        .updateTable('places')
        .set({ nameLocal: 'Peach' })
        .where('sourceRef', '=', 'node/1')
        .execute();
      await enqueueChunkRebuild(server.context, WEST_CAFE);
      await server.runEnqueuedJobs();
    });

    expect(chunks.map(chunk => chunk.id)).toEqual(['places-12-2554-1547']);
  });

  test('holds the data of overlapping regions once', async () => {
    const chunks = await listChangedChunks(() =>
      importTown({ regionName: 'district' }),
    );

    const database = await createChunkTestDatabase(server.context);
    expect(chunks).toEqual([]);
    expect(
      await database.execute('SELECT count(*) AS placeCount FROM places'),
    ).toEqual([{ placeCount: 2 }]);
  });

  test('returns 422 for an area over 500 MB', async () => {
    await server.context.database
      .updateTable('offlineChunks')
      .set({ sizeBytes: 300_000_000 })
      .execute();

    const response = await server.api
      .get('/offline/manifest')
      .query({ bbox: TOWN_BBOX })
      .expect(422);

    expect(response.body.code).toBe('area_too_large');
    await server.context.database.deleteFrom('offlineChunks').execute();
  });
});

test('splits the places of a dense cell among smaller chunks', async () => {
  const nodes = Array.from({ length: 1200 }, (_, index) => ({
    id: 100 + index,
    lat: 10.02 + (index % 40) / 1000,
    lng: 10.03 + Math.floor(index / 40) / 500,
    tags: { amenity: 'cafe', name: `Cafe ${index}` },
  }));
  await importElements(
    server.context,
    { nodes, ways: [], relations: [] },
    'city',
  );

  const chunks = await getChunks('10.03,10.02,10.09,10.06');
  const database = await createChunkTestDatabase(
    server.context,
    [10.03, 10.02, 10.09, 10.06],
  );

  expect(
    chunks.filter(chunk => chunk.id.startsWith('places-13-')),
  ).toHaveLength(2);
  expect(
    await database.execute('SELECT count(*) AS placeCount FROM places'),
  ).toEqual([{ placeCount: 1200 }]);
});

test('lists each chunk once for overlapping boxes', async () => {
  await importTown();
  const { body } = await server.api
    .post('/offline/manifest')
    .send({ bboxes: Array(500).fill(TOWN_BBOX.split(',').map(Number)) });
  expect(body.chunks).toEqual(await getChunks());
});
