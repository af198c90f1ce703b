import { getLatestCode } from './support/devServer';
import { expect, test } from './support/fixtures';

test.use({ hasBaseMap: false });

test('signs in by phone after an incorrect code', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await app.getField('Phone number').fill('+995 555 10-20-30');
  await app.tapButton('Get a code');
  await app.getField('Sign-in code').waitFor();
  const code = await getLatestCode('+995555102030');

  await app
    .getField('Sign-in code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText("That code isn't right")).toBeVisible();
  await app.getField('Sign-in code').fill(code);
  await expect(app.getField('Username')).toBeVisible();
});

test('signing out ends the server session', async ({ app }) => {
  const user = await app.launchSignedIn();
  await app.openTab('profile');
  await app.tapButton('Sign out');
  await expect(app.getText('Sign out?')).toBeVisible();
  await app.tapButton('Sign out');

  await expect(app.getField('E-mail address')).toBeVisible();
  await expect(() =>
    expect(user.callApi('GET', '/account')).rejects.toThrow('401'),
  ).toPass();
});

test('the language setting survives a restart', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('okolo://settings');
  await app.tapButton('Language');
  await app.tapButton('Русский');
  await expect(app.getText('Настройки')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('tab', { name: 'Карта' })).toBeVisible();
});

test('withdrawing the location consent offline stops tracking and reaches the server later', async ({
  app,
  page,
}) => {
  const user = await app.launchSignedIn();
  await app.openLink('okolo://settings');
  await app.setAirplaneMode(true);
  await page.getByRole('switch', { name: 'Location' }).click();
  await expect
    .poll(() =>
      page.evaluate(() => window.simulatedDevice.getState().locationWatchers),
    )
    .toEqual([]);

  await app.setAirplaneMode(false);
  await expect
    .poll(async () => (await user.callApi('GET', '/account')).consents[0])
    .toMatchObject({ kind: 'location', granted: false });
});
