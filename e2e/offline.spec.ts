import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { MapDriver } from './support/mapDriver';
import { OfflineDriver } from './support/offlineDriver';
import {
  getResultRows,
  getSearchField,
  openSearch,
} from './support/searchDriver';
import { TripDriver } from './support/tripDriver';

test('browses and navigates from a cold start in airplane mode, and sends the trip once afterwards', async ({
  app,
  page,
}) => {
  const user = await app.launchSignedIn();
  const map = new MapDriver(page);
  const trip = new TripDriver(app);
  await new OfflineDriver(app).downloadSampleTown();
  await app.setAirplaneMode(true);
  await app.restart();

  await map.tapPin('Wave Cafe');
  await expect(app.getText('კაფე ტალღა')).toBeVisible();
  await map.longPress(195, 250);
  await expect(app.getText(/Mziani · .* · 41\.\d+, 41\.\d+/)).toBeVisible();

  await openSearch(app, 'Bus Station');
  await getResultRows(app).first().click();
  await page
    .getByRole('button', { name: /^Route/ })
    .last()
    .click();
  for (const mode of ['car', 'motorbike', 'bicycle', 'foot'] as const) {
    await expect(trip.getModeButton(mode)).toContainText(/\d+\smin/);
  }
  await trip.start('car');
  await trip.drive(150);
  await trip.takeWrongTurn();
  await trip.drive();
  await expect(app.getText('You have arrived')).toBeVisible();
  expect((await app.listDeviceEvents('speech')).at(-1)).toBe(
    'You have arrived',
  );

  const listTrips = async () => (await user.callApi('GET', '/trips')).items;
  expect(await listTrips()).toEqual([]);
  await app.restart();
  await app.setAirplaneMode(false);
  await expect
    .poll(listTrips)
    .toMatchObject([{ outcome: 'arrived', awardedPoints: 10 }]);
});

test('answers from the download while the server is silent, and returns to the server', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await new OfflineDriver(app).downloadSampleTown();
  const requestedUrls: string[] = [];
  await page.route(`${API_URL}/**`, route =>
    requestedUrls.push(route.request().url()),
  );
  await app.restart();
  const badge = page
    .getByText('Offline', { exact: true })
    .filter({ visible: true });
  await expect(badge).toBeVisible({ timeout: 14_000 });

  await openSearch(app, 'magnolia');
  await expect(getResultRows(app).first()).toContainText('Magnolia');
  await getSearchField(app).fill('museum of the sea');
  await expect(getResultRows(app).first()).toContainText('Museum of the Sea');
  expect(requestedUrls.filter(url => url.includes('museum'))).toEqual([]);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(badge).toHaveCount(0);
});

test('waits for Wi-Fi, resumes after the app is killed, renames and deletes', async ({
  app,
  page,
}) => {
  const offline = new OfflineDriver(app);
  await app.launchSignedIn({ device: { isWifi: false } });
  await offline.openList();
  await page.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await offline.chooseLocality('Mziani');
  await offline.downloadButton.click();
  await expect(offline.getText('progress.wifi')).toBeVisible();

  const receivedUrls: string[] = [];
  page.on(
    'requestfinished',
    request =>
      request.url().includes('/offline/chunks/') &&
      receivedUrls.push(request.url()),
  );
  const releaseChunks = await offline.holdChunks(6);
  const allTransfersHeld = offline.waitForChunkRequests(10);
  await app.updateDevice({ isWifi: true });
  await allTransfersHeld;
  await app.restart();
  releaseChunks();
  await page.getByRole('tablist').waitFor();
  await offline.openList();
  await offline.waitUntilInstalled();
  expect(receivedUrls).toEqual([...new Set(receivedUrls)]);

  await page.getByRole('button', { name: 'Mziani' }).last().click();
  await offline.tapButton('actions.rename');
  await app.getField('Name').fill('  Seaside ');
  await app.tapButton('Save');
  await app.tapButton('Seaside');
  await app.tapButton('Delete');
  await expect(app.getText('Delete Seaside?')).toBeVisible();
  await app.tapButton('Delete');
  await expect(offline.getText('empty.title')).toBeVisible();
});
