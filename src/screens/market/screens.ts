import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type MarketParamList = {};

export const marketScreens: ScreenRegistry<MarketParamList> = {};
