import { expect, it } from 'vitest';
import { setStaffRole } from '../../src/features/reports/auditService';
import { createPost, createUsers, listItems } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const moderator = await server.createTestUser({ isStaff: true });

it('counts a reported item once', async () => {
  const [author, ...reporters] = await createUsers(server, 3);
  const post = await createPost(author);
  for (const reporter of reporters) {
    await reporter.api
      .post('/reports')
      .send({ targetKind: 'post', targetId: post.id, reason: 'spam' });
  }
  expect(await listItems(moderator, '/admin/queues')).toContainEqual({
    kind: 'reports',
    waitingCount: 1,
  });
});

it('refuses the counts to a user without the staff role', async () => {
  const ana = await server.createTestUser();
  await ana.api.get('/admin/queues').expect(403);
});

it('names the user whom an audit entry concerns', async () => {
  await server.createTestUser({ username: 'promoted' });
  await setStaffRole(server.context, 'promoted', true);
  const [entry] = await listItems(moderator, '/admin/audit-log');
  expect(entry.affectedPerson.username).toBe('promoted');
});

it('names the author of a removed post in the audit log', async () => {
  const [author, reporter] = await createUsers(server, 2);
  const post = await createPost(author);
  await reporter.api
    .post('/reports')
    .send({ targetKind: 'post', targetId: post.id, reason: 'spam' });
  server.clock.advance(1000);
  await moderator.api
    .post(`/admin/reports/post/${post.id}/resolution`)
    .send({ action: 'remove' })
    .expect(204);
  const [entry] = await listItems(moderator, '/admin/audit-log');
  expect(entry.affectedPerson.id).toBe(author.id);
});
