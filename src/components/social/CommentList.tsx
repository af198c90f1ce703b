import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useComments,
  useDeleteComment,
  type Comment,
} from '../../api/comments';
import type { Post } from '../../api/posts';
import { useAccount } from '../../auth/sessionStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/types';
import { defineStyles, MINIMUM_TOUCH_SIZE, spacing } from '../../styles';
import {
  AppText,
  confirmAction,
  PagedList,
  SkeletonList,
  Touchable,
} from '../common';
import { updateCommentDraft } from './commentDrafts';
import { PersonAvatar } from './PersonAvatar';

interface CommentListProps {
  post: Post;
  header?: ReactElement;
  /** Runs before another screen opens, so that a sheet can close. */
  onNavigate?(): void;
}

function CommentAction({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {label}
      </AppText>
    </Touchable>
  );
}

function CommentRow({
  post,
  comment,
  onNavigate,
}: CommentListProps & { comment: Comment }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const { mutate: deleteComment } = useDeleteComment(post.id);
  const { id, author, parent } = comment;
  const canDelete = [author.id, post.author.id].includes(useAccount().id);

  function openAuthor(): void {
    onNavigate?.();
    navigation.push('Person', { username: author.username });
  }

  async function confirmDeletion(): Promise<void> {
    if (
      await confirmAction({
        title: t('comments.deleteTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      deleteComment(id);
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={t('post.openAuthor', { name: author.displayName })}
        onPress={openAuthor}
        style={styles.avatar}
      >
        <PersonAvatar person={author} size={36} />
      </Touchable>
      <View style={styles.content}>
        <AppText variant="caption" color="onSurfaceVariant">
          <AppText variant="captionStrong">{author.displayName}</AppText> ·{' '}
          {formatRelativeTime(comment.createdAt)}
        </AppText>
        {parent && (
          <View style={styles.quote}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
            >
              {parent.authorName}: {parent.text}
            </AppText>
          </View>
        )}
        <AppText selectable>{comment.text}</AppText>
        <View style={styles.actions}>
          <CommentAction
            label={t('comments.reply')}
            onPress={() =>
              updateCommentDraft(post.id, {
                parent: { id, authorName: author.displayName },
              })
            }
          />
          {canDelete && (
            <CommentAction
              label={t('common:delete')}
              onPress={confirmDeletion}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function CommentList({
  post,
  header,
  onNavigate,
}: CommentListProps): ReactElement {
  const { t } = useTranslation('feed');
  return (
    <PagedList
      query={useComments(post.id)}
      header={header}
      getKey={comment => comment.id}
      renderItem={comment => (
        <CommentRow post={post} comment={comment} onNavigate={onNavigate} />
      )}
      skeleton={<SkeletonList rowCount={3} />}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: t('comments.emptyTitle'),
        message: t('comments.emptyMessage'),
      }}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  avatar: { width: MINIMUM_TOUCH_SIZE, height: MINIMUM_TOUCH_SIZE },
  content: { flex: 1, gap: 2 },
  quote: {
    marginVertical: 2,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.primary,
  },
  actions: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.sm },
  action: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
