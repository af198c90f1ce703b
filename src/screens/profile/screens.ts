import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { SessionsScreen } from './SessionsScreen';
import { SettingsScreen } from './SettingsScreen';

export type ProfileParamList = {
  Settings: undefined;
  BlockedPeople: undefined;
  Sessions: undefined;
};

export const profileScreens: ScreenRegistry<ProfileParamList> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  BlockedPeople: { component: BlockedPeopleScreen },
  Sessions: { component: SessionsScreen },
};
