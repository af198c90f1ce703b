import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDeleteLesson,
  useReorderLessons,
  useSetPublished,
} from '../../../api/courseEditor';
import type { Course, LessonSummary } from '../../../api/courses';
import {
  confirmAction,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components/common';
import { SortableList } from '../../../components/sortable/SortableList';
import { useAppNavigation } from '../../../navigation/types';
import { radius, spacing } from '../../../styles';
import { formatLessonSummary, LESSON_ICONS } from '../courseLabels';
import { CourseCover } from './CourseCover';

function OutlineHeader({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const {
    mutate: setPublished,
    isPending,
    variables,
  } = useSetPublished(course.id);
  const { id: courseId, owner, pendingReviewCount } = course;
  const audienceKey = course.isMembersOnly
    ? 'editor.visibleToMembers'
    : 'editor.visibleToEveryone';
  return (
    <View style={styles.header}>
      <ListRow
        leading={
          <CourseCover course={course} isThumbnail style={styles.cover} />
        }
        title={course.title}
        subtitle={`${owner.name} · ${t('learnerCount', { count: course.learnerCount })}`}
        trailingIcon="create-outline"
        onPress={() => navigation.navigate('CourseForm', { owner, course })}
      />
      <SwitchRow
        icon="globe-outline"
        title={t('editor.published')}
        subtitle={t(course.isPublished ? audienceKey : 'editor.draftHint')}
        value={isPending ? variables : course.isPublished}
        onChange={setPublished}
      />
      <ListRow
        icon="checkmark-done"
        accent={pendingReviewCount > 0 ? 'coral' : undefined}
        title={t('review.queue')}
        subtitle={
          pendingReviewCount > 0
            ? t('review.pendingCount', { total: pendingReviewCount })
            : t('review.empty')
        }
        onPress={() => navigation.navigate('ReviewQueue', { courseId })}
      />
      <SectionHeader title={t('lessons')} style={styles.sectionHeader} />
    </View>
  );
}

export function LessonOutline({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useAppNavigation();
  const { mutate: reorderLessons } = useReorderLessons(course.id);
  const { mutate: deleteLesson } = useDeleteLesson();

  async function confirmDeletion({ id, title }: LessonSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('editor.deleteTitle', { title }),
      message: t('editor.deleteLessonMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteLesson(id);
    }
  }

  return (
    <SortableList
      savedItems={course.lessons}
      getContent={lesson => ({
        icon: LESSON_ICONS[lesson.kind],
        accent: lesson.kind === 'video' ? 'purple' : 'green',
        title: lesson.title,
        summary: formatLessonSummary(lesson),
      })}
      saveOrder={reorderLessons}
      onEdit={lesson =>
        navigation.navigate('LessonEditor', { lessonId: lesson.id })
      }
      onDelete={confirmDeletion}
      header={<OutlineHeader course={course} />}
      emptyState={{
        icon: 'book-outline',
        accent: 'green',
        title: t('editor.empty'),
        message: t('editor.emptyMessage'),
      }}
      dragHint={t('editor.dragHint')}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  cover: { width: 64, height: 64, borderRadius: radius.control },
  sectionHeader: { marginTop: spacing.lg },
});
