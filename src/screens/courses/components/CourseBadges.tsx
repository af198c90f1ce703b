import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseSummary } from '../../../api/courses';
import { Badge } from '../../../components/common';
import { spacing } from '../../../styles';

export function CourseBadges({
  course,
}: {
  course: CourseSummary;
}): ReactElement | null {
  const { t } = useTranslation('courses');
  const badges = [
    !course.isPublished && (
      <Badge key="draft" icon="create" label={t('draft')} />
    ),
    course.isMembersOnly && (
      <Badge key="members" icon="lock-closed" label={t('membersOnly')} />
    ),
    course.certificateId && (
      <Badge
        key="certificate"
        tone="success"
        icon="ribbon"
        label={t('certificate.title')}
      />
    ),
    course.pendingReviewCount > 0 && (
      <Badge
        key="reviews"
        tone="primary"
        label={t('review.pendingCount', { total: course.pendingReviewCount })}
      />
    ),
  ].filter(Boolean);
  return badges.length > 0 ? <View style={styles.badges}>{badges}</View> : null;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
