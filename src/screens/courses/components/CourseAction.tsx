import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetEnrolled, type Course } from '../../../api/courses';
import { Button } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { findNextLesson } from '../courseProgress';

/** The one next step for the viewer. */
export function CourseAction({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useAppNavigation();
  const { mutate: setEnrolled, isPending } = useSetEnrolled(course.id);
  const { id: courseId, certificateId, lessons } = course;
  const nextLesson = findNextLesson(lessons);

  if (course.canManage) {
    return (
      <Button
        label={t('course.manage')}
        icon="create-outline"
        onPress={() =>
          navigation.navigate('CourseEditor', { courseId }, { pop: true })
        }
      />
    );
  }
  if (!course.isEnrolled) {
    return (
      <Button
        label={t('course.enroll')}
        isPending={isPending}
        onPress={() => setEnrolled(true)}
      />
    );
  }
  if (certificateId) {
    return (
      <Button
        label={t('certificate.open')}
        icon="ribbon-outline"
        onPress={() => navigation.push('Certificate', { certificateId })}
      />
    );
  }
  const continueLabel =
    course.completedLessonCount > 0 ? t('common:continue') : t('course.start');
  return (
    <Button
      label={nextLesson ? continueLabel : t('course.revisit')}
      variant={nextLesson ? 'primary' : 'secondary'}
      onPress={() =>
        navigation.push('Lesson', { lessonId: (nextLesson ?? lessons[0]).id })
      }
    />
  );
}
