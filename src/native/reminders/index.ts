import { Platform } from 'react-native';
import type { RemindersAdapters } from '../../platform/reminders';
import { createNotificationScheduler } from './notificationScheduler';

export function createNativeRemindersAdapters(): RemindersAdapters {
  return {
    notificationScheduler: createNotificationScheduler(
      Platform.OS === 'android',
    ),
  };
}
