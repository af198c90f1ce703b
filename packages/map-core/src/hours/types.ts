import type { LatLng } from '../geo';

export interface PlaceHours extends LatLng {
  /** An OpenStreetMap `opening_hours` value. */
  hours: string | null;
  /** An IANA name. */
  timeZone: string;
}

/** Minutes from the local midnight of the day on which it starts. `endMinute` may pass the next midnight. */
export interface OpeningPeriod {
  startMinute: number;
  endMinute: number;
  /** Whether the place may stay open after `endMinute`, which is then only an estimate. */
  isOpenEnded: boolean;
  /** False when a comment restricts the period, for example to alternate weeks. */
  isCertain: boolean;
}

export type SunEvent = 'dawn' | 'sunrise' | 'sunset' | 'dusk';

export interface TimeOfDay {
  /** Null when `offsetMinutes` counts from midnight. */
  sunEvent: SunEvent | null;
  offsetMinutes: number;
}

export interface TimeRange {
  start: TimeOfDay;
  end: TimeOfDay | null;
  isOpenEnded: boolean;
}

/** Inclusive, as `month * 100 + day`. `first` exceeds `last` across the new year. */
export interface DateRange {
  first: number;
  last: number;
}

export interface WeekdayRange {
  /** 0 is Sunday. */
  first: number;
  last: number;
  /** Occurrences in the month, where -1 is the last. Empty for every occurrence. */
  occurrences: number[];
}

/** An empty selector matches everything. */
export interface Rule {
  /** How the rule joins those before it: `;`, `,` or `||`. */
  kind: 'normal' | 'additional' | 'fallback';
  dates: DateRange[];
  weekdays: (WeekdayRange | 'holiday')[];
  times: TimeRange[];
  state: 'open' | 'closed' | 'unknown';
  comment: string | null;
}
