import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock';
import { insertBusiness } from '../support/businesses';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();

async function createScenario(timeZone = 'UTC') {
  const owner = await server.createTestUser({ grantedConsents: ['analytics'] });
  const visitor = await server.createTestUser({
    grantedConsents: ['analytics'],
  });
  const id = await insertBusiness(server, owner, { timeZone });
  return {
    id,
    owner,
    visitor,
    recordVisit: (user: TestUser, action = 'view', source = 'map') =>
      user.api
        .put(`/businesses/${id}/visit`)
        .send({ action, source })
        .expect(204),
    getStatistics: async (dayCount = 7) =>
      (
        await owner.api
          .get(`/businesses/${id}/statistics?dayCount=${dayCount}`)
          .expect(200)
      ).body,
  };
}

it('counts views and taps by source', async () => {
  const { visitor, recordVisit, getStatistics } = await createScenario();
  await recordVisit(visitor, 'view', 'search');
  await recordVisit(visitor, 'route', 'search');
  await recordVisit(visitor, 'contact', 'search');
  expect((await getStatistics()).sources).toContainEqual({
    source: 'search',
    viewCount: 1,
    tapCount: 2,
  });
});

it('leaves out the owner and visitors without the analytics consent', async () => {
  const { owner, recordVisit, getStatistics } = await createScenario();
  await recordVisit(owner);
  await recordVisit(await server.createTestUser());
  expect((await getStatistics()).total.viewCount).toBe(0);
});

it('counts simultaneous repeats once, and a return after 30 minutes again', async () => {
  const { visitor, recordVisit, getStatistics } = await createScenario();
  await Promise.all(Array.from({ length: 10 }, () => recordVisit(visitor)));
  server.clock.advance(30 * MINUTE_MS);
  await recordVisit(visitor);
  expect((await getStatistics()).total.viewCount).toBe(2);
});

it('counts a web visitor once as a link, and no link preview', async () => {
  const { id, getStatistics } = await createScenario();
  for (const userAgent of [
    'Firefox',
    'Firefox',
    'TelegramBot (like TwitterBot)',
  ]) {
    await server.api.get(`/b/${id}`).set('User-Agent', userAgent).expect(200);
  }
  expect((await getStatistics()).sources).toContainEqual({
    source: 'link',
    viewCount: 1,
    tapCount: 0,
  });
});

it('uses the calendar day of the business', async () => {
  server.clock.setTime('2027-01-11T21:00:00Z');
  const { visitor, recordVisit, getStatistics } =
    await createScenario('Asia/Tbilisi');
  await recordVisit(visitor);
  expect((await getStatistics()).days.at(-1)).toEqual({
    date: '2027-01-12',
    viewCount: 1,
    tapCount: 0,
  });
});

it('moves a view into the previous period after 7 days', async () => {
  const { visitor, recordVisit, getStatistics } = await createScenario();
  await recordVisit(visitor);
  server.clock.advance(7 * DAY_MS);
  expect(await getStatistics()).toMatchObject({
    total: { viewCount: 0 },
    previousTotal: { viewCount: 1 },
  });
  expect((await getStatistics(30)).total.viewCount).toBe(1);
});
