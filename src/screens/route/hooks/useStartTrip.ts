import type { Route, TravelMode } from '@okolo/map-core/routing';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/common';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import { getTripController } from '../../../guidance/useTripServices';
import { useLocationAccess } from '../../../hooks/useUserLocation';
import { useAppNavigation } from '../../../navigation/types';
import type { PlannerWaypoint } from '../plannerWaypoints';

/** Asks for location access when it is off, then starts guidance in place of the planner. */
export function useStartTrip(): (
  route: Route,
  mode: TravelMode,
  waypoints: PlannerWaypoint[],
) => Promise<void> {
  const { t } = useTranslation('route');
  const navigation = useAppNavigation();
  const { status, turnOnLocation } = useLocationAccess();

  async function requestLocationAccess(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('locationPrompt.title'),
      message: t('locationPrompt.message'),
      confirmLabel: t('locationPrompt.confirm'),
    });
    return isConfirmed && turnOnLocation();
  }

  return async (route, mode, waypoints) => {
    if (
      (status === 'on' || (await requestLocationAccess())) &&
      navigation.isFocused()
    ) {
      const [origin, ...targets] = waypoints.flatMap(
        ({ endpoint }) => endpoint ?? [],
      );
      getTripController().start(
        { mode, avoid: useRoutePreferencesStore.getState().avoid, targets },
        route,
        origin,
      );
      navigation.replace('Navigation');
    }
  };
}
