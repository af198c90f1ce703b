import type { ScreenRegistry } from '../../navigation/screenRegistry';

export type PeopleParamList = {
  Person: { username: string };
  Notifications: undefined;
};

export const peopleScreens: ScreenRegistry<PeopleParamList> = {
  Person: { component: () => null, path: 'people/:username' },
  Notifications: { component: () => null },
};
