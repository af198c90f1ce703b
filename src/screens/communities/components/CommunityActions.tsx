import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetInvite, type Community } from '../../../api/communities';
import {
  confirmAction,
  IconButton,
  OptionSheet,
} from '../../../components/common';
import { ShareLinkSheet } from '../../../components/page';
import { useCommunityMenu } from '../hooks/useCommunityMenu';

/** A member's header buttons: the invite link and the menu. */
export function CommunityActions({
  community,
}: {
  community: Community;
}): ReactElement {
  const { t } = useTranslation(['communities', 'common']);
  const menuOptions = useCommunityMenu(community);
  const { mutate: resetInvite, isPending } = useResetInvite(community.id);
  const [openSheet, setOpenSheet] = useState<'invite' | 'menu' | null>(null);
  const { name, inviteUrl, membership } = community;

  async function openInvite(): Promise<void> {
    if (inviteUrl) {
      setOpenSheet('invite');
    } else if (
      await confirmAction({
        title: t('invite.createTitle'),
        message: t('invite.createMessage'),
        confirmLabel: t('invite.create'),
      })
    ) {
      resetInvite(
        { isEnabled: true },
        { onSuccess: () => setOpenSheet('invite') },
      );
    }
  }

  return (
    <>
      {(inviteUrl !== null || membership === 'admin') && (
        <IconButton
          icon="qr-code-outline"
          label={t('invite.title')}
          isDisabled={isPending}
          onPress={openInvite}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'invite' && inviteUrl && (
        <ShareLinkSheet
          title={t('invite.title')}
          url={inviteUrl}
          message={t('invite.message', { name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={name}
        options={menuOptions}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
