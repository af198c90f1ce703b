import { describe, expect, it } from 'vitest';
import { exportTrips } from '../../src/features/trips/service';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();

const toTimestamp = (time: string) => `2027-01-11T${time}:00.000Z`;
const createPeriod = (start: string, end: string) => ({
  startedAt: toTimestamp(start),
  endedAt: toTimestamp(end),
});

function saveTrip(user: TestUser, overrides = {}) {
  return user.api.post('/trips').send({
    mode: 'car',
    outcome: 'arrived',
    distanceM: 4000,
    destinationName: 'Lighthouse',
    ...createPeriod('11:00', '11:10'),
    ...overrides,
  });
}

async function getBalance(user: TestUser) {
  return (await user.api.get('/account')).body.points;
}

describe('POST /trips', () => {
  it('adds 10 points to the 5 of sign-in for an arrival after exactly 1 km', async () => {
    const user = await server.createTestUser();
    const response = await saveTrip(user, { distanceM: 1000 });
    expect(response.body.awardedPoints).toBe(10);
    expect(await getBalance(user)).toBe(15);
  });

  it('rewards at most 20 trips a day', async () => {
    const user = await server.createTestUser();
    for (let minute = 10; minute < 31; minute++) {
      await saveTrip(user, {
        distanceM: 1000,
        ...createPeriod(`10:${minute}`, `10:${minute + 1}`),
      });
    }
    expect(await getBalance(user)).toBe(205);
  });

  it.each([
    ['is 999 m long', { distanceM: 999 }],
    ['was stopped', { outcome: 'stopped' }],
    ['was walked at 24 km/h', { mode: 'foot' }],
    ['was driven at 240 km/h', { distanceM: 40_000 }],
    ['took no time', createPeriod('11:00', '11:00')],
    ['ends in the future', createPeriod('12:00', '12:10')],
    [
      'ended 40 days ago',
      { startedAt: '2026-12-02T11:00:00Z', endedAt: '2026-12-02T11:10:00Z' },
    ],
  ])('saves a trip that %s without points', async (_, overrides) => {
    const user = await server.createTestUser();
    expect((await saveTrip(user, overrides)).body.awardedPoints).toBe(0);
    expect(await getBalance(user)).toBe(5);
  });

  it('stores and rewards a repeated trip once', async () => {
    const user = await server.createTestUser();
    await Promise.all([saveTrip(user), saveTrip(user), saveTrip(user)]);
    expect((await user.api.get('/trips')).body.items).toHaveLength(1);
    expect(await getBalance(user)).toBe(15);
  });

  it('rewards one of two overlapping trips that are sent concurrently', async () => {
    const user = await server.createTestUser();
    const responses = await Promise.all([
      saveTrip(user),
      saveTrip(user, createPeriod('11:05', '11:15')),
    ]);
    expect(
      responses.map(response => response.body.awardedPoints).sort(),
    ).toEqual([0, 10]);
  });

  it('rewards a trip that starts when the previous one ends', async () => {
    const user = await server.createTestUser();
    await saveTrip(user);
    expect(
      (await saveTrip(user, createPeriod('11:10', '11:20'))).body.awardedPoints,
    ).toBe(10);
  });

  it.each([
    ['endedAt', createPeriod('11:10', '11:00')],
    ['startedAt', { startedAt: 'yesterday' }],
    ['startedAt', { startedAt: '0000-01-01T00:00:00Z' }],
    ['distanceM', { distanceM: 1e12 }],
    ['mode', { mode: 'boat' }],
  ])('rejects an invalid %s', async (path, overrides) => {
    const response = await saveTrip(await server.createTestUser(), overrides);
    expect(response.body.fields[0].path).toBe(path);
  });

  it('stores no track that a client sends', async () => {
    const user = await server.createTestUser();
    await saveTrip(user, { polyline: 'secret-track' });
    expect(
      JSON.stringify(await exportTrips(server.context, user.id)),
    ).not.toContain('secret-track');
  });

  it('returns 401 without a session', async () => {
    expect((await server.api.post('/trips').send({})).status).toBe(401);
  });
});

describe('GET /trips', () => {
  it("pages through the user's own trips, newest first", async () => {
    const user = await server.createTestUser();
    await saveTrip(await server.createTestUser());
    await saveTrip(user, {
      destinationName: 'Beach',
      ...createPeriod('09:00', '09:10'),
    });
    await saveTrip(user, {
      destinationName: 'Market',
      ...createPeriod('10:00', '10:10'),
    });
    const firstPage = (await user.api.get('/trips?limit=1')).body;
    const secondPage = (
      await user.api.get(`/trips?limit=1&cursor=${firstPage.nextCursor}`)
    ).body;
    expect(firstPage.items).toMatchObject([{ destinationName: 'Market' }]);
    expect(secondPage).toMatchObject({
      items: [{ destinationName: 'Beach' }],
      nextCursor: null,
    });
  });

  it('sums the count, distance and points', async () => {
    const user = await server.createTestUser();
    await saveTrip(user);
    await saveTrip(user, { distanceM: 500, ...createPeriod('10:00', '10:10') });
    expect((await user.api.get('/trips/totals')).body).toEqual({
      tripCount: 2,
      distanceM: 4500,
      awardedPoints: 10,
    });
  });
});

describe('DELETE /trips/{tripId}', () => {
  it('hides the trip and erases its destination', async () => {
    const user = await server.createTestUser();
    await user.api.delete(`/trips/${(await saveTrip(user)).body.id}`);
    expect((await user.api.get('/trips')).body.items).toEqual([]);
    expect(await exportTrips(server.context, user.id)).toMatchObject([
      { destinationName: null },
    ]);
  });

  it('does not free the period for another reward', async () => {
    const user = await server.createTestUser();
    await user.api.delete(`/trips/${(await saveTrip(user)).body.id}`);
    expect(
      (await saveTrip(user, createPeriod('11:01', '11:10'))).body.awardedPoints,
    ).toBe(0);
  });

  it("returns 404 for another user's trip", async () => {
    const trip = (await saveTrip(await server.createTestUser())).body;
    const otherUser = await server.createTestUser();
    expect((await otherUser.api.delete(`/trips/${trip.id}`)).status).toBe(404);
  });
});
