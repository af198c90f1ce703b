import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetLiked, type Post } from '../../api/posts';
import { useFormatters } from '../../hooks/useFormatters';
import { useSystemActions } from '../../hooks/useSystemActions';
import { MINIMUM_TOUCH_SIZE, spacing, type ColorName } from '../../styles';
import { AppText, Icon, Touchable, type IconName } from '../common';
import { useOpenPostSheet } from './PostSheets';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  count?: number;
  color?: ColorName;
  onPress(): void;
}

function ActionButton({
  icon,
  label,
  count = 0,
  color = 'onSurfaceVariant',
  onPress,
}: ActionButtonProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
      {count > 0 && (
        <AppText color="onSurfaceVariant" isNumeric>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

/** `hasMenu` is for a card whose header has no menu button. */
export function PostActions({
  post,
  hasMenu,
}: {
  post: Post;
  hasMenu?: boolean;
}): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const { mutate: setLiked } = useSetLiked();
  const { shareText, getPublicUrl } = useSystemActions();
  const openSheet = useOpenPostSheet();
  return (
    <View style={styles.actions}>
      <ActionButton
        icon={post.isLiked ? 'heart' : 'heart-outline'}
        color={post.isLiked ? 'primary' : undefined}
        label={t(post.isLiked ? 'post.unlike' : 'post.like', {
          number: post.likeCount,
        })}
        count={post.likeCount}
        onPress={() => setLiked({ postId: post.id, isLiked: !post.isLiked })}
      />
      <ActionButton
        icon="chatbubble-outline"
        label={t('post.comments', { number: post.commentCount })}
        count={post.commentCount}
        onPress={() => openSheet('comments', post)}
      />
      <View style={styles.spacer} />
      {!post.community?.isMembersOnly && (
        <ActionButton
          icon="share-outline"
          label={t('common:share')}
          onPress={() => shareText(getPublicUrl(`/post/${post.id}`))}
        />
      )}
      {hasMenu && (
        <ActionButton
          icon="ellipsis-horizontal"
          label={t('common:more')}
          onPress={() => openSheet('menu', post)}
        />
      )}
    </View>
  );
}

const ICON_INSET = 11;

const styles = StyleSheet.create({
  // The icons line up with the card's text, and their touch targets extend past it.
  actions: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: -ICON_INSET,
  },
  button: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: ICON_INSET,
  },
  spacer: { flex: 1 },
});
