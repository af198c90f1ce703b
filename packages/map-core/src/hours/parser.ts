/**
 * Parses OpenStreetMap's `opening_hours` syntax. A value is a list of rules, each of the form
 * `[dates] [weekdays] [times] [open|off|unknown] ["comment"]`. Common deviations are accepted: any
 * letter case, long day names, `9:00`, `9.00`, `9am` and typographic dashes. A value that uses years,
 * week numbers or movable feasts is rejected whole, since a partial reading would give a wrong status.
 */
import { Scanner } from './scanner';
import type {
  DateRange,
  Rule,
  SunEvent,
  TimeOfDay,
  TimeRange,
  WeekdayRange,
} from './types';
import { MINUTES_PER_DAY } from './zonedTime';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'su mo tu we th fr sa'.split(' ');
const LAST_DAY_OF_ANY_MONTH = 31;
const RULE_KINDS: Record<string, Rule['kind']> = {
  ';': 'normal',
  ',': 'additional',
  '||': 'fallback',
};

const { createToken } = Scanner;
const COMMA = createToken(',');
const OPTIONAL_COMMA = createToken(',?');
const COLON = createToken(':');
const DASH = createToken('[-–—]');
const PLUS = createToken('\\+');
const MONTH = createToken(`(${MONTHS.join('|')})[a-z]*`);
const DAY_OF_MONTH = createToken(
  '([0-2]?\\d|3[01])(?!\\d|[:.]\\d\\d|\\s*[ap]m)',
);
const WEEKDAY = createToken(
  '(su|mo|tu|we|th|fr|sa)(?:n|e|es|d|dnes|u|urs|i|t|tur)?(?:day)?(?![a-z])',
);
const OCCURRENCES = createToken(
  '\\[(-?[1-5](?:-[1-5])?(?:,-?[1-5](?:-[1-5])?)*)\\]',
);
const HOLIDAY = createToken('[ps]h(?![a-z])');
const ALWAYS = createToken('24/7');
const CLOCK_TIME = createToken(
  '([0-3]?\\d|4[0-8])(?:[:.]([0-5]\\d)|(?=\\s*[ap]m))(?:\\s*([ap])m)?',
);
const SUN_TIME = createToken(
  '\\(?(dawn|sunrise|sunset|dusk)(?:([+-])(\\d\\d):(\\d\\d)\\))?',
);
const STATE = createToken('open|off|closed|unknown');
const COMMENT = createToken('"([^"]*)"');
const RULE_SEPARATOR = createToken('(;|,|\\|\\|)');
const END = createToken(';?\\s*$');

function readMonth(scanner: Scanner): number | null {
  const match = scanner.read(MONTH);
  return match && MONTHS.indexOf(match[1].toLowerCase()) + 1;
}

function readDayOfMonth(scanner: Scanner): number | null {
  const match = scanner.read(DAY_OF_MONTH);
  return match && Number(match[1]);
}

function readDateRange(scanner: Scanner): DateRange | null {
  const month = readMonth(scanner);
  if (month === null) {
    return null;
  }
  const day = readDayOfMonth(scanner);
  const hasEnd = scanner.read(DASH) !== null;
  const lastMonth = hasEnd ? readMonth(scanner) : month;
  const lastDay = hasEnd ? readDayOfMonth(scanner) : day;
  if (lastMonth === null && lastDay === null) {
    return null;
  }
  return {
    first: month * 100 + (day ?? 1),
    last: (lastMonth ?? month) * 100 + (lastDay ?? LAST_DAY_OF_ANY_MONTH),
  };
}

function readWeekday(scanner: Scanner): number | null {
  const match = scanner.read(WEEKDAY);
  return match && WEEKDAYS.indexOf(match[1].toLowerCase());
}

function expandOccurrences(text: string): number[] {
  const [first, last = first] = text.startsWith('-')
    ? [parseInt(text, 10)]
    : text.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function readWeekdayRange(scanner: Scanner): WeekdayRange | 'holiday' | null {
  if (scanner.read(HOLIDAY)) {
    return 'holiday';
  }
  const first = readWeekday(scanner);
  const last =
    first !== null && scanner.read(DASH) ? readWeekday(scanner) : first;
  if (first === null || last === null) {
    return null;
  }
  return {
    first,
    last,
    occurrences:
      scanner.read(OCCURRENCES)?.[1].split(',').flatMap(expandOccurrences) ??
      [],
  };
}

function readTime(scanner: Scanner): TimeOfDay | null {
  const clockTime = scanner.read(CLOCK_TIME);
  if (clockTime) {
    const [, hourText, minuteText = '0', meridiem] = clockTime;
    const hour = meridiem
      ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
      : Number(hourText);
    return { sunEvent: null, offsetMinutes: hour * 60 + Number(minuteText) };
  }
  const sunTime = scanner.read(SUN_TIME);
  if (!sunTime) {
    return null;
  }
  const [, sunEvent, sign, hourText = '0', minuteText = '0'] = sunTime;
  const offsetMinutes = Number(hourText) * 60 + Number(minuteText);
  return {
    sunEvent: sunEvent.toLowerCase() as SunEvent,
    offsetMinutes: sign === '-' ? -offsetMinutes : offsetMinutes,
  };
}

function readTimeRange(scanner: Scanner): TimeRange | null {
  if (scanner.read(ALWAYS)) {
    return {
      start: { sunEvent: null, offsetMinutes: 0 },
      end: { sunEvent: null, offsetMinutes: MINUTES_PER_DAY },
      isOpenEnded: false,
    };
  }
  const start = readTime(scanner);
  const end = start && scanner.read(DASH) ? readTime(scanner) : null;
  const isOpenEnded = scanner.read(PLUS) !== null;
  return start && start.offsetMinutes <= MINUTES_PER_DAY && (end || isOpenEnded)
    ? { start, end, isOpenEnded }
    : null;
}

function readRule(scanner: Scanner, kind: Rule['kind']): Rule | null {
  const startOffset = scanner.offset;
  const dates = scanner.readList(COMMA, readDateRange);
  scanner.read(COLON);
  const selectors = scanner.readList(COMMA, readWeekdayRange);
  // `SH Mo-Fr` selects only the holidays that fall on those weekdays.
  if (selectors.includes('holiday')) {
    scanner.readList(COMMA, readWeekdayRange);
  }
  scanner.read(COLON);
  const times = scanner.readList(OPTIONAL_COMMA, readTimeRange);
  const keyword = scanner.read(STATE)?.[0].trim().toLowerCase();
  const comment = scanner.read(COMMENT)?.[1] ?? null;
  if (scanner.offset === startOffset) {
    return null;
  }
  // The syntax reads a bare `Mo-Fr` as open all day, but mappers mean that they do not know the times.
  const isOpen =
    keyword === 'open' || (!keyword && comment === null && times.length > 0);
  const isClosed = keyword === 'off' || keyword === 'closed';
  return {
    kind,
    dates,
    weekdays: selectors,
    times,
    comment,
    state: isClosed ? 'closed' : isOpen ? 'open' : 'unknown',
  };
}

/** Returns null when any part of `text` is not understood. */
export function parseOpeningHours(text: string): Rule[] | null {
  const scanner = new Scanner(text);
  const rules: Rule[] = [];
  do {
    const separator =
      rules.length === 0 ? ';' : scanner.read(RULE_SEPARATOR)?.[1];
    const rule = separator && readRule(scanner, RULE_KINDS[separator]);
    if (!rule) {
      return null;
    }
    rules.push(rule);
  } while (!scanner.read(END));
  return rules;
}
