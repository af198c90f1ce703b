import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock';
import {
  exportMemberships,
  handOverCommunities,
} from '../../src/features/communities/userDataService';
import { insertCommunity, insertMembership } from '../support/communities';
import { createUsers, listItems, markUserDeleted } from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();
const [admin, ana, ben] = await createUsers(server, 3);

beforeEach(async () => {
  for (const table of ['communities', 'notifications', 'blocks'] as const) {
    await server.context.database.deleteFrom(table).execute();
  }
});

/** Returns the community's path. `members` join a minute apart. */
async function createCommunityPath(
  joinMode: 'open' | 'request',
  members: TestUser[] = [],
) {
  const communityId = await insertCommunity(server, admin, { joinMode });
  for (const member of members) {
    server.clock.advance(MINUTE_MS);
    await insertMembership(server, communityId, member);
  }
  return `/communities/${communityId}`;
}

async function joinCommunity(user: TestUser, path: string) {
  return (await user.api.put(`${path}/membership`).send({}).expect(200)).body;
}

async function getMembership(user: TestUser, path: string) {
  return (await user.api.get(path).expect(200)).body.membership;
}

async function listNotificationKinds(user: TestUser) {
  return (await listItems(user, '/notifications')).map(item => item.kind);
}

function decideRequest(path: string, user: TestUser, isApproved: boolean) {
  return admin.api
    .post(`${path}/requests/${user.id}/decision`)
    .send({ isApproved });
}

function setRole(path: string, user: TestUser, role: string) {
  return admin.api.put(`${path}/members/${user.id}/role`).send({ role });
}

describe('joining', () => {
  it('counts a member once after concurrent calls', async () => {
    const path = await createCommunityPath('open');
    await Promise.all([joinCommunity(ana, path), joinCommunity(ana, path)]);
    expect((await ana.api.get(path)).body).toMatchObject({
      membership: 'member',
      memberCount: 2,
    });
  });

  it('queues a request and notifies the admin', async () => {
    const path = await createCommunityPath('request');
    expect(await joinCommunity(ana, path)).toMatchObject({
      membership: 'requested',
      memberCount: 1,
      requestCount: 0,
    });
    expect(await listItems(admin, `${path}/requests`)).toMatchObject([
      { person: { id: ana.id } },
    ]);
    expect(await listNotificationKinds(admin)).toEqual(['communityRequest']);
  });

  it.each([
    [true, 'member', 'communityApproved'],
    [false, null, 'communityDeclined'],
  ])(
    'applies a decision with isApproved %s',
    async (isApproved, membership, kind) => {
      const path = await createCommunityPath('request');
      await joinCommunity(ana, path);
      await decideRequest(path, ana, isApproved).expect(204);
      expect(await getMembership(ana, path)).toBe(membership);
      expect(await listNotificationKinds(ana)).toEqual([kind]);
    },
  );

  it('cannot approve a withdrawn request', async () => {
    const path = await createCommunityPath('request');
    await joinCommunity(ana, path);
    await ana.api.delete(`${path}/membership`).expect(200);
    await decideRequest(path, ana, true).expect(404);
    expect(await listNotificationKinds(admin)).toEqual([]);
  });

  it('needs approval after a removal from an open community, also on a second attempt', async () => {
    const path = await createCommunityPath('open', [ana]);
    await admin.api.delete(`${path}/members/${ana.id}`).expect(204);
    await joinCommunity(ana, path);
    await ana.api.delete(`${path}/membership`);
    expect(await joinCommunity(ana, path)).toMatchObject({
      membership: 'requested',
      memberCount: 1,
    });
  });
});

describe('admins', () => {
  it('returns 403 to a member for every admin operation', async () => {
    const path = await createCommunityPath('request', [ana]);
    await ana.api
      .put(path)
      .send({ name: 'Mine', kind: 'club', joinMode: 'open' })
      .expect(403);
    await ana.api.delete(path).expect(403);
    await ana.api.post(`${path}/invite`).send({ isEnabled: false }).expect(403);
    await ana.api.get(`${path}/requests`).expect(403);
    await ana.api
      .post(`${path}/requests/${ben.id}/decision`)
      .send({ isApproved: true })
      .expect(403);
    await ana.api
      .put(`${path}/members/${ana.id}/role`)
      .send({ role: 'admin' })
      .expect(403);
    await ana.api.delete(`${path}/members/${admin.id}`).expect(403);
  });

  it('keeps the last admin from leaving, stepping down or removing themselves', async () => {
    const path = await createCommunityPath('open', [ana]);
    expect(
      (await admin.api.delete(`${path}/membership`).expect(409)).body.code,
    ).toBe('last_admin');
    await setRole(path, admin, 'member').expect(409);
    await admin.api.delete(`${path}/members/${admin.id}`).expect(400);
  });

  it('lets exactly one of two admins leave at the same time', async () => {
    const path = await createCommunityPath('open', [ana]);
    await setRole(path, ana, 'admin').expect(204);
    const responses = await Promise.all(
      [admin, ana].map(user => user.api.delete(`${path}/membership`)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('does not count a deleted account as another admin', async () => {
    const deletedUser = await server.createTestUser();
    const path = await createCommunityPath('open', [deletedUser]);
    await setRole(path, deletedUser, 'admin').expect(204);
    await markUserDeleted(server, deletedUser);
    await admin.api.delete(`${path}/membership`).expect(409);
  });

  it('cannot promote an applicant', async () => {
    const path = await createCommunityPath('request');
    await joinCommunity(ana, path);
    await setRole(path, ana, 'admin').expect(404);
  });
});

describe('the member list', () => {
  it('pages admins first and then by joining time', async () => {
    const path = await createCommunityPath('open', [ana, ben]);
    await setRole(path, ben, 'admin');
    const { body } = await ana.api.get(`${path}/members?limit=2`);
    const nextItems = await listItems(
      ana,
      `${path}/members?cursor=${body.nextCursor}`,
    );
    expect([...body.items, ...nextItems].map(item => item.person.id)).toEqual([
      admin.id,
      ben.id,
      ana.id,
    ]);
  });

  it('finds a member by a username as it is typed', async () => {
    const path = await createCommunityPath('open', [ana, ben]);
    expect(
      await listItems(
        admin,
        `${path}/members?query=%20@${ben.username.toUpperCase()}`,
      ),
    ).toMatchObject([{ person: { id: ben.id } }]);
  });

  it('hides a blocking member from other members, but not from admins', async () => {
    const path = await createCommunityPath('open', [ana, ben]);
    await ana.api.put(`/blocks/${admin.id}`).expect(204);
    await ana.api.put(`/blocks/${ben.id}`).expect(204);
    expect(await listItems(ben, `${path}/members`)).toHaveLength(2);
    expect(await listItems(admin, `${path}/members`)).toHaveLength(3);
  });
});

describe('user data', () => {
  it('exports memberships', async () => {
    await createCommunityPath('open', [ana]);
    expect(await exportMemberships(server.context, ana.id)).toMatchObject([
      { name: 'Saturday Walks', role: 'member', status: 'active' },
    ]);
  });

  it('promotes the earliest active member when the last admin is purged', async () => {
    const deletedUser = await server.createTestUser();
    const path = await createCommunityPath('request', [deletedUser, ana, ben]);
    await markUserDeleted(server, deletedUser);
    await handOverCommunities(server.context, admin.id);
    expect([
      await getMembership(ana, path),
      await getMembership(ben, path),
    ]).toEqual(['admin', 'member']);
    expect(await listNotificationKinds(ana)).toEqual(['communityAdmin']);
  });

  it('promotes nobody when another admin remains', async () => {
    const path = await createCommunityPath('open', [ana, ben]);
    await setRole(path, ben, 'admin');
    await handOverCommunities(server.context, admin.id);
    expect(await getMembership(ana, path)).toBe('member');
  });

  it('deletes a community whose only member is purged', async () => {
    const path = await createCommunityPath('request');
    await joinCommunity(ana, path);
    await handOverCommunities(server.context, admin.id);
    await ana.api.get(path).expect(404);
  });
});
