import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type MapParamList = {};

export const mapScreens: ScreenRegistry<MapParamList> = {};
