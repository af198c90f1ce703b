import { getTownPoint } from '../server/dev/seed/sampleTown';
import { expect, test } from './support/fixtures';
import { MapDriver } from './support/mapDriver';

test('a filter leads from a pin to its preview card, the saved layer and the place', async ({
  app,
  page,
}) => {
  const map = new MapDriver(page);
  await app.launchSignedIn();

  await page.getByRole('checkbox', { name: 'Cafe' }).click();
  await map.tapPin('Wave Cafe');
  await expect(
    page.getByRole('button', { name: /^Route · \d+.min/ }),
  ).toBeVisible();
  await app.tapButton('Save place');

  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await expect.poll(() => map.listPinTitles()).toEqual(['Wave Cafe']);

  await map.tapPin('Wave Cafe');
  await app.tapButton('Details');
  await expect(app.getButton('Show a local')).toBeVisible();
});

test('the nearby list keeps to the chosen radius', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.tapButton('Near you');
  await app.tapButton('Categories');
  await page.getByRole('checkbox', { name: 'Lighthouse' }).click();
  await expect(
    page.getByRole('button', { name: /^Mziani Lighthouse .* 1\.3 km$/ }),
  ).toBeVisible();

  await app.tapButton('Within 10 km');
  await page.getByRole('checkbox', { name: '1 km', exact: true }).click();
  await app.tapButton('Done');

  await expect(app.getText('Nothing within 1 km')).toBeVisible();
});

test('a long press names the point', async ({ app, page }) => {
  const map = new MapDriver(page);
  await app.launchSignedIn();
  await expect.poll(async () => (await map.getCamera()).zoom).toBe(16);

  await map.longPress(195, 400);

  await expect(app.getText(/Mziani · .* · 41\.\d+, 41\.\d+/)).toBeVisible();
});

test('turning location on moves the map to the user, until they pan it', async ({
  app,
  page,
}) => {
  const map = new MapDriver(page);
  const location = getTownPoint(400, -500);
  const getLat = async () => (await map.getCamera()).center.lat;
  await app.launchSignedIn({
    grantedConsents: [],
    device: { locationPermission: 'requestable', location },
  });

  await app.tapButton('Turn on location');
  await expect.poll(getLat).toBeCloseTo(location.lat, 4);
  await expect(app.getButton('Turn on location')).toBeHidden();

  await map.drag({ x: 300, y: 400 }, { x: 100, y: 400 });
  await app.updateDevice({ location: getTownPoint(0, 0) });
  await expect(app.getButton('In this area')).toBeVisible();
  expect(await getLat()).toBeCloseTo(location.lat, 3);

  await app.tapButton('My location');
  await expect.poll(getLat).toBeCloseTo(41.9, 4);
});
