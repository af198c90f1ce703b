import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  canViewCommunityContent,
  isCommunityMember,
  useCommunity,
  type Community,
} from '../../../api/communities';
import { Banner, isAccessError, QueryView } from '../../../components/common';
import { Screen } from '../../../components/layout';
import { spacing } from '../../../styles';
import { CommunityActions } from './CommunityActions';
import { CommunityFeed } from './CommunityFeed';
import { CommunityHeader } from './CommunityHeader';
import { CommunitySkeleton } from './CommunitySkeleton';
import { MembershipButton } from './MembershipButton';

function LockedContent({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation('communities');
  const state = community.membership === 'requested' ? 'requested' : 'locked';
  return (
    <ScrollView>
      <CommunityHeader community={community} />
      <Banner
        tone={state === 'requested' ? 'warning' : 'neutral'}
        icon={state === 'requested' ? 'time-outline' : 'lock-closed-outline'}
        title={t(`membership.${state}Title`)}
        message={t(`membership.${state}Message`)}
        style={styles.banner}
      />
    </ScrollView>
  );
}

interface CommunityViewProps {
  communityId: string;
  /** Set when an invite link opened the community. */
  inviteCode?: string;
}

export function CommunityView({
  communityId,
  inviteCode,
}: CommunityViewProps): ReactElement {
  const { t } = useTranslation('communities');
  const query = useCommunity(communityId);
  const community = isAccessError(query.error) ? undefined : query.data;
  const isInvitation = inviteCode !== undefined && !community?.membership;
  // The post list shows its own notice about stale data.
  const error =
    community && canViewCommunityContent(community) ? null : query.error;
  return (
    <Screen
      title={
        isInvitation
          ? t('invite.received')
          : community && t(`kinds.${community.kind}`)
      }
      actions={
        community &&
        isCommunityMember(community) && (
          <CommunityActions community={community} />
        )
      }
      footer={
        community && (
          <MembershipButton community={community} inviteCode={inviteCode} />
        )
      }
    >
      <QueryView query={{ ...query, error }} skeleton={<CommunitySkeleton />}>
        {data =>
          canViewCommunityContent(data) ? (
            <CommunityFeed community={data} onRefresh={query.refetch} />
          ) : (
            <LockedContent community={data} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.lg, marginTop: spacing.sm },
});
