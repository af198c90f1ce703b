import { NOTIFICATIONS_DENIED_KEY } from '../../dev/standIns/reminders/storageKeys';
import { test } from '../support/fixtures';
import { MapDriver } from '../support/mapDriver';

test.use({ hasBaseMap: false, timezoneId: 'Asia/Tbilisi' });

test('finding and attending', async ({ app, page }) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'true'),
    NOTIFICATIONS_DENIED_KEY,
  );
  await app.launchSignedIn({ username: 'nino' });
  await app.openTab('explore');
  await app.captureScreen('events-explore');

  await app.openLink('okolo://events');
  await app.captureScreen('events-list');

  await app.tapButton('Sunset jazz');
  await app.captureScreen('events-invited');

  await app.goBack();
  await app.tapButton('Makers market');
  await app.captureScreen('events-going-notifications-off');

  await app.tapButton(app.translate('events:invite.action'));
  await app.captureScreen('events-invite');

  await app.goBack();
  await app.goBack();
  await app.tapButton(app.translate('events:own.title'));
  await app.captureScreen('events-own');

  await app.goBack();
  await app.tapButton(app.translate('market:showOnMap'));
  await new MapDriver(page).tapPin('Sunset jazz');
  await app.captureScreen('events-map');
});

test('hosting', async ({ app, page }) => {
  await app.launchSignedIn({ username: 'giorgi' });
  await app.openLink('okolo://events');
  await app.tapButton('Coffee tasting');
  await app.captureScreen('events-hosted');

  await app.goBack();
  await page.getByPlaceholder(app.translate('events:search')).fill('opera');
  await app.captureScreen('events-empty');

  await app.tapButton(app.translate('events:create'));
  await app.tapButton(app.translate('events:editor.publish'));
  await app.captureScreen('events-editor-errors');
});
