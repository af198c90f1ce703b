import { createBboxAround } from '@okolo/map-core/geo';
import { createPlaceId } from '@okolo/map-core/osm';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createTestPlaceInserter } from './testPlaces';

const { api, context } = await startTestServer();
const ORIGIN = { lat: 60, lng: 25 };
const insertPlace = createTestPlaceInserter(context, ORIGIN);

beforeEach(() => context.database.deleteFrom('places').execute());

async function listNames(path: string, query: object) {
  const { body } = await api.get(path).query(query).expect(200);
  return body.items.map(item => item.displayName.primary);
}

describe('GET /places/nearby', () => {
  const listNearby = (query = {}) =>
    listNames('/places/nearby', { ...ORIGIN, ...query });

  it('returns both names and the distance', async () => {
    const { sourceRef } = await insertPlace({
      nameLocal: 'ბათუმი',
      northM: 300,
    });
    const { body } = await api
      .get('/places/nearby')
      .query({ ...ORIGIN, language: 'ru' });
    expect(body.items).toMatchObject([
      {
        sourceRef,
        nameLocal: 'ბათუმი',
        names: {},
        displayName: { primary: 'ბათუმი', secondary: 'Батуми' },
        category: 'cafe',
        distanceM: 300,
      },
    ]);
  });

  it('labels an unnamed place with its translated category', async () => {
    await insertPlace({ category: 'pharmacy' });
    expect(await listNearby({ language: 'ru-RU' })).toEqual(['Аптека']);
  });

  it('orders by metres, not by degrees', async () => {
    await insertPlace({ nameLocal: 'North', northM: 500 });
    await insertPlace({ nameLocal: 'East', eastM: 400 });
    expect(await listNearby()).toEqual(['East', 'North']);
  });

  it('covers a circle of 10 km by default', async () => {
    await insertPlace({ nameLocal: 'Inside', eastM: 9950 });
    await insertPlace({ nameLocal: 'Corner', eastM: 7200, northM: 7200 });
    expect(await listNearby()).toEqual(['Inside']);
    expect(await listNearby({ radiusM: 50_000 })).toEqual(['Inside', 'Corner']);
  });

  it('reaches across the antimeridian', async () => {
    await insertPlace({ nameLocal: 'Taveuni', lat: -16.8, lng: -179.99 });
    expect(await listNearby({ lat: -16.8, lng: 179.99 })).toEqual(['Taveuni']);
  });

  it('filters by category or group', async () => {
    await insertPlace({ category: 'cafe' });
    await insertPlace({ category: 'bakery', eastM: 10 });
    await insertPlace({ category: 'hotel', eastM: 20 });
    expect(await listNearby({ category: 'bakery' })).toEqual(['Bakery']);
    expect(await listNearby({ category: 'food' })).toEqual(['Cafe', 'Bakery']);
  });

  it('omits a retired place', async () => {
    await insertPlace({ retiredAt: new Date() });
    expect(await listNearby()).toEqual([]);
  });

  it('pages through places at equal distances once each', async () => {
    for (const nameLocal of ['A', 'B', 'C', 'D', 'E']) {
      await insertPlace({ nameLocal, eastM: 123 });
    }
    const names = [];
    let cursor;
    do {
      const { body } = await api
        .get('/places/nearby')
        .query({ ...ORIGIN, limit: 2, cursor });
      names.push(...body.items.map(item => item.nameLocal));
      cursor = body.nextCursor;
    } while (cursor);
    expect(names).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  it.each([
    { radiusM: 999 },
    { radiusM: 50_001 },
    { limit: 101 },
    { category: 'spaceport' },
    { lat: 91 },
    { language: 'e n' },
    { cursor: 'x' },
  ])('returns 400 for %j', async query => {
    const { status, body } = await api
      .get('/places/nearby')
      .query({ ...ORIGIN, ...query });
    expect([status, body.fields[0].path]).toEqual([400, Object.keys(query)[0]]);
  });
});

describe('GET /places/pins', () => {
  const listPins = (zoom: number, query = {}) =>
    listNames('/places/pins', {
      zoom,
      bbox: createBboxAround(ORIGIN, 2 ** (23 - zoom)).join(),
      ...query,
    });

  it('shows minor places only when zoomed in', async () => {
    await insertPlace({ category: 'toilets', importance: 0.15 });
    expect(await listPins(12)).toEqual([]);
    expect(await listPins(16)).toEqual(['Toilets']);
  });

  it('shows the minor places of a chosen category when zoomed out', async () => {
    await insertPlace({ category: 'toilets', importance: 0.15 });
    expect(await listPins(12, { category: 'toilets' })).toEqual(['Toilets']);
  });

  it('prefers a lone place to the second of a crowd', async () => {
    await insertPlace({ nameLocal: 'Second', importance: 0.8 });
    await insertPlace({ nameLocal: 'First', importance: 0.9 });
    await insertPlace({ nameLocal: 'Lone', importance: 0.5, eastM: 1500 });
    expect(await listPins(12)).toEqual(['First', 'Lone']);
  });

  it('plans a view of the whole world for a low zoom, whatever zoom it states', async () => {
    await insertPlace({ category: 'airport', importance: 0.95, lat: -30 });
    await insertPlace({ category: 'cafe' });
    expect(await listPins(20, { bbox: '-180,-90,180,90' })).toEqual([
      'Airport',
    ]);
  });

  it('covers both sides of the antimeridian', async () => {
    await insertPlace({ nameLocal: 'West', lat: 0, lng: 179.99 });
    await insertPlace({ nameLocal: 'East', lat: 0, lng: -179.99 });
    expect(await listPins(12, { bbox: '179.95,-0.05,-179.95,0.05' })).toEqual([
      'West',
      'East',
    ]);
  });
});

describe('GET /places/{placeId}', () => {
  it('returns the address with the translations of its street', async () => {
    const { id } = await insertPlace({
      street: 'ზღვის ქუჩა',
      streetNames: { en: 'Sea Street' },
      houseNumber: '3',
      city: 'ქობულეთი',
      cuisines: ['georgian'],
    });
    const { body } = await api.get(`/places/${id}`);
    expect(body).toMatchObject({
      address: {
        houseNumber: '3',
        street: { nameLocal: 'ზღვის ქუჩა', names: { en: 'Sea Street' } },
        locality: { nameLocal: 'ქობულეთი' },
      },
      cuisines: ['georgian'],
      isRetired: false,
    });
  });

  it('still returns a retired place', async () => {
    const { id } = await insertPlace({ retiredAt: new Date() });
    expect((await api.get(`/places/${id}`)).body.isRetired).toBe(true);
  });

  it('returns 404 for a place that moderation has hidden', async () => {
    const { id } = await insertPlace({
      retiredAt: new Date(),
      overriddenColumns: ['retired_at'],
    });
    expect((await api.get(`/places/${id}`)).status).toBe(404);
  });

  it('returns 404 for an unknown id and 400 for a malformed one', async () => {
    expect((await api.get(`/places/${createPlaceId('way/1')}`)).status).toBe(
      404,
    );
    expect((await api.get('/places/1')).status).toBe(400);
  });
});

describe('GET /p/{placeId}', () => {
  it("shows both names in the browser's language, as text", async () => {
    const { id } = await insertPlace({
      nameLocal: 'ტალღა <b>',
      names: { ru: 'Волна' },
    });
    const { text } = await api.get(`/p/${id}`).set('Accept-Language', 'ru');
    expect(text).toContain('<h1 dir="auto">Волна</h1>');
    expect(text).toContain('ტალღა &lt;b>');
    expect(text).toContain(`href="okolo://p/${id}"`);
  });

  it('shows the not-found page for a mistyped link', async () => {
    const { status, type } = await api.get('/p/0000');
    expect([status, type]).toEqual([404, 'text/html']);
  });
});
