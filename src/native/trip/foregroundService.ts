import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import type { TripBackgroundService, TripNotice } from '../../platform/trip';
import { escapeHtml } from '../notificationText';

const NOTIFICATION_ID = 'trip';
const CHANNEL_ID = 'trip';

async function displayNotice({
  channelName,
  title,
  body,
}: TripNotice): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      ongoing: true,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  });
}

/** Android's foreground service. Call this at startup, because it registers the service's headless task. */
export function createForegroundService(): TripBackgroundService {
  let isShown = false;
  let finishTask: (() => void) | undefined;
  let lastCall: Promise<void> = Promise.resolve();

  // JavaScript timers run in the background for as long as this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  /** Runs the calls in order, so that a notice cannot restart the service after `stop`. */
  function enqueueCall(call: () => Promise<void>): Promise<void> {
    lastCall = lastCall.then(call, call);
    return lastCall;
  }

  return {
    show: notice =>
      enqueueCall(async () => {
        await displayNotice(notice);
        if (!isShown) {
          isShown = true;
          // The service runs without this permission too, but its notification is then hidden.
          void notifee.requestPermission();
        }
      }),
    stop: () =>
      enqueueCall(async () => {
        isShown = false;
        finishTask?.();
        await notifee.stopForegroundService();
      }),
  };
}
