import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { SettingsScreen } from './SettingsScreen';

export type ProfileParamList = {
  Settings: undefined;
};

export const profileScreens: ScreenRegistry<ProfileParamList> = {
  Settings: { component: SettingsScreen, path: 'settings' },
};
