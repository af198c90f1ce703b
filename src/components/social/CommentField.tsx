import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useCreateComment } from '../../api/comments';
import {
  defineStyles,
  fonts,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
} from '../../styles';
import { AppText, FormError, Icon, IconButton } from '../common';
import { updateCommentDraft, useCommentDraft } from './commentDrafts';

const MAXIMUM_COMMENT_LENGTH = 1000;

export interface CommentFieldHandle {
  focus(): void;
}

/** Its text survives closing the sheet and restarting the app. */
export function CommentField({
  postId,
  ref,
}: {
  postId: string;
  ref?: Ref<CommentFieldHandle>;
}): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { text, parent, idempotencyKey } = useCommentDraft(postId);
  const createComment = useCreateComment(postId);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  useEffect(() => {
    if (parent) {
      inputRef.current?.focus();
    }
  }, [parent]);

  function sendComment(): void {
    // Unlike a callback of `mutate`, the promise settles also after the sheet has closed.
    createComment
      .mutateAsync({ body: { text, parentId: parent?.id }, idempotencyKey })
      .then(
        () => updateCommentDraft(postId, { text: '', parent: null }),
        () => {},
      );
  }

  return (
    <View style={styles.field}>
      <FormError error={createComment.error} />
      {parent && (
        <View style={styles.reply}>
          <Icon name="arrow-undo-outline" size={16} color="primary" />
          <AppText
            variant="captionStrong"
            color="primary"
            numberOfLines={1}
            style={styles.replyText}
          >
            {t('comments.replyingTo', { name: parent.authorName })}
          </AppText>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('comments.cancelReply')}
            onPress={() => updateCommentDraft(postId, { parent: null })}
          />
        </View>
      )}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label={t('comments.field')}
          placeholder={t('comments.field')}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          multiline
          maxLength={MAXIMUM_COMMENT_LENGTH}
          maxFontSizeMultiplier={1.8}
          value={text}
          onChangeText={newText =>
            createComment.isPending ||
            updateCommentDraft(postId, { text: newText })
          }
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('comments.send')}
          isDisabled={!text.trim() || createComment.isPending}
          onPress={sendComment}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  replyText: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
  },
  sendButton: { backgroundColor: colors.primary },
}));
