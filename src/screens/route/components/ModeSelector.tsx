import { TRAVEL_MODES } from '@okolo/map-core/routing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { defineStyles, radius, spacing } from '../../../styles';
import type { RoutePlan } from '../hooks/useRoutePlan';
import { ModeIcon } from './ModeIcon';

export function ModeSelector({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation('route');
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.modes}>
      {TRAVEL_MODES.map(mode => {
        const summary = plan.summaries[mode];
        const duration = summary ? formatDuration(summary.durationS) : null;
        const isSelected = mode === plan.mode;
        const color = isSelected ? 'onInverseSurface' : 'onSurface';
        const label = [
          t(`mode.${mode}`),
          summary === null ? t('planner.noRoute') : duration,
        ]
          .filter(Boolean)
          .join(', ');
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => plan.selectMode(mode)}
            style={[styles.mode, isSelected && styles.selected]}
          >
            <View style={styles.icon}>
              <ModeIcon mode={mode} color={color} />
            </View>
            {summary !== undefined && (
              <AppText
                variant="captionStrong"
                color={color}
                isNumeric
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
              >
                {duration ?? '–'}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  modes: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm },
  mode: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  icon: { height: 22, justifyContent: 'center' },
  selected: { backgroundColor: colors.inverseSurface },
}));
