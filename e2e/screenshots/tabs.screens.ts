import { test } from '../support/fixtures';
import { openSamplePlace } from '../support/samplePlaces';

test('the tabs and a claimed place', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.captureScreen('tab-map');
  for (const tab of ['feed', 'explore', 'profile'] as const) {
    await app.openTab(tab);
    await app.captureScreen(`tab-${tab}`);
  }
  await openSamplePlace(app, 'cafe', 'Wave Cafe');
  await app.captureScreen('tab-claimed-place');

  await app.tapButton(app.translate('points:pay.title'));
  await app.captureScreen('points-pay');
});
