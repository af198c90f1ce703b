import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  isCommunityMember,
  useCommunityPosts,
  type Community,
} from '../../../api/communities';
import { postHandler } from '../../../api/postDelivery';
import { SectionHeader } from '../../../components/common';
import { PostList } from '../../../components/social';
import { useOutboxItems } from '../../../offline/outbox';
import { spacing } from '../../../styles';
import { PendingPostCard } from '../../feed/components/PendingPostCard';
import { COMMUNITY_SECTIONS } from '../sections';
import { CommunityHeader } from './CommunityHeader';

interface CommunityFeedProps {
  community: Community;
  onRefresh(): void;
}

export function CommunityFeed({
  community,
  onRefresh,
}: CommunityFeedProps): ReactElement {
  const { t } = useTranslation('communities');
  const posts = useCommunityPosts(community.id);
  const pendingItems = useOutboxItems(postHandler).filter(
    ({ payload }) =>
      payload.request.kind === 'post' &&
      payload.request.communityId === community.id,
  );

  function refetchPage(): ReturnType<typeof posts.refetch> {
    onRefresh();
    return posts.refetch();
  }

  return (
    <PostList
      isCompact
      query={{ ...posts, refetch: refetchPage }}
      header={
        <>
          <CommunityHeader community={community} />
          {COMMUNITY_SECTIONS.map((Section, index) => (
            <Section
              key={index}
              community={community}
              isAdmin={community.membership === 'admin'}
            />
          ))}
          <SectionHeader title={t('feed.title')} style={styles.title} />
          {pendingItems.map(item => (
            <PendingPostCard key={item.id} item={item} />
          ))}
        </>
      }
      emptyState={{
        icon: 'chatbubbles-outline',
        accent: 'purple',
        title: t('feed.empty'),
        message: t(
          isCommunityMember(community)
            ? 'feed.emptyMemberMessage'
            : 'feed.emptyVisitorMessage',
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg } });
