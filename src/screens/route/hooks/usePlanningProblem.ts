import { getBboxCenter, getTileBbox } from '@okolo/map-core/geo';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isConnectionError } from '../../../api/apiError';
import type { EmptyStateProps } from '../../../components/common';
import { useLocationAccess } from '../../../hooks/useUserLocation';
import { useAppNavigation } from '../../../navigation/types';
import { RouteError, type PlanningFailure } from '../../../offline/localRoutes';
import {
  getDownloadName,
  getWaypointKind,
  getWaypointName,
} from '../plannerWaypoints';
import type { WaypointEditor } from './usePlannerWaypoints';
import type { RoutePlan } from './useRoutePlan';

export type PlanningProblem = Required<EmptyStateProps>;

/** Why the planner has no route and what the user can do about it. Null with a route, and while one is awaited. */
export function usePlanningProblem(
  { waypoints, chooseWaypoint }: WaypointEditor,
  { error, retry }: RoutePlan,
): PlanningProblem | null {
  const { t } = useTranslation(['route', 'common']);
  const navigation = useAppNavigation();
  const { status, turnOnLocation } = useLocationAccess();

  function describeProblem(
    key:
      | 'noOrigin'
      | 'noDestination'
      | 'locationOff'
      | 'farFromRoad'
      | 'noRoute'
      | 'tooLong'
      | 'gap',
    icon: PlanningProblem['icon'],
    onPress: () => void,
    name?: string | null,
  ): PlanningProblem {
    const action = { label: t(`problem.${key}.action`), onPress };
    return {
      icon,
      accent: 'coral',
      title: t(`problem.${key}.title`),
      message: t(`problem.${key}.message`, { name }),
      action,
    };
  }

  function describeFailure(failure: PlanningFailure): PlanningProblem {
    switch (failure.code) {
      case 'waypoint_far_from_road': {
        const index = failure.waypointIndex;
        return describeProblem(
          'farFromRoad',
          'trail-sign-outline',
          () => chooseWaypoint(index),
          getWaypointName(t, waypoints[index]),
        );
      }
      case 'no_route':
        return describeProblem('noRoute', 'trail-sign-outline', () =>
          chooseWaypoint(failure.legIndex + 1),
        );
      case 'route_too_long':
        return describeProblem('tooLong', 'trail-sign-outline', () =>
          chooseWaypoint(waypoints.length - 1),
        );
      case 'missing_cells': {
        // The corridor passes through the missing cell nearest to the route, because roads need not run straight.
        const points = waypoints.flatMap(({ endpoint }) => endpoint ?? []);
        points.splice(-1, 0, getBboxCenter(getTileBbox(failure.cells[0])));
        const route = { points, name: getDownloadName(t, waypoints) };
        return {
          ...describeProblem('gap', 'cloud-offline-outline', () =>
            navigation.navigate('OfflineAreaPicker', { route }),
          ),
          accent: 'amber',
        };
      }
      case 'outside_downloads': {
        const waypoint = waypoints[failure.waypointIndex];
        return {
          icon: 'cloud-offline-outline',
          accent: 'amber',
          title: t(
            `problem.outside.${getWaypointKind(failure.waypointIndex, waypoints.length)}`,
          ),
          message: t('problem.outside.message', {
            name: getWaypointName(t, waypoint),
          }),
          action: {
            label: t('problem.outside.action'),
            onPress: () =>
              navigation.navigate('OfflineAreaPicker', {
                center: waypoint.endpoint ?? undefined,
              }),
          },
        };
      }
    }
  }

  const emptyIndex = waypoints.findIndex(
    ({ endpoint, isMyLocation }) => !endpoint && !isMyLocation,
  );
  if (emptyIndex >= 0) {
    return describeProblem(
      emptyIndex === 0 ? 'noOrigin' : 'noDestination',
      'search',
      () => chooseWaypoint(emptyIndex),
    );
  }
  if (status === 'off' && waypoints.some(({ isMyLocation }) => isMyLocation)) {
    return describeProblem('locationOff', 'navigate-outline', turnOnLocation);
  }
  if (error instanceof RouteError) {
    return describeFailure(error.failure);
  }
  return (
    error && {
      icon: 'alert-circle-outline',
      accent: 'amber',
      title: t(
        isConnectionError(error) ? 'common:offlineTitle' : 'common:loadFailed',
      ),
      message: getErrorMessage(error),
      action: { label: t('common:retry'), onPress: retry },
    }
  );
}
