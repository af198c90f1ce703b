import type { RouteStep } from '@okolo/map-core/routing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { spacing } from '../../../styles';
import { Arrow, INACTIVE_OPACITY } from './ManeuverIcon';
import { getLaneShape } from './maneuverShapes';

const MAX_LANE_SIZE = 38;

export function LaneGuide({
  step: { lanes, drivingSide },
}: {
  step: RouteStep;
}): ReactElement {
  const { t } = useTranslation('route');
  const numbers = lanes
    .flatMap((lane, index) => (lane.activeDirection ? [index + 1] : []))
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('navigation.lanes', { numbers, total: lanes.length })}
      style={styles.lanes}
    >
      {lanes.map(({ directions, activeDirection }, index) => (
        <View key={index} style={styles.lane}>
          <Svg width="100%" height={MAX_LANE_SIZE} viewBox="0 0 48 48">
            <G opacity={INACTIVE_OPACITY}>
              {directions.map(direction => (
                <Arrow
                  key={direction}
                  shape={getLaneShape(direction, drivingSide)}
                  color="onInverseSurface"
                />
              ))}
            </G>
            {activeDirection && (
              <Arrow
                shape={getLaneShape(activeDirection, drivingSide)}
                color="onInverseSurface"
              />
            )}
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  lane: { width: MAX_LANE_SIZE, flexShrink: 1 },
});
