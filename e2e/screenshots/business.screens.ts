import type { AppDriver } from '../support/appDriver';
import { test } from '../support/fixtures';
import {
  findUnownedPlace,
  getSampleBusiness,
  pickDate,
} from '../support/businesses';
import { API_URL } from '../support/environment';
import { openSamplePlace } from '../support/samplePlaces';

test.use({ hasBaseMap: false });

function tapLabel(app: AppDriver, key: string) {
  return app.tapButton(app.translate(`business:${key}`));
}

test('business owner', async ({ app, page }) => {
  const cafe = await getSampleBusiness('cafe', 'Wave Cafe');
  const hotel = await getSampleBusiness('hotel', 'Magnolia Hotel');
  await app.launchSignedIn({ username: 'giorgi' });
  await app.openLink(`okolo://b/${cafe.id}/dashboard`);
  await app.captureScreen('business-dashboard');
  await tapLabel(app, 'catalog.titles.menu');
  await app.captureScreen('business-catalog');
  await app.tapButton('Flat white');
  await app.captureScreen('business-catalog-item');
  await app.goBack();
  await app.goBack();
  await tapLabel(app, 'editor.editTitle');
  await app.captureScreen('business-editor');
  await page.getByRole('button', { name: /^(Saturday|Суббота)/ }).click();
  await app
    .getButton(app.translate('business:hours.copy'))
    .scrollIntoViewIfNeeded();
  await app.captureScreen('business-editor-hours');
  await app.goBack();
  await app.goBack();

  await app.openLink(`okolo://b/${hotel.id}/dashboard`);
  await page.getByRole('radio', { name: /^30 / }).last().click();
  await app.captureScreen('business-dashboard-month');
  await tapLabel(app, 'stay.listTitle');
  await app.captureScreen('business-stay-inbox');
});

test('business visitor', async ({ app, page }) => {
  const cafe = await getSampleBusiness('cafe', 'Wave Cafe');
  await app.launchSignedIn({ username: 'emma' });
  await app.openLink(`okolo://b/${cafe.id}`);
  await app.captureScreen('business-page');
  await app.getText('Tables are back outside').scrollIntoViewIfNeeded();
  await app.captureScreen('business-page-news');
  await openSamplePlace(app, 'hotel', 'Magnolia Hotel');
  await app.captureScreen('business-place');
  await tapLabel(app, 'stay.request');
  await pickDate(app, app.translate('business:stay.checkOut'), 10);
  await pickDate(app, app.translate('business:stay.checkIn'), 12);
  await tapLabel(app, 'stay.send');
  await app.captureScreen('business-stay-request');
  await page.goto(`${API_URL}/b/${cafe.id}`);
  await app.captureScreen('business-web');
});

test('business claims', async ({ app }) => {
  const user = await app.launchSignedIn({ isStaff: true });
  await app.openLink('okolo://businesses');
  await app.captureScreen('business-list-empty');
  await app.openLink('okolo://admin/claims');
  await app.captureScreen('business-claim-queue');
  await app.openLink(`okolo://p/${(await findUnownedPlace()).id}`);
  await tapLabel(app, 'claim.title');
  await app.captureScreen('business-claim');
  const { id } = await user.callApi('POST', '/businesses', {
    name: 'Fig Tree',
    category: 'florist',
  });
  await app.openLink(`okolo://b/${id}/dashboard`);
  await app.captureScreen('business-dashboard-new');
});
