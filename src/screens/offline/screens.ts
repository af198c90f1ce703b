import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type OfflineParamList = {};

export const offlineScreens: ScreenRegistry<OfflineParamList> = {};
