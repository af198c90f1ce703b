import { getDisplayName } from '@okolo/map-core/names';
import type { RouteStep } from '@okolo/map-core/routing';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ListRow,
  Sheet,
  type SheetProps,
} from '../../../components/common';
import { formatWrittenInstruction } from '../../../guidance/instructions';
import { useInstructionLocale } from '../../../guidance/useVoice';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, radius, spacing } from '../../../styles';
import { ManeuverIcon } from './ManeuverIcon';

interface StepsSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  steps: RouteStep[];
}

function StepRow({ step }: { step: RouteStep }): ReactElement {
  const styles = useStyles();
  const locale = useInstructionLocale();
  const { formatDistance } = useFormatters();
  const isWaypoint =
    step.maneuver.type === 'stop' || step.maneuver.type === 'arrive';
  return (
    <ListRow
      title={formatWrittenInstruction(locale, step)}
      titleLineCount={4}
      subtitle={
        step.street && !isWaypoint
          ? getDisplayName(step.street, locale.nameLanguage)?.secondary
          : null
      }
      leading={
        <View style={[styles.icon, isWaypoint && styles.waypointIcon]}>
          <ManeuverIcon
            step={step}
            size={26}
            color={isWaypoint ? 'primary' : 'onSurface'}
          />
        </View>
      }
      trailing={
        !isWaypoint && (
          <AppText variant="captionStrong" color="onSurfaceVariant" isNumeric>
            {formatDistance(Math.max(step.distanceM, 10))}
          </AppText>
        )
      }
    />
  );
}

export function StepsSheet({
  steps,
  ...sheetProps
}: StepsSheetProps): ReactElement {
  const { t } = useTranslation('route');
  const styles = useStyles();
  return (
    <Sheet title={t('planner.steps')} isTall {...sheetProps}>
      <FlashList
        data={steps}
        renderItem={({ item }) => <StepRow step={item} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { paddingHorizontal: spacing.lg },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  waypointIcon: { backgroundColor: colors.primaryContainer },
}));
