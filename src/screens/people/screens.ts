import type { BlockKind, PageBlock, PageOwner } from '../../api/pages';
import type { FollowRelation } from '../../api/peopleLists';
import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { BlockEditorScreen } from './BlockEditorScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowListScreen } from './FollowListScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { PageBuilderScreen } from './PageBuilderScreen';
import { PersonScreen } from './PersonScreen';

export type PeopleParamList = {
  Person: { username: string };
  FollowList: { userId: string; displayName: string; relation: FollowRelation };
  EditProfile: undefined;
  PageBuilder: PageOwner;
  /** Adds a block of `kind` unless `block` is given. */
  BlockEditor: { owner: PageOwner; kind: BlockKind; block?: PageBlock };
  Notifications: undefined;
};

export const peopleScreens: ScreenRegistry<PeopleParamList> = {
  Person: { component: PersonScreen, path: 'people/:username' },
  FollowList: { component: FollowListScreen },
  EditProfile: { component: EditProfileScreen },
  PageBuilder: { component: PageBuilderScreen },
  BlockEditor: { component: BlockEditorScreen },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
