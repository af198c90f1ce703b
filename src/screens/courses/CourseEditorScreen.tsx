import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCourse } from '../../api/courseEditor';
import { useCourse } from '../../api/courses';
import {
  Button,
  confirmAction,
  IconButton,
  OptionSheet,
  QueryView,
} from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { LessonOutline } from './components/LessonOutline';
import { LESSON_ICONS } from './courseLabels';

const LESSON_KINDS = ['text', 'video'] as const;

export function CourseEditorScreen({
  navigation,
  route,
}: ScreenProps<'CourseEditor'>): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { courseId } = route.params;
  const query = useCourse(courseId);
  const { mutate: deleteCourse } = useDeleteCourse(courseId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'lessonKind' | null>(
    null,
  );

  /** Also closes the course's own screen when the editor was opened from it. */
  function closeCourse(): void {
    navigation.pop(
      navigation.getState().routes.at(-2)?.name === 'Course' ? 2 : 1,
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('editor.deleteTitle', { title: query.data?.title }),
      message: t('editor.deleteCourseMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCourse(undefined, { onSuccess: closeCourse });
    }
  }

  return (
    <Screen
      title={t('editor.title')}
      actions={
        query.data && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('editor.actions')}
            onPress={() => setOpenSheet('menu')}
          />
        )
      }
      footer={
        query.data && (
          <Button
            label={t('editor.addLesson')}
            icon="add"
            onPress={() => setOpenSheet('lessonKind')}
          />
        )
      }
    >
      <QueryView query={query}>
        {course => <LessonOutline course={course} />}
      </QueryView>
      <OptionSheet
        isVisible={openSheet === 'lessonKind'}
        title={t('editor.addLesson')}
        options={LESSON_KINDS.map(kind => ({
          label: t(`lessonForm.kinds.${kind}`),
          icon: LESSON_ICONS[kind],
          onSelect: () =>
            navigation.navigate('LessonEditor', { courseId, kind }),
        }))}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={t('editor.actions')}
        options={[
          {
            label: t('editor.preview'),
            icon: 'eye-outline',
            onSelect: () => navigation.push('Course', { courseId }),
          },
          {
            label: t('editor.deleteCourse'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: confirmDeletion,
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
