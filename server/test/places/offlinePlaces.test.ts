import { createBboxAround, offsetPoint } from '@okolo/map-core/geo';
import { createPlaceId } from '@okolo/map-core/osm';
import {
  findLocalNearbyPlaces,
  findLocalPins,
  findLocalPlace,
} from '@okolo/map-core/places';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { importElements } from '../../dev/osm/importElements';
import { createChunkTestDatabase } from '../support/offlineDatabase';
import { startTestServer } from '../support/testServer';

const { api, context } = await startTestServer();
// Far from any world city, whose rarer translations the offline rows drop.
const ORIGIN = { lat: 42.5, lng: 35 };

const offsetM = fc.integer({ min: -3000, max: 3000 });
const point = fc.tuple(offsetM, offsetM).map(([eastM, northM]) => {
  const { lat, lng } = offsetPoint(ORIGIN, eastM, northM);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
});
const AMENITIES = ['cafe', 'pharmacy', 'hospital', 'toilets'];
const nodes = fc
  .sample(fc.noBias(point), { seed: 1, numRuns: 300 })
  .map((location, index) => ({
    id: 1000 + index,
    ...location,
    tags: {
      amenity: AMENITIES[index % AMENITIES.length],
      name: `Place ${index}`,
    },
  }));
const cafeTags = {
  amenity: 'cafe',
  name: 'ტალღა',
  'name:en': 'Wave',
  old_name: 'ნავი',
  opening_hours: '09:00-18:00',
  cuisine: 'georgian',
  phone: '+995 555 01',
  wheelchair: 'yes',
  'addr:street': 'ზღვის ქუჩა',
  'addr:housenumber': '3',
};
const streetNodes = [
  { id: 2, ...offsetPoint(ORIGIN, 0, 50) },
  { id: 3, ...offsetPoint(ORIGIN, 500, 50) },
];
await importElements(context, {
  nodes: [
    { id: 1, ...ORIGIN, tags: cafeTags },
    { id: 4, lat: 42.5, lng: 35.002, tags: { amenity: 'fuel' } },
    ...streetNodes,
    ...nodes,
  ],
  ways: [
    {
      id: 1,
      nodeIds: [2, 3],
      tags: { highway: 'residential', name: 'პორტის ქუჩა' },
    },
  ],
});
const database = await createChunkTestDatabase(context);

const filter = fc.constantFrom(undefined, 'pharmacy', 'food');
const listIds = places => places.map(place => place.id);

it('returns the same detail offline as online', async () => {
  const placeId = createPlaceId('node/1');
  const { displayName, ...expectedPlace } = (
    await api.get(`/places/${placeId}`)
  ).body;
  expect(await findLocalPlace(database, placeId)).toEqual(expectedPlace);
});

it('gives the nearest street to a place without an address', async () => {
  const place = await findLocalPlace(database, createPlaceId('node/4'));
  expect(place?.address).toMatchObject({
    street: { nameLocal: 'პორტის ქუჩა' },
    isApproximate: true,
  });
});

it('returns null for a place that is not downloaded', async () => {
  expect(await findLocalPlace(database, createPlaceId('way/1'))).toBeNull();
});

it('returns the same nearby places offline as online', async () => {
  await fc.assert(
    fc.asyncProperty(
      point,
      fc.constantFrom(1000, 50_000),
      filter,
      async (center, radiusM, category) => {
        const { body } = await api
          .get('/places/nearby')
          .query({ ...center, radiusM, category, limit: 30 });
        const places = await findLocalNearbyPlaces(
          database,
          { center, radiusM, filter: category },
          { offset: 10, limit: 20 },
        );
        expect(listIds(places)).toEqual(listIds(body.items.slice(10)));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

it('returns the same pins offline as online', async () => {
  await fc.assert(
    fc.asyncProperty(
      point,
      fc.integer({ min: 9, max: 17 }),
      filter,
      async (center, zoom, category) => {
        const bbox = createBboxAround(center, 2 ** (24 - zoom));
        const { body } = await api
          .get('/places/pins')
          .query({ bbox: bbox.join(), zoom, category });
        expect(
          listIds(
            await findLocalPins(database, { bbox, zoom, filter: category }),
          ),
        ).toEqual(listIds(body.items));
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
