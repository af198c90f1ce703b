import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, showToast } from '../../../components/common';
import {
  useCoarseLocation,
  useLocationAccess,
} from '../../../hooks/useUserLocation';
import { spacing } from '../../../styles';
import { getBottomInset, setCameraGoal, useMapStore } from '../mapStore';

const ATTRIBUTION_HEIGHT = 20;

function faceNorth(): void {
  const { viewport } = useMapStore.getState();
  if (viewport) {
    setCameraGoal({ center: viewport.center, bearing: 0, pitch: 0 });
  }
}

export function MapControls(): ReactElement {
  const { t } = useTranslation('map');
  const { status, turnOnLocation } = useLocationAccess();
  const hasLocation = useCoarseLocation() !== null;
  const bottomInset = useMapStore(getBottomInset);
  const isAtHome = useMapStore(state => state.cameraGoal === 'home');
  const isTurned = useMapStore(
    ({ viewport }) =>
      viewport !== null &&
      (Math.abs(viewport.bearing) > 1 || viewport.pitch > 1),
  );

  async function showMyLocation(): Promise<void> {
    if (status === 'on' && !hasLocation) {
      showToast(t('findingLocation'));
    }
    if (status === 'on' || (await turnOnLocation())) {
      setCameraGoal('home');
    }
  }

  return (
    <View
      style={[
        styles.controls,
        { bottom: bottomInset + ATTRIBUTION_HEIGHT + spacing.sm },
      ]}
    >
      {isTurned && (
        <IconButton
          icon="compass-outline"
          variant="floating"
          label={t('faceNorth')}
          onPress={faceNorth}
        />
      )}
      <IconButton
        icon={isAtHome && hasLocation ? 'navigate' : 'navigate-outline'}
        color="routeLine"
        variant="floating"
        label={t('myLocation')}
        onPress={showMyLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
});
