import { expect, test } from '../support/fixtures';
import { OfflineDriver } from '../support/offlineDriver';
import { getResultRows, openSearch } from '../support/searchDriver';

test('finds a cafe in a downloaded area in airplane mode, with the Offline badge', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await new OfflineDriver(app).downloadSampleTown();
  await app.setAirplaneMode(true);
  await app.restart();

  await openSearch(app, 'wave cafe');

  await expect(getResultRows(app).first()).toContainText('Wave Cafe');
  await expect(getResultRows(app).first()).toContainText('კაფე ტალღა');
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
});
