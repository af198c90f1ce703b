import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type PointsParamList = {};

export const pointsScreens: ScreenRegistry<PointsParamList> = {};
