import moment from 'moment';
import 'moment/locale/ru';
import type { UnitSystem } from '../config/settings';
import { i18n, type InterfaceLanguage } from '../i18n';
import type { common } from '../i18n/en';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

type Unit = keyof typeof common.units;
/** A timestamp, or a `YYYY-MM-DD` date, which no time zone shifts. */
type DateInput = string | number | Date;

export interface FormatOptions {
  language: InterfaceLanguage;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
  getNow(): number;
}

export interface Formatters {
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatDistance(distanceM: number): string;
  formatDuration(durationS: number): string;
  formatFileSize(sizeBytes: number): string;
  formatTime(date: DateInput): string;
  /** "4 Jan", with the year when it is not the current one. */
  formatDate(date: DateInput): string;
  /** "25 min ago", or the date after a week. */
  formatRelativeTime(date: DateInput): string;
}

export function createFormatters({
  language,
  unitSystem,
  uses24HourClock,
  getNow,
}: FormatOptions): Formatters {
  const t = i18n.getFixedT(language, 'common');
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(language, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  function formatQuantity(
    value: number,
    unit: Unit,
    maximumFractionDigits = 0,
  ): string {
    return t(`units.${unit}`, {
      value: formatNumber(value, maximumFractionDigits),
    });
  }

  function formatDistance(distanceM: number): string {
    const [shortUnit, shortUnitM, longUnit, longUnitM] =
      unitSystem === 'metric'
        ? (['metres', 1, 'kilometres', 1000] as const)
        : (['feet', METRES_PER_FOOT, 'miles', METRES_PER_MILE] as const);
    const shortValue = Math.round(distanceM / shortUnitM / 10) * 10;
    if (shortValue < 1000) {
      return formatQuantity(shortValue, shortUnit);
    }
    const longValue = distanceM / longUnitM;
    return formatQuantity(longValue, longUnit, longValue < 10 ? 1 : 0);
  }

  function formatDuration(durationS: number): string {
    const minuteCount = Math.max(1, Math.round(durationS / 60));
    if (minuteCount < 60) {
      return formatQuantity(minuteCount, 'minutes');
    }
    const hoursText = formatQuantity(Math.floor(minuteCount / 60), 'hours');
    return minuteCount % 60 === 0
      ? hoursText
      : `${hoursText} ${formatQuantity(minuteCount % 60, 'minutes')}`;
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes >= 1e9) {
      return formatQuantity(sizeBytes / 1e9, 'gigabytes', 1);
    }
    return sizeBytes >= 1e6
      ? formatQuantity(sizeBytes / 1e6, 'megabytes', 1)
      : formatQuantity(Math.ceil(sizeBytes / 1e3), 'kilobytes');
  }

  function formatDate(date: DateInput): string {
    const value = moment(date).locale(language);
    return value.format(
      value.isSame(getNow(), 'year') ? 'D MMM' : 'D MMM YYYY',
    );
  }

  function formatRelativeTime(date: DateInput): string {
    const minuteCount = moment(getNow()).diff(date, 'minutes');
    const hourCount = Math.floor(minuteCount / 60);
    const dayCount = Math.floor(hourCount / 24);
    if (minuteCount < 1) {
      return t('time.justNow');
    }
    if (dayCount >= 7) {
      return formatDate(date);
    }
    if (dayCount > 0) {
      return t('time.ago', { duration: formatQuantity(dayCount, 'days') });
    }
    return t('time.ago', {
      duration:
        hourCount > 0
          ? formatQuantity(hourCount, 'hours')
          : formatQuantity(minuteCount, 'minutes'),
    });
  }

  return {
    formatNumber,
    formatDistance,
    formatDuration,
    formatFileSize,
    formatDate,
    formatRelativeTime,
    formatTime: date =>
      moment(date)
        .locale(language)
        .format(uses24HourClock || language === 'ru' ? 'HH:mm' : 'h:mm A'),
  };
}
