import { test } from '../support/fixtures';
import { openSamplePlace } from '../support/samplePlaces';

test('place detail', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await openSamplePlace(app, 'cafe', 'Wave Cafe');
  await app.captureScreen('place-detail');

  await app.tapButton(app.translate('place:hours.title'));
  await app.captureScreen('place-hours');
  await app.getText(app.translate('place:source')).scrollIntoViewIfNeeded();
  await app.captureScreen('place-names');

  await app.tapButton(app.translate('place:showLocal.title'));
  await app.captureScreen('place-show-local');
  await app.goBack();

  await openSamplePlace(app, 'restaurant');
  await app.captureScreen('place-untranslated');

  await app.setAirplaneMode(true);
  await app.openLink('okolo://p/00000000-0000-8000-8000-000000000001');
  await app.captureScreen('place-offline');
});

test('saved places and name language', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.openLink('okolo://saved-places');
  await app.captureScreen('place-saved');
  await app.tapButton(
    app.translate('place:saved.options', { name: 'Best khachapuri' }),
  );
  await app.captureScreen('place-saved-menu');
  await app.tapButton(app.translate('place:saved.rename'));
  await app.captureScreen('place-saved-rename');
  await app.tapButton(app.translate('close'));

  await app.openLink('okolo://settings/name-language');
  await app.captureScreen('place-name-language');
});

test('no saved places', async ({ app }) => {
  await app.launchSignedIn();
  await app.openLink('okolo://saved-places');
  await app.captureScreen('place-saved-empty');
});
