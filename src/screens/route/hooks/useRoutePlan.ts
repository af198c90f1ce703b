import type { LatLng } from '@okolo/map-core/geo';
import {
  decodePolyline,
  MAXIMUM_ALTERNATIVE_COUNT,
  type Route,
  type RouteSummaries,
  type TravelMode,
} from '@okolo/map-core/routing';
import { useMemo, useState } from 'react';
import { useRoutes, useRouteSummaries } from '../../../api/routes';
import { useRoutePreferencesStore } from '../../../guidance/tripStores';
import type { PlannerWaypoint } from '../plannerWaypoints';

export interface PlannedRoute {
  route: Route;
  points: LatLng[];
}

export interface RoutePlan {
  mode: TravelMode;
  selectMode(mode: TravelMode): void;
  /** The best route first. Empty while loading and after an error. */
  routes: PlannedRoute[];
  selectedIndex: number;
  selectRoute(index: number): void;
  summaries: Partial<RouteSummaries>;
  isOffline: boolean;
  error: Error | null;
  retry(): void;
}

export function useRoutePlan(
  waypoints: PlannerWaypoint[],
  initialMode?: TravelMode,
): RoutePlan {
  const [mode, setMode] = useState(
    initialMode ?? useRoutePreferencesStore.getState().mode,
  );
  const avoid = useRoutePreferencesStore(preferences => preferences.avoid);
  const points = waypoints.flatMap(({ endpoint }) =>
    endpoint ? [{ lat: endpoint.lat, lng: endpoint.lng }] : [],
  );
  const request =
    points.length === waypoints.length ? { waypoints: points, avoid } : null;

  const routesQuery = useRoutes(
    request && {
      ...request,
      mode,
      alternativeCount: MAXIMUM_ALTERNATIVE_COUNT,
    },
  );
  const summariesQuery = useRouteSummaries(request);
  const result = routesQuery.data?.value;
  const routes = useMemo(
    () =>
      result?.map(route => ({
        route,
        points: decodePolyline(route.polyline),
      })) ?? [],
    [result],
  );

  const [selectedPolyline, setSelectedPolyline] = useState<string | null>(null);
  const selectedIndex = Math.max(
    0,
    routes.findIndex(({ route }) => route.polyline === selectedPolyline),
  );

  return {
    mode,
    selectMode(nextMode) {
      setMode(nextMode);
      setSelectedPolyline(null);
      useRoutePreferencesStore.setState({ mode: nextMode });
    },
    routes,
    selectedIndex,
    selectRoute: index => setSelectedPolyline(routes[index].route.polyline),
    summaries: {
      ...summariesQuery.data?.value,
      ...(result && { [mode]: result[selectedIndex] }),
    },
    isOffline: routesQuery.data?.isOffline ?? false,
    error: result || routesQuery.isFetching ? null : routesQuery.error,
    retry() {
      void routesQuery.refetch();
      void summariesQuery.refetch();
    },
  };
}
