import { getTimes } from 'suncalc';

import type { LatLng } from '../geo';
import type {
  OpeningPeriod,
  Rule,
  TimeOfDay,
  TimeRange,
  WeekdayRange,
} from './types';
import {
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
} from './zonedTime';

export interface LocalDay {
  epochDay: number;
  utcOffsetMinutes: number;
  location: LatLng;
}

/** `22:00+` counts as open for this long, or until midnight if that is later. */
const MINIMUM_OPEN_ENDED_MINUTES = 240;
const NOON_MINUTE = MINUTES_PER_DAY / 2;

function isInCyclicRange(
  value: number,
  { first, last }: { first: number; last: number },
): boolean {
  return first <= last
    ? value >= first && value <= last
    : value >= first || value <= last;
}

function matchesWeekday(range: WeekdayRange, date: Date): boolean {
  if (!isInCyclicRange(date.getUTCDay(), range)) {
    return false;
  }
  const dayCount = new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0),
  ).getUTCDate();
  const fromStart = Math.ceil(date.getUTCDate() / 7);
  const fromEnd = -Math.ceil((dayCount - date.getUTCDate() + 1) / 7);
  return (
    range.occurrences.length === 0 ||
    range.occurrences.includes(fromStart) ||
    range.occurrences.includes(fromEnd)
  );
}

/** No holiday calendar is available, so every day counts as an ordinary one. */
function matchesDate({ dates, weekdays }: Rule, date: Date): boolean {
  const monthAndDay = (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
  return (
    (dates.length === 0 ||
      dates.some(range => isInCyclicRange(monthAndDay, range))) &&
    (weekdays.length === 0 ||
      weekdays.some(
        range => range !== 'holiday' && matchesWeekday(range, date),
      ))
  );
}

function resolveMinute(
  { sunEvent, offsetMinutes }: TimeOfDay,
  { epochDay, utcOffsetMinutes, location }: LocalDay,
): number {
  if (sunEvent === null) {
    return offsetMinutes;
  }
  const midnightMinute = epochDay * MINUTES_PER_DAY - utcOffsetMinutes;
  const noon = new Date(
    (midnightMinute + NOON_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
  const sunTimes = getTimes(
    noon,
    location.lat,
    location.lng,
    0,
    utcOffsetMinutes,
  );
  const eventTime = sunTimes[sunEvent];
  if (eventTime) {
    return (
      Math.round(eventTime.getTime() / MILLISECONDS_PER_MINUTE) -
      midnightMinute +
      offsetMinutes
    );
  }
  if (sunTimes.alwaysDown) {
    return NOON_MINUTE;
  }
  return sunEvent === 'dawn' || sunEvent === 'sunrise' ? 0 : MINUTES_PER_DAY;
}

function resolvePeriod(
  { start, end, isOpenEnded }: TimeRange,
  day: LocalDay,
  isCertain: boolean,
): OpeningPeriod {
  const startMinute = resolveMinute(start, day);
  const endMinute = end
    ? resolveMinute(end, day)
    : Math.max(MINUTES_PER_DAY, startMinute + MINIMUM_OPEN_ENDED_MINUTES);
  // `08:00-sunset` is empty on a day when the sun sets first, whereas `22:00-02:00` passes midnight.
  const endsInEvening = end?.sunEvent === 'sunset' || end?.sunEvent === 'dusk';
  const passesMidnight = endMinute <= startMinute && !endsInEvening;
  return {
    startMinute,
    endMinute: endMinute + (passesMidnight ? MINUTES_PER_DAY : 0),
    isOpenEnded,
    isCertain,
  };
}

function subtractPeriod(
  periods: OpeningPeriod[],
  closure: OpeningPeriod,
): OpeningPeriod[] {
  return periods.flatMap(period =>
    period.endMinute <= closure.startMinute ||
    period.startMinute >= closure.endMinute
      ? [period]
      : [
          { ...period, endMinute: closure.startMinute, isOpenEnded: false },
          { ...period, startMinute: closure.endMinute },
        ],
  );
}

/** Sorts `periods`, drops the empty ones, and joins those that touch and are equally certain. */
export function mergePeriods(periods: OpeningPeriod[]): OpeningPeriod[] {
  const merged: OpeningPeriod[] = [];
  const sortedPeriods = periods
    .filter(period => period.startMinute < period.endMinute)
    .sort((left, right) => left.startMinute - right.startMinute);
  for (const period of sortedPeriods) {
    const previous = merged[merged.length - 1];
    if (
      !previous ||
      previous.endMinute < period.startMinute ||
      previous.isCertain !== period.isCertain
    ) {
      merged.push(period);
    } else if (period.endMinute > previous.endMinute) {
      merged[merged.length - 1] = {
        ...period,
        startMinute: previous.startMinute,
      };
    }
  }
  return merged;
}

/** Returns the periods that start on `day`. A later rule for the same day replaces an earlier one. */
export function listDayPeriods(rules: Rule[], day: LocalDay): OpeningPeriod[] {
  const date = new Date(day.epochDay * MILLISECONDS_PER_DAY);
  let periods: OpeningPeriod[] = [];
  for (const rule of rules) {
    if (
      !matchesDate(rule, date) ||
      (rule.kind === 'fallback' && periods.length > 0)
    ) {
      continue;
    }
    const isCertain = rule.state !== 'unknown';
    const rulePeriods =
      rule.times.length === 0
        ? [
            {
              startMinute: 0,
              endMinute: MINUTES_PER_DAY,
              isOpenEnded: false,
              isCertain,
            },
          ]
        : rule.times.map(range => resolvePeriod(range, day, isCertain));
    if (rule.state === 'closed') {
      periods =
        rule.times.length === 0
          ? []
          : rulePeriods.reduce(subtractPeriod, periods);
    } else {
      // In `Mo-Fr 09:00-12:00; 14:00-18:00` the mapper means both periods.
      const selectsDays = rule.dates.length > 0 || rule.weekdays.length > 0;
      periods =
        rule.kind === 'normal' && selectsDays
          ? rulePeriods
          : [...periods, ...rulePeriods];
    }
  }
  return mergePeriods(periods);
}
