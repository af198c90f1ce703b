import {
  getTileAt,
  getTileBbox,
  offsetPoint,
  type LatLng,
} from '@okolo/map-core/geo';
import { describe, expect, test } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { renderTiles } from '../../src/features/tiles/service';
import { ResourceRegistry } from '../../src/resources';
import {
  createSquare,
  ExtractBuilder,
  INLAND_ORIGIN,
  type Offset,
} from '../support/extractBuilder';
import { startTestServer } from '../support/testServer';
import {
  decodeLayer,
  isOcean,
  listClassesAt,
  readTileLayer,
} from '../support/vectorTiles';

const { context, api } = await startTestServer();

// The origin is just inside the south-west corner of one tile, so that the test data stays within it.
const tile = getTileAt(INLAND_ORIGIN, 14);
const [west, south] = getTileBbox(tile);
const origin = offsetPoint({ lat: south, lng: west }, 100, 100);
const tilePath = `/tiles/14/${tile.x}/${tile.y}.pbf`;

function createStreet(name: string) {
  return new ExtractBuilder(origin).addWay(
    1,
    [
      [0, 0],
      [300, 0],
    ],
    { highway: 'residential', name },
  );
}

async function fetchRoadNames() {
  const { body } = await api.get(tilePath).responseType('blob').expect(200);
  return decodeLayer(body, 'road').map(road => road.properties.name);
}

describe('the endpoint', () => {
  test('serves new data after an import by another process', async () => {
    await importElements(context, createStreet('Before'));
    expect(await fetchRoadNames()).toEqual(['Before']);

    await importElements(
      { ...context, resources: new ResourceRegistry() },
      createStreet('After'),
    );
    expect(await fetchRoadNames()).toEqual(['After']);
  });

  test('returns 304 for a tile that an import left unchanged', async () => {
    await importElements(context, createStreet('Same'));
    const { headers } = await api
      .get(tilePath)
      .expect('Content-Type', 'application/vnd.mapbox-vector-tile');
    await importElements(context, createStreet('Same'));
    expect(
      (await api.get(tilePath).set('If-None-Match', headers.etag)).status,
    ).toBe(304);
  });

  test('serves plain bytes to a client without gzip', async () => {
    const { body, headers } = await api
      .get('/tiles/0/0/0.pbf')
      .set('Accept-Encoding', 'identity')
      .responseType('blob');
    expect(headers['content-encoding']).toBeUndefined();
    expect(decodeLayer(body, 'water').map(water => water.properties)).toEqual([
      { class: 'ocean' },
    ]);
  });

  test.each(['15/0/0', '1/2/0', '1/0/-1', '1/0.5/0', 'a/0/0'])(
    'returns 400 for the tile %s',
    async address => {
      expect((await api.get(`/tiles/${address}.pbf`)).body.code).toBe(
        'validation_failed',
      );
    },
  );
});

describe('imported geometry', () => {
  test('joins the ways of a street, with its names and transliterations', async () => {
    const tags = {
      highway: 'primary',
      name: 'ბათუმი',
      'name:de': 'Batum',
      oneway: 'yes',
    };
    await importElements(
      context,
      new ExtractBuilder(origin)
        .addWay(
          1,
          [
            [0, 0],
            [300, 0],
          ],
          tags,
        )
        .addWay(
          2,
          [
            [300, 0],
            [300, 300],
          ],
          tags,
        ),
    );
    const roads = await readTileLayer(context, origin, 'road');
    expect(roads.map(road => road.properties)).toMatchObject([
      {
        class: 'primary',
        oneway: true,
        name: 'ბათუმი',
        'name:de': 'Batum',
        latin: 'Batumi',
        cyrillic: 'Батуми',
      },
    ]);
    expect(roads[0].loadGeometry().map(line => line.length)).toEqual([3]);
  });

  test('splits a way where the extract lacks a node', async () => {
    const offsets: Offset[] = [
      [0, 0],
      [100, 0],
      [200, 50],
      [300, 0],
      [400, 0],
    ];
    await importElements(
      context,
      new ExtractBuilder(origin)
        .addWay(1, offsets, { highway: 'service' })
        .removeVertex([200, 50]),
    );
    const [road] = await readTileLayer(context, origin, 'road');
    expect(road.loadGeometry()).toHaveLength(2);
  });

  test('draws a multipolygon of several ways with its hole', async () => {
    await importElements(
      context,
      createStreet('Shore')
        .addWay(2, [
          [0, 0],
          [900, 0],
          [900, 900],
        ])
        .addWay(3, [
          [0, 0],
          [0, 900],
          [900, 900],
        ])
        .addWay(4, createSquare([300, 300], 300))
        .addMultipolygon(
          1,
          { outer: [2, 3], inner: [4] },
          { natural: 'water' },
        ),
    );
    expect(
      await listClassesAt(context, offsetPoint(origin, 100, 100), 'water'),
    ).toEqual(['lake']);
    expect(
      await listClassesAt(context, offsetPoint(origin, 450, 450), 'water'),
    ).toEqual([]);
  });

  test('does not draw the hole of a multipolygon whose outer way is missing', async () => {
    await importElements(
      context,
      createStreet('Shore')
        .addWay(4, createSquare([300, 300], 300))
        .addMultipolygon(1, { outer: [2], inner: [4] }, { natural: 'water' }),
    );
    expect(await readTileLayer(context, origin, 'water')).toEqual([]);
  });

  test('has house numbers with and without a street', async () => {
    await importElements(
      context,
      new ExtractBuilder(origin)
        .addNode(1, [0, 0], { 'addr:housenumber': '1', 'addr:street': 'Main' })
        .addNode(2, [50, 0], { 'addr:housenumber': '2a' }),
    );
    const numbers = await readTileLayer(context, origin, 'housenumber');
    expect(numbers.map(feature => feature.properties.number)).toEqual([
      '1',
      '2a',
    ]);
  });

  test('draws the newest copy where regions overlap, and the other when that one goes', async () => {
    await importElements(context, createStreet('Older'));
    const [alone] = await renderTiles(context, [tile]);
    await importElements(context, createStreet('Newer'), 'neighbour');
    expect(await fetchRoadNames()).toEqual(['Newer']);

    await importElements(
      context,
      new ExtractBuilder(origin).addNode(1, [0, 0], { amenity: 'cafe' }),
      'neighbour',
    );
    expect(await renderTiles(context, [tile])).toEqual([alone]);
  });
});

describe('the world overview', () => {
  test.each<[string, LatLng, boolean]>([
    ['the Black Sea', { lat: 43, lng: 35 }, true],
    ['the Sahara', { lat: 23, lng: 10 }, false],
    ['Chukotka, past the antimeridian', { lat: 67, lng: -177 }, false],
    [
      'the Norwegian Sea, at the latitude of Chukotka',
      { lat: 67, lng: 0 },
      true,
    ],
    ['Antarctica', { lat: -80, lng: 60 }, false],
  ])('draws %s at every scale', async (_name, point, expectedIsOcean) => {
    for (const zoom of [0, 4, 9, 14]) {
      expect(await isOcean(context, point, zoom)).toBe(expectedIsOcean);
    }
  });

  test('labels countries in several languages', async () => {
    const labels = await readTileLayer(context, INLAND_ORIGIN, 'label', 5);
    expect(
      labels.find(label => label.properties.name === 'საქართველო')?.properties,
    ).toMatchObject({ class: 'country', 'name:ru': 'Грузия' });
  });
});

describe('the sea', () => {
  // The overview's coast runs from north to south near this point, with the sea to its west.
  const shore = { lat: 41.9, lng: 41.77 };
  const isOceanAt = (offset: Offset) =>
    isOcean(context, offsetPoint(shore, ...offset));

  function createCoast(eastM: number) {
    return new ExtractBuilder(shore)
      .addWay(
        101,
        [
          [eastM, 3000],
          [eastM, 100],
        ],
        { natural: 'coastline' },
      )
      .addWay(
        102,
        [
          [eastM, -100],
          [eastM, -3000],
        ],
        { natural: 'coastline' },
      );
  }

  test.each([-1200, 1200])(
    'follows a clipped coastline with a gap, %i m east of the overview',
    async eastM => {
      await importElements(context, createCoast(eastM), 'coast');
      for (const northM of [0, 1500]) {
        expect(await isOceanAt([eastM + 30, northM])).toBe(false);
        expect(await isOceanAt([eastM + 1000, northM])).toBe(false);
        expect(await isOceanAt([eastM - 30, northM])).toBe(true);
        expect(await isOceanAt([eastM - 1000, northM])).toBe(true);
      }
    },
  );

  test('leaves out an island', async () => {
    await importElements(
      context,
      createCoast(0).addWay(103, createSquare([-1500, 0], 200), {
        natural: 'coastline',
      }),
      'coast',
    );
    expect(await isOceanAt([-1400, 100])).toBe(false);
    expect(await isOceanAt([-1200, 100])).toBe(true);
  });

  test('does not cover the streets of an extract without a coastline', async () => {
    await importElements(
      context,
      new ExtractBuilder(shore).addWay(
        104,
        [
          [500, 0],
          [-2000, 0],
        ],
        { highway: 'residential' },
      ),
      'coast',
    );
    expect(await isOceanAt([-1900, 0])).toBe(false);
    expect(await isOceanAt([-2500, 0])).toBe(true);
  });
});
