import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock';
import { awardPoints } from '../../src/features/points/ledgerService';
import { getRanks } from '../../src/features/points/rules';
import { insertBusiness } from '../support/businesses';
import { createUsers, listItems } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function getSummary(user) {
  return (await user.api.get('/points').expect(200)).body;
}

/** The customer has 55 points. */
async function createVenue(acceptsPoints = true) {
  const [owner, customer] = await createUsers(server, 2);
  await awardPoints(server.context, {
    userId: customer.id,
    reason: 'invitation',
    deduplicationKey: 'friend',
  });
  const id = await insertBusiness(server, owner, { acceptsPoints });
  const path = `/businesses/${id}/redemptions`;
  return {
    owner,
    customer,
    path,
    redeemPoints: (points: number) => customer.api.post(path).send({ points }),
  };
}

it.each([
  [499, 'newcomer', 500],
  [500, 'explorer', 2000],
  [2000, 'expert', 10_000],
  [10_000, 'legend', undefined],
])('ranks %d lifetime points as %s', (lifetimePoints, code, nextMinimum) => {
  const { rank, nextRank } = getRanks(lifetimePoints);
  expect([rank.code, nextRank?.minimumPoints]).toEqual([code, nextMinimum]);
});

describe('paying with points', () => {
  it('lowers the balance and keeps the lifetime points', async () => {
    const { customer, redeemPoints } = await createVenue();
    await redeemPoints(20).expect(200);
    expect(await getSummary(customer)).toMatchObject({
      balance: 35,
      lifetimePoints: 55,
    });
  });

  it('gives the business the same receipt', async () => {
    const { owner, path, redeemPoints } = await createVenue();
    const receipt = (await redeemPoints(20)).body;
    expect(await listItems(owner, path)).toEqual([receipt]);
  });

  it('hides receipts from other users', async () => {
    const { path, redeemPoints } = await createVenue();
    const receipt = (await redeemPoints(20)).body;
    const otherUser = await server.createTestUser();
    const responses = [
      await otherUser.api.get(`/redemptions/${receipt.id}`),
      await otherUser.api.get(path),
    ];
    expect(responses.map(response => response.ok)).toEqual([false, false]);
  });

  it('refuses a business that has not opted in', async () => {
    const { redeemPoints } = await createVenue(false);
    expect((await redeemPoints(5)).body.code).toBe('points_not_accepted');
  });

  it('does not overspend under 50 simultaneous payments', async () => {
    const { owner, customer, path, redeemPoints } = await createVenue();
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => redeemPoints(10)),
    );
    expect(
      responses.filter(
        response => response.body.code === 'insufficient_points',
      ),
    ).toHaveLength(45);
    expect((await getSummary(customer)).balance).toBe(5);
    expect(await listItems(owner, path)).toHaveLength(5);
  });

  it('earns the first payment medal', async () => {
    const { customer, redeemPoints } = await createVenue();
    await redeemPoints(1);
    const { medals } = await getSummary(customer);
    expect(
      medals.filter(medal => medal.earnedAt).map(medal => medal.code),
    ).toEqual(['firstInvitation', 'firstPayment']);
  });
});

describe('invitations', () => {
  async function createInviterAndFriend() {
    const inviter = await server.createTestUser();
    server.clock.advance(MINUTE_MS);
    return [inviter, await server.createTestUser()];
  }

  async function acceptInvitation(user, inviter) {
    return (
      await user.api.put('/points/inviter').send({ username: inviter.username })
    ).body.isCredited;
  }

  it('awards 50 points once', async () => {
    const [inviter, friend] = await createInviterAndFriend();
    await Promise.all([
      acceptInvitation(friend, inviter),
      acceptInvitation(friend, inviter),
    ]);
    expect((await getSummary(inviter)).balance).toBe(55);
  });

  it('credits nobody a day after sign-up', async () => {
    const [inviter, friend] = await createInviterAndFriend();
    server.clock.advance(DAY_MS);
    expect(await acceptInvitation(friend, inviter)).toBe(false);
  });

  it('credits neither the caller nor a later user', async () => {
    const [earlierUser, laterUser] = await createInviterAndFriend();
    expect([
      await acceptInvitation(earlierUser, earlierUser),
      await acceptInvitation(earlierUser, laterUser),
    ]).toEqual([false, false]);
  });
});

it('answers a mistyped invite link with the not-found page', async () => {
  const response = await server.api.get('/invite/ana_kite.');
  expect([response.status, response.type]).toEqual([404, 'text/html']);
});
