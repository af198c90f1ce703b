import {
  MAXIMUM_NEARBY_RADIUS_M,
  MINIMUM_NEARBY_RADIUS_M,
} from '@okolo/map-core/places';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { MINIMUM_TOUCH_SIZE, spacing, useTheme } from '../../styles';
import { AppText, Button, Chip, Sheet } from '../common';

const RADIUS_STEP_M = 1000;
const PRESET_RADII_M = [
  MINIMUM_NEARBY_RADIUS_M,
  5000,
  10_000,
  MAXIMUM_NEARBY_RADIUS_M,
];

interface RadiusSheetProps {
  title: string;
  initialRadiusM: number;
  /** The value is reported once, so that a list does not reload at every step of the slider. */
  onClose(radiusM: number): void;
}

/** Mount it to open it. */
export function RadiusSheet({
  title,
  initialRadiusM,
  onClose,
}: RadiusSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const [radiusM, setRadiusM] = useState(initialRadiusM);
  const closeSheet = (): void => onClose(radiusM);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('done')} onPress={closeSheet} />}
    >
      <AppText variant="display" isCentered isNumeric>
        {formatDistance(radiusM)}
      </AppText>
      <Slider
        aria-label={title}
        minimumValue={MINIMUM_NEARBY_RADIUS_M}
        maximumValue={MAXIMUM_NEARBY_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        onValueChange={setRadiusM}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.presets}>
        {PRESET_RADII_M.map(presetM => (
          <Chip
            key={presetM}
            label={formatDistance(presetM)}
            isSelected={presetM === radiusM}
            onPress={() => setRadiusM(presetM)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slider: { height: MINIMUM_TOUCH_SIZE },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
