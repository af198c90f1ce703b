import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CommunityListItem } from '../../../api/communities';
import { usePublicMediaUri } from '../../../api/media';
import { AppText, Avatar, Touchable } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, spacing } from '../../../styles';
import { MembershipBadge } from './MembershipBadge';

export function CommunityRow({
  community,
}: {
  community: CommunityListItem;
}): ReactElement {
  const { t } = useTranslation('communities');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { id, name, description, kind, joinMode, memberCount, membership } =
    community;
  const uri = usePublicMediaUri(community.coverUrl);
  const details = [
    t(`kinds.${kind}`),
    t('memberCount', { count: memberCount, number: formatNumber(memberCount) }),
    joinMode === 'request' && t('joinModes.request'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={[name, details, membership && t(`memberships.${membership}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.push('Community', { communityId: id })}
      style={styles.row}
    >
      <Avatar
        key={uri}
        name={name}
        source={uri ? { uri } : null}
        size={72}
        isSquare
      />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {details}
        </AppText>
        {description !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {description}
          </AppText>
        )}
        {membership && (
          <MembershipBadge membership={membership} style={styles.badge} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
