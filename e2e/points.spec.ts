import { createTestUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import { openSamplePlace } from './support/samplePlaces';

test.use({ hasBaseMap: false });

test('an invite link credits the inviter with 50 points', async ({ app }) => {
  const inviter = await createTestUser();
  await app.launchSignedIn();
  await app.openLink(`okolo://invite/${inviter.account.username}`);
  await expect(app.getText('gets 50 points for inviting you')).toBeVisible();
  expect((await inviter.callApi('GET', '/points')).balance).toBe(55);
});

test('an approved translation shows on the place', async ({ app }) => {
  await app.launchSignedIn({ isStaff: true });
  await openSamplePlace(app, 'marina', 'Yacht Club');
  await app.tapButton('Suggest an edit');
  await app.getField('Name in this language').fill('Sailing Club');
  await app.tapButton('Send for review');
  await expect(app.getText('A moderator will take a look')).toBeVisible();

  await app.openLink('okolo://admin/suggestions');
  await expect(app.getText('Sailing Club')).toBeVisible();
  await app.tapButton('Approve');
  await expect(
    app.page.getByText('Translated name').filter({ visible: true }),
  ).toHaveCount(0);
  await app.goBack();
  await expect(app.getText('Sailing Club')).toBeVisible();
});
