import {
  MAXIMUM_NEARBY_RADIUS_M,
  MINIMUM_NEARBY_RADIUS_M,
} from '@okolo/map-core/places';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Chip, Sheet } from '../../../../components/common';
import { useFormatters } from '../../../../hooks/useFormatters';
import { MINIMUM_TOUCH_SIZE, spacing, useTheme } from '../../../../styles';
import { useMapPreferenceStore } from '../../mapStore';

const RADIUS_STEP_M = 1000;
const PRESET_RADII_M = [
  MINIMUM_NEARBY_RADIUS_M,
  5000,
  10_000,
  MAXIMUM_NEARBY_RADIUS_M,
];

export function RadiusSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  // The list reloads once, on closing, instead of at every step of the slider.
  const [radiusM, setRadiusM] = useState(
    useMapPreferenceStore.getState().radiusM,
  );

  function applyRadius(): void {
    useMapPreferenceStore.setState({ radiusM });
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('radius.title')}
      onClose={applyRadius}
      footer={<Button label={t('common:done')} onPress={applyRadius} />}
    >
      <AppText variant="display" isCentered isNumeric>
        {formatDistance(radiusM)}
      </AppText>
      <Slider
        aria-label={t('radius.title')}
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
