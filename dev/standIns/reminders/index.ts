import type {
  RemindersAdapters,
  ScheduledNotification,
} from '../../../src/platform/reminders';
import {
  getDeviceTime,
  recordDeviceEvent,
  type SimulatedDevice,
} from '../../simulatedDevice';
import {
  NOTIFICATIONS_DENIED_KEY,
  PENDING_NOTIFICATIONS_KEY,
} from './storageKeys';

const CHECK_INTERVAL_MS = 250;

function listPending(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(PENDING_NOTIFICATIONS_KEY) ?? '[]');
}

function storePending(notifications: ScheduledNotification[]): void {
  localStorage.setItem(
    PENDING_NOTIFICATIONS_KEY,
    JSON.stringify(notifications),
  );
}

function listOtherPending(id: string): ScheduledNotification[] {
  return listPending().filter(notification => notification.id !== id);
}

function isAllowed(): boolean {
  return localStorage.getItem(NOTIFICATIONS_DENIED_KEY) === null;
}

function fireDueNotifications(device: SimulatedDevice): void {
  for (const { id, title, body, url, timeMs } of listPending()) {
    if (timeMs <= getDeviceTime(device)) {
      storePending(listOtherPending(id));
      if (isAllowed()) {
        recordDeviceEvent(device, {
          kind: 'notification',
          text: `${title}\n${body}`,
          url,
        });
      }
    }
  }
}

/** Notifications fire by the simulated clock, and survive a reload as they survive a restart of the app. */
export function createRemindersStandIns(
  device: SimulatedDevice,
): RemindersAdapters {
  setInterval(() => fireDueNotifications(device), CHECK_INTERVAL_MS);
  return {
    notificationScheduler: {
      hasPermission: async () => isAllowed(),
      requestPermission: async () => isAllowed(),
      listPendingIds: async () => listPending().map(({ id }) => id),
      schedule: async notification =>
        storePending([...listOtherPending(notification.id), notification]),
      cancel: async id => storePending(listOtherPending(id)),
      cancelAll: async () => storePending([]),
      // The dev panel opens a notification's URL as an incoming link.
      subscribeToTaps: () => () => {},
    },
  };
}
