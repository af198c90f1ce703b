import { test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';

test('map, nearby list and preview cards', async ({ app, page }) => {
  const map = new MapDriver(page);
  const capture = async (name: string) => {
    await page.waitForTimeout(700);
    await map.waitUntilIdle();
    await app.captureScreen(name);
  };
  await app.launchSignedIn({ username: 'nino' });
  await capture('map');

  await map.longPress(60, 260);
  await capture('map-point');
  await app.tapButton(app.translate('close'));

  await app.tapButton(app.translate('map:myLocation'));
  await app.tapButton(app.translate('map:nearby.aroundUser'));
  await capture('map-nearby');

  await page.getByRole('checkbox', { name: /^(Cafe|Кафе)$/ }).click();
  await capture('map-filtered');

  await page
    .getByRole('button', { name: /^(Seashell|Кафе «?Ракушка)/ })
    .first()
    .click();
  await capture('map-preview');
  await app.tapButton(app.translate('close'));

  await page.getByRole('button', { name: /^(Within|До) / }).click();
  await app.captureScreen('map-radius');
  await app.tapButton(app.translate('done'));

  await app.tapButton(app.translate('map:filters.title'));
  await app.captureScreen('map-categories');
  await page.getByRole('checkbox', { name: /^(Zoo|Зоопарк)$/ }).click();
  await capture('map-nearby-empty');

  await page
    .getByRole('checkbox', { name: app.translate('map:layers.saved') })
    .click();
  await capture('map-saved');
});

test('map without location or connection', async ({ app, page }) => {
  const map = new MapDriver(page);
  await app.launchSignedIn({ device: { locationPermission: 'blocked' } });
  await map.waitUntilIdle();
  await app.captureScreen('map-location-off');

  await page.getByRole('button', { name: /^(Georgia|Грузия)$/ }).click();
  await app.captureScreen('map-countries');
  await app
    .getField(app.translate('map:countries.searchPlaceholder'))
    .fill('portug');
  await page.getByRole('button', { name: /^(Portugal|Португалия)/ }).click();
  await map.waitUntilIdle();
  await app.captureScreen('map-no-data');

  await app.setAirplaneMode(true);
  await app.tapButton(app.translate('map:nearby.aroundCenter'));
  await app.captureScreen('map-offline');
});
