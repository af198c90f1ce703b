import { capitalizeText } from '@okolo/map-core/names';
import {
  getWeekHours,
  MINUTES_PER_DAY,
  type OpeningPeriod,
  type PlaceHours,
} from '@okolo/map-core/hours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, ListRow } from '../../../components/common';
import {
  ContentRow,
  HOURS_REFRESH_INTERVAL_MS,
  OpeningStatusText,
  useHoursFormatters,
  useOpeningStatusLabel,
} from '../../../components/place';
import { useNow } from '../../../hooks/useNow';
import { defineStyles, spacing } from '../../../styles';

/** Spaced, and never the end of a line. */
const RANGE_DASH = '\u00a0–\u2060\u00a0';

/** The status and today's hours, which expand into the week. Hours that are not understood show as written. */
export function HoursRow({
  place,
}: {
  place: PlaceHours;
}): ReactElement | null {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const { formatMinuteOfDay, formatWeekday } = useHoursFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const nowMs = useNow(HOURS_REFRESH_INTERVAL_MS);
  const status = useOpeningStatusLabel(place);
  const week = getWeekHours(place, nowMs);

  if (!week) {
    return place.hours === null ? null : (
      <ListRow
        icon="time-outline"
        title={t('hours.title')}
        subtitle={place.hours}
      />
    );
  }

  function formatPeriod({
    startMinute,
    endMinute,
    isOpenEnded,
    isCertain,
  }: OpeningPeriod): string {
    if (startMinute === 0 && endMinute === MINUTES_PER_DAY) {
      return t(isCertain ? 'hours.allDay' : 'hours.uncertain');
    }
    const time = formatMinuteOfDay(startMinute);
    return isOpenEnded
      ? t('hours.from', { time })
      : `${time}${RANGE_DASH}${formatMinuteOfDay(endMinute)}`;
  }

  function formatDay(periods: OpeningPeriod[], separator: string): string {
    return periods.map(formatPeriod).join(separator) || t('hours.closed');
  }

  const dayTexts = week.days.map(({ periods }) =>
    formatDay(periods, ', ').toLowerCase(),
  );
  const isSameEveryDay =
    new Set(dayTexts).size === 1 && week.days[0].periods.length > 0;
  const summary = t(isSameEveryDay ? 'hours.everyDay' : 'hours.today', {
    hours: dayTexts[0],
  });
  const isInOtherTimeZone =
    week.utcOffsetMinutes !== -new Date(nowMs).getTimezoneOffset();
  const notes = [
    ...week.comments,
    week.hasHolidayRules && t('hours.holidays'),
    isInOtherTimeZone && t('hours.localTime'),
  ].filter(Boolean);

  return (
    <View style={styles.divider}>
      <ContentRow
        label={[
          t('hours.title'),
          status && status.state + status.detail,
          summary,
        ]
          .filter(Boolean)
          .join(', ')}
        leading={<IconTile name="time-outline" />}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        hasDivider={false}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {status ? (
          <OpeningStatusText place={place} variant="bodyStrong" />
        ) : (
          <AppText variant="bodyStrong">{t('hours.title')}</AppText>
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {summary}
        </AppText>
      </ContentRow>
      {isExpanded && (
        <View style={styles.week}>
          {week.days.map(({ weekday, periods }, index) => {
            const variant = index === 0 ? 'bodyStrong' : 'body';
            return (
              <View key={weekday} accessible style={styles.day}>
                <AppText variant={variant}>
                  {capitalizeText(formatWeekday(weekday, 'dddd'))}
                </AppText>
                <AppText
                  variant={variant}
                  color={periods.length > 0 ? 'onSurface' : 'onSurfaceVariant'}
                  isNumeric
                  style={styles.periods}
                >
                  {formatDay(periods, '\n')}
                </AppText>
              </View>
            );
          })}
          {notes.length > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {notes.join('\n')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  week: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: spacing.lg,
    backgroundColor: colors.surfaceVariant,
  },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  periods: { flexGrow: 1, textAlign: 'right' },
}));
