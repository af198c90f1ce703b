// Wall-clock text is parsed as UTC throughout, so that the phone's time zone and its clock changes cannot shift it.
import moment from 'moment';
import type { EventFilter, EventSummary } from '../../api/events';

export const EVENT_PERIODS = [
  'any',
  'today',
  'tomorrow',
  'weekend',
  'week',
] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export type EventPhase = 'upcoming' | 'inProgress' | 'ended' | 'cancelled';

export function getEventPhase(event: EventSummary, nowMs: number): EventPhase {
  if (event.isCancelled) {
    return 'cancelled';
  }
  if (nowMs >= Date.parse(event.endsAt)) {
    return 'ended';
  }
  return nowMs >= Date.parse(event.startsAt) ? 'inProgress' : 'upcoming';
}

export function isOpenPhase(phase: EventPhase): boolean {
  return phase === 'upcoming' || phase === 'inProgress';
}

/** Days are counted from the phone's date. */
export function getPeriodDates(
  period: EventPeriod,
  nowMs: number,
): Pick<EventFilter, 'firstDate' | 'lastDate'> {
  if (period === 'any') {
    return {};
  }
  const sundayOffset = 7 - moment(nowMs).isoWeekday();
  const dayOffsets = {
    today: [0, 0],
    tomorrow: [1, 1],
    weekend: [sundayOffset - 1, sundayOffset],
    week: [0, 6],
  }[period];
  const [firstDate, lastDate] = dayOffsets.map(dayOffset =>
    moment(nowMs).add(dayOffset, 'days').format(moment.HTML5_FMT.DATE),
  );
  return { firstDate, lastDate };
}

export function getMinutesBetween(start: string, end: string): number {
  return moment.utc(end).diff(moment.utc(start), 'minutes');
}

export function addMinutes(wallClock: string, minuteCount: number): string {
  return moment
    .utc(wallClock)
    .add(minuteCount, 'minutes')
    .format(moment.HTML5_FMT.DATETIME_LOCAL);
}

/** "UTC+4" when the event's clock differs from the phone's at its start, otherwise null. */
export function findForeignOffsetLabel({
  startsAt,
  localStartsAt,
}: EventSummary): string | null {
  const offsetMinutes = getMinutesBetween(startsAt, localStartsAt);
  if (offsetMinutes === moment(startsAt).utcOffset()) {
    return null;
  }
  const offset = moment
    .utc(Math.abs(offsetMinutes) * 60_000)
    .format(offsetMinutes % 60 ? 'H:mm' : 'H');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${offset}`;
}
