import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type BusinessParamList = {};

export const businessScreens: ScreenRegistry<BusinessParamList> = {};
