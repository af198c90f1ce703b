import { test } from '../support/fixtures';

test.use({ hasBaseMap: false });

test('conversations', async ({ app }) => {
  await app.launchSignedIn({ username: 'nino' });
  await app.openTab('messages');
  await app.captureScreen('messages-list');

  await app.tapButton('Emma Lindqvist');
  await app.captureScreen('messages-thread');

  await app.setAirplaneMode(true);
  await app
    .getField(app.translate('messages:message'))
    .fill('About 14 °C. You get used to it!');
  await app.tapButton(app.translate('messages:thread.send'));
  await app.captureScreen('messages-thread-offline');
});

test('no conversations', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTab('messages');
  await app.captureScreen('messages-empty');

  await app.tapButton(app.translate('messages:newMessage'));
  await app.getField(app.translate('messages:recipient.search')).fill('le');
  await app.captureScreen('messages-new');
});
