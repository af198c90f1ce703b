import { expect, test } from '../support/fixtures';
import { openSamplePlace } from '../support/samplePlaces';

test.use({ hasBaseMap: false });

const DAY_MS = 86_400_000;

test('a balance of 30 points cannot pay 50', async ({ app }) => {
  const user = await app.launchSignedIn();
  for (let dayCount = 0; dayCount < 5; dayCount++) {
    await app.advanceClock(DAY_MS);
    await user.callApi('POST', '/points/check-in');
  }
  await openSamplePlace(app, 'cafe', 'Wave Cafe');
  await app.tapButton('Pay with points');
  await app.getField('Points').fill('50');
  await app.tapButton('Pay');
  await expect(app.getText('Pay 50 points?')).toBeVisible();
  await app.tapButton('Pay');

  await expect(app.getText('Not enough points')).toBeVisible();
  expect((await user.callApi('GET', '/points')).balance).toBe(30);
});
