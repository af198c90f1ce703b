import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useCreateComment } from '../../api/comments';
import { spacing } from '../../styles';
import { AppText, FormError, Icon, IconButton, SendField } from '../common';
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
      <SendField
        ref={inputRef}
        label={t('comments.field')}
        sendLabel={t('comments.send')}
        maxLength={MAXIMUM_COMMENT_LENGTH}
        value={text}
        isPending={createComment.isPending}
        onChangeText={newText =>
          createComment.isPending ||
          updateCommentDraft(postId, { text: newText })
        }
        onSend={sendComment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  replyText: { flex: 1 },
});
