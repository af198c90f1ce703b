import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitedCommunityId } from '../../api/communities';
import { EmptyState, isAccessError, QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { CommunitySkeleton } from './components/CommunitySkeleton';
import { CommunityView } from './components/CommunityView';

export function CommunityInviteScreen({
  navigation,
  route,
}: ScreenProps<'CommunityInvite'>): ReactElement {
  const { t } = useTranslation('communities');
  const { inviteCode } = route.params;
  const query = useInvitedCommunityId(inviteCode);
  if (query.data) {
    return <CommunityView communityId={query.data} inviteCode={inviteCode} />;
  }
  return (
    <Screen title={t('invite.received')}>
      {isAccessError(query.error) ? (
        <EmptyState
          icon="unlink-outline"
          title={t('invite.invalidTitle')}
          message={t('invite.invalidMessage')}
          action={{
            label: t('list.browse'),
            onPress: () => navigation.replace('Communities'),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<CommunitySkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
