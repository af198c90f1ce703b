import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { OfflineDriver } from './support/offlineDriver';
import { openSamplePlace } from './support/samplePlaces';

test('shares a place with both names, and says it to a local', async ({
  app,
}) => {
  await app.launchSignedIn();
  const { id } = await openSamplePlace(app, 'cafe', 'Wave Cafe');

  await app.tapButton('Share');
  const [sharedText] = await app.listDeviceEvents('share');
  expect(sharedText).toContain('Wave Cafe (კაფე ტალღა)');
  expect(sharedText).toContain(`${API_URL}/p/${id}`);

  await app.tapButton('Show a local');
  await app.tapButton('Say it aloud');
  await expect
    .poll(() => app.listDeviceEvents('speech'))
    .toEqual([expect.stringContaining('კაფე ტალღა')]);
});

test('relabels a place in a new name language without a connection', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await openSamplePlace(app, 'cafe', 'Wave Cafe');
  await app.setAirplaneMode(true);

  await app.openLink('okolo://settings/name-language');
  await app.getField('Search languages').fill('рус');
  await page.getByRole('radio', { name: 'Russian' }).click();

  await expect(
    page.getByRole('heading', { name: 'Кафе «Волна»' }),
  ).toBeVisible();
});

test('keeps a place saved offline through a restart, and sends it on reconnection', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const { id } = await openSamplePlace(app, 'cafe', 'Wave Cafe');
  await app.setAirplaneMode(true);
  await app.tapButton('Save place');
  await expect(app.getButton('Remove from saved')).toBeVisible();

  await app.restart();
  await app.openTab('profile');
  await app.openLink('okolo://saved-places');
  await expect(app.getText('Wave Cafe')).toBeVisible();

  await app.setAirplaneMode(false);
  await expect
    .poll(async () => (await user.callApi('GET', '/saved-places')).items)
    .toMatchObject([{ placeId: id }]);
});

test('shows a place from a downloaded area in airplane mode', async ({
  app,
}) => {
  await app.launchSignedIn();
  await new OfflineDriver(app).downloadSampleTown();
  await app.setAirplaneMode(true);

  await openSamplePlace(app, 'museum', 'Museum of the Sea');

  await expect(app.getText('sea-museum.example')).toBeVisible();
  await expect(app.getText(/^Offline$/)).toBeVisible();
});

test('sets Home from search, and restores it with Undo', async ({ app }) => {
  const user = await app.launchSignedIn();
  await app.openLink('okolo://saved-places');
  await app.tapButton('Home');
  await app.getField('Places and addresses').fill('Magnolia Hotel');
  await app.getText('სასტუმრო მაგნოლია').click();

  await app.tapButton('Options for Home');
  await app.tapButton('Remove from saved');
  await expect(app.getText('Set your home address')).toBeVisible();
  await app.tapButton('Undo');

  await expect(app.getText('Magnolia Hotel')).toBeVisible();
  await expect
    .poll(async () => (await user.callApi('GET', '/saved-places')).items)
    .toMatchObject([{ id: 'home' }]);
});
