import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, confirmAction } from '../../components/common';
import { OfflineBadge } from '../../components/common/OfflineBadge';
import { useTripStore } from '../../guidance/tripStores';
import { getTripController } from '../../guidance/useTripServices';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../offline/useIsOffline';
import { usePlatform } from '../../platform';
import { spacing } from '../../styles';
import { BottomPanel } from './components/BottomPanel';
import { ManeuverBanner } from './components/ManeuverBanner';
import {
  NavigationControls,
  type CameraMode,
} from './components/NavigationControls';
import { NavigationMap } from './components/NavigationMap';
import { TopOverlay } from './components/TopOverlay';
import { TripProgress } from './components/TripProgress';
import { TripSummaryView } from './components/TripSummaryView';
import { useMeasuredHeight } from './hooks/useMeasuredHeight';

function useScreenAwake(isAwake: boolean): void {
  const { screenWakeLock } = usePlatform();
  useFocusEffect(
    useCallback(() => {
      if (!isAwake) {
        return undefined;
      }
      screenWakeLock.acquire();
      return () => screenWakeLock.release();
    }, [isAwake, screenWakeLock]),
  );
}

/** Turn-by-turn guidance, and then the summary of the trip over the same map. */
export function NavigationScreen({
  navigation,
}: ScreenProps<'Navigation'>): ReactElement | null {
  const { t } = useTranslation('route');
  const { trip, summary } = useTripStore();
  const isOffline = useIsOffline();
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [topHeight, onTopLayout] = useMeasuredHeight(200);
  const [bottomHeight, onBottomLayout] = useMeasuredHeight(110);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('stopPrompt.title'),
      message: t('stopPrompt.message'),
      confirmLabel: t('stopPrompt.confirm'),
      cancelLabel: t('stopPrompt.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      getTripController().finish('stopped');
    }
  }
  usePreventRemove(trip !== null, confirmStop);
  useScreenAwake(trip !== null);

  const shownTrip = trip ?? summary?.finalState;
  if (!shownTrip) {
    return null;
  }
  return (
    <View style={styles.screen}>
      <NavigationMap
        trip={shownTrip}
        cameraMode={cameraMode}
        hasEnded={!trip}
        topInset={topHeight}
        bottomInset={bottomHeight}
        onGesture={() => setCameraMode('free')}
      />
      <TopOverlay onLayout={onTopLayout}>
        {trip && <ManeuverBanner trip={trip} />}
        <View style={styles.badges}>
          {isOffline && <OfflineBadge />}
          {trip && !trip.hasSignal && (
            <Badge
              tone="warning"
              icon="locate-outline"
              label={t('navigation.noSignal')}
            />
          )}
        </View>
      </TopOverlay>
      {trip && (
        <NavigationControls
          trip={trip}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
          bottomInset={bottomHeight}
        />
      )}
      <BottomPanel onLayout={onBottomLayout}>
        {trip && <TripProgress trip={trip} onStop={confirmStop} />}
        {summary && (
          <TripSummaryView summary={summary} onDone={navigation.popToTop} />
        )}
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
