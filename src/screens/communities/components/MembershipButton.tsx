import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isCommunityMember,
  useJoinCommunity,
  useLeaveCommunity,
  type Community,
} from '../../../api/communities';
import { Button } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';

interface MembershipButtonProps {
  community: Community;
  inviteCode?: string;
}

/** The main action of a community: join, withdraw the request, or post. */
export function MembershipButton({
  community,
  inviteCode,
}: MembershipButtonProps): ReactElement {
  const { t } = useTranslation('communities');
  const navigation = useAppNavigation();
  const { id, name, joinMode } = community;
  const joining = useJoinCommunity(id);
  const leaving = useLeaveCommunity(id);
  if (isCommunityMember(community)) {
    return (
      <Button
        label={t('feed.write')}
        icon="create-outline"
        onPress={() =>
          navigation.navigate('Composer', {
            kind: 'post',
            community: { id, name, joinMode },
          })
        }
      />
    );
  }
  if (community.membership === 'requested') {
    return (
      <Button
        label={t('membership.withdraw')}
        variant="secondary"
        isPending={leaving.isPending}
        onPress={() => leaving.mutate({})}
      />
    );
  }
  return (
    <Button
      label={t(
        community.needsApproval ? 'membership.request' : 'membership.join',
      )}
      icon="person-add-outline"
      isPending={joining.isPending}
      onPress={() => joining.mutate({ inviteCode })}
    />
  );
}
