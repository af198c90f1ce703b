import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Course, LessonSummary } from '../../../api/courses';
import {
  AppText,
  Banner,
  Card,
  Icon,
  IconTile,
  ListRow,
  ProgressBar,
  SectionHeader,
} from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { radius, spacing } from '../../../styles';
import {
  formatCourseSize,
  formatLessonSummary,
  LESSON_ICONS,
} from '../courseLabels';
import { needsAnswer } from '../courseProgress';
import { CourseBadges } from './CourseBadges';
import { CourseCover } from './CourseCover';

function LessonMarker({ lesson }: { lesson: LessonSummary }): ReactElement {
  if (lesson.submissionStatus === 'failed') {
    return <IconTile name="refresh" accent="coral" />;
  }
  if (lesson.submissionStatus === 'submitted') {
    return <IconTile name="time" accent="amber" />;
  }
  return lesson.isCompleted && !needsAnswer(lesson) ? (
    <IconTile name="checkmark" accent="green" />
  ) : (
    <IconTile name={LESSON_ICONS[lesson.kind]} />
  );
}

function ProgressCard({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('courses');
  const { completedLessonCount, lessonCount, assignmentCount } = course;
  const label = t('progress', {
    completed: completedLessonCount,
    total: lessonCount,
  });
  const passedCount = course.lessons.filter(
    lesson => lesson.submissionStatus === 'passed',
  ).length;
  return (
    <Card variant="hero">
      <AppText variant="title" color="onInverseSurface" isNumeric>
        {label}
      </AppText>
      <ProgressBar
        progress={completedLessonCount / lessonCount}
        label={label}
        color="inversePrimary"
        trackColor="inverseOutline"
      />
      {assignmentCount > 0 && (
        <AppText variant="caption" color="onInverseSurfaceVariant">
          {t('course.passedCount', {
            passed: passedCount,
            total: assignmentCount,
          })}
        </AppText>
      )}
    </Card>
  );
}

export function CourseOverview({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const { owner, learnerCount } = course;
  const canOpenLessons = course.isEnrolled || course.canManage;
  const openOwner = (): void =>
    owner.kind === 'business'
      ? navigation.push('Business', { businessId: owner.id })
      : navigation.push('Community', { communityId: owner.id });
  return (
    <>
      <CourseCover course={course} style={styles.cover} />
      <View style={styles.heading}>
        <CourseBadges course={course} />
        <AppText variant="display" role="heading">
          {course.title}
        </AppText>
        <AppText color="onSurfaceVariant">
          {formatCourseSize(course)}
          {learnerCount > 0 &&
            ` · ${t('learnerCount', { count: learnerCount })}`}
        </AppText>
      </View>
      {course.isEnrolled && <ProgressCard course={course} />}
      {course.description ? (
        <AppText selectable>{course.description}</AppText>
      ) : null}
      <View>
        <SectionHeader title={t('lessons')} />
        {course.lessons.map((lesson, index) => (
          <ListRow
            key={lesson.id}
            title={`${index + 1}. ${lesson.title}`}
            subtitle={formatLessonSummary(lesson)}
            leading={<LessonMarker lesson={lesson} />}
            trailing={
              !canOpenLessons && (
                <Icon
                  name="lock-closed-outline"
                  size={18}
                  color="onSurfaceVariant"
                />
              )
            }
            onPress={
              canOpenLessons
                ? () => navigation.push('Lesson', { lessonId: lesson.id })
                : undefined
            }
          />
        ))}
      </View>
      {course.assignmentCount > 0 && !course.certificateId && (
        <Banner
          tone="success"
          icon="ribbon"
          message={t('course.certificateHint')}
        />
      )}
      <ListRow
        icon={owner.kind === 'business' ? 'storefront' : 'people'}
        accent="purple"
        title={owner.name}
        subtitle={t('course.owner')}
        hasDivider={false}
        onPress={openOwner}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radius.image },
  heading: { gap: spacing.xs },
});
