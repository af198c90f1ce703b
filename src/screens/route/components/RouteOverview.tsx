import { getDisplayName, isolateDirection } from '@okolo/map-core/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TRIP_REWARD } from '../../../api/trips';
import { AppText, Badge, Icon, Touchable } from '../../../components/common';
import { useNameLanguage } from '../../../config/settings';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { MINIMUM_TOUCH_SIZE, spacing } from '../../../styles';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { FEATURE_ICONS } from './AvoidSheet';

const CLOCK_INTERVAL_MS = 15_000;

/** The duration, distance and cautions of the selected route. */
export function RouteOverview({
  plan: { routes, selectedIndex, selectRoute },
}: {
  plan: RoutePlan;
}): ReactElement {
  const { t } = useTranslation('route');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const nameLanguage = useNameLanguage();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const avoidsMotorways = useRoutePreferencesStore(({ avoid }) =>
    avoid.includes('motorway'),
  );
  const { distanceM, durationS, via, features } = routes[selectedIndex].route;
  const kind = t(selectedIndex === 0 ? 'planner.best' : 'planner.alternative');
  const street =
    (via?.street && getDisplayName(via.street, nameLanguage)?.primary) ??
    via?.ref;
  const cautions = features.filter(
    feature => feature !== 'motorway' || avoidsMotorways,
  );

  return (
    <View style={styles.overview}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText role="heading" variant="display" isNumeric>
            {formatDuration(durationS)}
          </AppText>
          <AppText color="onSurfaceVariant" isNumeric>
            {t('planner.arrival', {
              distance: formatDistance(distanceM),
              time: formatTime(nowMs + durationS * 1000),
            })}
          </AppText>
        </View>
        {routes.length > 1 && (
          <Touchable
            label={t('planner.nextRoute')}
            onPress={() => selectRoute((selectedIndex + 1) % routes.length)}
            style={styles.pager}
          >
            <AppText variant="captionStrong" color="primary" isNumeric>
              {t('planner.position', {
                number: selectedIndex + 1,
                total: routes.length,
              })}
            </AppText>
            <Icon name="chevron-forward" size={16} color="primary" />
          </Touchable>
        )}
      </View>
      <View style={styles.row}>
        <AppText color="onSurfaceVariant" numberOfLines={2} style={styles.via}>
          {street
            ? t('planner.via', { kind, street: isolateDirection(street) })
            : kind}
        </AppText>
        {distanceM >= TRIP_REWARD.minDistanceM && (
          <Badge
            tone="primary"
            label={t('points', { count: TRIP_REWARD.points })}
          />
        )}
      </View>
      {cautions.length > 0 && (
        <View style={styles.cautions}>
          {cautions.map(feature => (
            <Badge
              key={feature}
              tone="warning"
              icon={FEATURE_ICONS[feature]}
              label={t(`feature.${feature}`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  pager: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -5,
  },
  via: { flex: 1 },
  cautions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
