import moment from 'moment';
import { useMemo } from 'react';
import type { EventSummary } from '../api/events';
import { useLanguage } from '../config/settings';
import { useFormatters } from './useFormatters';

/** No time zone changes its clocks on this date, so any time of day exists on it. */
const NEUTRAL_DATE = '2020-06-15';

/** Each takes wall-clock text, and shows it unchanged in any time zone of the phone. */
interface EventFormatters {
  formatWeekday(wallClock: string): string;
  formatTime(wallClock: string): string;
  /** "16 Jan, 19:00" */
  formatDateTime(wallClock: string): string;
  /** "Saturday, 16 Jan" */
  formatLongDate(wallClock: string): string;
  /** "19:00 – 21:30", with the date of an end on another day. */
  formatTimeRange(event: EventSummary): string;
}

export function useEventFormatters(): EventFormatters {
  const formatters = useFormatters();
  const language = useLanguage();
  return useMemo(() => {
    const getDate = (wallClock: string): string => wallClock.split('T')[0];
    const formatTime = (wallClock: string): string =>
      formatters.formatTime(`${NEUTRAL_DATE}T${wallClock.split('T')[1]}`);
    const formatDateTime = (wallClock: string): string =>
      `${formatters.formatDate(getDate(wallClock))}, ${formatTime(wallClock)}`;
    return {
      formatTime,
      formatDateTime,
      formatWeekday: wallClock =>
        moment.utc(wallClock).locale(language).format('ddd'),
      formatLongDate(wallClock) {
        const weekday = moment.utc(wallClock).locale(language).format('dddd');
        return `${weekday[0].toUpperCase()}${weekday.slice(1)}, ${formatters.formatDate(getDate(wallClock))}`;
      },
      formatTimeRange({ localStartsAt, localEndsAt }) {
        const formatEnd =
          getDate(localStartsAt) === getDate(localEndsAt)
            ? formatTime
            : formatDateTime;
        return `${formatTime(localStartsAt)} – ${formatEnd(localEndsAt)}`;
      },
    };
  }, [formatters, language]);
}
