import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type PlaceParamList = {};

export const placeScreens: ScreenRegistry<PlaceParamList> = {};
