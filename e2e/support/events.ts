import { PENDING_NOTIFICATIONS_KEY } from '../../dev/standIns/reminders/storageKeys';
import type { AppDriver } from './appDriver';

/** The times of the phone's pending notifications, as ISO text. */
export async function listReminderTimes(app: AppDriver) {
  const text = await app.page.evaluate(
    key => localStorage.getItem(key) ?? '[]',
    PENDING_NOTIFICATIONS_KEY,
  );
  return JSON.parse(text).map(({ timeMs }) => new Date(timeMs).toISOString());
}
