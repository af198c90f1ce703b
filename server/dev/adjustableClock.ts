import type { Clock } from '../src/clock';

/** Follows the system time, shifted by `offsetMs`. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
