import { expect, it } from 'vitest';
import { insertBusiness } from '../support/businesses';
import { createListing, createVacancy } from '../support/market';
import { createUsers } from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();
const [seller, buyer, otherBuyer] = await createUsers(server, 3);

function openConversation(user: TestUser, id: string, kind = 'listing') {
  return user.api.post('/conversations').send({ subject: { kind, id } });
}

it('opens one thread for concurrent requests of a buyer', async () => {
  const { id } = await createListing(seller);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => openConversation(buyer, id).expect(200)),
  );
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(responses[0].body.subject).toMatchObject({
    kind: 'listing',
    listing: { title: 'Bicycle', price: { amount: '120.50', currency: 'EUR' } },
  });
});

it('separates threads by buyer, by listing and from the direct one', async () => {
  const [first, second] = [
    await createListing(seller),
    await createListing(seller),
  ];
  const responses = await Promise.all([
    openConversation(buyer, first.id),
    openConversation(buyer, second.id),
    openConversation(otherBuyer, first.id),
    buyer.api.post('/conversations').send({ userId: seller.id }),
  ]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(4);
});

it('refuses a chat about an own or a closed listing', async () => {
  const { id } = await createListing(seller);
  await openConversation(seller, id).expect(400);
  await seller.api.put(`/listings/${id}/status`).send({ status: 'closed' });
  expect((await openConversation(buyer, id).expect(409)).body.code).toBe(
    'listing_closed',
  );
});

it('keeps the thread when its listing is deleted', async () => {
  const { id } = await createListing(seller);
  const { body: conversation } = await openConversation(buyer, id);
  await seller.api.delete(`/listings/${id}`);
  const { body } = await buyer.api
    .get(`/conversations/${conversation.id}`)
    .expect(200);
  expect(body.subject).toEqual({ kind: 'listing', listing: null });
});

it("shows the employer an applicant's resume once it is published", async () => {
  const vacancy = await createVacancy(
    seller,
    await insertBusiness(server, seller),
  );
  const { body: conversation } = await openConversation(
    buyer,
    vacancy.id,
    'vacancy',
  ).expect(200);
  const getResumeId = async () =>
    (await seller.api.get(`/conversations/${conversation.id}`)).body.subject
      .applicantResumeId;
  await buyer.api.put('/account/resume').send({ title: 'Barista' });
  expect(await getResumeId()).toBeNull();
  const { body: resume } = await buyer.api
    .put('/account/resume')
    .send({ title: 'Barista', isPublished: true });
  expect(await getResumeId()).toBe(resume.id);
});
