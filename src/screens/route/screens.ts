import type { TravelMode } from '@okolo/map-core/routing';
import type { RouteEndpoint } from '../../guidance/activeTrip';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { NavigationScreen } from './NavigationScreen';
import { RoutePlannerScreen } from './RoutePlannerScreen';
import { TripHistoryScreen } from './TripHistoryScreen';

export interface RoutePlannerParams {
  destination?: RouteEndpoint;
  /** Defaults to the user's location. */
  origin?: RouteEndpoint;
  /** Defaults to the mode that the user chose last. */
  mode?: TravelMode;
}

export type RouteParamList = {
  RoutePlanner: RoutePlannerParams | undefined;
  Navigation: undefined;
  TripHistory: undefined;
};

export const routeScreens: ScreenRegistry<RouteParamList> = {
  RoutePlanner: { component: RoutePlannerScreen, path: 'route' },
  Navigation: {
    component: NavigationScreen,
    options: { gestureEnabled: false, animation: 'fade' },
  },
  TripHistory: { component: TripHistoryScreen, path: 'trips' },
};
