import { listDayPeriods, mergePeriods } from './dayPeriods';
import { parseOpeningHours } from './parser';
import type { OpeningPeriod, PlaceHours, Rule } from './types';
import {
  getWeekday,
  getZonedTime,
  MINUTES_PER_DAY,
  type ZonedTime,
} from './zonedTime';

/** A time on the place's own clock. */
export interface StatusChange {
  /** 0 is the place's today. */
  dayOffset: number;
  /** 0 is Sunday. */
  weekday: number;
  minuteOfDay: number;
  remainingMinutes: number;
}

export interface OpeningStatus {
  isOpen: boolean;
  /** Whether it stays open for the whole coming week. */
  isAlwaysOpen: boolean;
  /** Null when the status holds for a week, or the closing time is not stated. */
  nextChange: StatusChange | null;
}

export interface WeekHours {
  /** Seven days, from the place's today. */
  days: { weekday: number; periods: OpeningPeriod[] }[];
  /** The mapper's comments, as written. */
  comments: string[];
  /** Whether other hours apply on holidays, which `days` ignores. */
  hasHolidayRules: boolean;
  utcOffsetMinutes: number;
}

interface Schedule {
  rules: Rule[];
  now: ZonedTime;
  listPeriods(dayOffset: number): OpeningPeriod[];
}

const DAYS_PER_WEEK = 7;

/** A comment on its own, such as `"by appointment"`, is a note and selects no time. */
function isNote({ dates, weekdays, times, state }: Rule): boolean {
  return (
    state === 'unknown' && dates.length + weekdays.length + times.length === 0
  );
}

function isHolidayOnly({ weekdays }: Rule): boolean {
  return weekdays.length > 0 && weekdays.every(range => range === 'holiday');
}

/** Whether `rules` say when the place is open on ordinary days, or that it never is. `Su off` alone does not. */
function statesOrdinaryHours(rules: Rule[]): boolean {
  return rules.some(rule =>
    rule.state === 'closed'
      ? rule.dates.length + rule.weekdays.length + rule.times.length === 0
      : !isHolidayOnly(rule) &&
        (rule.state === 'open' || rule.times.length > 0),
  );
}

function findZonedTime(timeMs: number, timeZone: string): ZonedTime | null {
  try {
    return getZonedTime(timeMs, timeZone);
  } catch {
    // An old phone lacks the time zones that were added or renamed since its last update.
    return null;
  }
}

function createSchedule(place: PlaceHours, nowMs: number): Schedule | null {
  const rules = place.hours === null ? null : parseOpeningHours(place.hours);
  const now =
    rules && statesOrdinaryHours(rules) && findZonedTime(nowMs, place.timeZone);
  if (!rules || !now) {
    return null;
  }
  const timeRules = rules.filter(rule => !isNote(rule));
  return {
    rules,
    now,
    listPeriods: dayOffset =>
      listDayPeriods(timeRules, {
        epochDay: now.epochDay + dayOffset,
        utcOffsetMinutes: now.utcOffsetMinutes,
        location: place,
      }),
  };
}

/** Returns the period in progress or else the next one, in minutes from today's midnight, joined across days. */
function findCurrentOrNextPeriod({
  now,
  listPeriods,
}: Schedule): OpeningPeriod | undefined {
  let periods: OpeningPeriod[] = [];
  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const dayStartMinute = dayOffset * MINUTES_PER_DAY;
    const dayPeriods = listPeriods(dayOffset).map(period => ({
      ...period,
      startMinute: period.startMinute + dayStartMinute,
      endMinute: period.endMinute + dayStartMinute,
    }));
    periods = mergePeriods([...periods, ...dayPeriods]).filter(
      period => period.endMinute > now.minuteOfDay,
    );
    if (
      periods.length > 0 &&
      periods[0].endMinute < dayStartMinute + MINUTES_PER_DAY
    ) {
      break;
    }
  }
  return periods[0];
}

function createStatusChange(minute: number, now: ZonedTime): StatusChange {
  const dayOffset = Math.floor(minute / MINUTES_PER_DAY);
  return {
    dayOffset,
    weekday: getWeekday(now.epochDay + dayOffset),
    minuteOfDay: minute % MINUTES_PER_DAY,
    remainingMinutes: minute - now.minuteOfDay,
  };
}

/** Evaluates `hours` in the place's time zone. Returns null when they are missing, not understood or uncertain at `nowMs`. */
export function getOpeningStatus(
  place: PlaceHours,
  nowMs: number,
): OpeningStatus | null {
  const schedule = createSchedule(place, nowMs);
  if (!schedule) {
    return null;
  }
  const { now } = schedule;
  const period = findCurrentOrNextPeriod(schedule);
  if (!period || period.startMinute > now.minuteOfDay) {
    const nextChange = period?.isCertain
      ? createStatusChange(period.startMinute, now)
      : null;
    return { isOpen: false, isAlwaysOpen: false, nextChange };
  }
  if (!period.isCertain) {
    return null;
  }
  const isAlwaysOpen = period.endMinute > DAYS_PER_WEEK * MINUTES_PER_DAY;
  const nextChange =
    isAlwaysOpen || period.isOpenEnded
      ? null
      : createStatusChange(period.endMinute, now);
  return { isOpen: true, isAlwaysOpen, nextChange };
}

/** Returns null when `hours` are missing or not understood. */
export function getWeekHours(
  place: PlaceHours,
  nowMs: number,
): WeekHours | null {
  const schedule = createSchedule(place, nowMs);
  if (!schedule) {
    return null;
  }
  const { rules, now, listPeriods } = schedule;
  return {
    days: Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => ({
      weekday: getWeekday(now.epochDay + dayOffset),
      periods: listPeriods(dayOffset),
    })),
    comments: [...new Set(rules.flatMap(rule => rule.comment || []))],
    hasHolidayRules: rules.some(rule => rule.weekdays.includes('holiday')),
    utcOffsetMinutes: now.utcOffsetMinutes,
  };
}
