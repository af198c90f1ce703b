import type { TestUser } from './testServer';

export const CENTER = { lat: 41.9, lng: 41.78 };
export const NEAR_CENTER = 'lat=41.9&lng=41.78';

export const LISTING_INPUT = {
  kind: 'item',
  title: 'Bicycle',
  price: { amount: '120.5', currency: 'eur' },
  location: CENTER,
};

export const VACANCY_INPUT = {
  title: 'Barista',
  employmentType: 'fullTime',
  salary: {
    minimum: '1400',
    maximum: '1800',
    currency: 'GEL',
    period: 'month',
  },
  location: CENTER,
  address: '5 Tea Street',
};

export async function createListing(seller: TestUser, fields: object = {}) {
  return (
    await seller.api
      .post('/listings')
      .send({ ...LISTING_INPUT, ...fields })
      .expect(200)
  ).body;
}

export async function createVacancy(
  owner: TestUser,
  businessId: string,
  fields: object = {},
) {
  return (
    await owner.api
      .post(`/businesses/${businessId}/vacancies`)
      .send({ ...VACANCY_INPUT, ...fields })
      .expect(200)
  ).body;
}

export async function listTitles(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body.items.map(
    item => item.title,
  );
}
