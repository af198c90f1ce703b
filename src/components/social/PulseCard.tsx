import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '../../api/posts';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/types';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { PersonAvatar } from './PersonAvatar';
import { PostActions } from './PostActions';
import { usePostDistance } from './usePostDistance';

const COUNTDOWN_INTERVAL_MS = 30_000;
const HOUR_S = 3600;

/** Renders nothing once the note has expired, because a stored feed can be older than the note. */
export function PulseCard({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDuration, formatRelativeTime } = useFormatters();
  const distance = usePostDistance(post);
  const remainingS =
    (Date.parse(post.expiresAt ?? post.createdAt) -
      useNow(COUNTDOWN_INTERVAL_MS)) /
    1000;
  if (remainingS <= 0) {
    return null;
  }
  const { author } = post;
  const roundedS =
    remainingS < HOUR_S ? remainingS : Math.round(remainingS / HOUR_S) * HOUR_S;

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon name="pulse" size={16} color="primary" />
        <AppText
          variant="captionStrong"
          color="primary"
          style={styles.growingText}
        >
          {[t('pulse.name'), distance].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isNumeric>
          {t('pulse.timeLeft', { duration: formatDuration(roundedS) })}
        </AppText>
      </View>
      <AppText variant="bodyLarge" style={styles.text}>
        {post.text}
      </AppText>
      <Touchable
        label={t('post.openAuthor', { name: author.displayName })}
        onPress={() => navigation.push('Person', { username: author.username })}
        style={[styles.row, styles.author]}
      >
        <PersonAvatar person={author} size={24} />
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.growingText}
        >
          {author.displayName} · {formatRelativeTime(post.createdAt)}
        </AppText>
      </Touchable>
      <PostActions post={post} hasMenu />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    marginTop: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  growingText: { flex: 1 },
  text: { marginTop: spacing.sm },
  author: { minHeight: MINIMUM_TOUCH_SIZE, marginBottom: -spacing.sm },
}));
