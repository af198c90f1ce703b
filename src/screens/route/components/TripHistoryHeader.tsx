import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tripOutboxHandler, useTripTotals } from '../../../api/trips';
import { AppText, Badge, Card } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOutbox, useOutboxItems } from '../../../offline/outbox';
import { spacing } from '../../../styles';
import { TripRow } from './TripRow';

function TripTotalsCard(): ReactElement | null {
  const { t } = useTranslation('route');
  const { formatDistance } = useFormatters();
  const { data: totals } = useTripTotals();
  if (!totals?.tripCount) {
    return null;
  }
  return (
    <Card variant="hero" style={styles.totals}>
      <AppText variant="caption" color="onInverseSurfaceVariant">
        {t('history.travelled')}
      </AppText>
      <AppText variant="display" color="onInverseSurface" isNumeric>
        {formatDistance(totals.distanceM)}
      </AppText>
      <AppText variant="bodyStrong" color="onInverseSurface">
        {t('history.tripCount', { count: totals.tripCount })} ·{' '}
        {t('points', { count: totals.awardedPoints })}
      </AppText>
      <AppText
        variant="caption"
        color="onInverseSurfaceVariant"
        style={styles.privacy}
      >
        {t('history.privacy')}
      </AppText>
    </Card>
  );
}

/** The totals, and the trips that the outbox has not sent yet. */
export function TripHistoryHeader(): ReactElement {
  const { t } = useTranslation('route');
  const outbox = useOutbox();
  const unsentItems = useOutboxItems(tripOutboxHandler);
  return (
    <View style={styles.header}>
      <TripTotalsCard />
      {[...unsentItems].reverse().map(({ id, payload, status }) => (
        <TripRow
          key={id}
          trip={payload}
          trailing={
            status === 'failed' ? (
              <Badge tone="error" icon="refresh" label={t('history.failed')} />
            ) : (
              <Badge
                tone="warning"
                icon="time-outline"
                label={t('history.pending')}
              />
            )
          }
          onPress={() => outbox.retry(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  totals: { gap: 2, marginTop: spacing.lg, marginBottom: spacing.sm },
  privacy: { marginTop: spacing.sm },
});
