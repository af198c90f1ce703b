import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, showToast } from '../../../components/common';
import type { ActiveTrip } from '../../../guidance/activeTrip';
import { getSpeechQueue } from '../../../guidance/SpeechQueue';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import { useIsVoiceMissing } from '../../../guidance/useVoice';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../styles';
import { Speedometer } from './Speedometer';

export type CameraMode = 'follow' | 'overview' | 'free';

/** Keeps the map's attribution visible. */
const ATTRIBUTION_HEIGHT = 32;

interface NavigationControlsProps {
  trip: ActiveTrip;
  cameraMode: CameraMode;
  onCameraModeChange(cameraMode: CameraMode): void;
  bottomInset: number;
}

function VoiceButton(): ReactElement {
  const { t } = useTranslation('route');
  const { speechSynthesizer } = usePlatform();
  const isMuted = useRoutePreferencesStore(preferences => preferences.isMuted);
  const isVoiceMissing = useIsVoiceMissing();

  function toggleVoice(): void {
    useRoutePreferencesStore.setState({ isMuted: !isMuted });
    getSpeechQueue(speechSynthesizer).stop('prompt');
  }

  if (isVoiceMissing) {
    return (
      <IconButton
        variant="floating"
        icon="volume-mute"
        color="warning"
        label={t('voiceMissing.title')}
        onPress={() => showToast(t('voiceMissing.message'))}
        style={styles.button}
      />
    );
  }
  return (
    <IconButton
      variant="floating"
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      color={isMuted ? 'error' : 'onSurface'}
      label={t(isMuted ? 'navigation.unmute' : 'navigation.mute')}
      onPress={toggleVoice}
      style={styles.button}
    />
  );
}

export function NavigationControls({
  trip,
  cameraMode,
  onCameraModeChange,
  bottomInset,
}: NavigationControlsProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <View
      style={[styles.controls, { bottom: bottomInset + ATTRIBUTION_HEIGHT }]}
    >
      {cameraMode !== 'follow' && (
        <Chip
          isFloating
          icon="navigate"
          label={t('navigation.recenter')}
          onPress={() => onCameraModeChange('follow')}
        />
      )}
      {cameraMode === 'follow' && trip.plan.mode !== 'foot' && (
        <Speedometer trip={trip} />
      )}
      <View style={styles.buttons}>
        <VoiceButton />
        {cameraMode !== 'overview' && (
          <IconButton
            variant="floating"
            icon="map-outline"
            label={t('navigation.overview')}
            onPress={() => onCameraModeChange('overview')}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm, marginLeft: 'auto' },
  button: { width: 52, height: 52 },
});
