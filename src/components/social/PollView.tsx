import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVote, type Post } from '../../api/posts';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { computePollPercentages } from './pollPercentages';

interface PollViewProps {
  postId: string;
  poll: NonNullable<Post['poll']>;
  isOwnPost: boolean;
}

/** Results appear after voting. The author sees them from the start, and may still vote. */
export function PollView({
  postId,
  poll,
  isOwnPost,
}: PollViewProps): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { mutate: sendVote } = useVote();
  const hasVoted = poll.ownOptionIndex !== null;
  const showsResults = hasVoted || isOwnPost;
  const percentages = computePollPercentages(poll.voteCounts);
  const voteCount = poll.voteCounts.reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.poll}>
      {poll.options.map((option, optionIndex) => {
        const isOwnVote = optionIndex === poll.ownOptionIndex;
        const percentage = `${percentages[optionIndex]}%` as const;
        const resultLabel = [
          option,
          percentage,
          ...(isOwnVote ? [t('poll.ownVote')] : []),
        ].join(', ');
        const variant = isOwnVote || !showsResults ? 'bodyStrong' : 'body';
        return (
          <Touchable
            key={option}
            label={hasVoted ? resultLabel : t('poll.vote', { option })}
            disabled={hasVoted}
            onPress={() => sendVote({ postId, optionIndex })}
            style={styles.option}
          >
            {showsResults && (
              <View
                style={[
                  styles.bar,
                  isOwnVote && styles.ownBar,
                  { width: percentage },
                ]}
              />
            )}
            <View style={styles.label}>
              {!showsResults && (
                <Icon name="radio-button-off" color="outlineStrong" />
              )}
              <AppText variant={variant} style={styles.text}>
                {option}
              </AppText>
              {isOwnVote && (
                <Icon name="checkmark-circle" size={16} color="primary" />
              )}
            </View>
            {showsResults && (
              <AppText variant={variant} isNumeric style={styles.percentage}>
                {percentage}
              </AppText>
            )}
          </Touchable>
        );
      })}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('poll.voteCount', { count: voteCount })}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  poll: { gap: spacing.sm },
  option: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.outline,
  },
  ownBar: { backgroundColor: colors.inversePrimary, opacity: 0.32 },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
  percentage: { paddingRight: 14 },
}));
