import type { Clock } from '../platform';
import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../platform/reminders';

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAXIMUM_PENDING_COUNT = 60;

/** Makes the phone's pending notifications equal to one user's reminders. Calls run one at a time. */
export class ReminderSynchronizer {
  private lastCall: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly scheduler: Pick<
      NotificationScheduler,
      'listPendingIds' | 'schedule' | 'cancel' | 'cancelAll'
    >,
    private readonly clock: Clock,
  ) {}

  /** `reminders` is ordered by time. An id must change when its time does. */
  synchronize(reminders: ScheduledNotification[]): Promise<void> {
    return this.isStopped
      ? this.lastCall
      : this.enqueueCall(() => this.replacePending(reminders));
  }

  /** Removes every reminder, and ignores later calls. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.enqueueCall(() => this.scheduler.cancelAll());
  }

  private enqueueCall(call: () => Promise<void>): Promise<void> {
    this.lastCall = this.lastCall.then(call, call);
    return this.lastCall;
  }

  private async replacePending(
    reminders: ScheduledNotification[],
  ): Promise<void> {
    const isUpcoming = ({ timeMs }: ScheduledNotification): boolean =>
      timeMs > this.clock.now();
    const upcomingReminders = reminders
      .filter(isUpcoming)
      .slice(0, MAXIMUM_PENDING_COUNT);
    // An inexact alarm can be late, so a due reminder that is still pending stays.
    const dueReminders = reminders.filter(reminder => !isUpcoming(reminder));
    const expectedIds = new Set(
      [...dueReminders, ...upcomingReminders].map(({ id }) => id),
    );

    for (const id of await this.scheduler.listPendingIds()) {
      if (!expectedIds.has(id)) {
        await this.scheduler.cancel(id);
      }
    }
    // Pending ones are scheduled again: their text may have changed, and a force stop clears Android's alarms.
    for (const reminder of upcomingReminders) {
      if (isUpcoming(reminder)) {
        await this.scheduler.schedule(reminder);
      }
    }
  }
}
