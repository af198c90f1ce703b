import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseSummary } from '../../../api/courses';
import { AppText, ProgressBar, Touchable } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing } from '../../../styles';
import { formatCourseSize } from '../courseLabels';
import { CourseBadges } from './CourseBadges';
import { CourseCover } from './CourseCover';

export function CourseRow({
  course,
  opensEditor,
}: {
  course: CourseSummary;
  opensEditor?: boolean;
}): ReactElement {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, title, owner, lessonCount, completedLessonCount } = course;
  const isInProgress = course.isEnrolled && !course.certificateId;
  const summary = isInProgress
    ? t('progress', { completed: completedLessonCount, total: lessonCount })
    : formatCourseSize(course);
  return (
    <Touchable
      label={[title, owner.name, summary, !course.isPublished && t('draft')]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.push(opensEditor ? 'CourseEditor' : 'Course', {
          courseId: id,
        })
      }
      style={styles.row}
    >
      <CourseCover course={course} isThumbnail style={styles.cover} />
      <View style={styles.text}>
        <AppText
          variant="captionStrong"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {owner.name}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {summary}
        </AppText>
        {isInProgress && (
          <ProgressBar
            progress={completedLessonCount / lessonCount}
            label={summary}
          />
        )}
        <CourseBadges course={course} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  cover: { width: 96, height: 96, borderRadius: radius.image },
  text: { flex: 1, gap: spacing.xs },
}));
