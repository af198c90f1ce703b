import {
  findMissingData,
  getCountryTarget,
  getLocationTarget,
  listCountryRows,
  resolveCountry,
} from './countryRules';

function createCountry(code, nameLocal, names, bbox, regionBbox) {
  const regions = regionBbox
    ? [{ center: { lat: regionBbox[1], lng: regionBbox[0] }, bbox: regionBbox }]
    : [];
  return { code, nameLocal, names, bbox, regions, hasData: regions.length > 0 };
}

const france = createCountry(
  'FR',
  'France',
  { ru: 'Франция' },
  [-5, 42, 8, 51],
);
const ivoryCoast = createCountry('CI', "Côte d'Ivoire", {}, [-8, 4, -2, 10]);
const monaco = createCountry(
  'MC',
  'Monaco',
  { ru: 'Монако' },
  [7.4, 43.7, 7.5, 43.8],
  [7.4, 43.7, 7.5, 43.8],
);
const georgia = createCountry(
  'GE',
  'საქართველო',
  { en: 'Georgia' },
  [40, 41, 46, 43],
  [41.7, 41.8, 41.8, 42],
);
const countries = [france, ivoryCoast, monaco, georgia];

const createViewport = (lat, lng, zoom, radius) => ({
  center: { lat, lng },
  zoom,
  bbox: [lng - radius, lat - radius, lng + radius, lat + radius],
});

test.each([
  ['the chosen country, even without data', 'FR', 'GE', 'FR'],
  ["the phone's country before any choice", null, 'GE', 'GE'],
  ["a country with data when the phone's has none", null, 'FR', 'MC'],
])('shows %s', (_, chosenCode, deviceCode, expectedCode) => {
  expect(resolveCountry(countries, chosenCode, deviceCode).code).toBe(
    expectedCode,
  );
});

test("shows the phone's country when no country has data", () => {
  expect(resolveCountry([ivoryCoast, france], null, 'FR')).toBe(france);
});

test('opens a country at its data, or whole without any', () => {
  expect(getCountryTarget(georgia).center).toEqual({ lat: 41.8, lng: 41.7 });
  expect(getCountryTarget(france).bbox).toEqual([-5, 42, 8, 51]);
});

test.each([
  ['inside an import', { lat: 41.9, lng: 41.78 }, countries, 16],
  ['outside every import', { lat: 48.85, lng: 2.35 }, countries, 8],
  [
    'before the countries have loaded',
    { lat: 48.85, lng: 2.35 },
    undefined,
    16,
  ],
])(
  'chooses the zoom for a user %s',
  (_, location, loadedCountries, expectedZoom) => {
    expect(getLocationTarget(location, loadedCountries).zoom).toBe(
      expectedZoom,
    );
  },
);

describe('findMissingData', () => {
  test("names the chosen country although a neighbour's data is in view", () => {
    expect(
      findMissingData(countries, france, createViewport(46, 2, 4, 7)),
    ).toEqual({ kind: 'country', country: france });
  });

  test('reports nothing over imported streets', () => {
    expect(
      findMissingData(countries, france, createViewport(43.73, 7.42, 15, 0.01)),
    ).toBeNull();
  });

  test('reports an area outside every import', () => {
    expect(
      findMissingData(countries, georgia, createViewport(41.7, 44.8, 12, 0.1)),
    ).toEqual({ kind: 'area' });
  });

  test('reports nothing on the world overview', () => {
    expect(
      findMissingData(countries, georgia, createViewport(0, 0, 2, 40)),
    ).toBeNull();
  });
});

describe('listCountryRows', () => {
  const listRows = searchText =>
    listCountryRows(
      countries,
      searchText,
      country => country.names.en ?? country.nameLocal,
    ).map(row => row.code ?? row);

  test('lists countries with data first, each section by name', () => {
    expect(listRows('')).toEqual([
      'withData',
      'GE',
      'MC',
      'withoutData',
      'CI',
      'FR',
    ]);
  });

  test.each([
    [' COTE ', 'CI'],
    ['фран', 'FR'],
  ])('finds %j', (searchText, expectedCode) => {
    expect(listRows(searchText)).toEqual(['withoutData', expectedCode]);
  });
});
