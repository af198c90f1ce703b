import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton } from '../../../components/common';
import type { ActiveTrip } from '../../../guidance/activeTrip';
import { computeRemainingDurationS } from '../../../guidance/guidanceRoute';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';
import { StepsSheet } from './StepsSheet';

export function TripProgress({
  trip: { route, guidance },
  onStop,
}: {
  trip: ActiveTrip;
  onStop(): void;
}): ReactElement {
  const { t } = useTranslation('route');
  const { clock } = usePlatform();
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const remainingS = computeRemainingDurationS(route, guidance.offsetM);
  return (
    <View style={styles.row}>
      <View accessible style={styles.figures}>
        <AppText
          variant="display"
          color="success"
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {formatDuration(remainingS)}
        </AppText>
        <AppText
          variant="body"
          color="onSurfaceVariant"
          isNumeric
          maxFontSizeMultiplier={1.2}
        >
          {formatDistance(route.line.lengthM - guidance.offsetM)} ·{' '}
          {formatTime(clock.now() + remainingS * 1000)}
        </AppText>
      </View>
      <IconButton
        variant="square"
        icon="list"
        label={t('planner.steps')}
        onPress={() => setAreStepsVisible(true)}
      />
      <Button
        variant="destructive"
        label={t('navigation.stop')}
        onPress={onStop}
        style={styles.stop}
      />
      <StepsSheet
        isVisible={areStepsVisible}
        steps={route.steps.slice(guidance.stepIndex)}
        onClose={() => setAreStepsVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  stop: { minWidth: 72 },
});
