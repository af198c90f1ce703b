import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../../platform/reminders';
import { escapeHtml } from '../notificationText';

const CHANNEL_ID = 'reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleOnAndroid({
  id,
  title,
  body,
  url,
  channelName,
  timeMs,
}: ScheduledNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android 14 withholds exact alarms by default. An inexact one needs no permission, and also fires in Doze.
  const { android } = await notifee.getNotificationSettings();
  const alarmType =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeHtml(title),
      body: escapeHtml(body),
      data: { url },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.EVENT,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
      alarmManager: { type: alarmType },
    },
  );
}

async function scheduleOnIos({
  id,
  title,
  body,
  url,
  timeMs,
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    { id, title, body, data: { url }, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: timeMs },
  );
}

/** Call this at startup, because it registers notifee's only background event handler. */
export function createNotificationScheduler(
  isAndroid: boolean,
): NotificationScheduler {
  let tapListener: ((url: string) => void) | null = null;
  let undeliveredTap: Notification | undefined;

  function deliverTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    if (typeof url === 'string') {
      undeliveredTap = tapListener ? undefined : notification;
      tapListener?.(url);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    schedule: isAndroid ? scheduleOnAndroid : scheduleOnIos,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (undeliveredTap) {
        deliverTap(undeliveredTap);
      } else if (isAndroid) {
        // iOS reports the launching tap as a foreground event.
        void notifee
          .getInitialNotification()
          .then(initial => deliverTap(initial?.notification));
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
