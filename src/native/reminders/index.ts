import type { RemindersAdapters } from '../../platform/reminders';

export function createNativeRemindersAdapters(): RemindersAdapters {
  return {};
}
