import { expect, it } from 'vitest';
import { insertBusiness } from '../support/businesses';
import { createUsers, listItems } from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();

const STAY = { checkIn: '2027-03-27', checkOut: '2027-03-29', guestCount: 2 };

async function createHotel(fields: object = {}) {
  const [owner, guest] = await createUsers(server, 2);
  const id = await insertBusiness(server, owner, { isHotel: true, ...fields });
  const path = `/businesses/${id}/stay-requests`;
  return {
    id,
    owner,
    guest,
    path,
    requestStay: (changes: object = {}) =>
      guest.api.post(path).send({ ...STAY, ...changes }),
  };
}

function setStatus(user: TestUser, requestId: string, status: string) {
  return user.api.post(`/stay-requests/${requestId}/status`).send({ status });
}

async function listNotificationKinds(user: TestUser) {
  return (await listItems(user, '/notifications')).map(({ kind }) => kind);
}

it('lists a request with unshifted dates for both sides, and notifies each', async () => {
  const { owner, guest, path, requestStay } = await createHotel({
    timeZone: 'Pacific/Kiritimati',
  });
  const { body } = await requestStay().expect(200);
  await setStatus(owner, body.id, 'accepted').expect(200);
  expect(await listItems(owner, path)).toMatchObject([
    { ...STAY, status: 'accepted' },
  ]);
  expect(await listItems(guest, '/account/stay-requests')).toMatchObject([
    { ...STAY, status: 'accepted' },
  ]);
  expect(await listNotificationKinds(owner)).toEqual(['stayRequested']);
  expect(await listNotificationKinds(guest)).toEqual(['stayAccepted']);
});

it.each([
  { checkOut: '2027-03-26' },
  { checkOut: '2027-03-27' },
  { checkOut: '2029-01-01' },
  { checkIn: '2027-02-30' },
  { guestCount: 0 },
  { guestCount: 21 },
  { guestCount: 1.5 },
])('refuses %j', async changes => {
  await (await createHotel()).requestStay(changes).expect(400);
});

it("refuses a check-in that is past in the hotel's time zone", async () => {
  await (
    await createHotel({ timeZone: 'Pacific/Kiritimati' })
  )
    .requestStay({ checkIn: '2027-01-11' })
    .expect(422);
  await (
    await createHotel({ timeZone: 'Europe/Lisbon' })
  )
    .requestStay({ checkIn: '2027-01-11' })
    .expect(200);
});

it('refuses a request to a business that is not a hotel', async () => {
  await (await createHotel({ isHotel: false })).requestStay().expect(409);
});

it('gives each transition to one side only', async () => {
  const { owner, guest, path, requestStay } = await createHotel();
  const other = await server.createTestUser();
  const { body } = await requestStay();
  await setStatus(guest, body.id, 'accepted').expect(403);
  await setStatus(owner, body.id, 'cancelled').expect(403);
  await setStatus(other, body.id, 'declined').expect(404);
  await other.api.get(path).expect(403);
});

it('makes one of 30 simultaneous transitions', async () => {
  const { owner, guest, path, requestStay } = await createHotel();
  const { body } = await requestStay();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => [
      setStatus(owner, body.id, 'accepted'),
      setStatus(owner, body.id, 'declined'),
      setStatus(guest, body.id, 'cancelled'),
    ]).flat(),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(29).fill(409),
  ]);
  const [request] = await listItems(owner, path);
  expect(request.status).toBe(responses.find(({ ok }) => ok)!.body.status);
  expect([
    ...(await listNotificationKinds(owner)),
    ...(await listNotificationKinds(guest)),
  ]).toHaveLength(2);
});

it('tells an expected guest when the hotel is deleted', async () => {
  const { id, owner, guest, requestStay } = await createHotel();
  await requestStay();
  await owner.api.delete(`/businesses/${id}`).expect(204);
  expect(await listNotificationKinds(guest)).toEqual(['hotelClosed']);
});
