import { getLatestCode } from '../support/devServer';
import { test } from '../support/fixtures';

test.use({ hasBaseMap: false });

test('sign-in', async ({ app }) => {
  const address = `ana.${Date.now() % 100_000}@example.com`;
  await app.launch();
  await app.captureScreen('auth-sign-in');

  await app.getField(app.translate('auth:signIn.label.email')).fill(address);
  await app.tapButton(app.translate('auth:signIn.submit'));
  await app.getField(app.translate('auth:code.label')).fill('123456');
  await app.captureScreen('auth-code-incorrect');

  await app
    .getField(app.translate('auth:code.label'))
    .fill(await getLatestCode(address));
  await app.getField(app.translate('auth:signUp.username')).fill('ana-sails');
  await app.captureScreen('auth-sign-up');
});

test('profile and settings', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.openTab('profile');
  await app.captureScreen('profile');

  await app.tapButton(app.translate('profile:signOut.action'));
  await app.captureScreen('profile-sign-out');
  await app.tapButton(app.translate('cancel'));

  await app.tapButton(app.translate('profile:settings.title'));
  await app.captureScreen('profile-settings');
  await app.tapButton(app.translate('profile:settings.theme'));
  await app.captureScreen('profile-settings-theme');
});
