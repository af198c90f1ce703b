import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type AdminParamList = {};

export const adminScreens: ScreenRegistry<AdminParamList> = {};
