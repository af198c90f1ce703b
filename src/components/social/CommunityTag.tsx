import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '../../api/posts';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../styles';
import { AppText, Icon, Touchable } from '../common';

export function CommunityTag({
  community,
}: {
  community: NonNullable<Post['community']>;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={community.name}
      hitSlop={spacing.md}
      onPress={() =>
        navigation.navigate('Community', { communityId: community.id })
      }
      style={styles.tag}
    >
      <Icon
        name={community.isMembersOnly ? 'lock-closed' : 'people'}
        size={14}
        color="onSurfaceVariant"
      />
      <AppText
        variant="captionStrong"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.name}
      >
        {community.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
