import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { CommunitiesScreen } from './CommunitiesScreen';
import { CommunityEditorScreen } from './CommunityEditorScreen';
import { CommunityInviteScreen } from './CommunityInviteScreen';
import { CommunityMembersScreen } from './CommunityMembersScreen';
import { CommunityRequestsScreen } from './CommunityRequestsScreen';
import { CommunityScreen } from './CommunityScreen';

export type CommunitiesParamList = {
  Communities: { tab?: 'discover' | 'own' } | undefined;
  Community: { communityId: string };
  CommunityInvite: { inviteCode: string };
  /** Creates a community without `communityId`. */
  CommunityEditor: { communityId?: string } | undefined;
  /** With `isHandOver`, the last admin chooses a successor and leaves. */
  CommunityMembers: { communityId: string; isHandOver?: boolean };
  CommunityRequests: { communityId: string };
};

export const communitiesScreens: ScreenRegistry<CommunitiesParamList> = {
  Communities: { component: CommunitiesScreen, path: 'communities' },
  Community: { component: CommunityScreen, path: 'community/:communityId' },
  CommunityInvite: {
    component: CommunityInviteScreen,
    path: 'join/:inviteCode',
  },
  CommunityEditor: { component: CommunityEditorScreen },
  CommunityMembers: { component: CommunityMembersScreen },
  CommunityRequests: { component: CommunityRequestsScreen },
};
