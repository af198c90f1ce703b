export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

/** A wall-clock time in some time zone. */
export interface ZonedTime {
  /** Days from 1970-01-01 to the local date. */
  epochDay: number;
  minuteOfDay: number;
  utcOffsetMinutes: number;
}

interface TimeZoneState {
  formatter: Intl.DateTimeFormat;
  epochMinute: number;
  zonedTime: ZonedTime;
}

// Creating a formatter takes milliseconds on a phone, and a list converts the same minute for every row.
const stateByTimeZone = new Map<string, TimeZoneState>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

/** Throws a RangeError when the platform does not know `timeZone`. */
export function getZonedTime(timeMs: number, timeZone: string): ZonedTime {
  const epochMinute = Math.floor(timeMs / MILLISECONDS_PER_MINUTE);
  const state = stateByTimeZone.get(timeZone);
  if (state?.epochMinute === epochMinute) {
    return state.zonedTime;
  }
  const formatter = state?.formatter ?? createFormatter(timeZone);
  const [month, day, year, hour, minute] = formatter
    .format(timeMs)
    .split(/\D+/)
    .map(Number);
  const epochDay = Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
  // Some ICU versions write midnight as hour 24.
  const minuteOfDay = (hour % 24) * 60 + minute;
  const zonedTime = {
    epochDay,
    minuteOfDay,
    utcOffsetMinutes: epochDay * MINUTES_PER_DAY + minuteOfDay - epochMinute,
  };
  stateByTimeZone.set(timeZone, { formatter, epochMinute, zonedTime });
  return zonedTime;
}

/** Returns 0 for Sunday. */
export function getWeekday(epochDay: number): number {
  return new Date(epochDay * MILLISECONDS_PER_DAY).getUTCDay();
}
