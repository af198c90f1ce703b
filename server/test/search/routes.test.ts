import { createPlaceId } from '@okolo/map-core/osm';
import { expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { reindexPlace } from '../../src/features/search/service';
import { startTestServer } from '../support/testServer';
import { CENTER, createFixture } from './fixture';

const { api, context, clock } = await startTestServer();
await importElements(context, createFixture());

async function findNames(query: string, parameters: object = {}) {
  const { body } = await api
    .get('/search')
    .query({ query, ...CENTER, ...parameters })
    .expect(200);
  return (body.items as { displayName: { primary: string } }[]).map(
    item => item.displayName.primary,
  );
}

it('returns both names in the requested language without a session', async () => {
  const { body } = await api
    .get('/search')
    .query({ query: 'Kani', ...CENTER, language: 'ru' })
    .expect(200);
  expect(body.items[0]).toMatchObject({
    kind: 'place',
    sourceRef: 'node/1',
    displayName: { primary: 'კანი', secondary: 'Кани' },
    lat: 41.95,
    lng: 42.6,
  });
});

it.each([
  ['Podgorica, Montenegro', 'ME'],
  ['Paris', 'FR'],
  ['London Canada', 'CA'],
  ['Черногория', 'ME'],
])('finds %s outside the imported regions', async (query, countryCode) => {
  const { body } = await api
    .get('/search')
    .query({ query, ...CENTER })
    .expect(200);
  expect(body.items[0]).toMatchObject({ kind: 'locality', countryCode });
});

it('evaluates isOpenNow in the time zone of the place', async () => {
  clock.setTime('2027-01-11T17:00:00Z');
  expect(await findNames('pharmacy', { isOpenNow: true })).toEqual([
    'Pharmacy',
    'Aversi',
  ]);
});

it.each([
  { query: ' ' },
  { query: 'a'.repeat(256) },
  { query: 'cafe', lat: 91 },
  { query: 'cafe', kind: 'planet' },
  { query: 'cafe', limit: 51 },
])('returns 400 for invalid parameters %#', async parameters => {
  const { body } = await api
    .get('/search')
    .query({ ...CENTER, ...parameters })
    .expect(400);
  expect(body.code).toBe('validation_failed');
});

it('names a point', async () => {
  const { body } = await api.get('/reverse-geocode').query(CENTER).expect(200);
  expect(body.displayName).toEqual({ primary: 'კანი', secondary: 'Kani' });
});

it('finds a renamed place by its new name only, after reindexPlace', async () => {
  const { id } = await context.database
    .updateTable('places')
    .set({ nameLocal: 'Blue Lantern' })
    .where('nameLocal', '=', 'Ёлки-Палки')
    .returning('id')
    .executeTakeFirstOrThrow();
  await reindexPlace(context, id);
  expect([
    await findNames('blue lantern', { kind: 'place' }),
    await findNames('палки', { kind: 'place' }),
  ]).toEqual([['Blue Lantern'], []]);
});

it('drops a place that a later import no longer has', async () => {
  const node = {
    id: 7001,
    lat: 43,
    lng: 41.5,
    tags: { amenity: 'cafe', name: 'Vanishing Teahouse' },
  };
  const neighbour = {
    id: 7002,
    lat: 43.001,
    lng: 41.501,
    tags: { amenity: 'bank' },
  };
  await importElements(
    context,
    { nodes: [node, neighbour], ways: [], relations: [] },
    'second',
  );
  const { body } = await api
    .get('/search')
    .query({ query: 'Vanishing Teahouse', ...CENTER });
  expect(body.items[0].placeId).toBe(createPlaceId('node/7001'));

  await importElements(
    context,
    { nodes: [neighbour], ways: [], relations: [] },
    'second',
  );
  expect(await findNames('Vanishing Teahouse')).toEqual([]);
});
