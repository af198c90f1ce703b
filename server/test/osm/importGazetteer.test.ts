import { expect, test } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { createSquare, ExtractBuilder } from '../support/extractBuilder';
import { startTestServer } from '../support/testServer';

const { context, api } = await startTestServer();
const { database } = context;

const TBILISI = { lat: 41.6934, lng: 44.8015 };

function listStreets(nameLocal: string) {
  return database
    .selectFrom('streets')
    .select(['wayRefs', 'names'])
    .where('nameLocal', '=', nameLocal)
    .orderBy('sourceRef')
    .execute();
}

async function listVisibleTbilisiRefs() {
  const rows = await database
    .selectFrom('localities')
    .select('sourceRef')
    .where('nameLocal', '=', 'თბილისი')
    .where('isSuperseded', '=', false)
    .execute();
  return rows.map(row => row.sourceRef);
}

async function findCountry(code: string, language = 'en') {
  const { body } = await api.get('/countries').query({ language }).expect(200);
  return body.items.find((country: { code: string }) => country.code === code);
}

test('merges connected ways of one name, and keeps a distant one apart', async () => {
  const tags = { highway: 'residential', name: 'Main' };
  await importElements(
    context,
    new ExtractBuilder()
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
          [600, 0],
        ],
        { ...tags, 'name:ru': 'Главная' },
      )
      .addWay(
        3,
        [
          [0, 2000],
          [300, 2000],
        ],
        tags,
      ),
  );
  expect(await listStreets('Main')).toEqual([
    { wayRefs: ['way/1', 'way/2'], names: { ru: 'Главная' } },
    { wayRefs: ['way/3'], names: {} },
  ]);
});

test('joins a street across two overlapping regions', async () => {
  const tags = { highway: 'primary', name: 'Long' };
  const createExtract = () =>
    new ExtractBuilder().addWay(
      11,
      [
        [3000, 0],
        [6000, 0],
      ],
      tags,
    );
  await importElements(
    context,
    createExtract().addWay(
      10,
      [
        [0, 0],
        [3000, 0],
      ],
      tags,
    ),
    'west',
  );
  await importElements(
    context,
    createExtract().addWay(
      12,
      [
        [6000, 0],
        [9000, 0],
      ],
      tags,
    ),
    'east',
  );
  expect(await listStreets('Long')).toEqual([
    { wayRefs: ['way/10', 'way/11', 'way/12'], names: {} },
  ]);
});

test('deletes a street that vanished', async () => {
  await importElements(
    context,
    new ExtractBuilder().addWay(
      20,
      [
        [0, 0],
        [300, 0],
      ],
      { highway: 'service', name: 'Gone' },
    ),
  );
  await importElements(
    context,
    new ExtractBuilder().addWay(
      20,
      [
        [0, 0],
        [300, 0],
      ],
      { highway: 'service' },
    ),
  );
  expect(await listStreets('Gone')).toEqual([]);
});

test('stores the address of a building and of a shop in it once', async () => {
  const address = { 'addr:street': 'Main', 'addr:housenumber': '5' };
  await importElements(
    context,
    new ExtractBuilder()
      .addNode(1, [5, 5], { shop: 'books', ...address })
      .addWay(1, createSquare([0, 0], 20), { building: 'yes', ...address }),
  );
  expect(
    await database.selectFrom('addresses').select('sourceRef').execute(),
  ).toEqual([{ sourceRef: 'way/1' }]);
});

test('gives a locality the bounds of its boundary', async () => {
  await importElements(
    context,
    new ExtractBuilder()
      .addNode(1, [500, 500], { place: 'suburb', name: 'Harbour' })
      .addWay(1, createSquare([0, 0], 1000), {
        boundary: 'administrative',
        place: 'suburb',
        name: 'Harbour',
      }),
  );
  const localities = await database
    .selectFrom('localities')
    .select(['sourceRef', 'kind', 'west', 'south'])
    .where('nameLocal', '=', 'Harbour')
    .execute();
  expect(localities).toEqual([
    { sourceRef: 'node/1', kind: 'district', west: 43.5, south: 42.6 },
  ]);
});

test('hides a world city for as long as a region has it', async () => {
  await importElements(
    context,
    new ExtractBuilder(TBILISI).addNode(90, [0, 0], {
      place: 'city',
      name: 'თბილისი',
    }),
    'capital',
  );
  expect(await listVisibleTbilisiRefs()).toEqual(['node/90']);

  await importElements(
    context,
    new ExtractBuilder(TBILISI).addNode(91, [0, 0], { amenity: 'cafe' }),
    'capital',
  );
  expect(await listVisibleTbilisiRefs()).toEqual(['geonames/611717']);
});

test('has world cities with their Russian names', async () => {
  const city = await database
    .selectFrom('localities')
    .select(['nameLocal', 'names'])
    .where('sourceRef', '=', 'geonames/2867714')
    .executeTakeFirst();
  expect(city).toMatchObject({ nameLocal: 'Munich', names: { ru: 'Мюнхен' } });
});

test('lists a country with the bounds of its mainland and the requested language', async () => {
  const france = await findCountry('FR', 'de');
  expect(france).toMatchObject({
    names: { en: 'France', ru: 'Франция', de: 'Frankreich' },
    hasData: false,
    regions: [],
  });
  expect(france.bbox.map(Math.round)).toEqual([-5, 42, 8, 51]);
});

test('tells where a country has data', async () => {
  await importElements(
    context,
    new ExtractBuilder({ lat: 40.18, lng: 44.51 }).addNode(95, [0, 0], {
      amenity: 'cafe',
    }),
    'yerevan',
  );
  expect(await findCountry('AM')).toMatchObject({
    nameLocal: 'Հայաստան',
    hasData: true,
    regions: [{ center: { lat: 40.18, lng: 44.51 } }],
  });
});
