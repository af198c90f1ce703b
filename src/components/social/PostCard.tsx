import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post, PostPlace } from '../../api/posts';
import { useAccount } from '../../auth/sessionStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/types';
import { defineStyles, spacing } from '../../styles';
import { AppText, Banner, Chip, IconButton, Touchable } from '../common';
import { CategoryIcon } from '../map';
import { MediaGallery } from '../media';
import { useDisplayName } from '../place';
import { CommunityTag } from './CommunityTag';
import { PersonAvatar } from './PersonAvatar';
import { PollView } from './PollView';
import { PostActions } from './PostActions';
import { useOpenPostSheet } from './PostSheets';
import { PulseCard } from './PulseCard';
import { usePostDistance } from './usePostDistance';

const PREVIEW_LENGTH = 320;
const PREVIEW_LINE_COUNT = 7;

interface PostCardProps {
  post: Post;
  /** On the post's own screen the whole text is shown. */
  isExpanded?: boolean;
}

function PostHeader({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['feed', 'common', 'business']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openSheet = useOpenPostSheet();
  const { formatRelativeTime } = useFormatters();
  const { author, business } = post;
  const name = business?.name ?? author.displayName;
  const details = [
    business && t('business:news.title'),
    usePostDistance(post),
    formatRelativeTime(post.createdAt),
    business?.acceptsPoints && t('business:acceptsPoints'),
    post.editedAt && t('post.edited'),
  ];
  return (
    <View style={styles.header}>
      <Touchable
        label={t('post.openAuthor', { name })}
        onPress={() =>
          business
            ? navigation.push('Business', {
                businessId: business.id,
                source: 'feed',
              })
            : navigation.push('Person', { username: author.username })
        }
        style={styles.author}
      >
        {business ? (
          <CategoryIcon category={business.category} size={44} />
        ) : (
          <PersonAvatar person={author} />
        )}
        <View style={styles.authorText}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="onSurfaceVariant"
        label={t('common:more')}
        onPress={() => openSheet('menu', post)}
        style={styles.menuButton}
      />
    </View>
  );
}

function PostText({ post, isExpanded }: PostCardProps): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  if (isExpanded) {
    return (
      <AppText variant="bodyLarge" selectable>
        {post.text}
      </AppText>
    );
  }
  const isLong =
    post.text.length > PREVIEW_LENGTH ||
    post.text.split('\n').length > PREVIEW_LINE_COUNT;
  return (
    <Touchable
      label={post.text}
      accessibilityHint={t('post.open')}
      hitSlop={spacing.md}
      onPress={() => navigation.push('Post', { postId: post.id })}
    >
      <AppText numberOfLines={isLong ? PREVIEW_LINE_COUNT - 1 : undefined}>
        {post.text}
      </AppText>
      {isLong && (
        <AppText variant="bodyStrong" color="primary">
          {t('post.showMore')}
        </AppText>
      )}
    </Touchable>
  );
}

function PlaceTag({ place }: { place: PostPlace }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.placeTag}>
      <Chip
        label={useDisplayName(place).primary}
        leading={<CategoryIcon category={place.category} size={20} />}
        onPress={() =>
          navigation.push('Place', { placeId: place.id, source: 'feed' })
        }
      />
    </View>
  );
}

/** A post or a pulse note, without the screen margin. It must be inside `PostSheets`. */
export function PostCard({ post, isExpanded }: PostCardProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const isOwnPost = useAccount().id === post.author.id;
  const reviewNotice = post.isHidden && (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t('post.underReview')}
      style={styles.notice}
    />
  );
  if (post.kind === 'pulse') {
    return (
      <>
        {reviewNotice}
        <PulseCard post={post} />
      </>
    );
  }
  return (
    <View style={styles.card}>
      {reviewNotice}
      <View style={styles.content}>
        {post.community && <CommunityTag community={post.community} />}
        <PostHeader post={post} />
        {post.text !== '' && <PostText post={post} isExpanded={isExpanded} />}
        <MediaGallery media={post.media} />
        {post.poll && (
          <PollView postId={post.id} poll={post.poll} isOwnPost={isOwnPost} />
        )}
      </View>
      {post.place && post.place.id !== post.business?.placeId && (
        <PlaceTag place={post.place} />
      )}
      <PostActions post={post} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  content: { gap: 10, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  notice: { marginTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  authorText: { flex: 1 },
  menuButton: { marginRight: -10 },
  placeTag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: 2,
    marginBottom: -spacing.xs,
  },
}));
