import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';

test.use({ hasBaseMap: false });

function createActions(app: AppDriver) {
  return {
    tapKey: (key: string) => app.tapButton(app.translate(key)),
    fillField: (key: string, text: string) =>
      app
        .getField(app.translate(`market:${key}`))
        .last()
        .fill(text),
    tapChip: (key: string) =>
      app.page
        .getByLabel(app.translate(key), { exact: true })
        .filter({ visible: true })
        .last()
        .click(),
  };
}

test('homes and listings', async ({ app }) => {
  const { tapKey, fillField, tapChip } = createActions(app);
  await app.launchSignedIn({ username: 'nino' });
  await app.openTab('explore');
  await app.captureScreen('market-explore');
  await tapKey('explore:homes');
  await app.captureScreen('market-homes');
  await app.tapButton('Sunny flat by Sun Square');
  await app.captureScreen('market-home');
  await app.goBack();
  await tapKey('market:home.create');
  await tapKey('market:publish');
  await app.captureScreen('market-home-editor');
  await app.goBack();
  await app.goBack();

  await tapKey('explore:listings');
  await app.captureScreen('market-items');
  await app.tapButton('City bicycle, 7 gears');
  await tapKey('market:item.chat');
  await app.captureScreen('market-thread');
  await app.goBack();
  await app.goBack();
  await tapChip('market:listing.price');
  await fillField('filters.minimumPrice', '9 000');
  await app.captureScreen('market-price-filter');
  await tapKey('market:filters.apply');
  await app.captureScreen('market-no-matches');
  await tapKey('market:own.short');
  await app.captureScreen('market-own-listings');
  await app.tapButton('Box of paperbacks');
  await app.captureScreen('market-own-listing');
});

test('jobs', async ({ app }) => {
  const { tapKey, fillField } = createActions(app);
  await app.launchSignedIn({ username: 'giorgi' });
  await app.openTab('messages');
  await app.captureScreen('market-conversations');
  await app.openTab('explore');
  await tapKey('explore:jobs');
  await app.captureScreen('market-jobs');
  await app.tapButton('Barista');
  await app.captureScreen('market-vacancy');
  await tapKey('edit');
  await app.captureScreen('market-vacancy-editor');
  await tapKey('save');
  await expect(app.getButton(app.translate('edit'))).toBeVisible();
  await app.goBack();

  await tapKey('market:hiring.title');
  await app.page.getByText(app.translate('market:resume.search')).click();
  await app.captureScreen('market-resumes');
  await app.tapButton('Графический дизайнер');
  await app.captureScreen('market-resume');
  await app.goBack();
  await app.goBack();

  await tapKey('market:resume.own');
  await tapKey('market:resume.create');
  await fillField('fields.profession', 'Coffee roaster');
  await fillField('resume.skills', 'Roasting, Cupping');
  await tapKey('market:resume.addPosition');
  await fillField('fields.role', 'Head roaster');
  await fillField('fields.startYear', '2019');
  await app.captureScreen('market-resume-editor');
  await tapKey('save');
  await app.captureScreen('market-own-resume');
  await tapKey('delete');
  await tapKey('delete');
  await expect(app.getText('Coffee roaster')).toBeHidden();
});

test.describe('on the map', () => {
  test.use({ hasBaseMap: true });

  test('layers', async ({ app, page }) => {
    const { tapChip } = createActions(app);
    const map = new MapDriver(page);
    await app.launchSignedIn({ username: 'nino' });
    await tapChip('map:layers.homes');
    await app.captureScreen('market-layer-home-pins');
    await page
      .getByRole('button', { name: app.translate('map:sheet.expand') })
      .click();
    await map.waitUntilIdle();
    await app.captureScreen('market-layer-homes');
    await app.tapButton('Sunny flat by Sun Square');
    await map.waitUntilIdle();
    await app.captureScreen('market-layer-home-preview');
    await tapChip('map:layers.jobs');
    await app.captureScreen('market-layer-jobs');
    await app.tapButton('Barista');
    await map.waitUntilIdle();
    await app.captureScreen('market-layer-job-preview');
  });
});
