import { createTestUser } from '../support/devServer';
import { test } from '../support/fixtures';

test.use({ hasBaseMap: false });

test('running a community', async ({ app }) => {
  const tapButton = (key: string, values?: object) =>
    app.tapButton(app.translate(`communities:${key}`, values));
  await app.launchSignedIn({ username: 'levan' });
  await app.openLink('okolo://communities');
  await app.captureScreen('communities-discover');

  await app.tapButton('Ridge Climbers');
  await app.captureScreen('communities-admin');
  await tapButton('requests.count', { count: 2, number: 2 });
  await app.captureScreen('communities-requests');
  await app.goBack();
  await tapButton('memberCount', { count: 4, number: 4 });
  await app.captureScreen('communities-members');
  await app.goBack();
  await tapButton('feed.write');
  await app.captureScreen('communities-composer');
  await app.goBack();
  await tapButton('menu.title');
  await app.captureScreen('communities-menu');
  await app.tapButton(app.translate('edit'));
  await app.captureScreen('communities-editor');
  await app.goBack();
  await tapButton('menu.title');
  await tapButton('menu.leave');
  await app.captureScreen('communities-hand-over');
  await app.goBack();
  await tapButton('invite.title');
  await app.captureScreen('communities-invite');
});

test('joining a community', async ({ app, page }) => {
  const admin = await createTestUser({ username: 'levan' });
  const {
    items: [{ id }],
  } = await admin.callApi('GET', '/communities?query=Ridge');
  const { inviteUrl } = await admin.callApi('GET', `/communities/${id}`);
  const user = await app.launchSignedIn();
  await app.openLink('okolo://communities?tab=own');
  await app.captureScreen('communities-none');
  await app.tapButton(app.translate('communities:list.browse'));
  await app.tapButton('Чистый берег');
  await app.captureScreen('communities-open');

  await app.openLink('okolo://join/revoked');
  await app.captureScreen('communities-revoked');
  await app.openLink(inviteUrl);
  await app.captureScreen('communities-invitation');
  await app.tapButton(app.translate('communities:membership.request'));
  await app.captureScreen('communities-requested');
  await user.callApi('DELETE', `/communities/${id}/membership`);

  await page.goto(inviteUrl);
  await app.captureScreen('communities-web-page');
});
