import { getLatestCode } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a new user signs up as ana-kite, sees the map, and has a page', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getField('E-mail address').fill('Ana@example.com');
  await app.tapButton('Get a code');
  await app.getField('Sign-in code').waitFor();
  await app
    .getField('Sign-in code')
    .fill(await getLatestCode('ana@example.com'));
  await app.getField('Username').fill('ana-kite');
  await expect(app.getText(/Your page: .*@ana-kite/)).toBeVisible();
  await app.tapButton('Open the map');

  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  await page.goto(`${API_URL}/@ana-kite`);
  await expect(page.getByRole('heading', { name: 'ana-kite' })).toBeVisible();
});
