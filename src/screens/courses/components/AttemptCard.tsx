import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Submission } from '../../../api/courses';
import { AppText, Badge, Banner, Card } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles';
import { STATUS_BADGES } from '../courseLabels';

export function AttemptCard({
  submission,
}: {
  submission: Submission;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { formatRelativeTime } = useFormatters();
  const { status, attemptNumber, answer, feedback, createdAt } = submission;
  return (
    <Card variant="outlined">
      <View style={styles.header}>
        <Badge {...STATUS_BADGES[status]} label={t(`statuses.${status}`)} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('assignment.attempt', { number: attemptNumber })} ·{' '}
          {formatRelativeTime(createdAt)}
        </AppText>
      </View>
      <AppText selectable>{answer}</AppText>
      {feedback ? (
        <Banner
          icon="chatbubble-ellipses"
          title={t('review.feedback')}
          message={feedback}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
