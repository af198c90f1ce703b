import { computeDistanceM, offsetPoint } from '@okolo/map-core/geo';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { snapToLocationGrid } from '../../src/locationGrid';
import {
  CENTER,
  createListing,
  LISTING_INPUT,
  listTitles,
  NEAR_CENTER,
} from '../support/market';
import {
  createUsers,
  listItems,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [seller, buyer] = await createUsers(server, 2);
const ITEMS_PATH = `/listings?kind=item&${NEAR_CENTER}`;
const HOME = { kind: 'home', address: '5 Tea Street' };

beforeEach(async () => {
  await server.context.database.deleteFrom('listings').execute();
});

describe('an item listed at home', () => {
  const home = { lat: 41.90031, lng: 41.78042 };
  const cellCenter = snapToLocationGrid(home);
  const getBboxAround = ({ lat, lng }) =>
    [lng - 1e-4, lat - 1e-4, lng + 1e-4, lat + 1e-4].join();

  it('has a snapped location and no address', async () => {
    const { id } = await createListing(seller, {
      location: home,
      address: '5 Tea Street',
    });
    const { body } = await buyer.api.get(`/listings/${id}`);
    expect(computeDistanceM(home, cellCenter)).toBeGreaterThan(30);
    expect(body).toMatchObject({ location: cellCenter, address: null });
    expect(await listTitles(buyer, `${ITEMS_PATH}&query=tea`)).toEqual([]);
  });

  it('is measured from the snapped location', async () => {
    await createListing(seller, { location: home });
    const [item] = await listItems(
      buyer,
      `/listings?kind=item&lat=${cellCenter.lat}&lng=${cellCenter.lng}`,
    );
    expect(item.distanceM).toBeCloseTo(0);
  });

  it('is filtered by the snapped location', async () => {
    await createListing(seller, { location: home });
    expect(
      await listTitles(
        buyer,
        `/listings/pins?kind=item&bbox=${getBboxAround(home)}`,
      ),
    ).toEqual([]);
    expect(
      await listTitles(
        buyer,
        `/listings/pins?kind=item&bbox=${getBboxAround(cellCenter)}`,
      ),
    ).toEqual(['Bicycle']);
  });
});

describe('editing', () => {
  it("keeps a home's exact location, address and price", async () => {
    expect(
      await createListing(seller, { ...HOME, rentPeriod: 'month' }),
    ).toMatchObject({
      location: CENTER,
      address: '5 Tea Street',
      price: { amount: '120.50', currency: 'EUR' },
    });
  });

  it.each([
    { price: { amount: '0', currency: 'EUR' } },
    { price: { amount: '1.005', currency: 'EUR' } },
    { price: { amount: 120.5, currency: 'EUR' } },
    { price: { amount: '5', currency: 'ZZZ' } },
    { title: '  ' },
    { kind: 'home' },
  ])('returns 400 for %j', async fields => {
    await seller.api
      .post('/listings')
      .send({ ...LISTING_INPUT, ...fields })
      .expect(400);
  });

  it('returns 403 to anyone but the seller', async () => {
    const { id } = await createListing(seller);
    await buyer.api.put(`/listings/${id}`).send(LISTING_INPUT).expect(403);
    await buyer.api
      .put(`/listings/${id}/status`)
      .send({ status: 'closed' })
      .expect(403);
    await buyer.api.delete(`/listings/${id}`).expect(403);
  });

  it('updates the search words', async () => {
    const { id } = await createListing(seller);
    await seller.api
      .put(`/listings/${id}`)
      .send({ ...LISTING_INPUT, title: 'Tandem' })
      .expect(200);
    expect(await listTitles(buyer, `${ITEMS_PATH}&query=tand`)).toEqual([
      'Tandem',
    ]);
  });

  it('deletes the photos with the listing', async () => {
    const photo = await uploadPhoto(seller);
    const { id, coverUrl } = await createListing(seller, {
      mediaIds: [photo.id],
    });
    await server.api.get(coverUrl).expect(200);
    await seller.api.delete(`/listings/${id}`).expect(204);
    await seller.api.get(coverUrl).expect(404);
  });
});

describe('lists', () => {
  it('pages through equal distances without a gap or a repeat', async () => {
    for (const northM of [2000, 0, 0, 0, 0, 0, 1000]) {
      await createListing(seller, {
        title: String(northM),
        location: offsetPoint(CENTER, 0, northM),
      });
    }
    const items: { id: string; title: string }[] = [];
    let cursor = '';
    do {
      const { body } = await buyer.api
        .get(`${ITEMS_PATH}&limit=2&cursor=${cursor}`)
        .expect(200);
      items.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);
    expect(items.map(item => item.title)).toEqual([
      '0',
      '0',
      '0',
      '0',
      '0',
      '1000',
      '2000',
    ]);
    expect(new Set(items.map(item => item.id)).size).toBe(7);
  });

  it('shows a closed listing only in the list of its seller', async () => {
    const { id } = await createListing(seller);
    await seller.api
      .put(`/listings/${id}/status`)
      .send({ status: 'closed' })
      .expect(200);
    expect(await listTitles(buyer, ITEMS_PATH)).toEqual([]);
    expect(await listTitles(seller, '/account/listings')).toEqual(['Bicycle']);
  });

  it('filters homes by deal and rooms', async () => {
    await createListing(seller, {
      ...HOME,
      title: 'Small',
      rentPeriod: 'month',
      roomCount: 1,
    });
    await createListing(seller, {
      ...HOME,
      title: 'Large',
      rentPeriod: 'month',
      roomCount: 3,
    });
    await createListing(seller, { ...HOME, title: 'Sold', roomCount: 3 });
    expect(
      await listTitles(
        buyer,
        `/listings?kind=home&${NEAR_CENTER}&deal=rent&minimumRoomCount=2`,
      ),
    ).toEqual(['Large']);
  });

  it('matches word prefixes regardless of case and accents', async () => {
    await createListing(seller, {
      title: 'Зелёный велосипед',
      description: 'Café racer',
    });
    await createListing(seller);
    expect(
      await listTitles(
        buyer,
        `${ITEMS_PATH}&query=${encodeURIComponent(' ЗЕЛЕН  cafe')}`,
      ),
    ).toEqual(['Зелёный велосипед']);
  });

  it('accepts any search text', async () => {
    const character = fc.constantFrom(..."a я'\\:*&|!()<>%_#+家😀");
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: character }), async text => {
        await buyer.api
          .get(`${ITEMS_PATH}&query=${encodeURIComponent(text)}`)
          .expect(200);
      }),
      { seed: 7, numRuns: 30 },
    );
  });

  it('finds pins across the antimeridian', async () => {
    await createListing(seller, { location: { lat: -16.8, lng: -179.9 } });
    expect(
      await listTitles(buyer, '/listings/pins?kind=item&bbox=179,-17,-179,-16'),
    ).toEqual(['Bicycle']);
  });
});

describe('visibility', () => {
  it('hides the listing of a deleted account', async () => {
    const user = await server.createTestUser();
    const { id } = await createListing(user);
    await markUserDeleted(server, user);
    await buyer.api.get(`/listings/${id}`).expect(404);
    await server.api.get(`/listing/${id}`).expect(404);
    expect(await listTitles(buyer, ITEMS_PATH)).toEqual([]);
  });

  it('hides a listing and its photos after three reports, except from the seller', async () => {
    const { id, coverUrl } = await createListing(seller, {
      mediaIds: [(await uploadPhoto(seller)).id],
    });
    for (const reporter of await createUsers(server, 3)) {
      await reporter.api
        .post('/reports')
        .send({ targetKind: 'listing', targetId: id, reason: 'fraud' });
    }
    await buyer.api.get(`/listings/${id}`).expect(404);
    await buyer.api.get(coverUrl).expect(404);
    expect(await listTitles(buyer, ITEMS_PATH)).toEqual([]);
    expect((await seller.api.get(`/listings/${id}`)).body.isHidden).toBe(true);
  });

  it('renders the shared page with escaped text', async () => {
    const { id } = await createListing(seller, { title: '<b>Bicycle' });
    const { text } = await server.api.get(`/listing/${id}`).expect(200);
    expect(text).toContain('€120.50');
    expect(text).not.toContain('<b>');
  });
});
