import { expect, test } from '../support/fixtures';
import { openComposer } from '../support/posts';

const HOUR_MS = 3_600_000;
const location = { lat: 12.3, lng: 45.6 };

test.use({ hasBaseMap: false });

test('a pulse note leaves Nearby after 24 hours', async ({ app, page }) => {
  const user = await app.launchSignedIn({ device: { location } });
  await openComposer(app, 'Dolphins by the pier');
  await page.getByRole('radio', { name: 'Pulse note' }).click();
  await app.tapButton('Publish');
  await expect(app.getText('24 h left')).toBeVisible();

  await app.advanceClock(23 * HOUR_MS);
  await app.restart();
  await app.openTab('feed');
  await expect(app.getText('Dolphins by the pier')).toBeVisible();

  await app.advanceClock(HOUR_MS);
  await app.restart();
  await app.openTab('feed');
  await expect(app.getText("It's quiet around here")).toBeVisible();
  await expect(app.getText('Dolphins by the pier')).toBeHidden();
  expect(
    (await user.callApi('GET', '/feeds/nearby?lat=12.3&lng=45.6')).items,
  ).toEqual([]);
});
