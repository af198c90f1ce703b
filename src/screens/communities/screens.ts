import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type CommunitiesParamList = {};

export const communitiesScreens: ScreenRegistry<CommunitiesParamList> = {};
