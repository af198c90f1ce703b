import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCompleteLesson,
  useCourse,
  type Lesson,
} from '../../../api/courses';
import {
  AppText,
  Banner,
  Button,
  Card,
  IconButton,
  ProgressBar,
} from '../../../components/common';
import { ScreenScroll } from '../../../components/layout';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { needsAnswer } from '../courseProgress';
import { AnswerForm } from './AnswerForm';
import { AttemptCard } from './AttemptCard';
import { LessonVideo } from './LessonVideo';

export function LessonPlayer({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const { data: course } = useCourse(lesson.courseId);
  const { mutate: completeLesson, isPending } = useCompleteLesson(lesson.id);
  const { assignmentPrompt, submissions, video } = lesson;
  const lessons = course?.lessons ?? [];
  const index = lessons.findIndex(({ id }) => id === lesson.id);
  const latestAttempt = submissions.at(0);
  const isEnrolled = course?.isEnrolled ?? false;
  const certificateId = course?.certificateId;
  const canAnswer =
    isEnrolled &&
    needsAnswer({
      hasAssignment: assignmentPrompt !== null,
      submissionStatus: latestAttempt?.status ?? null,
    });
  // A lesson with an assignment is completed by its answer.
  const canComplete =
    isEnrolled && !assignmentPrompt && !lessons[index]?.isCompleted;
  const positionLabel = t('lesson.position', {
    position: index + 1,
    total: lessons.length,
  });
  const nextLabel = t(
    index < lessons.length - 1 ? 'lesson.next' : 'lesson.backToCourse',
  );

  function openLesson(targetIndex: number): void {
    if (lessons[targetIndex]) {
      navigation.replace('Lesson', { lessonId: lessons[targetIndex].id });
    } else {
      navigation.popTo('Course', { courseId: lesson.courseId });
    }
  }

  const openNextLesson = (): void => openLesson(index + 1);

  return (
    <>
      <ScreenScroll>
        {index >= 0 && (
          <View style={styles.position}>
            <AppText
              variant="captionStrong"
              color="onSurfaceVariant"
              numberOfLines={1}
            >
              {positionLabel} · {course?.title}
            </AppText>
            <ProgressBar
              progress={(index + 1) / lessons.length}
              label={positionLabel}
            />
          </View>
        )}
        {video && (
          <LessonVideo
            key={video.id}
            video={video}
            onEnd={() => canComplete && completeLesson()}
          />
        )}
        {lesson.kind === 'video' && !video && (
          <Banner icon="videocam-off" message={t('lesson.videoMissing')} />
        )}
        <AppText variant="display" role="heading">
          {lesson.title}
        </AppText>
        {lesson.body ? (
          <AppText variant="bodyLarge" selectable>
            {lesson.body}
          </AppText>
        ) : null}
        {assignmentPrompt && (
          <Card>
            <AppText variant="heading" role="heading">
              {t('assignment.title')}
            </AppText>
            <AppText selectable>{assignmentPrompt}</AppText>
          </Card>
        )}
        {[...submissions].reverse().map(submission => (
          <AttemptCard key={submission.id} submission={submission} />
        ))}
        {canAnswer && (
          <AnswerForm
            key={latestAttempt?.attemptNumber ?? 0}
            lessonId={lesson.id}
            previousAnswer={latestAttempt?.answer}
          />
        )}
        {certificateId && latestAttempt?.status === 'passed' && (
          <Banner
            tone="success"
            icon="ribbon"
            title={t('certificate.open')}
            onPress={() => navigation.push('Certificate', { certificateId })}
          />
        )}
      </ScreenScroll>
      {index >= 0 && (
        <View style={styles.controls}>
          {index > 0 && (
            <IconButton
              variant="square"
              icon="arrow-back"
              label={t('lesson.previous')}
              onPress={() => openLesson(index - 1)}
            />
          )}
          <Button
            label={canComplete ? t('lesson.complete') : nextLabel}
            icon={canComplete ? 'checkmark' : undefined}
            variant={canAnswer ? 'secondary' : 'primary'}
            isPending={isPending}
            onPress={() =>
              canComplete
                ? completeLesson(undefined, { onSuccess: openNextLesson })
                : openNextLesson()
            }
            style={styles.next}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  next: { flex: 1 },
});
