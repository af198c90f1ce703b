import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'a',
  title: 'Fish & <Chips>',
  body: '19:00',
  url: 'okolo://event/a',
  channelName: 'Reminders',
  timeMs: 1000,
};

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 'Fish &amp; &lt;Chips>'],
  [false, 'Fish & <Chips>'],
])(
  'shows a title as text when isAndroid is %s',
  async (isAndroid, expectedTitle) => {
    await createNotificationScheduler(isAndroid).schedule(NOTIFICATION);
    expect(
      jest.mocked(notifee.createTriggerNotification).mock.calls[0][0].title,
    ).toBe(expectedTitle);
  },
);

it('uses an inexact alarm when Android withholds exact ones', async () => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce({ android: { alarm: 0 } } as never);
  await createNotificationScheduler(true).schedule(NOTIFICATION);
  expect(
    jest.mocked(notifee.createTriggerNotification).mock.calls[0][1],
  ).toMatchObject({
    timestamp: 1000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('delivers a background tap once to a later subscriber', async () => {
  const scheduler = createNotificationScheduler(false);
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { url: 'okolo://event/a' } } },
  });
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener)();
  scheduler.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['okolo://event/a']]);
});
