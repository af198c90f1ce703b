import notifee from '@notifee/react-native';
import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTICE = {
  channelName: 'Navigation',
  title: 'Turn left',
  body: 'Fish & <Chips>',
};

beforeEach(() => jest.clearAllMocks());

it('shows a name as text in a foreground notification', async () => {
  await createForegroundService().show(NOTICE);
  expect(
    jest.mocked(notifee.displayNotification).mock.calls[0][0],
  ).toMatchObject({
    body: 'Fish &amp; &lt;Chips>',
    android: { asForegroundService: true, foregroundServiceTypes: [8] },
  });
});

it('stops the service only after a pending notice is shown', async () => {
  const service = createForegroundService();
  await Promise.all([service.show(NOTICE), service.stop()]);
  expect(
    jest.mocked(notifee.stopForegroundService).mock.invocationCallOrder[0],
  ).toBeGreaterThan(
    jest.mocked(notifee.displayNotification).mock.invocationCallOrder[0],
  );
});
