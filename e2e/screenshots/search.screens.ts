import { test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';
import { OfflineDriver } from '../support/offlineDriver';
import {
  dragResultMap,
  getResultRows,
  getSearchField,
  openSearch,
} from '../support/searchDriver';

test('search', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await openSearch(app, 'ma');
  await app.captureScreen('search-typing');

  await getResultRows(app).first().click();
  await openSearch(app, 'cafe');
  await getSearchField(app).press('Enter');
  await new MapDriver(app.page).waitUntilIdle();
  await app.captureScreen('search-map');

  await dragResultMap(app);
  await app.captureScreen('search-map-moved');

  await getSearchField(app).fill('');
  await app.captureScreen('search-start');

  await getSearchField(app).fill('Podgorica');
  await app.captureScreen('search-city');

  await getSearchField(app).fill('xqzzvw');
  await app.captureScreen('search-empty');

  await app.setAirplaneMode(true);
  await getSearchField(app).fill('museum');
  await app.getText(app.translate('offlineTitle')).waitFor();
  await app.captureScreen('search-offline-without-maps');
});

test('location picker', async ({ app }) => {
  await app.launchSignedIn();
  await openSearch(app);
  await app.tapButton(app.translate('search:saved.home'));
  await app.captureScreen('search-picker');

  await app.tapButton(app.translate('search:picker.chooseOnMap'));
  await new MapDriver(app.page).waitUntilIdle();
  await app.captureScreen('search-picker-map');
});

test('search in a downloaded area', async ({ app }) => {
  await app.launchSignedIn();
  const offline = new OfflineDriver(app);
  await offline.openList();
  // The local name is displayed in every language.
  await offline.chooseLocality('მზიანი');
  await offline.downloadButton.click();
  await offline.waitUntilInstalled();
  await app.goBack();
  await app.setAirplaneMode(true);
  await openSearch(app, 'rustaveli 6');
  await getResultRows(app).first().waitFor();
  await app.captureScreen('search-offline');
});
