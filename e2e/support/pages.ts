import type { AppDriver } from './appDriver';
import { createTestUser, type TestUser } from './devServer';

export function getBlocksPath(user: TestUser) {
  return `/pages/user/${user.account.id}/blocks`;
}

export function openPersonPage(app: AppDriver, username: string) {
  return app.openLink(`okolo://@${username}`);
}

export async function openPageBuilder(app: AppDriver, username: string) {
  await openPersonPage(app, username);
  await app.tapButton(app.translate('people:person.editPage'));
}

export async function openNewBlock(app: AppDriver, kind: string) {
  await app.tapButton(app.translate('people:builder.addBlock'));
  await app.page
    .getByRole('button', {
      name: app.translate(`people:blocks.${kind}.description`),
    })
    .click();
}

/** Publishes a post by a new user, and has `reporterCount` new users report it. */
export async function createReportedPost(text: string, reporterCount: number) {
  const author = await createTestUser({ displayName: 'Quick Money' });
  const post = await author.callApi('POST', '/posts', { kind: 'post', text });
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await createTestUser();
    await reporter.callApi('POST', '/reports', {
      targetKind: 'post',
      targetId: post.id,
      reason: 'spam',
    });
  }
  return { author, post };
}
