import { test } from '../support/fixtures';

test.use({ hasBaseMap: false });

test('points and map edits', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.openLink('okolo://points');
  await app.captureScreen('points');

  await app.tapButton(app.translate('points:invite.title'));
  await app.captureScreen('points-invite');
  await app.tapButton(app.translate('close'));

  await app.tapButton(app.translate('points:reasons.redemption'));
  await app.captureScreen('points-receipt');

  await app.openLink('okolo://suggestions');
  await app.captureScreen('points-suggestions');

  await app.tapButton(app.translate('points:suggestions.addPlace'));
  await app.tapButton(app.translate('points:suggestions.submit'));
  await app.captureScreen('points-add-place-invalid');

  await app.tapButton(app.translate('points:suggestions.fields.category'));
  await app.captureScreen('points-add-place-category');
});

test('the queue of map edits', async ({ app }) => {
  await app.launchSignedIn({ username: 'tamar' });
  await app.openLink('okolo://admin/suggestions');
  await app.captureScreen('points-suggestion-queue');

  await app.tapButton(
    app.options.language === 'en' ? 'Public Library' : 'Публичная библиотека',
  );
  await app.tapButton(app.translate('points:suggestions.suggestEdit'));
  await app.captureScreen('points-suggest-edit');
});
