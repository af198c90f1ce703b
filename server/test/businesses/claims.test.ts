import { expect, it } from 'vitest';
import { insertBusiness } from '../support/businesses';
import {
  createUsers,
  insertCafe,
  listItems,
  uploadPhoto,
} from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();
const moderator = await server.createTestUser({ isStaff: true });

function submitClaim(user: TestUser, placeId: string, fields: object = {}) {
  return user.api.post('/claims').send({
    placeId,
    business: { name: 'Apricot' },
    evidence: 'I hold the lease.',
    ...fields,
  });
}

function decideClaim(
  claimId: string,
  decision: object = { status: 'approved' },
  user = moderator,
) {
  return user.api.post(`/admin/claims/${claimId}/decision`).send(decision);
}

async function createPendingClaim(fields: object = {}) {
  const claimant = await server.createTestUser();
  const placeId = await insertCafe(server);
  return {
    claimant,
    placeId,
    claim: (await submitClaim(claimant, placeId, fields).expect(200)).body,
  };
}

async function getOwnership(placeId: string) {
  return (await server.api.get(`/places/${placeId}/ownership`).expect(200))
    .body;
}

it('shows the business on the place only after approval', async () => {
  const { claimant, placeId, claim } = await createPendingClaim();
  expect((await getOwnership(placeId)).business).toBeNull();
  await decideClaim(claim.id).expect(200);
  expect((await getOwnership(placeId)).business).toMatchObject({
    name: 'Apricot',
    placeId,
  });
  expect(await listItems(claimant, '/notifications')).toMatchObject([
    { kind: 'claimApproved' },
  ]);
});

it('approves one of 8 claims for a place that are approved simultaneously', async () => {
  const placeId = await insertCafe(server);
  const claimants = await createUsers(server, 8);
  const submissions = await Promise.all(
    claimants.map(user => submitClaim(user, placeId).expect(200)),
  );
  const decisions = await Promise.all(
    submissions.map(({ body }) => decideClaim(body.id)),
  );
  expect(decisions.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(7).fill(409),
  ]);
  const claims = await server.context.database
    .selectFrom('claims')
    .select('status')
    .where('placeId', '=', placeId)
    .execute();
  expect(claims.map(({ status }) => status).sort()).toEqual([
    'approved',
    ...Array(7).fill('rejected'),
  ]);
});

it('needs a reason to reject, and shows it to the claimant', async () => {
  const { claimant, claim } = await createPendingClaim();
  await decideClaim(claim.id, { status: 'rejected', reason: ' ' }).expect(400);
  await decideClaim(claim.id, {
    status: 'rejected',
    reason: 'No lease attached',
  }).expect(200);
  const { body } = await claimant.api.get(
    `/businesses/${claim.business.id}/claim`,
  );
  expect(body.claim).toMatchObject({
    status: 'rejected',
    reason: 'No lease attached',
  });
});

it('accepts a new claim after a rejection, but not beside a pending one', async () => {
  const { claimant, placeId, claim } = await createPendingClaim();
  const fields = { business: { id: claim.business.id } };
  await submitClaim(claimant, placeId).expect(409);
  await submitClaim(claimant, await insertCafe(server), fields).expect(409);
  await decideClaim(claim.id, { status: 'rejected', reason: 'No lease' });
  await submitClaim(claimant, placeId, fields).expect(200);
});

it('refuses a claim for an owned place without creating a business', async () => {
  const [owner, rival] = await createUsers(server, 2);
  const placeId = await insertCafe(server);
  await insertBusiness(server, owner, { placeId });
  expect((await submitClaim(rival, placeId).expect(409)).body.code).toBe(
    'place_owned',
  );
  expect(await listItems(rival, '/account/businesses')).toEqual([]);
});

it('shows evidence only to the claimant and staff', async () => {
  const [claimant, other] = await createUsers(server, 2);
  const photo = await uploadPhoto(claimant);
  const { body: claim } = await submitClaim(
    claimant,
    await insertCafe(server),
    { mediaIds: [photo.id] },
  );
  await claimant.api.get(photo.url).expect(200);
  await moderator.api.get(photo.url).expect(200);
  await other.api.get(photo.url).expect(404);
  await server.api.get(photo.url).expect(404);
  await other.api.get(`/businesses/${claim.business.id}/claim`).expect(403);
  await other.api.get('/admin/claims').expect(403);
});

it('does not let a moderator decide their own claim', async () => {
  const { body: claim } = await submitClaim(
    moderator,
    await insertCafe(server),
  );
  await decideClaim(claim.id).expect(403);
});

it('lets only the claimant withdraw a claim', async () => {
  const { claimant, claim } = await createPendingClaim();
  await moderator.api.delete(`/claims/${claim.id}`).expect(404);
  await claimant.api.delete(`/claims/${claim.id}`).expect(204);
  await decideClaim(claim.id).expect(404);
});

it('can be claimed again after its business is deleted', async () => {
  const { claimant, placeId, claim } = await createPendingClaim();
  await decideClaim(claim.id).expect(200);
  await claimant.api.delete(`/businesses/${claim.business.id}`).expect(204);
  const { body } = await submitClaim(
    await server.createTestUser(),
    placeId,
  ).expect(200);
  await decideClaim(body.id).expect(200);
});
