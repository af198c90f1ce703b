import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type FeedParamList = {};

export const feedScreens: ScreenRegistry<FeedParamList> = {};
