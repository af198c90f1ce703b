import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Statistics } from '../../../api/businessStatistics';
import { AppText, Touchable } from '../../../components/common';
import { useHoursFormatters } from '../../../components/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, spacing } from '../../../styles';

export type Metric = keyof Statistics['total'];

const CHART_HEIGHT = 92;
const MINIMUM_BAR_HEIGHT = 3;
const WEEK_DAY_COUNT = 7;

/** One bar per day. The highest is selected until another is tapped. */
export function DayChart({
  days,
  metric,
}: {
  days: Statistics['days'];
  metric: Metric;
}): ReactElement {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const { formatWeekday } = useHoursFormatters();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const counts = days.map(day => day[metric]);
  const maximumCount = Math.max(...counts);
  const selectedIndex = tappedIndex ?? counts.lastIndexOf(maximumCount);
  const isWeek = days.length === WEEK_DAY_COUNT;
  const axisLabels = isWeek
    ? days.map(({ date }) => formatWeekday(moment(date).day(), 'ddd'))
    : [0, Math.floor(days.length / 2), days.length - 1].map(index =>
        formatDate(days[index].date),
      );

  function describeDay(index: number): string {
    const count = counts[index];
    return `${formatDate(days[index].date)} · ${t(`statistics.${metric}`, { count, number: formatNumber(count) })}`;
  }

  return (
    <View style={styles.chart}>
      <AppText variant="caption" color="onSurfaceVariant" isNumeric>
        {maximumCount > 0 ? describeDay(selectedIndex) : t('statistics.empty')}
      </AppText>
      <View style={[styles.bars, maximumCount > 0 && styles.fullHeight]}>
        {days.map(({ date }, index) => (
          <Touchable
            key={date}
            label={describeDay(index)}
            onPress={() => setTappedIndex(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                isWeek && styles.wideBar,
                maximumCount > 0 &&
                  index === selectedIndex &&
                  styles.selectedBar,
                {
                  height: Math.max(
                    MINIMUM_BAR_HEIGHT,
                    (CHART_HEIGHT * counts[index]) / (maximumCount || 1),
                  ),
                },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map(label => (
          <AppText
            key={label}
            variant="label"
            color="onSurfaceVariant"
            numberOfLines={1}
            isCentered
            style={isWeek && styles.weekday}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row' },
  fullHeight: { height: CHART_HEIGHT },
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: {
    marginHorizontal: 1.5,
    borderRadius: 3,
    backgroundColor: colors.primary,
    opacity: 0.28,
  },
  wideBar: { marginHorizontal: spacing.xs, borderRadius: spacing.sm },
  selectedBar: { opacity: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
}));
