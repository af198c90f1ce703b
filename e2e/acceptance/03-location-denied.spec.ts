import { expect, test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';

test('with location denied, the map shows the banner and the chosen country', async ({
  app,
  page,
}) => {
  const map = new MapDriver(page);
  await app.launchSignedIn({ device: { locationPermission: 'blocked' } });
  await expect(app.getButton('Turn on location')).toBeVisible();

  await app.tapButton('Georgia');
  await app.getField('Search countries').fill('azer');
  await page.getByRole('button', { name: 'Azerbaijan' }).click();
  await expect(app.getText('No map data for Azerbaijan yet')).toBeVisible();
  await app.restart();

  await expect(app.getButton('Turn on location')).toBeVisible();
  await expect
    .poll(async () => (await map.getCamera()).center)
    .toEqual({ lat: expect.closeTo(40.2, 0), lng: expect.closeTo(47.7, 0) });
});
