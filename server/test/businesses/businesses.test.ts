import { describe, expect, it } from 'vitest';
import { insertBusiness } from '../support/businesses';
import {
  createPost,
  createUsers,
  insertCafe,
  listItems,
  listTexts,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();

const ESPRESSO = {
  kind: 'menu',
  title: 'Espresso',
  price: { amount: '120.5', currency: 'eur' },
};

async function createBusiness(owner: TestUser, fields: object = {}) {
  return (
    await owner.api
      .post('/businesses')
      .send({ name: 'Apricot', category: 'cafe', ...fields })
      .expect(200)
  ).body;
}

describe('page', () => {
  it('changes only the given fields', async () => {
    const owner = await server.createTestUser();
    const weeklyHours = Array(7).fill({
      opensAtMinute: 540,
      closesAtMinute: 1080,
    });
    const { id } = await createBusiness(owner, {
      weeklyHours,
      phone: ' +995 555 010203 ',
    });
    const { body } = await owner.api
      .patch(`/businesses/${id}`)
      .send({ acceptsPoints: true })
      .expect(200);
    expect(body).toMatchObject({
      name: 'Apricot',
      weeklyHours,
      phone: '+995 555 010203',
      acceptsPoints: true,
    });
  });

  it.each([
    { name: ' ' },
    { website: 'not a site' },
    { timeZone: 'Mars/Olympus' },
    { weeklyHours: [] },
  ])('refuses %j', async fields => {
    const owner = await server.createTestUser();
    await owner.api
      .post('/businesses')
      .send({ name: 'Apricot', category: 'cafe', ...fields })
      .expect(400);
  });

  it('lets only the owner change it', async () => {
    const [owner, other] = await createUsers(server, 2);
    const id = await insertBusiness(server, owner);
    const item = (
      await owner.api.post(`/businesses/${id}/catalog`).send(ESPRESSO)
    ).body;
    await other.api
      .patch(`/businesses/${id}`)
      .send({ name: 'Mine' })
      .expect(403);
    await other.api.delete(`/businesses/${id}`).expect(403);
    await other.api
      .post(`/businesses/${id}/news`)
      .send({ text: 'Closed' })
      .expect(403);
    await other.api
      .post(`/businesses/${id}/catalog`)
      .send(ESPRESSO)
      .expect(403);
    await other.api.put(`/catalog-items/${item.id}`).send(ESPRESSO).expect(403);
    await other.api.delete(`/catalog-items/${item.id}`).expect(403);
    await other.api.get(`/businesses/${id}/statistics`).expect(403);
  });

  it('is hidden with its photos once the owner is deleted', async () => {
    const owner = await server.createTestUser();
    const photo = await uploadPhoto(owner);
    const { id } = await createBusiness(owner, { mediaIds: [photo.id] });
    await server.api.get(photo.url).expect(200);
    await markUserDeleted(server, owner);
    await server.api.get(`/businesses/${id}`).expect(404);
    await server.api.get(`/b/${id}`).expect(404);
    await server.api.get(photo.url).expect(404);
  });

  it('frees its place when the owner is purged', async () => {
    const owner = await server.createTestUser();
    const placeId = await insertCafe(server);
    await insertBusiness(server, owner, { placeId });
    await server.context.database
      .deleteFrom('users')
      .where('id', '=', owner.id)
      .execute();
    expect(
      (await server.api.get(`/places/${placeId}/ownership`)).body.isOwned,
    ).toBe(false);
  });

  it('renders on the web with escaped text and formatted prices', async () => {
    const owner = await server.createTestUser();
    const { id } = await createBusiness(owner, { name: '<b>Apricot' });
    await owner.api
      .post(`/businesses/${id}/catalog`)
      .send(ESPRESSO)
      .expect(200);
    const { text } = await server.api.get(`/b/${id}`).expect(200);
    expect(text).not.toContain('<b>');
    expect(text).toContain('€120.50');
  });

  it('is found by the starts of its words in any case and without diacritics', async () => {
    const owner = await server.createTestUser();
    await createBusiness(owner, { name: 'Crêperie «Ёлка»' });
    const findNames = async (query: string) =>
      (
        await listItems(
          owner,
          `/businesses?lat=0&lng=0&query=${encodeURIComponent(query)}`,
        )
      ).map(item => item.name);
    expect(await findNames('елк CREP')).toEqual(['Crêperie «Ёлка»']);
    expect(await findNames('%_')).toEqual([]);
  });
});

describe('catalogue', () => {
  it('stores a price exactly', async () => {
    const owner = await server.createTestUser();
    const id = await insertBusiness(server, owner);
    const { body } = await owner.api
      .post(`/businesses/${id}/catalog`)
      .send(ESPRESSO)
      .expect(200);
    expect(body.price).toEqual({ amount: '120.50', currency: 'EUR' });
  });

  it.each([
    ['0.00', 'EUR'],
    ['1.005', 'EUR'],
    [12.5, 'EUR'],
    ['-1', 'EUR'],
    ['1', 'ABC'],
  ])('refuses the price %j %s', async (amount, currency) => {
    const owner = await server.createTestUser();
    const id = await insertBusiness(server, owner);
    await owner.api
      .post(`/businesses/${id}/catalog`)
      .send({ ...ESPRESSO, price: { amount, currency } })
      .expect(400);
  });
});

describe('news', () => {
  it("reaches the followers of the business, apart from the owner's own posts", async () => {
    const [owner, customer, friend] = await createUsers(server, 3);
    const id = await insertBusiness(server, owner);
    await customer.api.put(`/businesses/${id}/follow`).expect(204);
    await friend.api.put(`/users/${owner.id}/follow`).expect(204);
    await owner.api
      .post(`/businesses/${id}/news`)
      .send({ text: 'Terrace' })
      .expect(200);
    await createPost(owner, { text: 'Holiday' });
    expect(await listTexts(customer, '/feeds/following')).toEqual(['Terrace']);
    expect(await listTexts(friend, '/feeds/following')).toEqual(['Holiday']);
  });

  it('leaves no notification when the business is deleted', async () => {
    const owner = await server.createTestUser();
    const subscriber = await server.createTestUser({
      grantedConsents: ['marketing'],
    });
    const id = await insertBusiness(server, owner);
    await subscriber.api.put(`/businesses/${id}/follow`);
    await owner.api.post(`/businesses/${id}/news`).send({ text: 'Terrace' });
    await server.runEnqueuedJobs();
    await owner.api.delete(`/businesses/${id}`).expect(204);
    expect(await listItems(subscriber, '/notifications')).toEqual([]);
  });

  it('notifies only the followers with the marketing consent', async () => {
    const [owner, follower] = await createUsers(server, 2);
    const subscriber = await server.createTestUser({
      grantedConsents: ['marketing'],
    });
    const id = await insertBusiness(server, owner);
    await follower.api.put(`/businesses/${id}/follow`);
    await subscriber.api.put(`/businesses/${id}/follow`);
    await owner.api.post(`/businesses/${id}/news`).send({ text: 'Terrace' });
    await server.runEnqueuedJobs();
    expect(await listItems(subscriber, '/notifications')).toMatchObject([
      { kind: 'businessNews', preview: 'Apricot Coffee: Terrace' },
    ]);
    expect(await listItems(follower, '/notifications')).toEqual([]);
  });
});
