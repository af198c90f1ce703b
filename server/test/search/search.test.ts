import { createBboxAround, offsetPoint } from '@okolo/map-core/geo';
import {
  createSqliteSource,
  reverseGeocode,
  searchMap,
  type SearchRequest,
} from '@okolo/map-core/search';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { createPostgresSource } from '../../src/features/search/postgresSource';
import { createChunkTestDatabase } from '../support/offlineDatabase';
import { startTestServer } from '../support/testServer';
import { CENTER, createFixture, FOREIGN_CENTER } from './fixture';

const { context } = await startTestServer();
const fixture = createFixture();
await importElements(context, fixture);
await importElements(
  context,
  {
    nodes: [
      {
        id: 9001,
        lat: 42.4415,
        lng: 19.2621,
        tags: { place: 'city', name: 'Podgorica' },
      },
      {
        id: 9002,
        lat: 42.445,
        lng: 19.27,
        tags: { amenity: 'cafe', name: 'Podgorica Grill' },
      },
    ],
    ways: [],
    relations: [],
  },
  'montenegro',
);

describe.each([
  ['PostgreSQL', createPostgresSource(context.database)],
  ['SQLite', createSqliteSource(await createChunkTestDatabase(context))],
])('search in %s', (_, source) => {
  const findResults = (query: string, options: Partial<SearchRequest> = {}) =>
    searchMap(source, { query, center: CENTER, language: 'en', ...options });
  const findNames = async (
    query: string,
    options: Partial<SearchRequest> = {},
  ) =>
    (await findResults(query, options)).map(
      result => result.displayName.primary,
    );

  it.each([
    ['the displayed Latin transliteration', 'Kani', 'კანი'],
    ['the displayed Cyrillic transliteration', 'Кани', 'კანი'],
    ['a prefix, keeping й in the result', 'питьевой ф', 'Питьевой фонтан'],
    ['one letter', 'ё', 'Ёлки-Палки'],
    ['е for ё, in another word order', 'палки елки', 'Ёлки-Палки'],
    ['a Cyrillic name typed in Latin', 'elki palki', 'Ёлки-Палки'],
    ['a Latin name typed in Cyrillic', 'Шератон', 'Sheraton'],
    ['a Latin name typed as it sounds', 'Макдоналдс', "McDonald's"],
    ['no diacritics or apostrophes', 'LETOILE DOR', 'L’Étoile d’Or'],
    ['the word after an elided article', 'etoile', 'L’Étoile d’Or'],
    ['an added space', 'mc donalds', "McDonald's"],
    ['an omitted space', 'sunrisebakery', 'Sunrise Bakery'],
    ['initials', 'hm', 'H&M'],
    ['a name in a third language', 'Meerblick', 'Sheraton'],
    ['an old name', 'red october', 'L’Étoile d’Or'],
    ['a brand', 'wissol', 'West Gate'],
    ['a Thai substring', 'พระสิงห์', 'วัดพระสิงห์วรมหาวิหาร'],
    ['a Thai name with a typo', 'วัดพระสิงห์วรมกาวิหาร', 'วัดพระสิงห์วรมหาวิหาร'],
    ['a Han substring', '神社', '大山阿夫利神社'],
    ['a Hebrew word', 'שלום', 'קפה שלום'],
    ['a typo in the first letter', 'zheraton', 'Sheraton'],
    ['swapped letters', 'shertaon', 'Sheraton'],
    ['one extra word', 'lovely sheraton', 'Sheraton'],
    ['a name with its category', 'hotel sheraton', 'Sheraton'],
    ['a category synonym', 'petrol', 'West Gate'],
    ['a cuisine', 'пицца', 'L’Étoile d’Or'],
    [
      'a category in a named village',
      'pharmacy in Northfield',
      'Hillside Remedies',
    ],
    ['a district', 'weavers', 'Weavers Quarter'],
    ['an abbreviated street type', 'Rustaveli ave', 'Rustaveli Avenue'],
    ['a Russian contraction', 'пр-т Руставели', 'Rustaveli Avenue'],
    ['a compound street name in two words', 'Haupt Str.', 'Hauptstraße'],
    ['a house number after the street', 'garden st 12', 'Garden Street 12'],
    [
      'a house number before the street',
      '12 A Garden Street',
      'Garden Street 12a',
    ],
    [
      'a house number on a translated street',
      'Руставели, д. 5',
      '5 Rustaveli Avenue',
    ],
    ['a house number on a misspelt street', 'Haupstrasse 7', 'Hauptstraße 7'],
    ['a house number that is not mapped', 'Garden Street 99', 'Garden Street'],
  ])('finds %s', async (_description, query, expected) => {
    expect((await findNames(query))[0]).toBe(expected);
  });

  it('puts the street at 210 m before its namesake at 18 km', async () => {
    const results = await findResults('Garden Street');
    expect(results.map(result => result.distanceM)).toEqual([210, 18_000]);
  });

  it('orders from the viewport', async () => {
    const results = await findResults('Sunrise Bakery', {
      center: FOREIGN_CENTER,
    });
    expect(results.map(result => result.countryCode)).toEqual(['AM', 'GE']);
  });

  it('finds a city followed by its country', async () => {
    const [result] = await findResults('Podgorica, Montenegro');
    expect(result).toMatchObject({
      kind: 'locality',
      localityKind: 'city',
      nameLocal: 'Podgorica',
      countryCode: 'ME',
    });
  });

  it('finds an address in a named village', async () => {
    const [result] = await findResults('Garden Street 12, Northfield');
    expect(result).toMatchObject({
      kind: 'address',
      distanceM: 18_020,
      locality: 'Northfield',
    });
  });

  it('finds a category near a named place', async () => {
    expect((await findNames('restaurant near Sheraton'))[0]).toBe(
      'L’Étoile d’Or',
    );
  });

  it('finds an address followed by its postcode, settlement and country', async () => {
    expect((await findNames('Hauptstr. 7, 60100 Seaview, Georgia'))[0]).toBe(
      'Hauptstraße 7',
    );
  });

  it('does not read a category that is absent as a misspelt city', async () => {
    expect(await findNames('sushi')).toEqual([]);
  });

  it('does not list the marks of a trail', async () => {
    expect(await findNames('Ridge Trail', { kind: 'place' })).toEqual([]);
  });

  it('lists a category nearest first, and labels an unnamed place', async () => {
    expect(await findNames('аптека', { language: 'ru' })).toEqual([
      'Аптека',
      'Aversi',
      'Hillside Remedies',
    ]);
  });

  it('keeps only the places that are open at openAtMs', async () => {
    expect(
      await findNames('pharmacy', {
        openAtMs: Date.parse('2027-01-11T08:00:00Z'),
      }),
    ).toEqual(['Aversi']);
  });

  it('keeps only the results in bbox', async () => {
    const bbox = createBboxAround(offsetPoint(CENTER, 0, 18_000), 1000);
    expect(await findNames('pharmacy', { bbox })).toEqual([
      'Hillside Remedies',
    ]);
  });

  it('keeps only the results of one kind', async () => {
    expect(await findNames('Podgorica', { kind: 'place' })).toEqual([
      'Podgorica Grill',
    ]);
  });

  it('describes pasted coordinates by what is at them', async () => {
    expect(await findResults('geo:41.95,42.6')).toMatchObject([
      {
        kind: 'point',
        lat: 41.95,
        lng: 42.6,
        address: 'კანი',
        locality: 'Seaview',
      },
    ]);
  });

  it.each(['xqzzvw', '?!', `' " \\ * : & | ( NEAR`])(
    'returns nothing for %s',
    async query => {
      expect(await findNames(query, { kind: 'place' })).toEqual([]);
    },
  );

  it('accepts any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.string(),
          fc.string({ unit: 'grapheme' }),
          fc.string({ unit: 'binary' }),
        ),
        async query => {
          expect((await findResults(query)).length).toBeLessThanOrEqual(20);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  it.each([
    ['a place', 5, 5, { kind: 'place', nameLocal: 'კანი' }],
    [
      'an address',
      110,
      -630,
      {
        kind: 'address',
        displayName: {
          primary: '5 Rustaveli Avenue',
          secondary: 'რუსთაველის გამზირი 5',
        },
      },
    ],
    [
      'a street, far from its middle',
      380,
      -560,
      { kind: 'street', nameLocal: 'რუსთაველის გამზირი' },
    ],
    [
      'a point in a settlement',
      -2000,
      -2000,
      { kind: 'point', locality: 'Seaview' },
    ],
    ['a point at sea', -300_000, 0, { kind: 'point', locality: null }],
  ])('reverse geocodes %s', async (_description, eastM, northM, expected) => {
    expect(
      await reverseGeocode(source, offsetPoint(CENTER, eastM, northM), 'en'),
    ).toMatchObject(expected);
  });
});
