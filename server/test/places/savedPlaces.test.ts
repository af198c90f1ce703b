import { createPlaceId } from '@okolo/map-core/osm';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createTestPlaceInserter } from './testPlaces';

const { api, context, clock, createTestUser } = await startTestServer();
const POINT = { lat: 41.6, lng: 41.6 };
const insertPlace = createTestPlaceInserter(context, POINT);

const save = (user, input) =>
  user.api.put('/saved-places').send({ kind: 'favorite', ...POINT, ...input });
const listSaved = async user =>
  (await user.api.get('/saved-places')).body.items;

it('lists Home, Work and then the newest favorite first', async () => {
  const user = await createTestUser();
  for (const input of [
    { lat: 1 },
    { kind: 'work' },
    { lat: 2 },
    { kind: 'home' },
  ]) {
    await save(user, input).expect(204);
    clock.advance(1000);
  }
  expect((await listSaved(user)).map(item => item.id)).toEqual([
    'home',
    'work',
    '2.00000_41.60000',
    '1.00000_41.60000',
  ]);
});

it('replaces Home', async () => {
  const user = await createTestUser();
  await save(user, { kind: 'home', placeId: (await insertPlace()).id });
  await save(user, { kind: 'home', nameLocal: 'Sea Street 3', lat: 41.7 });
  expect(await listSaved(user)).toMatchObject([
    { placeId: null, nameLocal: 'Sea Street 3', lat: 41.7 },
  ]);
});

it('saves a place once and keeps the latest label', async () => {
  const user = await createTestUser();
  const { id } = await insertPlace();
  await save(user, { placeId: id });
  await save(user, { placeId: id.toUpperCase(), label: ' Best coffee ' });
  expect(await listSaved(user)).toMatchObject([
    { id, label: 'Best coffee', category: 'cafe' },
  ]);
});

it('follows a renamed place', async () => {
  const user = await createTestUser();
  const { id } = await insertPlace({ nameLocal: 'Old' });
  await save(user, { placeId: id, nameLocal: 'Old' });
  await context.database
    .updateTable('places')
    .set({ nameLocal: 'New' })
    .where('id', '=', id)
    .execute();
  expect(await listSaved(user)).toMatchObject([{ nameLocal: 'New' }]);
});

it("removes only the caller's saved place", async () => {
  const [owner, other] = [await createTestUser(), await createTestUser()];
  await save(owner, { kind: 'home' });
  await save(other, { kind: 'home' });
  await other.api.delete('/saved-places/home').expect(204);
  expect([
    (await listSaved(owner)).length,
    (await listSaved(other)).length,
  ]).toEqual([1, 0]);
});

it('refuses the 501st favorite, also when two arrive together', async () => {
  const user = await createTestUser();
  const rows = Array.from({ length: 499 }, (_, index) => ({
    userId: user.id,
    id: `${index}`,
    kind: 'favorite' as const,
    names: '{}',
    createdAt: clock.now(),
    ...POINT,
  }));
  await context.database.insertInto('savedPlaces').values(rows).execute();
  const responses = await Promise.all([
    save(user, { lat: 1 }),
    save(user, { lat: 2 }),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
});

it.each([
  [{ placeId: createPlaceId('way/1') }, 404],
  [{ label: 'x'.repeat(61) }, 400],
  [{ names: { en: 'a\u0000b' } }, 400],
  [{ lat: 91 }, 400],
])('answers %j with %i', async (input, expectedStatus) => {
  expect((await save(await createTestUser(), input)).status).toBe(
    expectedStatus,
  );
});

it('returns 401 without a session', async () => {
  expect((await api.get('/saved-places')).status).toBe(401);
});
