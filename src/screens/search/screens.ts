import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type SearchParamList = {};

export const searchScreens: ScreenRegistry<SearchParamList> = {};
