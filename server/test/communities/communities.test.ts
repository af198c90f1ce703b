import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertMembership } from '../support/communities';
import { createUsers, listItems, uploadPhoto } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [admin, ana] = await createUsers(server, 2);
const DEFAULT_FIELDS = {
  name: 'Ridge Climbers',
  kind: 'club',
  joinMode: 'request',
};

beforeEach(async () => {
  await server.context.database.deleteFrom('communities').execute();
});

async function createCommunity(fields: object = {}) {
  const { body } = await admin.api
    .post('/communities')
    .send({ ...DEFAULT_FIELDS, ...fields })
    .expect(200);
  return {
    ...body,
    path: `/communities/${body.id}`,
    inviteCode: body.inviteUrl.split('/').at(-1),
  };
}

async function searchNames(query: object) {
  const { body } = await ana.api.get('/communities').query(query).expect(200);
  return body.items.map(item => item.name);
}

describe('editing', () => {
  it('makes the creator the only admin', async () => {
    expect(await createCommunity({ name: '  Climbers ' })).toMatchObject({
      name: 'Climbers',
      membership: 'admin',
      memberCount: 1,
      isLastAdmin: true,
    });
    expect(await listItems(admin, '/account/communities')).toMatchObject([
      { name: 'Climbers' },
    ]);
  });

  it.each([
    { name: ' ' },
    { name: 'a'.repeat(81) },
    { description: 'a'.repeat(1001) },
    { kind: 'team' },
  ])('returns 400 for invalid input %#', async fields => {
    await admin.api
      .post('/communities')
      .send({ ...DEFAULT_FIELDS, ...fields })
      .expect(400);
  });

  it('keeps a cover that another admin uploaded', async () => {
    const cover = await uploadPhoto(admin);
    const { id, path } = await createCommunity({ coverId: cover.id });
    await insertMembership(server, id, ana, { role: 'admin' });
    await ana.api
      .put(path)
      .send({ ...DEFAULT_FIELDS, coverId: cover.id })
      .expect(200);
    await server.api.get(cover.url).expect(200);
  });
});

describe('discovery', () => {
  it('pages the largest community first', async () => {
    await createCommunity({ name: 'Small' });
    await insertMembership(
      server,
      (await createCommunity({ name: 'Large' })).id,
      ana,
    );
    const { body } = await ana.api.get('/communities?limit=1');
    expect(body.items).toMatchObject([{ name: 'Large', membership: 'member' }]);
    expect(await searchNames({ cursor: body.nextCursor })).toEqual(['Small']);
  });

  it('matches word prefixes of the name and description, and the kind', async () => {
    await createCommunity({ description: 'Weekend trips' });
    await createCommunity({ name: 'Чистый берег', kind: 'organisation' });
    expect(await searchNames({ query: ' WEEK clim' })).toEqual([
      'Ridge Climbers',
    ]);
    expect(await searchNames({ query: 'Бере' })).toEqual(['Чистый берег']);
    expect(await searchNames({ kind: 'organisation' })).toEqual([
      'Чистый берег',
    ]);
  });

  it('answers any search text without a server error', async () => {
    const { path } = await createCommunity();
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme' }),
        fc.string(),
        fc.constantFrom('/communities', `${path}/members`),
        async (prefix, suffix, listPath) => {
          expect(
            (await admin.api.get(listPath).query({ query: prefix + suffix }))
              .status,
          ).toBeLessThan(500);
        },
      ),
      { seed: 8, numRuns: 40 },
    );
  });
});

describe('the invite link', () => {
  it('marks the request as invited, and does not skip approval', async () => {
    const { path, inviteCode } = await createCommunity();
    const { body } = await ana.api
      .put(`${path}/membership`)
      .send({ inviteCode })
      .expect(200);
    expect(body).toMatchObject({ membership: 'requested', inviteUrl: null });
    expect(await listItems(admin, `${path}/requests`)).toMatchObject([
      { isInvited: true },
    ]);
  });

  it.each([true, false])(
    'stops working after a reset with isEnabled %s',
    async isEnabled => {
      const { path, inviteCode } = await createCommunity();
      await ana.api.get(`/community-invites/${inviteCode}`).expect(200);
      const { body } = await admin.api
        .post(`${path}/invite`)
        .send({ isEnabled })
        .expect(200);
      expect(body.inviteUrl !== null).toBe(isEnabled);
      await ana.api.get(`/community-invites/${inviteCode}`).expect(404);
      await server.api.get(`/join/${inviteCode}`).expect(404);
      await ana.api.put(`${path}/membership`).send({ inviteCode }).expect(410);
    },
  );

  it('has a web page that escapes the name and opens the app', async () => {
    const { inviteCode } = await createCommunity({ name: '<b>Climbers' });
    const { text } = await server.api.get(`/join/${inviteCode}`).expect(200);
    expect(text).toContain('<h1 dir="auto">&lt;b>Climbers</h1>');
    expect(text).toContain(`href="okolo://join/${inviteCode}"`);
  });
});
