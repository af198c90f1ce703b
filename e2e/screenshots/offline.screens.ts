import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';
import { OfflineDriver } from '../support/offlineDriver';
import { TripDriver } from '../support/tripDriver';

test('offline maps', async ({ app, page, language }) => {
  const offline = new OfflineDriver(app);
  const map = new MapDriver(page);
  const name = language === 'ru' ? 'Мзиани' : 'Mziani';
  await app.launchSignedIn();
  await offline.openList();
  await app.captureScreen('offline-empty');

  await offline.tapButton('actions.add');
  await offline.downloadButton.waitFor();
  await map.waitUntilIdle();
  await app.captureScreen('offline-picker-frame');
  await offline.tapButton('picker.search');
  await page
    .getByPlaceholder(app.translate('offline:picker.search'))
    .fill('Pari');
  await app.captureScreen('offline-picker-search');
  await page.getByRole('dialog').getByRole('button').nth(2).click();
  await offline.getText('failures.no_data').waitFor();
  await app.captureScreen('offline-picker-no-data');
  await app.goBack();

  await app.updateDevice({ storageCapacityBytes: 3_000_000 });
  await offline.chooseLocality(name);
  await expect(offline.downloadButton).toBeDisabled();
  await app.captureScreen('offline-picker-no-space');
  await app.goBack();
  await app.updateDevice({ storageCapacityBytes: 8_000_000_000 });

  await offline.chooseLocality(name);
  const releaseChunks = await offline.holdChunks(14);
  await offline.downloadButton.click();
  await app.captureScreen('offline-downloading');
  await offline.tapButton('actions.pause', { name });
  await app.captureScreen('offline-paused');
  await app.updateDevice({ storageCapacityBytes: 3_000_000 });
  await offline.tapButton('actions.resume', { name });
  await offline.getText('failures.storage_full').waitFor();
  await app.captureScreen('offline-storage-full');
  await app.updateDevice({ storageCapacityBytes: 8_000_000_000 });
  releaseChunks();
  await offline.tapButton('actions.retry', { name });
  await offline.waitUntilInstalled();
  await map.waitUntilIdle();
  await app.captureScreen('offline-installed');

  await page.getByRole('button', { name }).last().click();
  await app.captureScreen('offline-area-actions');
  await offline.tapButton('actions.rename');
  await app.captureScreen('offline-rename');
  await app.tapButton(app.translate('save'));

  await page.route(`${API_URL}/offline/manifest`, async route => {
    const response = await route.fetch();
    const manifest = await response.json();
    manifest.chunks.at(-1).sha256 = 'changed';
    await route.fulfill({ response, json: manifest });
  });
  await app.restart();
  await page.getByRole('tablist').waitFor();
  await offline.openList();
  await app.captureScreen('offline-update-available');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.setAirplaneMode(true);
  await app.restart();
  await map.waitUntilIdle();
  await app.captureScreen('offline-map-airplane');
  await offline.openList();
  await offline.tapButton('actions.add');
  await map.waitUntilIdle();
  await app.captureScreen('offline-picker-airplane');
  await offline.tapButton('picker.downloadLater');
  await app.captureScreen('offline-waiting');
});

test('area along a route', async ({ app, language }) => {
  await app.launchSignedIn();
  await new TripDriver(app).planRouteTo(
    language === 'ru' ? 'Автовокзал' : 'Bus Station',
  );
  await app.tapButton(app.translate('route:planner.download'));
  await new OfflineDriver(app).downloadButton.waitFor();
  await app.captureScreen('offline-picker-route');
});
