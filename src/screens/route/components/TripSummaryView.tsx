import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getTripDurationS,
  TRIP_REWARD,
  useSavedTrip,
} from '../../../api/trips';
import { useAccount } from '../../../auth/sessionStore';
import {
  AppText,
  Banner,
  Button,
  Card,
  Icon,
  IconTile,
} from '../../../components/common';
import { DisplayNameText } from '../../../components/place';
import { getDestination } from '../../../guidance/activeTrip';
import type { TripSummary } from '../../../guidance/tripStores';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../offline/useIsOffline';
import { spacing } from '../../../styles';
import { KMH_PER_MPS, useSpeedUnit } from '../hooks/useSpeedUnit';

function RewardView({
  summary: { trip, reason },
}: {
  summary: TripSummary;
}): ReactElement {
  const { t } = useTranslation('route');
  const { formatDistance, formatNumber } = useFormatters();
  const balance = useAccount().points;
  const savedTrip = useSavedTrip(trip);
  const isOffline = useIsOffline();

  if (savedTrip?.awardedPoints) {
    return (
      <Card variant="hero" style={styles.reward}>
        <Icon name="sparkles" size={30} color="inversePrimary" />
        <View style={styles.text}>
          <AppText variant="title" color="onInverseSurface">
            {t('points', { count: savedTrip.awardedPoints })}
          </AppText>
          <AppText variant="caption" color="onInverseSurfaceVariant">
            {t('summary.balance', { value: formatNumber(balance) })}
          </AppText>
        </View>
      </Card>
    );
  }
  if (reason !== 'arrived') {
    return (
      <Banner
        icon="information-circle-outline"
        message={t(`summary.note.${reason}`)}
      />
    );
  }
  if (trip.distanceM < TRIP_REWARD.minDistanceM) {
    return (
      <Banner
        icon="sparkles-outline"
        message={t('summary.note.short', {
          distance: formatDistance(TRIP_REWARD.minDistanceM),
        })}
      />
    );
  }
  if (savedTrip) {
    return (
      <Banner
        icon="information-circle-outline"
        message={t('summary.note.unrewarded')}
      />
    );
  }
  return isOffline ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('summary.note.queued')}
    />
  ) : (
    <Banner icon="cloud-upload-outline" message={t('summary.note.saving')} />
  );
}

export function TripSummaryView({
  summary,
  onDone,
}: {
  summary: TripSummary;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { formatDistance, formatDuration } = useFormatters();
  const speedUnit = useSpeedUnit();
  const { trip, finalState, reason } = summary;
  const destination = getDestination(finalState.plan);
  const durationS = getTripDurationS(trip);
  const averageSpeed = speedUnit.convertSpeed(
    (trip.distanceM / Math.max(durationS, 1)) * KMH_PER_MPS,
  );
  const figures = [
    [t('summary.distance'), formatDistance(trip.distanceM)],
    [t('summary.duration'), formatDuration(durationS)],
    [t('summary.averageSpeed'), `${averageSpeed} ${speedUnit.label}`],
  ];
  const hasArrived = reason === 'arrived';

  return (
    <>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {t(hasArrived ? 'summary.arrived' : 'summary.ended')}
          </AppText>
          {destination.displayName && (
            <DisplayNameText
              name={destination.displayName}
              variant="heading"
              numberOfLines={2}
            />
          )}
        </View>
        <IconTile
          name={hasArrived ? 'flag' : 'stop'}
          accent={hasArrived ? 'green' : 'slate'}
          size={52}
        />
      </View>
      <Card style={styles.figures}>
        {figures.map(([label, value]) => (
          <View key={label} accessible>
            <AppText variant="heading" isNumeric maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </View>
        ))}
      </Card>
      <RewardView summary={summary} />
      <Button label={t('common:done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  reward: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
});
