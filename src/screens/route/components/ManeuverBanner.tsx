import { getDisplayName, type DisplayName } from '@okolo/map-core/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import {
  listRemainingTargets,
  type ActiveTrip,
} from '../../../guidance/activeTrip';
import {
  formatBriefAction,
  formatShortInstruction,
  type InstructionLocale,
} from '../../../guidance/instructions';
import { listFollowingStepIndexes } from '../../../guidance/prompts';
import { useTripStore } from '../../../guidance/tripStores';
import { useInstructionLocale } from '../../../guidance/useVoice';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  defineStyles,
  floatingShadow,
  radius,
  spacing,
  useTheme,
} from '../../../styles';
import { LaneGuide } from './LaneGuide';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 64;
/** Lanes describe the road just before the maneuver. */
const MAX_LANE_DISTANCE_M = 500;
const MAX_NEXT_STEP_DISTANCE_M = 2000;

/** Where the upcoming maneuver leads: a waypoint, a signposted destination or a street. */
function getTargetName(
  trip: ActiveTrip,
  { nameLanguage }: InstructionLocale,
): DisplayName | null {
  const { maneuver, destinations, street, ref } =
    trip.route.steps[trip.guidance.stepIndex];
  if (maneuver.type === 'stop' || maneuver.type === 'arrive') {
    return listRemainingTargets(trip)[0].displayName ?? null;
  }
  const name = destinations[0] ?? street;
  if (name) {
    return getDisplayName(name, nameLanguage);
  }
  return ref ? { primary: ref, secondary: null } : null;
}

function BannerLayout({
  icon,
  footer,
  children,
}: {
  icon: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.main}>
        <View style={styles.icon}>{icon}</View>
        <View style={styles.text}>{children}</View>
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function OffRouteBanner(): ReactElement {
  const { t } = useTranslation('route');
  const { colors } = useTheme();
  const hasFailed = useTripStore(state => state.hasRerouteFailed);
  return (
    <BannerLayout
      icon={
        hasFailed ? (
          <Icon name="warning" size={44} color="onInverseSurface" />
        ) : (
          <ActivityIndicator
            size="large"
            color={colors.onInverseSurface}
            aria-hidden
          />
        )
      }
    >
      <AppText role="alert" variant="title" color="onInverseSurface">
        {t(hasFailed ? 'navigation.offRoute' : 'navigation.rerouting')}
      </AppText>
      {hasFailed && (
        <AppText color="onInverseSurface">
          {t('navigation.offRouteHint')}
        </AppText>
      )}
    </BannerLayout>
  );
}

export function ManeuverBanner({ trip }: { trip: ActiveTrip }): ReactElement {
  const styles = useStyles();
  const locale = useInstructionLocale();
  const { formatDistance } = useFormatters();
  const { t } = locale;
  const { route, guidance } = trip;
  if (guidance.status === 'offRoute') {
    return <OffRouteBanner />;
  }
  const step = route.steps[guidance.stepIndex];
  const distanceM = Math.max(0, step.offsetM - guidance.offsetM);
  const name = getTargetName(trip, locale);
  const { roundaboutExit } = step.maneuver;
  const [nextStep] = listFollowingStepIndexes(
    route,
    guidance.stepIndex,
    MAX_NEXT_STEP_DISTANCE_M,
  ).map(index => route.steps[index]);
  const lanes = step.lanes.length > 1 && distanceM <= MAX_LANE_DISTANCE_M && (
    <LaneGuide step={step} />
  );
  const nextStepLine = nextStep && (
    <>
      <AppText color="onInverseSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {t('navigation.then')}
      </AppText>
      <ManeuverIcon step={nextStep} size={22} color="onInverseSurface" />
      <AppText
        variant="bodyStrong"
        color="onInverseSurface"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {formatBriefAction(t, nextStep)}
      </AppText>
    </>
  );

  return (
    <BannerLayout
      footer={lanes || nextStepLine}
      icon={
        <>
          <View
            accessible
            role="img"
            aria-label={formatShortInstruction(t, step)}
          >
            <ManeuverIcon
              step={step}
              size={ICON_SIZE}
              color="onInverseSurface"
            />
          </View>
          {(roundaboutExit ?? step.exitNumber) ? (
            <AppText
              variant="captionStrong"
              color="onInverseSurface"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t('navigation.exit', {
                number: roundaboutExit ?? step.exitNumber,
              })}
            </AppText>
          ) : null}
        </>
      }
    >
      <AppText
        variant="display"
        color="onInverseSurface"
        isNumeric
        maxFontSizeMultiplier={1.2}
        style={styles.distance}
      >
        {distanceM < 10 ? t('navigation.now') : formatDistance(distanceM)}
      </AppText>
      <AppText
        variant="title"
        color="onInverseSurface"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {name?.primary ?? formatShortInstruction(t, step)}
      </AppText>
      {name?.secondary ? (
        <AppText
          color="onInverseSurface"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.secondName}
        >
          {name.secondary}
        </AppText>
      ) : null}
    </BannerLayout>
  );
}

const useStyles = defineStyles(({ colors, accents }) => ({
  banner: {
    borderRadius: radius.card,
    backgroundColor: accents.blue.solid,
    ...floatingShadow,
  },
  main: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { minWidth: ICON_SIZE, alignItems: 'center' },
  text: { flex: 1 },
  distance: { fontSize: 36, lineHeight: 42 },
  secondName: { alignSelf: 'flex-start' },
  footer: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
}));
