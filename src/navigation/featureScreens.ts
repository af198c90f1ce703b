import { profileScreens, type ProfileParamList } from '../screens/profile/screens';
import type { ScreenRegistry } from './screenRegistry';

export type FeatureParamList = ProfileParamList;

export const featureScreens: ScreenRegistry<FeatureParamList> = {
  ...profileScreens,
};
