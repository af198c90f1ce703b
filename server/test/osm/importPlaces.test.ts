import { describe, expect, test } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { createSquare, ExtractBuilder } from '../support/extractBuilder';
import { startTestServer } from '../support/testServer';

const { context } = await startTestServer();
const { database } = context;

function findPlace(sourceRef: string) {
  return database
    .selectFrom('places')
    .selectAll()
    .where('sourceRef', '=', sourceRef)
    .executeTakeFirst();
}

function createCafes(namesById: Record<number, string>, tags = {}) {
  const extract = new ExtractBuilder();
  for (const [id, name] of Object.entries(namesById)) {
    extract.addNode(Number(id), [0, 0], { amenity: 'cafe', name, ...tags });
  }
  return extract;
}

describe('one extract', async () => {
  await importElements(
    context,
    new ExtractBuilder()
      .addNode(1, [0, 0], {
        amenity: 'cafe',
        name: 'ტალღა',
        'name:en': 'Wave',
        old_name: 'Tide',
        opening_hours: '09:00-18:00',
        'addr:street': 'Rustaveli Street',
        'addr:housenumber': '3',
        'contact:phone': '+995 555 000 111; +995 555 000 222',
        website: 'wave.example',
        cuisine: 'Coffee_Shop;georgian',
        wikidata: 'Q1',
        source: 'survey',
      })
      .addNode(2, [50, 0], { place: 'village', name: 'სოფელი' })
      .addNode(3, [0, 50], { amenity: 'toilets' })
      .addNode(4, [0, 60], { amenity: 'bench' })
      .addNode(5, [0, 70], { amenity: 'parking', access: 'private' })
      .addNode(6, [0, 80], {
        shop: 'books',
        name: 'Books',
        website: 'mailto:books@example.com',
      })
      .addNode(7, [0, 90], {
        man_made: 'surveillance',
        'contact:webcam': 'https://camera.example/live',
      })
      .addNode(4e15, [0, 95], { amenity: 'fuel', brand: 'Wissol' })
      .addWay(
        1,
        [
          [0, 10],
          [200, 10],
        ],
        {
          highway: 'residential',
          name: 'რუსთაველის ქუჩა',
          'name:en': 'Rustaveli Street',
        },
      )
      .addWay(2, createSquare([0, 0], 1000))
      .addWay(3, createSquare([100, 100], 800))
      .addMultipolygon(
        1,
        { outer: [2], inner: [3] },
        { tourism: 'hotel', name: 'Courtyard' },
      ),
    'details',
  );

  test('stores the details of a place, with its street in both languages', async () => {
    expect(await findPlace('node/1')).toMatchObject({
      id: '00000000-0000-8000-8000-000000000001',
      category: 'cafe',
      nameLocal: 'ტალღა',
      names: { en: 'Wave' },
      alternativeNames: ['Tide'],
      lat: 42.6,
      lng: 43.5,
      countryCode: 'GE',
      timeZone: 'Asia/Tbilisi',
      hours: '09:00-18:00',
      houseNumber: '3',
      street: 'რუსთაველის ქუჩა',
      streetNames: { en: 'Rustaveli Street' },
      localityRef: 'node/2',
      phone: '+995 555 000 111',
      website: 'https://wave.example',
      cuisines: ['coffee_shop', 'georgian'],
      facts: { wikidata: 'Q1' },
    });
  });

  test.each([
    ['public toilets', 'node/3', true],
    ['a bench', 'node/4', false],
    ['private parking', 'node/5', false],
  ])(
    'decides whether to keep %s without a name',
    async (_description, sourceRef, isKept) => {
      expect((await findPlace(sourceRef)) !== undefined).toBe(isKept);
    },
  );

  test('drops a website that is not an HTTP address', async () => {
    expect((await findPlace('node/6'))?.website).toBeNull();
  });

  test('names a place after its brand', async () => {
    expect((await findPlace('node/4000000000000000'))?.nameLocal).toBe(
      'Wissol',
    );
  });

  test('locates a multipolygon outside its hole', async () => {
    const { lat, lng } = (await findPlace('relation/1'))!;
    const isInHole =
      lat > 42.6009 && lat < 42.6081 && lng > 43.5012 && lng < 43.511;
    expect(isInHole).toBe(false);
  });

  test('collects webcam addresses', async () => {
    expect(
      await database.selectFrom('webcamCandidates').select('url').execute(),
    ).toEqual([{ url: 'https://camera.example/live' }]);
  });
});

describe('a repeated import', () => {
  test('updates a place and keeps its id', async () => {
    await importElements(context, createCafes({ 10: 'Old' }));
    await importElements(context, createCafes({ 10: 'New' }));
    expect(await findPlace('node/10')).toMatchObject({
      id: '00000000-0000-8000-8000-00000000000a',
      nameLocal: 'New',
    });
  });

  test('retires a place that vanished, and restores it when it returns', async () => {
    await importElements(
      context,
      createCafes({ 20: 'Closing', 21: 'Staying' }),
    );
    await importElements(context, createCafes({ 21: 'Staying' }));
    expect((await findPlace('node/20'))?.retiredAt).toEqual(
      new Date('2027-01-11T12:00:00Z'),
    );

    await importElements(context, createCafes({ 20: 'Closing' }));
    expect((await findPlace('node/20'))?.retiredAt).toBeNull();
  });

  test('keeps the columns that a moderator has set', async () => {
    await importElements(context, createCafes({ 30: 'Wrong' }));
    await database
      .updateTable('places')
      .set({
        nameLocal: 'Corrected',
        retiredAt: new Date(0),
        overriddenColumns: ['name_local', 'retired_at'],
      })
      .where('sourceRef', '=', 'node/30')
      .execute();
    await importElements(
      context,
      createCafes({ 30: 'Wrong' }, { opening_hours: '24/7' }),
    );
    expect(await findPlace('node/30')).toMatchObject({
      nameLocal: 'Corrected',
      retiredAt: new Date(0),
      hours: '24/7',
    });
  });

  test('keeps a place that a moderator has added', async () => {
    await database
      .insertInto('places')
      .values({
        id: '00000000-0000-8003-8000-000000000001',
        sourceRef: 'manual/1',
        category: 'cafe',
        importance: 0.5,
        lat: 42.6,
        lng: 43.5,
        timeZone: 'Asia/Tbilisi',
      })
      .execute();
    await importElements(context, createCafes({ 40: 'Other' }));
    expect((await findPlace('manual/1'))?.retiredAt).toBeNull();
  });

  test('keeps a place that an overlapping region still has', async () => {
    await importElements(context, createCafes({ 50: 'Shared' }), 'west');
    await importElements(context, createCafes({ 50: 'Shared' }), 'east');
    await importElements(context, createCafes({ 51: 'Other' }), 'east');
    expect((await findPlace('node/50'))?.retiredAt).toBeNull();
  });
});
