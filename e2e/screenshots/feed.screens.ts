import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  createPhoto,
  getFeedChip,
  openComposer,
  pickFiles,
  SAMPLE_CLIP_PATH,
} from '../support/posts';

async function findSamplePost(user, text: string) {
  const { items } = await user.callApi(
    'GET',
    '/feeds/nearby?lat=41.9&lng=41.78&limit=100',
  );
  return items.find(post => post.text.includes(text));
}

function getNearbyChip(app) {
  return getFeedChip(
    app,
    app.translate('feed:kinds.nearby', { radius: '' }).trim(),
  );
}

test('feeds', async ({ app, page }) => {
  await app.launchSignedIn({ username: 'emma' });
  await app.openTab('feed');
  await app.captureScreen('feed-nearby');
  await getNearbyChip(app).click();
  await app.captureScreen('feed-radius');
  await app.tapButton(app.translate('done'));

  await getFeedChip(app, app.translate('feed:kinds.hot')).click();
  await app.captureScreen('feed-hot');
  await page
    .getByRole('button', {
      name: app.translate('feed:post.comments', { number: 4 }),
    })
    .click();
  await app.tapButton(app.translate('feed:comments.reply'));
  await app.captureScreen('feed-comments');
  await app.tapButton(app.translate('close'));
  await app.tapButton(
    app.translate('media:open.image', { number: 2, total: 3 }),
  );
  await app.captureScreen('feed-viewer');
  await page.mouse.dblclick(160, 320, { delay: 40 });
  await app.captureScreen('feed-viewer-zoomed');
  await app.tapButton(app.translate('close'));
  await page
    .getByRole('button', { name: app.translate('more'), exact: true })
    .first()
    .click();
  await app.captureScreen('feed-menu');
  await app.tapButton(app.translate('feed:report.action'));
  await page.getByRole('radio').first().click();
  await app.captureScreen('feed-report');
});

test('posts', async ({ app, page }) => {
  const user = await app.launchSignedIn({ username: 'oleg' });
  const openPost = async (text: string) =>
    app.openLink(`okolo://post/${(await findSamplePost(user, text)).id}`);
  await openPost('night nine');
  await app.captureScreen('feed-post-video');
  await app.openLink(
    `okolo://p/${(await findSamplePost(user, 'night nine')).place.id}`,
  );
  await app.captureScreen('feed-place-photos');
  await app.goBack();
  await app.goBack();
  await openPost('ЛУЧШИЕ');
  await app.captureScreen('feed-post-under-review');
  await app.goBack();
  await openPost('велосипед тридцать');
  await app.tapButton(app.translate('more'));
  await app.tapButton(app.translate('edit'));
  await app.captureScreen('feed-edit');

  await page.goto(
    `${API_URL}/post/${(await findSamplePost(user, 'old quarter')).id}`,
  );
  await app.captureScreen('feed-web-post');
  await page.goto(`${API_URL}/@nino`);
  await app.captureScreen('feed-web-person');
});

test('composer', async ({ app, page }) => {
  await app.launchSignedIn();
  await openComposer(app, 'Which evening suits you for a picnic on the pier?');
  await pickFiles(
    app,
    app.translate('feed:composer.gallery'),
    SAMPLE_CLIP_PATH,
  );
  await app.captureScreen('feed-composer');
  await app.tapButton(app.translate('feed:composer.tagPlace'));
  await app.captureScreen('feed-composer-places');
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await app.tapButton(app.translate('feed:composer.poll'));
  await app
    .getField(app.translate('feed:composer.pollOption', { number: 1 }))
    .fill('Friday');
  await app.tapButton(app.translate('feed:composer.publish'));
  await app.captureScreen('feed-composer-poll');
  await app.tapButton(app.translate('feed:composer.removePoll'));
  await page
    .getByRole('radio', { name: app.translate('feed:composer.kinds.pulse') })
    .click();
  await app.captureScreen('feed-composer-pulse');

  await page
    .getByRole('radio', { name: app.translate('feed:composer.kinds.post') })
    .click();
  await app.setAirplaneMode(true);
  await app.tapButton(app.translate('feed:composer.publish'));
  await app.captureScreen('feed-pending-offline');
});

test('states', async ({ app, page }) => {
  await app.launchSignedIn({ grantedConsents: [] });
  await app.openTab('feed');
  await app.captureScreen('feed-location-off');
  await getFeedChip(app, app.translate('feed:kinds.following')).click();
  await app.captureScreen('feed-empty');

  await page.route(`${API_URL}/media`, route =>
    route.fulfill({
      status: 415,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'media_unsupported' },
    }),
  );
  await openComposer(app, 'The view from the lighthouse');
  await pickFiles(
    app,
    app.translate('feed:composer.gallery'),
    await createPhoto(app),
  );
  await app.tapButton(app.translate('feed:composer.publish'));
  await app.captureScreen('feed-pending-failed');

  await page.route(`${API_URL}/feeds/hot*`, () => {});
  await getFeedChip(app, app.translate('feed:kinds.hot')).click();
  await app.captureScreen('feed-loading');
});

test('pulse layer', async ({ app, page }) => {
  await app.launchSignedIn();
  await getFeedChip(app, app.translate('map:layers.pulse')).click();
  await app.tapButton(app.translate('feed:pulse.name'));
  await app.captureScreen('feed-map-list');
  await page.getByRole('button', { name: 'Dolphins off the pier' }).click();
  await app.captureScreen('feed-map-preview');
});
