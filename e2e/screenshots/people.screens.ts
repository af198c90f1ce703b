import { createTestUser } from '../support/devServer';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  createReportedPost,
  openNewBlock,
  openPageBuilder,
  openPersonPage,
} from '../support/pages';
import { openSearch } from '../support/searchDriver';

test.use({ hasBaseMap: false });

test('pages of other people', async ({ app, page }) => {
  await app.launchSignedIn({ username: 'nino' });
  await openSearch(app, 'Levan');
  await app.captureScreen('people-search');
  await openPersonPage(app, 'levan');
  await app.captureScreen('people-person');
  await app.getText('What to pack').scrollIntoViewIfNeeded();
  await app.captureScreen('people-person-blocks');
  await app.tapButton(app.translate('people:share.title'));
  await app.captureScreen('people-share');
  await app.tapButton(app.translate('close'));
  await app.tapButton(app.translate('people:relations.followers.title'));
  await app.captureScreen('people-followers');
  await app.openLink('okolo://notifications');
  await app.captureScreen('people-notifications');

  await page.goto(`${API_URL}/@levan`);
  await app.captureScreen('people-web');
  await app.getText('What to pack').scrollIntoViewIfNeeded();
  await app.captureScreen('people-web-blocks');
});

test('page builder', async ({ app, page }) => {
  await app.launchSignedIn({ username: 'nino' });
  await openPageBuilder(app, 'nino');
  await app.captureScreen('people-builder');
  await app.tapButton('Nino Beridze');
  await app.captureScreen('people-edit-profile');
  await app.goBack();
  await app.tapButton(
    `${app.translate('edit')}: ${app.translate('people:blocks.contacts.name')}`,
  );
  await app.captureScreen('people-editor-contacts');
  await app.goBack();
  await openNewBlock(app, 'services');
  await app.tapButton(app.translate('save'));
  await app.captureScreen('people-editor-invalid');
  await app.goBack();
  await page
    .getByRole('radio', { name: app.translate('people:builder.modes.preview') })
    .click();
  await app.captureScreen('people-builder-preview');

  await app.setAirplaneMode(true);
  await openPersonPage(app, 'keti');
  await app.captureScreen('people-person-offline');
  await openPersonPage(app, 'nino');
  await app.captureScreen('people-person-cached');
});

test('a new moderator: empty page, settings and queues', async ({ app }) => {
  await createReportedPost(
    'Double your savings in a week. Write to me now!',
    3,
  );
  const { account } = await createTestUser({
    isStaff: true,
    displayName: 'Ana Kite',
  });
  await app.launchSignedIn({ username: account.username });
  await app.openTab('profile');
  await app.captureScreen('people-profile-staff');
  await openPersonPage(app, account.username);
  await app.captureScreen('people-own-empty');

  await app.openLink('okolo://settings');
  await app
    .getText(app.translate('profile:settings.copySupportDetails'))
    .scrollIntoViewIfNeeded();
  await app.captureScreen('people-settings');
  await app.tapButton(app.translate('profile:blocked.title'));
  await app.captureScreen('people-blocked-empty');
  await app.goBack();
  await app.tapButton(app.translate('profile:sessions.title'));
  await app.captureScreen('people-sessions');

  await app.openLink('okolo://admin');
  await app.captureScreen('admin-home');
  await app.tapButton(app.translate('admin:queues.reports'));
  await app.captureScreen('admin-reports');
  await app.tapButton(app.translate('admin:reports.remove.action'));
  await app.captureScreen('admin-resolution');
  await app.tapButton(app.translate('admin:reports.remove.action'));
  await app
    .getText(new RegExp(`^${app.translate('admin:reports.remove.done')}$`))
    .waitFor();
  await app.goBack();
  await app.tapButton(app.translate('admin:audit.title'));
  await app.captureScreen('admin-audit-log');
});
