import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../api/paging';
import type { Post } from '../../api/posts';
import { radius, spacing } from '../../styles';
import { PagedList, Skeleton, type EmptyStateProps } from '../common';
import { PostCard } from './PostCard';
import { PostSheets } from './PostSheets';

export function PostSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')}>
      {[0, 1].map(index => (
        <View key={index} style={styles.skeleton}>
          <View style={styles.header}>
            <Skeleton width={44} height={44} borderRadius={radius.full} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="30%" height={12} />
            </View>
          </View>
          <Skeleton width="85%" height={14} />
          <Skeleton height={200} borderRadius={radius.image} />
        </View>
      ))}
    </View>
  );
}

interface PostListProps {
  /** Its key must start with `postListsQueryKey`, so that likes, votes and edits reach it. */
  query: PagedQuery<Post>;
  emptyState: EmptyStateProps;
  header?: ReactElement;
  /** The empty state stands directly below a tall header. */
  isCompact?: boolean;
  ref?: Ref<FlashListRef<Post>>;
}

export function PostList(props: PostListProps): ReactElement {
  return (
    <PostSheets>
      <PagedList
        {...props}
        getKey={post => post.id}
        getItemType={post => post.kind}
        renderItem={post => <PostCard post={post} />}
        skeleton={<PostSkeleton />}
        // Posts are added only when the reader asks for them, and must then be in view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </PostSheets>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
