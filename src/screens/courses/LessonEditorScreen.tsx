import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLesson } from '../../api/courses';
import { QueryView } from '../../components/common';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../navigation/types';
import { LessonForm } from './components/LessonForm';

function SavedLessonForm({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation('courses');
  const query = useLesson(lessonId);
  return query.data ? (
    <LessonForm lesson={query.data} />
  ) : (
    <Screen title={t('lesson.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function LessonEditorScreen({
  route: { params },
}: ScreenProps<'LessonEditor'>): ReactElement {
  return 'lessonId' in params ? (
    <SavedLessonForm lessonId={params.lessonId} />
  ) : (
    <LessonForm lesson={params} />
  );
}
