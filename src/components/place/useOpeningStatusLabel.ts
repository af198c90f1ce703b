import {
  getOpeningStatus,
  MINUTES_PER_DAY,
  type OpeningStatus,
  type PlaceHours,
} from '@okolo/map-core/hours';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../config/settings';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { ColorName } from '../../styles';

export const HOURS_REFRESH_INTERVAL_MS = 30_000;
const CLOSING_SOON_MINUTES = 60;

export interface OpeningStatusLabel {
  state: string;
  color: ColorName;
  /** Continues `state`, and begins with its own space or comma. */
  detail: string;
}

interface HoursFormatters {
  formatMinuteOfDay(minute: number): string;
  /** `weekday` is 0 for Sunday. */
  formatWeekday(weekday: number, format: 'ddd' | 'dddd'): string;
}

export function useHoursFormatters(): HoursFormatters {
  const { formatTime } = useFormatters();
  const language = useLanguage();
  return {
    // No time zone changed its offset on this date, so every wall-clock time exists on it.
    formatMinuteOfDay: minute =>
      formatTime(new Date(2001, 0, 10, 0, minute % MINUTES_PER_DAY)),
    formatWeekday: (weekday, format) =>
      moment().locale(language).day(weekday).format(format),
  };
}

function describeStatus(
  { isOpen, isAlwaysOpen, nextChange }: OpeningStatus,
  t: TFunction<'place'>,
  { formatMinuteOfDay, formatWeekday }: HoursFormatters,
): OpeningStatusLabel {
  const label = isOpen
    ? ({ state: t('hours.open'), color: 'success' } as const)
    : ({ state: t('hours.closed'), color: 'error' } as const);
  if (!nextChange) {
    return { ...label, detail: isAlwaysOpen ? t('hours.aroundTheClock') : '' };
  }
  const { dayOffset, remainingMinutes } = nextChange;
  const values = {
    time: formatMinuteOfDay(nextChange.minuteOfDay),
    weekday: formatWeekday(nextChange.weekday, 'ddd'),
  };
  if (!isOpen) {
    const key =
      (['opensToday', 'opensTomorrow'] as const)[dayOffset] ?? 'opensOnWeekday';
    return { ...label, detail: t(`hours.${key}`, values) };
  }
  if (remainingMinutes <= CLOSING_SOON_MINUTES) {
    return {
      state: t('hours.closesSoon'),
      color: 'warning',
      detail: t('hours.closesAt', values),
    };
  }
  return {
    ...label,
    detail: t(
      remainingMinutes < MINUTES_PER_DAY ? 'hours.until' : 'hours.untilWeekday',
      values,
    ),
  };
}

/** Null when the place's hours give no status. */
export function useOpeningStatusLabel(
  place: PlaceHours,
): OpeningStatusLabel | null {
  const { t } = useTranslation('place');
  const formatters = useHoursFormatters();
  const status = getOpeningStatus(place, useNow(HOURS_REFRESH_INTERVAL_MS));
  return status && describeStatus(status, t, formatters);
}
