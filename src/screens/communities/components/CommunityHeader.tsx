import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  canViewCommunityContent,
  type Community,
} from '../../../api/communities';
import { useCommunityMembers } from '../../../api/communityMembers';
import { listPagedItems } from '../../../api/paging';
import {
  AppText,
  Badge,
  Banner,
  Icon,
  ListRow,
} from '../../../components/common';
import { MediaImage } from '../../../components/media';
import { PersonAvatar } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing, useTheme } from '../../../styles';
import { COMMUNITY_KIND_STYLES } from '../communityKinds';
import { MembershipBadge } from './MembershipBadge';

const PREVIEW_MEMBER_COUNT = 4;

function CommunityCover({
  community: { cover, kind },
}: {
  community: Community;
}): ReactElement {
  const styles = useStyles();
  const { icon, accent } = COMMUNITY_KIND_STYLES[kind];
  const { container, content } = useTheme().accents[accent];
  return cover ? (
    <MediaImage media={cover} style={styles.cover} />
  ) : (
    <View
      style={[styles.cover, styles.placeholder, { backgroundColor: container }]}
    >
      <Icon name={icon} size={56} tint={content} />
    </View>
  );
}

function MembersRow({
  communityId,
  title,
}: {
  communityId: string;
  title: string;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const members = listPagedItems(useCommunityMembers(communityId).data).slice(
    0,
    PREVIEW_MEMBER_COUNT,
  );
  return (
    <ListRow
      title={title}
      hasDivider={false}
      onPress={() => navigation.push('CommunityMembers', { communityId })}
      leading={
        <View style={styles.avatars}>
          {members.map(({ person }) => (
            <View key={person.id} style={styles.avatar}>
              <PersonAvatar person={person} size={30} />
            </View>
          ))}
        </View>
      }
    />
  );
}

export function CommunityHeader({
  community,
}: {
  community: Community;
}): ReactElement {
  const { t } = useTranslation('communities');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const {
    id,
    name,
    description,
    kind,
    joinMode,
    membership,
    memberCount,
    requestCount,
  } = community;
  const memberCountText = t('memberCount', {
    count: memberCount,
    number: formatNumber(memberCount),
  });
  return (
    <View style={styles.header}>
      <CommunityCover community={community} />
      <AppText variant="display" role="heading">
        {name}
      </AppText>
      <View style={styles.badges}>
        <Badge
          label={t(`kinds.${kind}`)}
          icon={COMMUNITY_KIND_STYLES[kind].icon}
        />
        <Badge
          label={t(`joinModes.${joinMode}`)}
          icon={joinMode === 'open' ? 'globe-outline' : 'lock-closed'}
        />
        {membership && <MembershipBadge membership={membership} />}
      </View>
      {description !== '' && <AppText selectable>{description}</AppText>}
      {canViewCommunityContent(community) ? (
        <MembersRow communityId={id} title={memberCountText} />
      ) : (
        <AppText variant="bodyStrong">{memberCountText}</AppText>
      )}
      {requestCount > 0 && (
        <Banner
          tone="primary"
          icon="person-add-outline"
          title={t('requests.count', {
            count: requestCount,
            number: formatNumber(requestCount),
          })}
          onPress={() =>
            navigation.push('CommunityRequests', { communityId: id })
          }
        />
      )}
    </View>
  );
}

const AVATAR_OVERLAP = 10;

const useStyles = defineStyles(({ colors }) => ({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  cover: { height: 168, borderRadius: radius.image, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: {
    marginRight: -AVATAR_OVERLAP,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
  },
}));
