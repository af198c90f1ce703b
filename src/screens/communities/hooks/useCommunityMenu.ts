import { useTranslation } from 'react-i18next';
import {
  useDeleteCommunity,
  useLeaveCommunity,
  useResetInvite,
  type Community,
} from '../../../api/communities';
import {
  confirmAction,
  showToast,
  type SheetOption,
} from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

type Confirmation = 'leave' | 'delete' | 'deleteLast' | 'revoke';

/** The menu options of a member or an admin. */
export function useCommunityMenu(community: Community): SheetOption[] {
  const { t } = useTranslation(['communities', 'common']);
  const navigation = useAppNavigation();
  const communityId = community.id;
  const { mutate: leaveCommunity } = useLeaveCommunity(communityId);
  const { mutate: deleteCommunity } = useDeleteCommunity(communityId);
  const { mutate: resetInvite } = useResetInvite(communityId);

  const actions: Record<Confirmation, () => void> = {
    leave: () => leaveCommunity({}),
    delete: () =>
      deleteCommunity(undefined, { onSuccess: () => navigation.goBack() }),
    deleteLast: () => actions.delete(),
    revoke: () =>
      resetInvite(
        { isEnabled: false },
        { onSuccess: () => showToast(t('invite.revoked')) },
      ),
  };

  async function runAfterConfirmation(name: Confirmation): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`confirm.${name}.title`, { name: community.name }),
      message: t(`confirm.${name}.message`),
      confirmLabel: t(`confirm.${name}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      actions[name]();
    }
  }

  function startLeaving(): void {
    if (community.isLastAdmin && community.memberCount > 1) {
      navigation.push('CommunityMembers', { communityId, isHandOver: true });
    } else {
      void runAfterConfirmation(community.isLastAdmin ? 'deleteLast' : 'leave');
    }
  }

  const leaveOption: SheetOption = {
    label: t('menu.leave'),
    icon: 'exit-outline',
    isDestructive: true,
    onSelect: startLeaving,
  };
  if (community.membership !== 'admin') {
    return [leaveOption];
  }
  const revokeOption: SheetOption = {
    label: t('menu.revoke'),
    icon: 'unlink-outline',
    onSelect: () => runAfterConfirmation('revoke'),
  };
  return [
    {
      label: t('common:edit'),
      icon: 'create-outline',
      onSelect: () => navigation.push('CommunityEditor', { communityId }),
    },
    {
      label: t('requests.title'),
      icon: 'person-add-outline',
      onSelect: () => navigation.push('CommunityRequests', { communityId }),
    },
    ...(community.inviteUrl ? [revokeOption] : []),
    leaveOption,
    {
      label: t('menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => runAfterConfirmation('delete'),
    },
  ];
}
