import type { Unsubscribe } from './core';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
  /** The category's name in Android's notification settings. */
  channelName: string;
  /** Milliseconds since the Unix epoch. Must be in the future. */
  timeMs: number;
}

/** Local notifications, which the system shows whether or not the app is running. */
export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are allowed. After a final refusal the system shows no prompt. */
  requestPermission(): Promise<boolean>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that are on display. */
  cancelAll(): Promise<void>;
  /** Also reports a tap that came before the subscription, such as the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}

export interface RemindersAdapters {
  notificationScheduler: NotificationScheduler;
}
