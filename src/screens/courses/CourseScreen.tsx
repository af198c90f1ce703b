import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourse, useSetEnrolled } from '../../api/courses';
import {
  Button,
  confirmAction,
  IconButton,
  isAccessError,
  QueryView,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ScreenProps } from '../../navigation/types';
import { CourseAction } from './components/CourseAction';
import { CourseOverview } from './components/CourseOverview';

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { courseId } = route.params;
  const { shareText, getPublicUrl } = useSystemActions();
  const query = useCourse(courseId);
  const { mutate: setEnrolled, isPending } = useSetEnrolled(courseId);
  const course = isAccessError(query.error) ? undefined : query.data;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('course.leaveTitle'),
      message: t('course.leaveMessage'),
      confirmLabel: t('course.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setEnrolled(false);
    }
  }

  return (
    <Screen
      title={t('course.title')}
      actions={
        course?.isPublished &&
        !course.isMembersOnly && (
          <IconButton
            icon="share-outline"
            label={t('common:share')}
            onPress={() =>
              shareText(
                `${course.title}\n${getPublicUrl(`/course/${courseId}`)}`,
              )
            }
          />
        )
      }
      footer={course && <CourseAction course={course} />}
    >
      <QueryView query={query}>
        {loadedCourse => (
          <ScreenScroll>
            <CourseOverview course={loadedCourse} />
            {loadedCourse.isEnrolled && (
              <Button
                label={t('course.leave')}
                variant="text"
                isPending={isPending}
                onPress={confirmLeaving}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
