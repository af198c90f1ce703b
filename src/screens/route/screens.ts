import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type RouteParamList = {};

export const routeScreens: ScreenRegistry<RouteParamList> = {};
