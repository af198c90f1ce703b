import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common';
import type { ActiveTrip } from '../../../guidance/activeTrip';
import { findSpeedLimitKmh } from '../../../guidance/guidanceRoute';
import { defineStyles, floatingShadow, radius, spacing } from '../../../styles';
import { KMH_PER_MPS, useSpeedUnit } from '../hooks/useSpeedUnit';

const SIGN_SIZE = 54;
const SPEEDING_TOLERANCE_KMH = 5;

/** The speed limit where the map has one, and the current speed where the receiver reports one. */
export function Speedometer({
  trip: { route, guidance, location, hasSignal },
}: {
  trip: ActiveTrip;
}): ReactElement {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const { label, convertSpeed } = useSpeedUnit();
  const limitKmh =
    guidance.status === 'onRoute'
      ? findSpeedLimitKmh(route, guidance.offsetM)
      : null;
  const speedMps = hasSignal ? (location?.speedMps ?? null) : null;
  const speedKmh = speedMps === null ? null : speedMps * KMH_PER_MPS;
  const isSpeeding =
    limitKmh !== null &&
    speedKmh !== null &&
    speedKmh > limitKmh + SPEEDING_TOLERANCE_KMH;
  return (
    <View style={styles.speedometer}>
      {limitKmh !== null && (
        <View
          accessible
          role="img"
          aria-label={t('navigation.speedLimit', {
            value: convertSpeed(limitKmh),
          })}
          style={[styles.disc, styles.sign]}
        >
          <AppText variant="title" color="media" maxFontSizeMultiplier={1}>
            {convertSpeed(limitKmh)}
          </AppText>
        </View>
      )}
      {speedKmh !== null && (
        <View accessible style={[styles.disc, isSpeeding && styles.speeding]}>
          <AppText
            variant="heading"
            color={isSpeeding ? 'error' : 'onSurface'}
            isNumeric
            maxFontSizeMultiplier={1}
          >
            {convertSpeed(speedKmh)}
          </AppText>
          <AppText
            variant="label"
            color={isSpeeding ? 'error' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1}
          >
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, accents }) => ({
  speedometer: { gap: spacing.sm, pointerEvents: 'none' },
  disc: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  sign: {
    borderWidth: 5,
    borderColor: accents.coral.solid,
    backgroundColor: colors.onMedia,
  },
  speeding: { backgroundColor: colors.errorContainer },
}));
