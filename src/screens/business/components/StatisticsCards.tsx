import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import {
  useStatistics,
  type Statistics,
  type StatisticsDayCount,
} from '../../../api/businessStatistics';
import {
  AppText,
  Banner,
  Card,
  ProgressBar,
  SegmentedControl,
  Skeleton,
  Touchable,
} from '../../../components/common';
import { computePollPercentages } from '../../../components/social/pollPercentages';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, radius, spacing } from '../../../styles';
import { DayChart, type Metric } from './DayChart';

const DAY_COUNTS = [7, 30] as const;
const METRICS = ['viewCount', 'tapCount'] as const;

interface MetricProps {
  statistics: Statistics;
  metric: Metric;
}

function MetricTab({
  statistics,
  metric,
  isSelected,
  onPress,
}: MetricProps & { isSelected: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const total = statistics.total[metric];
  const previousTotal = statistics.previousTotal[metric];
  const changePercent =
    previousTotal > 0 ? Math.round((total / previousTotal - 1) * 100) : 0;
  const change =
    changePercent === 0
      ? ''
      : `${changePercent > 0 ? '+' : '−'}${formatNumber(Math.abs(changePercent))}%`;
  const title = t(`statistics.metrics.${metric}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${title}: ${formatNumber(total)} ${change}`.trim()}
      onPress={onPress}
      style={[styles.metric, isSelected && styles.selectedMetric]}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {title}
      </AppText>
      <View style={styles.total}>
        <AppText
          variant="display"
          color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
          isNumeric
        >
          {formatNumber(total)}
        </AppText>
        <AppText
          variant="captionStrong"
          color={changePercent > 0 ? 'success' : 'error'}
          isNumeric
        >
          {change}
        </AppText>
      </View>
    </Touchable>
  );
}

function SourcesCard({ statistics, metric }: MetricProps): ReactElement {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const percentages = computePollPercentages(
    statistics.sources.map(source => source[metric]),
  );
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('statistics.sourcesTitle')}
      </AppText>
      {statistics.sources.map(({ source }, index) => (
        <View key={source} style={styles.source}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.sourceName}
          >
            {t(`statistics.sources.${source}`)}
          </AppText>
          <View style={styles.sourceBar}>
            <ProgressBar
              progress={percentages[index] / 100}
              label={t(`statistics.sources.${source}`)}
            />
          </View>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isNumeric
            style={styles.sourceShare}
          >
            {percentages[index]}%
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function StatisticsCards({
  businessId,
}: {
  businessId: string;
}): ReactElement {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const [dayCount, setDayCount] = useState<StatisticsDayCount>(7);
  const [metric, setMetric] = useState<Metric>('viewCount');
  const {
    data: statistics,
    error,
    isFetching,
    refetch,
  } = useStatistics(businessId, dayCount);

  function renderChart(): ReactElement {
    if (!statistics) {
      return error && !isFetching ? (
        <Banner
          tone="warning"
          icon="refresh"
          title={t('statistics.unavailable')}
          message={getErrorMessage(error)}
          onPress={refetch}
        />
      ) : (
        <Skeleton height={210} borderRadius={radius.control} />
      );
    }
    return (
      <>
        <View role="radiogroup" style={styles.metrics}>
          {METRICS.map(option => (
            <MetricTab
              key={option}
              statistics={statistics}
              metric={option}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </View>
        <DayChart
          key={statistics.days.length}
          days={statistics.days}
          metric={metric}
        />
      </>
    );
  }

  return (
    <>
      <Card>
        {renderChart()}
        <View style={styles.periods}>
          <SegmentedControl<StatisticsDayCount>
            options={DAY_COUNTS.map(count => ({
              value: count,
              label: t('statistics.dayCount', { count }),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </Card>
      {statistics && statistics.total[metric] > 0 && (
        <SourcesCard statistics={statistics} metric={metric} />
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  metrics: { flexDirection: 'row', gap: spacing.lg },
  metric: {
    flex: 1,
    paddingBottom: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.outline,
  },
  selectedMetric: { borderBottomColor: colors.primary },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  periods: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.full,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceName: { width: '24%' },
  sourceBar: { flex: 1 },
  sourceShare: { width: '17%', textAlign: 'right' },
}));
