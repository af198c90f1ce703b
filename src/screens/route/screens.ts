import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { NavigationScreen } from './NavigationScreen';
import type { RoutePlannerParams } from './plannerParams';
import { RoutePlannerScreen } from './RoutePlannerScreen';
import { TripHistoryScreen } from './TripHistoryScreen';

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
