import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePost } from '../../api/posts';
import {
  isAccessError,
  QueryView,
  SectionHeader,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { PostCard, PostSheets, PostSkeleton } from '../../components/social';
import {
  CommentField,
  type CommentFieldHandle,
} from '../../components/social/CommentField';
import { CommentList } from '../../components/social/CommentList';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

export function PostScreen({
  navigation,
  route,
}: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.postId);
  const commentFieldRef = useRef<CommentFieldHandle>(null);
  const post = isAccessError(query.error) ? undefined : query.data;

  return (
    <PostSheets
      onPostRemoved={navigation.goBack}
      onOpenComments={() => commentFieldRef.current?.focus()}
    >
      <Screen
        title={t(`composer.kinds.${post?.kind ?? 'post'}`)}
        footer={post && <CommentField ref={commentFieldRef} postId={post.id} />}
      >
        {post ? (
          <CommentList
            post={post}
            header={
              <View style={styles.header}>
                <PostCard post={post} isExpanded />
                <SectionHeader
                  title={t('comments.title')}
                  style={styles.commentsTitle}
                />
              </View>
            }
          />
        ) : (
          <QueryView query={query} skeleton={<PostSkeleton />}>
            {() => null}
          </QueryView>
        )}
      </Screen>
    </PostSheets>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  commentsTitle: { marginTop: spacing.md },
});
