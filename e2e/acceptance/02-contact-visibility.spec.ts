import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  getBlocksPath,
  openNewBlock,
  openPageBuilder,
  openPersonPage,
} from '../support/pages';

test.use({ hasBaseMap: false });

test('a contact set to Only me is absent for another user', async ({
  app,
  secondApp,
  page,
}) => {
  const owner = await app.launchSignedIn();
  const { username } = owner.account;
  await openPageBuilder(app, username);
  await openNewBlock(app, 'contacts');
  await app.getField('Phone number').fill('+44 7700 900123');
  await expect(app.getButton('Who can see it: Only me')).toBeVisible();
  await app.tapButton('Add a contact');
  await app.getField('Phone number').last().fill('+44 7700 900456');
  await app.tapButton('Who can see it');
  await app.tapButton('Followers');
  await expect(app.getButton('Who can see it: Followers')).toBeVisible();
  await app.tapButton('Save');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await page.getByRole('checkbox', { name: 'Only me' }).click();
  await expect(app.getText('+44 7700 900123')).toBeVisible();

  const visitor = await secondApp.launchSignedIn();
  await openPersonPage(secondApp, username);
  await secondApp.tapButton('Follow');
  await expect(secondApp.getText('+44 7700 900456')).toBeVisible();
  await expect(secondApp.getText('+44 7700 900123')).toBeHidden();
  expect(
    JSON.stringify(await visitor.callApi('GET', getBlocksPath(owner))),
  ).not.toContain('900123');

  await page.goto(`${API_URL}/@${username}`);
  await expect(page.getByRole('heading', { name: username })).toBeVisible();
  await expect(page.getByText('+44 7700')).toHaveCount(0);
});
